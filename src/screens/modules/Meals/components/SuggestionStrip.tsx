import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Chip from "../../../../components/Chip";
import Icon from "../../../../components/Icon";
import { layout, space } from "../../../../theme";

type Props<T> = { offers: readonly T[]; onTake(offer: T): void; style?: StyleProp<ViewStyle> };

/** Names used before, on one line that scrolls sideways. */
export default function SuggestionStrip<T extends { name: string }>({ offers, onTake, style }: Props<T>): ReactNode {
	const { t } = useTranslation();
	if (offers.length === 0) return null;
	return (
		<ScrollView
			horizontal
			role="group"
			aria-label={t("meals.usedBefore")}
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			style={[styles.strip, style]}
			contentContainerStyle={styles.chips}
		>
			<Icon name="time-outline" tone="muted" size={18} />
			{offers.map((offer) => (
				<Chip key={offer.name} label={offer.name} onPress={() => onTake(offer)} style={styles.chip} />
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { ...layout.row, paddingHorizontal: space.md },
	chip: { maxWidth: 240 },
});
