import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../../components/Button";
import FieldNote from "../../../../../components/forms/FieldNote";
import { useFormat } from "../../../../../i18n/locale";
import type { Exported } from "../../../../../store/backup/export";
import { sizeText } from "./backupText";
import ContentsCard from "./ContentsCard";
import RemarkCard from "./RemarkCard";
import StagePanel from "./StagePanel";

type Props = { exported: Exported; shareFailed: boolean; share(): void };

export default function ExportedPanel({ exported, shareFailed, share }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { name, size, counts, hasJournal, missingPhotos, hasSetAside } = exported;
	const buttons = (
		<>
			{shareFailed && <FieldNote icon="alert-circle" tone="danger" text={t("common.shareFailed")} />}
			<Button icon="share-outline" label={t("backup.export.share")} onPress={share} />
		</>
	);
	return (
		<StagePanel buttons={buttons}>
			{missingPhotos > 0 && <RemarkCard text={t("backup.export.missingPhotos", { count: missingPhotos })} />}
			{hasSetAside && <RemarkCard text={t("backup.export.setAside")} />}
			<ContentsCard title={t("backup.export.done")} detail={`${name} · ${sizeText(t, format, size)}`} counts={counts} />
			{hasJournal && <FieldNote icon="globe-outline" text={t("backup.export.journal")} />}
			<FieldNote icon="shield-checkmark-outline" text={t("backup.export.keep")} />
		</StagePanel>
	);
}
