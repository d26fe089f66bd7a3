import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import { dayOfMonth, type Day } from "../../../../domain/calendar";
import type { Cell } from "../../../../domain/meals/grid";
import { SLOTS, type Slot } from "../../../../domain/records/meal";
import { useFormat } from "../../../../i18n/locale";
import { layout, radius, themedStyles } from "../../../../theme";
import type { GridMetrics } from "../useGridMetrics";
import DayLabel from "./DayLabel";
import MealCell from "./MealCell";

/** Each slot's title is a prop of its own, so that saving a meal redraws only its day. */
type Props = Partial<Record<Slot, string>> & {
	day: Day;
	dayIndex: number;
	isToday: boolean;
	metrics: GridMetrics;
	onOpen(cell: Cell): void;
};

export default memo(function DayRow({ day, dayIndex, isToday, metrics, onOpen, ...titles }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const format = useFormat();
	const { gap, dayWidth, rowHeight } = metrics;
	const tone = isToday ? "highlight" : "text";
	const date = format.day(day, "long");
	const spoken = isToday ? t("meals.todayIs", { day: date }) : date;
	return (
		<View style={[styles.row, { gap, height: rowHeight, paddingBottom: gap }]}>
			<View aria-hidden style={[layout.center, { width: dayWidth }, isToday && styles.today]}>
				<DayLabel day={day} tone={tone} />
				{(dayIndex === 0 || dayOfMonth(day) === 1) && (
					<AppText variant="tiny" tone={isToday ? tone : "muted"} numberOfLines={1}>
						{format.day(day, "month")}
					</AppText>
				)}
			</View>
			<View style={[styles.cells, { gap }]}>
				{SLOTS.map((slot) => {
					const slotName = t(`meals.slots.${slot}`);
					return (
						<MealCell
							key={slot}
							label={(title = t("meals.add")) => t("meals.cell", { slot: slotName, day: spoken, title })}
							slotName={slotName}
							title={titles[slot]}
							isToday={isToday}
							metrics={metrics}
							onPress={() => onOpen({ dayIndex, slot })}
						/>
					);
				})}
			</View>
		</View>
	);
});

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: "row" },
	today: { backgroundColor: palette.highlightTint, borderRadius: radius.field },
	cells: { ...layout.fill, flexDirection: "row", flexWrap: "wrap" },
}));
