import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../../../../components/Button";
import FieldNote from "../../../../../components/forms/FieldNote";
import type { IconName } from "../../../../../components/Icon";
import type { Remarks } from "../../../../../domain/backup/merge";
import { dayOf } from "../../../../../domain/calendar";
import { useFormat } from "../../../../../i18n/locale";
import type { Preview } from "../../../../../store/backup/restore";
import { space } from "../../../../../theme";
import { sizeText } from "./backupText";
import ContentsCard from "./ContentsCard";
import RemarkCard from "./RemarkCard";
import StagePanel from "./StagePanel";

type Props = { preview: Preview; proceed(): void; onCancel(): void };

const REMARKS: [keyof Remarks, IconName][] = [
	["leftOut", "warning-outline"],
	["replaced", "swap-horizontal"],
	["detached", "copy-outline"],
	["unlinked", "unlink-outline"],
	["continued", "images-outline"],
];

export default function PreviewPanel({ preview, proceed, onCancel }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { source, size, counts, added, remarks, orphans, incoming, changesAnything } = preview;
	const made = Date.parse(source.exportedAt);
	// Cancel keeps the place that it has during the work, so a late or double tap cannot do the opposite.
	const buttons = changesAnything ? (
		<View style={styles.choices}>
			<Button kind="neutral" label={t("common.cancel")} onPress={onCancel} style={styles.choice} />
			<Button label={t("backup.restore.proceed")} onPress={proceed} style={styles.choice} />
		</View>
	) : (
		<Button label={t("common.ok")} onPress={onCancel} />
	);
	return (
		<StagePanel buttons={buttons}>
			{incoming.missing > 0 && <RemarkCard text={t("backup.remarks.missing", { count: incoming.missing })} />}
			{orphans > 0 && <RemarkCard text={t("backup.remarks.orphans", { count: orphans })} />}
			{REMARKS.filter(([kind]) => remarks[kind].length > 0).map(([kind, icon]) => (
				<RemarkCard key={kind} icon={icon} text={t(`backup.remarks.${kind}`)} names={remarks[kind]} />
			))}
			<ContentsCard
				title={t(changesAnything ? "backup.restore.holds" : "backup.restore.nothingNew")}
				detail={[format.day(dayOf(made), "dated"), format.time(made), sizeText(t, format, size)].join(" · ")}
				counts={counts}
				added={{ ...added, photos: incoming.copies.length }}
			/>
			{changesAnything && <FieldNote icon="git-merge-outline" text={t("backup.restore.rule")} />}
		</StagePanel>
	);
}

const styles = StyleSheet.create({
	choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	choice: { flexGrow: 1 },
});
