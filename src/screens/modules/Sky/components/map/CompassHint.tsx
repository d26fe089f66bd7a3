import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Card from "../../../../../components/Card";
import IconButton from "../../../../../components/IconButton";
import IconTile from "../../../../../components/IconTile";
import { layout, space } from "../../../../../theme";

const ICONS = { low: "infinite", none: "move" } as const;

type Props = {
	trouble: keyof typeof ICONS;
	/** The title alone, to leave room for a card. */ brief: boolean;
	onDismiss(): void;
};

export default function CompassHint({ trouble, brief, onDismiss }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<Card role="alert" style={[styles.hint, brief && styles.brief]}>
			<IconTile name={ICONS[trouble]} size={brief ? 30 : 44} />
			<View style={styles.words}>
				<AppText variant="smallStrong" maxFontSizeMultiplier={1.4}>
					{t(`starMap.hints.${trouble}.title`)}
				</AppText>
				{!brief && (
					<AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
						{t(`starMap.hints.${trouble}.message`)}
					</AppText>
				)}
			</View>
			<IconButton icon="close" tone="muted" size={20} label={t("starMap.dismiss")} onPress={onDismiss} />
		</Card>
	);
}

const styles = StyleSheet.create({
	hint: { flexDirection: "row", alignItems: "center", padding: space.row, paddingRight: space.xs },
	brief: { paddingVertical: 0 },
	words: { ...layout.fill, marginLeft: space.row },
});
