import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { openDatabase, save } from "../../store/storage";
import { damageAcknowledged, selectStorageProblem } from "../../store/storageStatus";
import { layout, radius, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Icon from "../Icon";
import { useDialogs } from "../overlays/useDialogs";
import { useAnnouncement } from "./useAnnouncement";

/** Stays on screen for as long as something is wrong with the camper's data. */
export default function StorageBanner(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const dialogs = useDialogs();
	const problem = useAppSelector(selectStorageProblem);
	const text = useIsFocused() && problem ? t(`storage.${problem}`) : undefined;
	useAnnouncement(text);
	if (!text) return null;

	const abandon = async (): Promise<void> => {
		const { title, message, action } = t("storage.abandon", { returnObjects: true });
		const agreed = await dialogs.confirm({ title, message, confirm: action, destructive: true });
		if (agreed) await dispatch(openDatabase({ abandonUnreachable: true }));
	};
	const button = (label: string, onPress: () => unknown): ReactNode => (
		<Button compact kind="danger" label={label} onPress={onPress} />
	);

	return (
		<View role="alert" aria-live="assertive" style={styles.banner}>
			<View style={styles.message}>
				<Icon name="warning" tone="danger" size={20} />
				<AppText variant="small" style={layout.fill}>
					{text}
				</AppText>
			</View>
			<View style={styles.actions}>
				{problem === "damaged" && button(t("common.ok"), () => dispatch(damageAcknowledged()))}
				{problem === "saveFailed" && button(t("common.tryAgain"), () => dispatch(save()))}
				{problem === "unreachable" && button(t("storage.abandon.action"), abandon)}
				{(problem === "unreachable" || problem === "failed") &&
					button(t("common.tryAgain"), () => dispatch(openDatabase()))}
			</View>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	banner: {
		backgroundColor: palette.dangerTint,
		borderColor: palette.danger,
		borderRadius: radius.field,
		borderWidth: 1,
		marginHorizontal: space.md,
		marginVertical: space.sm,
	},
	message: { flexDirection: "row", gap: space.sm, padding: space.row },
	actions: { ...layout.wrap, justifyContent: "flex-end", marginTop: -space.xs },
}));
