import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import Chip from "../../../../components/Chip";
import { sortBy } from "../../../../domain/lists";
import { space } from "../../../../theme";

type Props = { categories: string[]; /** Blank for none. */ value: string; onChange(category: string): void };

/** A list's categories in one scrolling line. Tapping the chosen one again leaves none chosen. */
export default function CategoryChips({ categories, value, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	// The choice that the line opens with leads it, so it is in sight. Later choices stay where they were tapped.
	const [leader] = useState(value);
	if (categories.length === 0) return null;
	return (
		<FlatList
			horizontal
			role="group"
			aria-label={t("checklists.item.categories")}
			data={sortBy(categories, (category) => (category === leader ? 0 : 1))}
			keyExtractor={(category) => category}
			keyboardShouldPersistTaps="always"
			showsHorizontalScrollIndicator={false}
			style={styles.line}
			contentContainerStyle={styles.chips}
			renderItem={({ item }) => (
				<Chip label={item} selected={item === value} onPress={() => onChange(item === value ? "" : item)} />
			)}
		/>
	);
}

const styles = StyleSheet.create({
	line: { flexGrow: 0, marginHorizontal: -space.md },
	chips: { gap: space.sm, paddingHorizontal: space.md },
});
