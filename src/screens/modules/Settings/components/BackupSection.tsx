import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ActionRow from "../../../../components/ActionRow";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import RowsCard from "../../../../components/RowsCard";
import BackupSheet from "./backup/BackupSheet";
import { useBackup } from "./backup/useBackup";

export default function BackupSection(): ReactNode {
	const { t } = useTranslation();
	const { current, startExport, startRestore, end, endIf } = useBackup();
	return (
		<Field label={t("backup.section")}>
			<RowsCard>
				<ActionRow
					icon="share-outline"
					label={t("backup.export.title")}
					detail={t("backup.export.detail")}
					onPress={startExport}
				/>
				<ActionRow
					icon="download-outline"
					label={t("backup.restore.title")}
					detail={t("backup.restore.detail")}
					onPress={startRestore}
				/>
			</RowsCard>
			<FieldNote icon="information-circle-outline" text={t("backup.noBackup")} />
			{current && <BackupSheet {...current} onEnd={end} onEndIf={endIf} />}
		</Field>
	);
}
