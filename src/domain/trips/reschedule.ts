import { daysBetween } from "../calendar";
import { sortBy } from "../lists";
import { cellNumber } from "../meals/grid";
import type { Change, Records } from "../records/change";
import type { Meal } from "../records/meal";
import type { Trip } from "../records/trip";
import { tripDays, type TripDates } from "./status";

/**
 * What new dates do to a trip's meals. When both ends move, the meals follow the trip; when one end moves, they keep
 * their calendar dates. `dropped` holds those left outside, in the order they were to be eaten.
 */
export function rescheduleMeals(
	meals: readonly Meal[],
	from: TripDates,
	to: TripDates,
): { moved: Meal[]; dropped: Meal[] } {
	const shift = from.departureDate === to.departureDate ? daysBetween(to.arrivalDate, from.arrivalDate) : 0;
	const days = tripDays(to);
	const stays = ({ dayIndex }: Meal): boolean => dayIndex + shift >= 0 && dayIndex + shift < days;
	return {
		moved: shift === 0 ? [] : meals.filter(stays).map((meal) => ({ ...meal, dayIndex: meal.dayIndex + shift })),
		dropped: sortBy(
			meals.filter((meal) => !stays(meal)),
			cellNumber,
		),
	};
}

export function rescheduleChange(records: Records, trip: Trip, to: TripDates): Change {
	if (trip.arrivalDate === to.arrivalDate && trip.departureDate === to.departureDate) return {};
	const { moved, dropped } = rescheduleMeals(records.of("meals", trip.id), trip, to);
	const gone = new Set(dropped.map((meal) => meal.id));
	const ingredients = records.of("ingredients", trip.id).filter(({ mealId }) => gone.has(mealId));
	return { put: { meals: moved }, remove: { meals: dropped, ingredients } };
}
