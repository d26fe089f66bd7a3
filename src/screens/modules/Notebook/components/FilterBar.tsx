import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Chip from "../../../../components/Chip";
import SearchField from "../../../../components/forms/SearchField";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import { RATING_FILTERS, type Filters } from "../../../../domain/notebook/browse";
import { layout, space } from "../../../../theme";

type Props = { filters: Filters; onChange(filters: Filters): void };

export default function FilterBar({ filters, onChange }: Props): ReactNode {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const change = (patch: Partial<Filters>): void => onChange({ ...filters, ...patch });
	const narrowed = filters.rating !== "any";
	const chosen = t(`notebook.ratings.${filters.rating}`);

	const chooseRating = (): Promise<void> =>
		dialogs.menu(
			t("common.rating"),
			RATING_FILTERS.map((rating) => ({
				label: t(`notebook.ratings.${rating}`),
				icon: rating === filters.rating ? "radio-button-on" : "radio-button-off",
				onPress: () => change({ rating }),
			})),
		);

	return (
		<View style={styles.bar}>
			<SearchField label={t("notebook.search")} value={filters.query} onChangeText={(query) => change({ query })} />
			<View style={layout.wrap}>
				<Chip
					icon={filters.wantReturn ? "flag" : "flag-outline"}
					label={t("notebook.wantReturn")}
					selected={filters.wantReturn}
					onPress={() => change({ wantReturn: !filters.wantReturn })}
				/>
				<Chip
					role="button"
					aria-checked={undefined}
					aria-label={narrowed ? `${t("common.rating")}, ${chosen}` : t("common.rating")}
					icon={narrowed ? "star" : "star-outline"}
					label={narrowed ? chosen : t("common.rating")}
					selected={narrowed}
					onPress={chooseRating}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ bar: { gap: space.xs, paddingTop: space.row } });
