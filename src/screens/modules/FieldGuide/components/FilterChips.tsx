import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "../../../../components/Chip";
import { CATEGORIES, type Category, type Listing } from "../../../../domain/fieldGuide/listing";
import { layout, space } from "../../../../theme";

export type Filter = { category: Category; harmfulOnly: boolean };

type Props = { listing: Listing; filter: Filter; onChange(filter: Filter): void };

export default function FilterChips({ listing, filter, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	// Empty categories make room for a search's results above the keyboard.
	const categories = CATEGORIES.filter((category) => listing[category].length > 0 || category === filter.category);
	return (
		<View role="toolbar" aria-label={t("fieldGuide.filters")} style={styles.chips}>
			{categories.map((category) => (
				<Chip
					key={category}
					role="radio"
					label={`${t(`fieldGuide.categories.${category}`)} ${listing[category].length}`}
					selected={category === filter.category}
					onPress={() => onChange({ ...filter, category })}
				/>
			))}
			<Chip
				icon="warning-outline"
				label={t("fieldGuide.harmful")}
				selected={filter.harmfulOnly}
				onPress={() => onChange({ ...filter, harmfulOnly: !filter.harmfulOnly })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ chips: { ...layout.wrap, paddingTop: space.sm } });
