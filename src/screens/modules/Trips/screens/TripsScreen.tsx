import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import SearchField, { SEARCH_FROM } from "../../../../components/forms/SearchField";
import LargeHeader from "../../../../components/frame/LargeHeader";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import IconButton from "../../../../components/IconButton";
import SectionHeading from "../../../../components/SectionHeading";
import TripRow from "../../../../components/trip/TripRow";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import { tripSections } from "../../../../domain/trips/sections";
import { totalNights } from "../../../../domain/trips/status";
import { useAll, useAppSelector, useIsEmpty } from "../../../../store/hooks";
import { selectTripsByPhase } from "../../../../store/selectors";
import { layout } from "../../../../theme";

export default function TripsScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const phases = useAppSelector(selectTripsByPhase);
	const empty = useIsEmpty("trips");
	const [query, setQuery] = useState("");
	const searchable = useAll("trips").length >= SEARCH_FROM || query !== "";
	const sections = useMemo(() => tripSections(phases, query), [phases, query]);
	const create = (): void => navigation.navigate("TripEditor");

	return (
		<Screen
			header={
				<LargeHeader title={t("screens.Trips")}>
					<IconButton filled icon="add" size={28} label={t("tripEditor.newTitle")} onPress={create} />
				</LargeHeader>
			}
		>
			<SectionList
				{...listProps}
				sections={sections}
				stickySectionHeadersEnabled={false}
				ListHeaderComponent={
					searchable ? <SearchField label={t("trips.search")} value={query} onChangeText={setQuery} /> : null
				}
				renderSectionHeader={({ section: { key, data } }) => (
					<SectionHeading
						title={t(`trips.sections.${key}`)}
						note={
							key === "completed"
								? `${t("trips.count", { count: data.length })} · ${t("trips.nights", { count: totalNights(data) })}`
								: undefined
						}
					/>
				)}
				renderItem={({ item }) => (
					<View style={layout.listRow}>
						<TripRow trip={item} />
					</View>
				)}
				ListEmptyComponent={
					empty ? (
						<EmptyState icon="trail-sign-outline" title={t("trips.none")} message={t("trips.noneHint")}>
							<Button icon="add" label={t("trips.create")} onPress={create} />
						</EmptyState>
					) : query ? (
						<EmptyState icon="search" title={t("trips.noMatch")} />
					) : null
				}
			/>
		</Screen>
	);
}
