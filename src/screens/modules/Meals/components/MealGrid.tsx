import { memo, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import { listProps } from "../../../../components/frame/listProps";
import type { Day } from "../../../../domain/calendar";
import { daysOf, mealsByDay, type Cell } from "../../../../domain/meals/grid";
import { SLOTS, type Meal } from "../../../../domain/records/meal";
import { useToday } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import type { TripTabProps } from "../../../../types/navigation";
import { useGridMetrics } from "../useGridMetrics";
import DayRow from "./DayRow";
import GroceryLinkCard from "./GroceryLinkCard";

type Props = TripTabProps & { meals: readonly Meal[]; onOpen(cell: Cell): void };

/** The least height that the header, the column names and the tab bar take from the window. */
const FRAME_HEIGHT = 160;

export default memo(function MealGrid({ trip, meals, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const today = useToday();
	const metrics = useGridMetrics();
	const { folded, margin, gap, dayWidth, cell, textWidth, rowHeight } = metrics;
	const days = useMemo(() => daysOf(trip), [trip]);
	const planned = useMemo(() => mealsByDay(meals), [meals]);
	const screenful = Math.max(1, Math.ceil((useWindowDimensions().height - FRAME_HEIGHT) / rowHeight));
	const list = useRef<FlatList<Day>>(null);
	const opened = useRef(false);

	// The grid opens on today, under yesterday where there is room.
	const [top] = useState(() => Math.max(0, days.indexOf(today) - (screenful > 4 ? 1 : 0)));
	// With `initialScrollIndex`, a list that stays at or jumps back to its top can leave the days there undrawn.
	const showToday = (): void => {
		if (!opened.current && top > 0) list.current?.scrollToOffset({ offset: top * rowHeight, animated: false });
		opened.current = true;
	};

	return (
		<>
			<View aria-hidden style={[styles.columns, { gap, paddingLeft: margin + dayWidth + gap }]}>
				{!folded &&
					SLOTS.map((slot) => (
						<AppText
							key={slot}
							variant={textWidth < 62 ? "tiny" : "captionStrong"}
							tone="muted"
							center
							style={{ width: cell.width }}
						>
							{t(`meals.slots.${slot}`)}
						</AppText>
					))}
			</View>
			<FlatList
				{...listProps}
				ref={list}
				data={days}
				keyExtractor={(day) => day}
				initialNumToRender={top < screenful ? screenful : 1}
				getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
				onContentSizeChange={showToday}
				ListFooterComponent={<GroceryLinkCard trip={trip} />}
				ListFooterComponentStyle={{ marginLeft: dayWidth + gap, marginTop: gap }}
				contentContainerStyle={[layout.list, { paddingHorizontal: margin }]}
				renderItem={({ item, index }) => (
					<DayRow
						{...Object.fromEntries(planned.get(index)?.map(({ slot, title }) => [slot, title]) ?? [])}
						day={item}
						dayIndex={index}
						isToday={item === today}
						metrics={metrics}
						onOpen={onOpen}
					/>
				)}
			/>
		</>
	);
});

const styles = StyleSheet.create({
	columns: { ...layout.column, flexDirection: "row", alignItems: "flex-end", paddingTop: space.row, paddingBottom: 6 },
});
