import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import SearchField from "../../../../components/forms/SearchField";
import Header from "../../../../components/frame/Header";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import SectionHeading from "../../../../components/SectionHeading";
import { loadSpecies } from "../../../../content/fieldGuide";
import { loadTopics } from "../../../../content/firstAid";
import { byCategory } from "../../../../domain/fieldGuide/listing";
import { searchSpecies } from "../../../../domain/fieldGuide/searchSpecies";
import { topicInstead } from "../../../../domain/fieldGuide/topicInstead";
import { useLocale } from "../../../../i18n/locale";
import { space } from "../../../../theme";
import FilterChips, { type Filter } from "../components/FilterChips";
import FirstAidButton from "../components/FirstAidButton";
import NoSpeciesState from "../components/NoSpeciesState";
import SpeciesRow from "../components/SpeciesRow";

const NO_FILTER: Filter = { category: "all", harmfulOnly: false };

/** One screenful opens, and the rest of this short list follows in small batches, so that scrolling mounts nothing. */
const WINDOW = { initialNumToRender: 6, maxToRenderPerBatch: 6, windowSize: 17 };

export default function FieldGuideScreen(): ReactNode {
	const { t } = useTranslation();
	const { language } = useLocale();
	const [filter, setFilter] = useState(NO_FILTER);
	const [typed, setTyped] = useState("");
	const query = useDeferredValue(typed);
	const { matches, basis } = useMemo(() => searchSpecies(loadSpecies(), query, language), [query, language]);
	const listing = useMemo(() => byCategory(matches, filter.harmfulOnly), [matches, filter.harmfulOnly]);
	const rows = listing[filter.category];
	const topic = useMemo(
		() => (basis === "closest" ? topicInstead(loadTopics(), query, language) : undefined),
		[basis, query, language],
	);

	return (
		<Screen header={<Header title={t("screens.FieldGuide")} />}>
			<FlatList
				{...listProps}
				{...WINDOW}
				data={rows}
				keyExtractor={({ species }) => species.id}
				ListHeaderComponent={
					<View style={styles.header}>
						<SearchField label={t("fieldGuide.search")} value={typed} onChangeText={setTyped} />
						{matches.length > 0 && <FilterChips listing={listing} filter={filter} onChange={setFilter} />}
						<View aria-live="polite">
							{basis !== "everything" && rows.length > 0 && (
								<SectionHeading minor title={t(`fieldGuide.found.${basis}`, { count: rows.length })} />
							)}
						</View>
					</View>
				}
				renderItem={({ item, index }) => (
					<>
						{basis === "everything" && item.species.group !== rows[index - 1]?.species.group && (
							<SectionHeading title={t(`fieldGuide.groups.${item.species.group}`)} />
						)}
						<SpeciesRow {...item} />
					</>
				)}
				ListFooterComponent={topic && rows.length > 0 ? <FirstAidButton topic={topic} /> : null}
				ListEmptyComponent={
					<NoSpeciesState
						topic={topic}
						filteredOut={matches.length > 0}
						onClearFilter={() => setFilter(NO_FILTER)}
						onClearSearch={() => setTyped("")}
					/>
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ header: { paddingTop: space.md } });
