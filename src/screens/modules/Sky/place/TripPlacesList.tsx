import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import SearchField, { SEARCH_FROM } from "../../../../components/forms/SearchField";
import { listProps } from "../../../../components/frame/listProps";
import RowsCard from "../../../../components/RowsCard";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import { tripSections } from "../../../../domain/trips/sections";
import { placeOf } from "../../../../domain/place";
import { useAppSelector } from "../../../../store/hooks";
import { selectTripsByPhase } from "../../../../store/selectors";
import { selectTripsWithPlaces } from "../../../../store/skyPlace";
import { layout, space } from "../../../../theme";
import TripPlaceRow from "./TripPlaceRow";

type Props = { chosenId?: string; onChoose(choice: PlaceChoice): void };

/** Every trip that has coordinates. A search finds what it would find on the Trips screen. */
export default function TripPlacesList({ chosenId, onChoose }: Props): ReactNode {
	const { t } = useTranslation();
	const trips = useAppSelector(selectTripsWithPlaces);
	const byPhase = useAppSelector(selectTripsByPhase);
	const [query, setQuery] = useState("");
	return (
		<>
			{trips.length >= SEARCH_FROM && (
				<SearchField label={t("sky.place.search")} value={query} onChangeText={setQuery} style={styles.search} />
			)}
			<FlatList
				{...listProps}
				data={query ? tripSections(byPhase, query).flatMap(({ data }) => data.filter(placeOf)) : trips}
				renderItem={({ item }) => (
					<View style={layout.listRow}>
						<RowsCard>
							<TripPlaceRow trip={item} chosen={item.id === chosenId} onChoose={onChoose} />
						</RowsCard>
					</View>
				)}
				ListEmptyComponent={
					<AppText variant="small" tone="muted" center style={styles.empty}>
						{t(trips.length > 0 ? "sky.place.noMatch" : "sky.place.noTrips")}
					</AppText>
				}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	search: { marginHorizontal: space.md, marginBottom: space.row },
	empty: { padding: space.lg },
});
