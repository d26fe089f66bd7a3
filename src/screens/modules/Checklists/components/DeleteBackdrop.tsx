import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import { layout, radius, space, themedStyles } from "../../../../theme";

/** What a swipe uncovers. */
export default function DeleteBackdrop(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
			<Icon name="trash-outline" tone="onAccent" size={20} />
			<AppText variant="smallStrong" tone="onAccent">
				{t("common.delete")}
			</AppText>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	backdrop: {
		...layout.row,
		justifyContent: "flex-end",
		gap: space.xs,
		backgroundColor: palette.danger,
		borderRadius: radius.field,
		paddingRight: space.md,
	},
}));
