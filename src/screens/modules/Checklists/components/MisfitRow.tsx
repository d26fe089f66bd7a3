import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import type { Misfit } from "../../../../domain/packing/listText";
import { errorText } from "../../../../i18n/errorText";
import { layout, radius, space, themedStyles } from "../../../../theme";

export default memo(function MisfitRow({ number, text, problem }: Misfit): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View accessible style={styles.row}>
			<AppText variant="smallStrong" numberOfLines={2}>
				{t("checklists.paste.line", { number, text })}
			</AppText>
			<AppText variant="caption" tone="danger">
				{errorText(t, problem)}
			</AppText>
		</View>
	);
});

const useStyles = themedStyles((palette) => ({
	row: {
		...layout.listRow,
		gap: 2,
		backgroundColor: palette.dangerTint,
		borderRadius: radius.field,
		paddingHorizontal: space.row,
		paddingVertical: space.sm,
	},
}));
