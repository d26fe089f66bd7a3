import { groupBy, sortBy } from "../lists";
import type { Records } from "../records/change";
import type { IngredientValues, Slot, Unit } from "../records/meal";
import { fold } from "../search";
import { ingredientsOf } from "./grid";
import { nameKey } from "./names";

type Known = { name: string; key: string; folded: string };
export type KnownMeal = Known & { ingredients: IngredientValues[]; slots: Slot[] };
export type KnownIngredient = Known & { unit: Unit };

/** Each title and each ingredient name once, as last saved, the latest first. */
export type UsedBefore = { meals: KnownMeal[]; ingredients: KnownIngredient[] };

const TRIPS_BEFORE = 8;
const TRIPS_AFTER = 4;
const MOST_SUGGESTIONS = 6;

/** Only the trips around this one are read, so the work does not grow with the years. */
function neighbours(records: Records, tripId: string): string[] {
	const ids = sortBy(records.all("trips"), (trip) => trip.arrivalDate).map(({ id }) => id);
	const at = ids.indexOf(tripId);
	return ids.slice(Math.max(0, at - TRIPS_BEFORE), at + TRIPS_AFTER + 1);
}

/** Groups records by name, the latest first. Each spelling is normalised once. */
function byName<T extends { updatedAt: string }>(records: T[], nameOf: (record: T) => string): [Known, T, T[]][] {
	const spellings = groupBy(sortBy(records, ({ updatedAt }) => updatedAt).reverse(), nameOf);
	return [...groupBy(spellings, ([spelling]) => nameKey(spelling))].map(([key, groups]) => {
		const all = groups.flatMap(([, group]) => group);
		const latest = all[0] as T;
		return [{ name: nameOf(latest), key, folded: fold(key) }, latest, all];
	});
}

export function usedBefore(records: Records, tripId: string): UsedBefore {
	const trips = neighbours(records, tripId);
	const meals = trips.flatMap((id) => records.of("meals", id));
	const ingredients = trips.flatMap((id) => records.of("ingredients", id));
	const rows = groupBy(ingredients, ({ mealId }) => mealId);
	return {
		meals: byName(meals, ({ title }) => title).map(([known, latest, all]) => {
			const source = all.find(({ id }) => rows.has(id)) ?? latest;
			const slots = [...new Set(all.map(({ slot }) => slot))];
			return { ...known, slots, ingredients: ingredientsOf(rows.get(source.id) ?? [], source) };
		}),
		ingredients: byName(ingredients, ({ name }) => name).map(([known, { unit }]) => ({ ...known, unit })),
	};
}

export function named<T extends Known>(known: readonly T[], typed: string): T | undefined {
	const wanted = nameKey(typed);
	return known.find(({ key }) => key === wanted);
}

/** Names with a word that starts as typed, those that start so themselves first. The typed name itself is left out. */
export function suggestions<T extends Known>(known: readonly T[], typed: string): T[] {
	const [start, own] = [fold(typed), nameKey(typed)];
	const found = known.filter(({ key, folded }) => key !== own && ` ${folded}`.includes(` ${start}`));
	return sortBy(found, ({ folded }) => (folded.startsWith(start) ? 0 : 1)).slice(0, MOST_SUGGESTIONS);
}
