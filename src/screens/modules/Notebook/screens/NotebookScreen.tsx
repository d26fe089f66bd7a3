import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import Header from "../../../../components/frame/Header";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import IconButton from "../../../../components/IconButton";
import SectionHeading from "../../../../components/SectionHeading";
import { filterEntries, NO_FILTERS, yearSections } from "../../../../domain/notebook/browse";
import { useAppDispatch, useAppSelector, useIsEmpty, useSetting } from "../../../../store/hooks";
import { selectEntriesNewestFirst } from "../../../../store/notebook/selectors";
import { changeSettings } from "../../../../store/settings";
import { COLUMN_WIDTH, layout, space } from "../../../../theme";
import type { ScreenProps } from "../../../../types/navigation";
import EntryCard from "../components/EntryCard";
import FilterBar from "../components/FilterBar";

export default function NotebookScreen({ navigation }: ScreenProps<"Notebook">): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const entries = useAppSelector(selectEntriesNewestFirst);
	const empty = useIsEmpty("entries");
	const grid = !!useSetting("notebookGrid");
	const across = useWindowDimensions().width < COLUMN_WIDTH ? 2 : 3;
	const columns = grid ? across : 1;
	const [filters, setFilters] = useState(NO_FILTERS);
	const applied = useDeferredValue(filters);
	const sections = useMemo(() => yearSections(filterEntries(entries, applied), columns), [entries, applied, columns]);
	const create = (): void => navigation.navigate("NotebookEditor");

	const controls = (
		<View style={styles.controls}>
			{entries.length > 0 && (
				<IconButton
					icon={grid ? "list-outline" : "grid-outline"}
					tone="accent"
					label={t(grid ? "notebook.asList" : "notebook.asGrid")}
					onPress={() => dispatch(changeSettings({ notebookGrid: !grid }))}
				/>
			)}
			<IconButton filled icon="add" size={28} label={t("notebook.newTitle")} onPress={create} />
		</View>
	);

	return (
		<Screen header={<Header title={t("screens.Notebook")} right={controls} />}>
			<SectionList
				{...listProps}
				key={columns}
				initialNumToRender={grid ? 3 : 4}
				sections={sections}
				stickySectionHeadersEnabled={false}
				ListHeaderComponent={entries.length > 0 ? <FilterBar filters={filters} onChange={setFilters} /> : null}
				renderSectionHeader={({ section: { key, count } }) => (
					<SectionHeading title={key} note={t("notebook.count", { count })} />
				)}
				renderItem={({ item }) => (
					<View style={styles.line}>
						{item.entries.map((entry) => (
							<View key={entry.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
								<EntryCard entry={entry} tile={grid} />
							</View>
						))}
					</View>
				)}
				ListEmptyComponent={
					empty ? (
						<EmptyState icon="book-outline" title={t("notebook.none")} message={t("notebook.noneHint")}>
							<Button icon="add" label={t("notebook.write")} onPress={create} />
						</EmptyState>
					) : entries.length > 0 ? (
						<EmptyState icon="search" title={t("notebook.noMatch")}>
							<Button kind="tinted" label={t("notebook.showAll")} onPress={() => setFilters(NO_FILTERS)} />
						</EmptyState>
					) : null
				}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	controls: { ...layout.row, gap: space.xs, paddingRight: space.row },
	line: { ...layout.listRow, flexDirection: "row", marginHorizontal: -space.xs },
	cell: { paddingHorizontal: space.xs },
});
