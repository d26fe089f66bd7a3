import fc from "fast-check";
import * as v from "valibot";
import { shiftDay } from "../../../src/domain/calendar";
import { groceryLines, mealNeeds } from "../../../src/domain/grocery/lines";
import * as grocery from "../../../src/domain/grocery/plans";
import { deleteAllMeals, deleteMeal, saveMeal } from "../../../src/domain/meals/plans";
import { readTotal } from "../../../src/domain/quantities/total";
import { SCHEMAS } from "../../../src/domain/records/collections";
import { SLOTS, UNITS } from "../../../src/domain/records/meal";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { saveTrip } from "../../../src/domain/trips/save";
import { tripDays } from "../../../src/domain/trips/status";
import { lineText, sourcesText } from "../../../src/i18n/groceryText";
import { commit } from "../../../src/store/commit";
import { dinner, openKitchen, speaking, TRIP } from "../../helpers/kitchen";
import { everything, launch, run, tripValues } from "../../helpers/store";

// Written apart from the app's own tables, so that the two check each other.
const SPELLINGS = [["Rice", "rice", " RICE "], ["œufs d’oie", "Oeufs  d'oie"], ["pâte", "Pa\u0302te"], ["pâté"]];
const SIZES = {
	mass: { g: 1, kg: 1000, lb: 453.59237, oz: 453.59237 / 16 },
	volume: { ml: 1, l: 1000, floz: 3785.411784 / 128 },
	count: { pcs: 1, none: 1 },
	cup: { cup: 1 },
	tbsp: { tbsp: 1 },
	tsp: { tsp: 1 },
};
const kindOf = (unit) => Object.keys(SIZES).find((kind) => unit in SIZES[kind]);
const sum = (amounts) => amounts.reduce((all, { quantity = 0, unit }) => all + quantity * SIZES[kindOf(unit)][unit], 0);
const plain = (name) => name.normalize().toLowerCase().replaceAll(" ", "");
const foodOf = (name) => SPELLINGS.findIndex((spellings) => spellings.map(plain).includes(plain(name)));
const groupOf = ({ name, quantity, unit }) => `${foodOf(name)} ${quantity && kindOf(unit)}`;

const quantity = fc
	.tuple(fc.integer({ min: 1, max: 3000 }), fc.constantFrom(1, 3, 8, 10, 1000))
	.map(([count, parts]) => count / parts);
const item = fc.record({
	name: fc.constantFrom(...SPELLINGS.flat()),
	quantity: fc.option(quantity, { nil: undefined }),
	unit: fc.constantFrom(...UNITS),
});
const setting = fc.constantFrom("metric", "imperial");
const inTwoOrders = (things) =>
	things.chain((all) => fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })));

const MEALS = [0, 1, 2, 3].map((day) => ({ id: `meal${day}`, ...dinner(day), title: `Meal ${day}` }));
const ingredients = fc.array(
	fc.tuple(item, fc.constantFrom(...MEALS)).map(([row, meal]) => ({ ...row, mealId: meal.id })),
	{ maxLength: 40, size: "max" },
);

/** There is one line for each food and kind of measure, and it holds all of that and no more. */
function expectConserved(lines, items, units) {
	const found = lines.map((line) => ({ ...line, group: groupOf({ name: line.name, ...line.amounts[0] }) }));
	expect(found.map(({ group }) => group).sort()).toEqual([...new Set(items.map(groupOf))].sort());
	for (const { group, amounts } of found) {
		const wanted = sum(items.filter((each) => groupOf(each) === group));
		// What is shown is rounded, at the coarsest to a tenth of a fluid ounce.
		const slack = /mass|volume/.test(group) ? 1.48 : 1e-6;
		expect(Math.abs(sum(readTotal(amounts, units).reading) - wanted)).toBeLessThan(slack);
		expect(sum(amounts)).toBeCloseTo(wanted, 4);
	}
}

test("the merge conserves every amount", () => {
	fc.assert(
		fc.property(ingredients, setting, (rows, units) =>
			expectConserved(groceryLines(mealNeeds(MEALS, rows), []), rows, units),
		),
	);
});

