import type { Added } from "../packing/addItems";
import { settleTripList } from "../packing/tripList";
import { combine, type Change, type Plan, type PlanContext } from "../records/change";
import type { Meal } from "../records/meal";
import type { TripValues } from "./form";
import { rescheduleChange } from "./reschedule";
import { statusOn, tripDays, type TripDates } from "./status";

/** The meals of an earlier trip that fit a new trip's length. */
export function mealsFitting(meals: readonly Meal[], dates: TripDates): Meal[] {
	const days = tripDays(dates);
	return meals.filter((meal) => meal.dayIndex < days);
}

function copyMeals({ records, newId }: PlanContext, fromTripId: string, to: TripDates & { id: string }): Change {
	const fitting = mealsFitting(records.of("meals", fromTripId), to);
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

/** Saves nothing if the chosen checklist would overfill the trip's own: `packing.refusal` then says so. */
export function saveTrip({
	id,
	values: { place, checklist, ...fields },
	repeats,
}: TripSave): Plan<{ packing?: Added }> {
	return (context) => {
		const { records, now, today } = context;
		const before = records.get("trips", id);
		const repeated = before ? undefined : records.get("trips", repeats);
		const edited = { createdAt: now, ...before, ...fields, id, latitude: place?.latitude, longitude: place?.longitude };
		const trip = { ...edited, status: statusOn(edited, today) };
		const inherited = repeated?.checklistId ? { listId: repeated.checklistId } : undefined;
		const { packing, ...list } = settleTripList(context, trip, checklist === undefined ? inherited : checklist);
		if (packing?.refusal) return { packing };
		const meals = before ? rescheduleChange(records, before, trip) : repeated && copyMeals(context, repeated.id, trip);
		return { ...combine(list, meals ?? {}), packing };
	};
}
