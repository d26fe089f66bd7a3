import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import { layout, radius, themedStyles } from "../../../../theme";

export default function CareBanner(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.banner}>
			<Icon name="information-circle-outline" tone="muted" size={16} />
			<AppText variant="caption" tone="muted" style={layout.fill}>
				{t("firstAid.banner")}
			</AppText>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	banner: {
		...layout.row,
		gap: 6,
		backgroundColor: palette.chip,
		borderRadius: radius.field,
		paddingHorizontal: 10,
		paddingVertical: 6,
	},
}));
