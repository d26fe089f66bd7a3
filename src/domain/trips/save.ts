import { combine, type Change, type Plan, type PlanContext } from "../records/change";
import type { TripValues } from "./form";
import { rescheduleChange } from "./reschedule";
import { statusOn, tripDays, type TripDates } from "./status";

/** Copies the meals that fit the new trip's length. */
function copyMeals({ records, newId }: PlanContext, fromTripId: string, to: TripDates & { id: string }): Change {
	const days = tripDays(to);
	const fitting = records.of("meals", fromTripId).filter((meal) => meal.dayIndex < days);
	const copies = new Map(fitting.map((meal) => [meal.id, { ...meal, id: newId(), tripId: to.id }]));
	const ingredients = records.of("ingredients", fromTripId).flatMap((ingredient) => {
		const meal = copies.get(ingredient.mealId);
		return meal ? { ...ingredient, id: newId(), tripId: to.id, mealId: meal.id } : [];
	});
	return { put: { meals: [...copies.values()], ingredients } };
}

type TripSave = {
	/** Chosen when the editor opens, so that saving twice makes one trip. */
	id: string;
	values: TripValues;
	/** The earlier trip that a new one repeats. */
	repeats?: string;
};

export function saveTrip({ id, values: { place, ...fields }, repeats }: TripSave): Plan {
	return (context) => {
		const { records, now, today } = context;
		const before = records.get("trips", id);
		const edited = { createdAt: now, ...before, ...fields, id, latitude: place?.latitude, longitude: place?.longitude };
		const trip = { ...edited, status: statusOn(edited, today) };
		const saved = { put: { trips: [trip] } };
		if (before) return combine(saved, rescheduleChange(records, before, trip));
		return repeats ? combine(saved, copyMeals(context, repeats, trip)) : saved;
	};
}
