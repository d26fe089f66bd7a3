import { memo, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import { listProps } from "../../../../components/frame/listProps";
import { useIsLowScreen } from "../../../../components/useIsLowScreen";
import { listRows, type ListRow } from "../../../../domain/packing/categories";
import { stillTicked } from "../../../../domain/packing/ticks";
import { useAppSelector } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import { selectTicks } from "../selectors";
import { useLoadIntoTrip } from "../useLoadIntoTrip";
import { useReveal } from "../useReveal";
import { useSteadyItems, type SteadyItem } from "../useSteadyItems";
import CategoryHeading from "./CategoryHeading";
import HidePackedButton from "./HidePackedButton";
import ItemRow from "./ItemRow";
import ProgressHeader from "./ProgressHeader";

export type ItemListHandle = { reveal(itemId: string): void };

type Props = { listId: string; isTemplate: boolean; onEdit(item: SteadyItem): void; ref: Ref<ItemListHandle> };

/** A tick does not draw this again: the row, its heading and the progress each watch their own figure. */
export default memo(function ItemList({ listId, isTemplate, onEdit, ref }: Props): ReactNode {
	const { t } = useTranslation();
	const loadIntoTrip = useLoadIntoTrip();
	const pinned = !useIsLowScreen();
	const items = useSteadyItems(listId);

	// The filter hides what was packed when it was applied, so a row ticked since stays under the thumb.
	const [filtered, setFiltered] = useState<ReadonlySet<string>>();
	const hidden = useAppSelector((state) => filtered && stillTicked(filtered, selectTicks(state, listId)));
	if (hidden !== filtered) setFiltered(hidden);

	const rows = useMemo(() => listRows(items, hidden), [items, hidden]);
	const list = useRef<FlatList<ListRow<SteadyItem>>>(null);
	const { reveal, stop, onScrollToIndexFailed } = useReveal(list, rows);
	useImperativeHandle(ref, () => ({ reveal }));

	const progress = <ProgressHeader listId={listId} total={items.length} filtering={!!hidden} onFilter={setFiltered} />;
	return (
		<View style={layout.fill} onTouchStart={stop}>
			{pinned && <View style={styles.pinned}>{progress}</View>}
			<FlatList
				{...listProps}
				ref={list}
				data={rows}
				onScrollToIndexFailed={onScrollToIndexFailed}
				renderItem={({ item: row }) =>
					"item" in row ? (
						<ItemRow item={row.item} onEdit={onEdit} />
					) : (
						<CategoryHeading listId={listId} category={row.category} total={row.total} />
					)
				}
				ListHeaderComponent={
					<View style={[layout.stack, rows[0] && "item" in rows[0] && layout.listRow]}>
						{!pinned && progress}
						{isTemplate && (
							<Button
								compact
								kind="tinted"
								icon="trail-sign-outline"
								label={t("checklists.loadIntoTrip")}
								onPress={() => loadIntoTrip(listId)}
								style={styles.load}
							/>
						)}
					</View>
				}
				ListFooterComponent={
					hidden && rows.length > 0 ? <HidePackedButton listId={listId} hidden={hidden} onHide={setFiltered} /> : null
				}
				ListEmptyComponent={
					<EmptyState icon="checkmark" title={t("checklists.allPacked")}>
						<Button kind="tinted" label={t("checklists.showAll")} onPress={() => setFiltered(undefined)} />
					</EmptyState>
				}
			/>
		</View>
	);
});

const styles = StyleSheet.create({
	pinned: { ...layout.column, paddingHorizontal: space.md, paddingBottom: space.sm },
	load: { marginTop: space.sm },
});
