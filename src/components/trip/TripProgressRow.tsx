import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SLOTS } from "../../domain/records/meal";
import { tripDays } from "../../domain/trips/status";
import { useGroup } from "../../store/hooks";
import { space } from "../../theme";
import type { TripRoutes, TripTabProps } from "../../types/navigation";
import AppText from "../AppText";
import ProgressBar from "../ProgressBar";
import Tap from "../Tap";
import { useGroceryLines } from "./useGroceryLines";

type Props = TripTabProps & { onOpen(tab: keyof TripRoutes): void };

type Progress = { done: number; total: number; text: string };

const NARROWEST_GAUGE = 68;
/** Holds a line's height while the records are read. */
const UNREAD: Progress = { done: 0, total: 0, text: "\u00a0" };

/** How far the packing, the meal plan and the shopping have come. Each opens its tab. */
export default function TripProgressRow({ trip, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const { width, fontScale } = useWindowDimensions();
	const items = useGroup("items", trip.checklistId);
	const meals = useGroup("meals", trip.id);
	const lines = useGroceryLines(trip.id);

	const ticked = (done: number, total: number): Progress => {
		return { done, total, text: total > 0 ? t("meals.progress.of", { done, total }) : t("meals.progress.noList") };
	};
	const planned = (count: number): Progress => {
		const text = count > 0 ? t("meals.progress.planned", { count }) : t("meals.progress.noMeals");
		return { done: count, total: tripDays(trip) * SLOTS.length, text };
	};
	const gauges = [
		["Packing", "packed", items && ticked(items.filter(({ packed }) => packed).length, items.length)],
		["Meals", "meals", meals && planned(meals.length)],
		["Grocery", "bought", lines && ticked(lines.filter(({ bought }) => bought).length, lines.length)],
	] as const;

	return (
		<View style={styles.row}>
			{gauges.map(([tab, name, { done, total, text } = UNREAD]) => (
				<Tap
					key={tab}
					aria-label={`${t(`meals.progress.${name}`)}, ${text}`}
					onPress={() => onOpen(tab)}
					style={[styles.gauge, { flexBasis: NARROWEST_GAUGE * fontScale }]}
				>
					<AppText variant="caption" tone="muted">
						{t(`meals.progress.${name}`)}
					</AppText>
					<AppText variant={width < 360 ? "captionStrong" : "smallStrong"} style={styles.figure}>
						{text}
					</AppText>
					<ProgressBar done={done} total={total} height={5} />
				</Tap>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: space.row },
	gauge: { flexGrow: 1, flexShrink: 1 },
	figure: { flexGrow: 1, marginBottom: space.xs },
});
