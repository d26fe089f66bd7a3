import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../../components/AppText";
import Button from "../../../../../components/Button";
import Card from "../../../../../components/Card";
import KeepAwake from "../../../../../components/KeepAwake";
import ProgressBar from "../../../../../components/ProgressBar";
import type { Progress } from "../../../../../domain/backup/progress";
import { layout } from "../../../../../theme";
import StageHeading from "./StageHeading";
import StagePanel from "./StagePanel";
import type { Task } from "./useStages";

type Props = { task: Task; progress: Progress; onCancel(): void };

export default function ProgressPanel({ task, progress: { step, done, total }, onCancel }: Props): ReactNode {
	const { t } = useTranslation();
	const label = t(`backup.steps.${step}`);
	return (
		<StagePanel
			buttons={<Button kind="neutral" label={t("common.cancel")} disabled={step === "saving"} onPress={onCancel} />}
		>
			{/* The work stops when the screen locks. */}
			<KeepAwake />
			<StageHeading
				icon={task === "export" ? "arrow-up" : "arrow-down"}
				title={t(`backup.${task}.working`)}
				message={t("backup.keepOpen")}
			/>
			<Card style={layout.stack}>
				<View style={layout.spread}>
					<AppText variant="smallStrong" style={layout.shrink}>
						{label}
					</AppText>
					{step === "photos" && (
						<AppText variant="small" tone="muted">
							{t("backup.steps.count", { done: done + 1, total })}
						</AppText>
					)}
				</View>
				<ProgressBar done={done} total={total} label={label} height={8} />
			</Card>
		</StagePanel>
	);
}
