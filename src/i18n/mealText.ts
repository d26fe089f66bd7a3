import type { TFunction } from "i18next";
import { shiftDay } from "../domain/calendar";
import { mealsByDay, type Cell } from "../domain/meals/grid";
import type { Meal } from "../domain/records/meal";
import type { Trip } from "../domain/records/trip";
import type { Format } from "./format";

/** The planned meals as plain text, a paragraph a day. */
export function mealPlanText(t: TFunction, format: Format, trip: Trip, meals: readonly Meal[]): string {
	const days = [...mealsByDay(meals)].map(([dayIndex, own]) => {
		const lines = own.map(({ slot, title }) => t("meals.shareLine", { slot: t(`meals.slots.${slot}`), title }));
		return [format.day(shiftDay(trip.arrivalDate, dayIndex), "long"), ...lines].join("\n");
	});
	return [t("meals.shareTitle", { name: trip.name }), ...days].join("\n\n");
}

/** When a meal is eaten, such as "Fri, Jul 9 · Dinner". */
export function cellText(t: TFunction, format: Format, trip: Trip, { dayIndex, slot }: Cell): string {
	return `${format.day(shiftDay(trip.arrivalDate, dayIndex), "medium")} · ${t(`meals.slots.${slot}`)}`;
}
