import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../../components/Button";
import Sheet from "../../../../../components/overlays/Sheet";
import { useDialogs } from "../../../../../components/overlays/useDialogs";
import { useFormat } from "../../../../../i18n/locale";
import { addedText, causeText } from "./backupText";
import ExportedPanel from "./ExportedPanel";
import MessagePanel from "./MessagePanel";
import PreviewPanel from "./PreviewPanel";
import ProgressPanel from "./ProgressPanel";
import type { Stage, Task } from "./useStages";

type Props = { task: Task; stage: Stage; onEnd(): void; onEndIf(answer: Promise<boolean>): void };

/** One sheet carries an export or a restore from start to finish. */
export default function BackupSheet({ task, stage, onEnd, onEndIf }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const dialogs = useDialogs();

	// A stray tap beside the sheet must not throw minutes of work away.
	const close = (): void => {
		if (stage.name !== "working") return onEnd();
		if (stage.progress.step === "saving") return;
		const question = { title: t(`backup.${task}.stop`), confirm: t("backup.stop"), cancel: t("backup.goOn") };
		onEndIf(dialogs.confirm(question));
	};

	const panel = (): ReactNode => {
		switch (stage.name) {
			case "working":
				return <ProgressPanel task={task} progress={stage.progress} onCancel={onEnd} />;
			case "exported":
				return <ExportedPanel {...stage} />;
			case "preview":
				return <PreviewPanel {...stage} onCancel={onEnd} />;
			case "damage":
				return (
					<MessagePanel
						icon="images"
						title={t("backup.damage.title", { count: stage.count })}
						message={t("backup.damage.message")}
					>
						<Button label={t("backup.damage.proceed")} onPress={stage.proceed} />
						<Button kind="neutral" label={t("common.cancel")} onPress={onEnd} />
					</MessagePanel>
				);
			case "restored": {
				const { added, saved } = stage.restored;
				return (
					<MessagePanel
						icon={saved ? "checkmark" : "alert"}
						title={t(saved ? "backup.restore.done" : "backup.restore.unsaved")}
						message={saved ? addedText(t, added) : t("storage.saveFailed")}
					>
						<Button label={t("backup.done")} onPress={onEnd} />
					</MessagePanel>
				);
			}
			case "failed":
				return (
					<MessagePanel
						icon="alert"
						title={t(`backup.${task}.failed`)}
						message={stage.cause ? causeText(t, format, stage.cause) : t(`backup.${task}.fault`)}
					>
						<Button label={t("common.ok")} onPress={onEnd} />
					</MessagePanel>
				);
		}
	};

	return (
		<Sheet title={t(`backup.${task}.title`)} onClose={close} scroll={false}>
			{panel()}
		</Sheet>
	);
}