test("the list is the same to the last digit in any order, and shows no floating-point tail", () => {
	const { t, locale } = speaking();
	fc.assert(
		fc.property(inTwoOrders(ingredients), inTwoOrders(fc.constant(MEALS)), setting, (rows, meals, units) => {
			const [first, second] = [0, 1].map((order) =>
				groceryLines(mealNeeds(meals[order], rows[order]), []).map((line) => {
					return [lineText(t, { ...locale, units }, line), sourcesText(t, line), line.total];
				}),
			);
			expect(second).toEqual(first);
			for (const [label] of first) expect(label).not.toMatch(/\.\d{4}| 0 /);
		}),
	);
});

test("items added by hand are conserved with the meals', in any order", () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(item),
			fc.array(item, { maxLength: 20, size: "max" }),
			setting,
			async (planned, manual, units) => {
				const { store, list } = await openKitchen();
				await run(store, saveMeal(TRIP, dinner(0), { title: "Stew", ingredients: planned, copyTo: [] }));
				for (const each of manual) await run(store, grocery.addManualItems(TRIP, [each], units));
				expectConserved(await list(), [...planned, ...manual], units);
			},
		),
		{ numRuns: 50 },
	));

test("no sequence of actions leaves an orphan, a double or a record that cannot be read", async () => {
	const day = fc.nat(8);
	const cell = fc.record({ dayIndex: day, slot: fc.constantFrom(...SLOTS) });
	const values = fc.record({ title: fc.constant("Stew"), ingredients: fc.array(item), copyTo: fc.array(day) });
	const onLine = (act) => fc.nat().map((n) => (lines) => (lines.length ? act(lines[n % lines.length]) : () => ({})));
	const dates = fc.tuple(fc.nat(3), day).map(([start, nights]) => {
		const arrivalDate = shiftDay("2027-07-09", start);
		return tripValues({ arrivalDate, departureDate: shiftDay(arrivalDate, nights) });
	});
	const action = fc.oneof(
		{ weight: 3, arbitrary: fc.tuple(cell, values).map((meal) => () => saveMeal(TRIP, ...meal)) },
		cell.map((at) => () => deleteMeal(TRIP, at)),
		fc.tuple(item, setting).map(
			([added, units]) =>
				() =>
					grocery.addManualItems(TRIP, [added], units),
		),
		onLine((line) => grocery.markBought(TRIP, line)),
		onLine((line) => grocery.markNotBought(TRIP, line.key)),
		onLine((line) => grocery.deleteManualItem(TRIP, line)),
		dates.map((moved) => () => saveTrip({ id: TRIP, values: moved })),
		dates.map((again) => () => saveTrip({ id: "again", values: again, repeats: TRIP })),
		fc.constantFrom(deleteAllMeals, grocery.resetBought, deleteTrip).map((plan) => () => plan(TRIP)),
	);
	const steps = fc.array(fc.tuple(action, fc.nat(4)), { maxLength: 20, size: "max" });

	const holds = async (sequence) => {
		const { store, storage, list } = await openKitchen();
		for (const [planFor, keep] of sequence) {
			await (
				await store.dispatch(commit(planFor(await list()), { undoable: "Done" }))
			).saved;
			const { undo } = store.getState().notice;
			if (!keep) await run(store, () => undo);
		}
		const all = await everything(store);
		const days = new Map(all.trips.map((trip) => [trip.id, tripDays(trip)]));
		const tripOfMeal = new Map(all.meals.map(({ id, tripId }) => [id, tripId]));
		expect(all.meals.filter(({ tripId, dayIndex }) => !(dayIndex < days.get(tripId)))).toEqual([]);
		expect(all.ingredients.filter(({ tripId, mealId }) => tripOfMeal.get(mealId) !== tripId)).toEqual([]);
		expect(all.grocery.filter(({ tripId }) => !days.has(tripId))).toEqual([]);
		expect(new Set(all.meals.map((meal) => `${meal.tripId} ${meal.dayIndex} ${meal.slot}`)).size).toBe(
			all.meals.length,
		);
		expect(new Set(all.grocery.map(({ tripId, key }) => tripId + key)).size).toBe(all.grocery.length);
		const stored = await everything(await launch(storage));
		for (const name of ["meals", "ingredients", "grocery"]) {
			expect(stored[name]).toEqual(all[name].map((record) => v.parse(SCHEMAS[name], record)));
		}
	};
	await fc.assert(fc.asyncProperty(steps, holds), { numRuns: 50 });
}, 30_000);
