import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Layer from "./Layer";

export type Question = {
	title: string;
	message?: string;
	/** Listed under the message. */
	lines?: string[];
	confirm?: string;
	cancel?: string;
	destructive?: boolean;
};

type Props = Question & { onAnswer(confirmed: boolean): void };

export default function ConfirmDialog({
	title,
	message,
	lines,
	confirm,
	cancel,
	destructive,
	onAnswer,
}: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Layer label={title} place="center" onClose={() => onAnswer(false)}>
			<ScrollView style={styles.scroll} contentContainerStyle={styles.body}>
				<AppText role="heading" variant="subtitle">
					{title}
				</AppText>
				{message !== undefined && <AppText tone="muted">{message}</AppText>}
				{lines?.map((line, index) => (
					<AppText key={index} variant="small">
						{line}
					</AppText>
				))}
			</ScrollView>
			<View style={styles.buttons}>
				<Button
					kind={confirm ? "neutral" : "filled"}
					label={cancel ?? t("common.cancel")}
					onPress={() => onAnswer(false)}
					style={styles.button}
				/>
				{confirm !== undefined && (
					<Button
						kind={destructive ? "urgent" : "filled"}
						label={confirm}
						onPress={() => onAnswer(true)}
						style={styles.button}
					/>
				)}
			</View>
		</Layer>
	);
}

const styles = StyleSheet.create({
	scroll: { flexGrow: 0 },
	body: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, padding: space.md },
	button: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" },
});
