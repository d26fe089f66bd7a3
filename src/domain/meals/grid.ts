import { shiftDay, type Day } from "../calendar";
import { groupBy, sortBy, times } from "../lists";
import { SLOTS, type Ingredient, type Meal } from "../records/meal";
import { tripDays, type TripDates } from "../trips/status";

/** One place in a trip's grid. */
export type Cell = Pick<Meal, "dayIndex" | "slot">;

/** The grid's rows. */
export function daysOf(trip: TripDates): Day[] {
	return times(tripDays(trip), (dayIndex) => shiftDay(trip.arrivalDate, dayIndex));
}

/** Cells count up in the order that they are eaten. */
export function cellNumber({ dayIndex, slot }: Cell): number {
	return dayIndex * SLOTS.length + SLOTS.indexOf(slot);
}

export function mealAt(meals: readonly Meal[], { dayIndex, slot }: Cell): Meal | undefined {
	return meals.find((meal) => meal.dayIndex === dayIndex && meal.slot === slot);
}

/** The days that have meals, with days and meals both in order. */
export function mealsByDay(meals: readonly Meal[]): Map<number, Meal[]> {
	return groupBy(sortBy(meals, cellNumber), (meal) => meal.dayIndex);
}

export function ingredientsOf(ingredients: readonly Ingredient[], meal: Meal | undefined): Ingredient[] {
	return sortBy(
		ingredients.filter(({ mealId }) => mealId === meal?.id),
		({ sortOrder }) => sortOrder,
	);
}
