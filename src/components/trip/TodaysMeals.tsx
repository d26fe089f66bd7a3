import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { daysBetween } from "../../domain/calendar";
import { mealsByDay } from "../../domain/meals/grid";
import { useGroup, useToday } from "../../store/hooks";
import { layout, space } from "../../theme";
import type { TripTabProps } from "../../types/navigation";
import AppText from "../AppText";

export default function TodaysMeals({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const today = useToday();
	const meals = useGroup("meals", trip.id);
	if (!meals) return null;
	const todays = mealsByDay(meals).get(daysBetween(trip.arrivalDate, today));
	if (!todays) {
		return (
			<AppText variant="small" tone="muted">
				{t("meals.noneToday")}
			</AppText>
		);
	}
	return (
		<View style={styles.meals}>
			{todays.map(({ id, slot, title }) => (
				<View key={id} accessible style={styles.meal}>
					<AppText variant="small" tone="muted" style={styles.slot}>
						{t(`meals.slots.${slot}`)}
					</AppText>
					<AppText variant="small" numberOfLines={2} style={styles.title}>
						{title}
					</AppText>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	meals: { gap: 6 },
	meal: { flexDirection: "row", gap: space.md },
	slot: { maxWidth: "50%" },
	title: { ...layout.fill, textAlign: "right" },
});
