import { byId, groupBy } from "../../lists";
import type { Ingredient, Meal } from "../../records/meal";
import type { Trip } from "../../records/trip";
import { rescheduleMeals } from "../../trips/reschedule";
import { tripDays } from "../../trips/status";
import type { Snapshot } from "../snapshot";
import { amend, newestFirst, newestOfEach } from "./versions";

/** One side's version of a meal, with that side's ingredients. `placed` is the meal on the trip's final dates. */
type Offer = Meal & { placed?: Meal; ingredients: Ingredient[] };

const versionOf = ({ id, updatedAt }: Meal): string => `${id} ${updatedAt}`;

/** If the other side changed a trip's dates, meals move as they would have in the editor, unless they are `settled`. */
function offersOf(side: Snapshot, trips: readonly Trip[], settled: readonly Meal[] = []): Offer[] {
	const ownTrips = byId(side.trips);
	const mealsOf = groupBy(side.meals, ({ tripId }) => tripId);
	const ingredientsOf = groupBy(side.ingredients, ({ mealId }) => mealId);
	const shared = new Set(settled.map(versionOf));
	return trips.flatMap((trip) => {
		const meals = mealsOf.get(trip.id) ?? [];
		const unseen = meals.filter((meal) => !shared.has(versionOf(meal)));
		const { moved, dropped } = rescheduleMeals(unseen, ownTrips.get(trip.id) ?? trip, trip);
		const [movedById, outside, days] = [byId(moved), new Set(dropped), tripDays(trip)];
		return meals.map((meal) => {
			const placed = movedById.get(meal.id) ?? meal;
			const fits = !outside.has(meal) && placed.dayIndex < days;
			return { ...meal, placed: fits ? placed : undefined, ingredients: ingredientsOf.get(meal.id) ?? [] };
		});
	});
}

/**
 * Fills each slot with the newest meal planned for it, and takes a meal's ingredients from the same side as the meal.
 * `dropped` holds the meals whose newest version found no slot.
 */
export function mergeMeals(
	phone: Snapshot,
	incoming: Snapshot,
	trips: readonly Trip[],
): { meals: Meal[]; ingredients: Ingredient[]; dropped: Meal[] } {
	const [meals, dropped] = [new Map<string, Meal>(), new Map<string, Meal>()];
	const filled = new Set<string>();
	const rows: Ingredient[] = [];
	for (const offer of newestFirst([...offersOf(phone, trips, incoming.meals), ...offersOf(incoming, trips)])) {
		const { id, tripId, placed } = offer;
		if (meals.has(id)) continue;
		const slot = `${tripId} ${placed?.dayIndex} ${offer.slot}`;
		if (placed && !filled.has(slot)) {
			filled.add(slot);
			meals.set(id, placed);
			for (const ingredient of offer.ingredients) rows.push(amend(ingredient, { tripId }));
		} else if (!dropped.has(id)) dropped.set(id, offer);
	}
	return { meals: [...meals.values()], ingredients: newestOfEach([], rows), dropped: [...dropped.values()] };
}
