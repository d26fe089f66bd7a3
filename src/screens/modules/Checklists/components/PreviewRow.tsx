import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Badge from "../../../../components/Badge";
import Icon from "../../../../components/Icon";
import type { PreviewItem } from "../../../../domain/packing/preview";
import { layout, space, themedStyles } from "../../../../theme";

export default memo(function PreviewRow({ label, quantity, packed, alreadyThere }: PreviewItem): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View accessible style={styles.row}>
			{packed && !alreadyThere ? (
				<View role="img" aria-label={t("checklists.paste.ticked")}>
					<Icon name="checkmark-circle" tone="accent" size={20} />
				</View>
			) : (
				<Icon name={alreadyThere ? "remove" : "ellipse-outline"} tone="muted" size={20} />
			)}
			<AppText variant="small" tone={alreadyThere ? "muted" : "text"} style={layout.fill}>
				{label}
			</AppText>
			{alreadyThere && <Badge tone="highlight" label={t("checklists.paste.present")} />}
			{!alreadyThere && quantity > 1 && <AppText variant="small" tone="muted">{`× ${quantity}`}</AppText>}
		</View>
	);
});

const useStyles = themedStyles((palette) => ({
	row: { ...layout.row, minHeight: 38, borderTopColor: palette.border, borderTopWidth: 1, padding: space.xs },
}));
