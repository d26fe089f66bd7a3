import { groupBy, sortBy } from "../lists";
import { cellNumber } from "../meals/grid";
import { nameKey } from "../meals/names";
import { MEASURES, sumOf, type Amount } from "../quantities/units";
import type { GroceryState } from "../records/grocery";
import type { Ingredient, IngredientValues, Meal } from "../records/meal";
import { fold } from "../search";
import { tidy } from "../text";

/** What a trip's meals need of one thing. */
export type Need = {
	key: string;
	name: string;
	/** Sorts the list alphabetically, whatever the accents. */
	order: string;
	/** Each meal once, in the order that they are eaten, with what it takes. */
	uses: readonly { meal: Meal; amounts: Amount[] }[];
	/** None where no quantity was given. */
	amounts: readonly Amount[];
	/** In the key's unit. */
	total: number;
};

/** A need, with what the camper added to it and bought of it. */
export type GroceryLine = Need & {
	state?: GroceryState;
	bought: boolean;
	/** How far the total has grown since it was ticked, in the key's unit. */
	more?: number;
};

/** Less than this is the noise of floating-point sums: it is half the smallest quantity that can be typed. */
const NEGLIGIBLE = 0.0005;
const NONE: readonly never[] = [];

/** Grams and kilograms share a key, so a tick outlasts a total's passing from one to the other. */
export function groceryKey({ name, quantity, unit }: IngredientValues, normalised = nameKey(name)): string {
	return `${normalised}|${quantity === undefined ? "" : MEASURES[unit].base}`;
}

export function amountsOf(rows: readonly Partial<Amount>[]): Amount[] {
	return rows.flatMap(({ quantity, unit = "none" }) => (quantity === undefined ? [] : { quantity, unit }));
}

export function manualAmounts(state: Partial<GroceryState> | undefined): Amount[] {
	return state?.manual ? amountsOf([{ quantity: state.manualQuantity, unit: state.manualUnit }]) : [];
}

function needOf(key: string, name: string, uses: Need["uses"]): Need {
	const amounts = uses.flatMap((use) => use.amounts);
	return { key, name, order: `${fold(name)}\n${key}`, uses, amounts, total: sumOf(amounts) };
}

/** Merges a trip's ingredients by key. The result does not depend on the order of the records. */
export function mealNeeds(meals: readonly Meal[], ingredients: readonly Ingredient[]): ReadonlyMap<string, Need> {
	const normalised = new Map([...new Set(ingredients.map(({ name }) => name))].map((name) => [name, nameKey(name)]));
	const rowsByMeal = groupBy(ingredients, ({ mealId }) => mealId);
	const rows = sortBy(meals, cellNumber).flatMap(
		(meal) => rowsByMeal.get(meal.id)?.map((row) => ({ meal, row })) ?? [],
	);
	const needs = new Map<string, Need>();
	for (const [key, group] of groupBy(rows, ({ row }) => groceryKey(row, normalised.get(row.name)))) {
		const spellings = [...new Set(group.map(({ row }) => row.name))].map((name) => tidy(name).toLowerCase());
		// By code unit, œ comes after oe and a curly apostrophe after a straight one.
		const finest = spellings.reduce((a, b) => (a > b ? a : b));
		const uses = [...groupBy(group, ({ meal }) => meal)].map(([meal, own]) => {
			return { meal, amounts: amountsOf(own.map(({ row }) => row)) };
		});
		needs.set(key, needOf(key, finest, uses));
	}
	return needs;
}

function lineOf(need: Need, state: GroceryState | undefined): GroceryLine {
	const amounts = state?.manual ? [...need.amounts, ...manualAmounts(state)] : need.amounts;
	const total = state?.manual ? sumOf(amounts) : need.total;
	const missing = state?.bought ? total - (state.boughtQuantity ?? total) : 0;
	const more = missing >= NEGLIGIBLE ? missing : undefined;
	return { ...need, amounts, total, state, more, bought: !!state?.bought && more === undefined };
}

/** The grocery list, in alphabetical order. */
export function groceryLines(needs: ReadonlyMap<string, Need>, states: readonly GroceryState[]): GroceryLine[] {
	const stateOf = new Map(states.map((state) => [state.key, state]));
	const manualOnly = [...stateOf.values()]
		.filter(({ key, manual }) => manual && !needs.has(key))
		.map(({ key, manualName }) => needOf(key, manualName ?? key.replace(/\|\w*$/, ""), NONE));
	const all = sortBy([...needs.values(), ...manualOnly], ({ order }) => order);
	return all.map((need) => lineOf(need, stateOf.get(need.key)));
}
