import * as v from "valibot";
import { groceryLines, mealNeeds } from "../../src/domain/grocery/lines";
import { addManualItems } from "../../src/domain/grocery/plans";
import { mealFormSchema, readLine } from "../../src/domain/meals/form";
import { saveMeal } from "../../src/domain/meals/plans";
import { BLANK_ROW } from "../../src/domain/meals/rows";
import { saveTrip } from "../../src/domain/trips/save";
import { createI18n } from "../../src/i18n";
import { createFormat } from "../../src/i18n/format";
import { query } from "../../src/store/commit";
import { memoryStorage } from "../standIns/memoryStorage";
import { launch, run, tripValues } from "./store";

export const TRIP = "trip";

export function speaking(tag = "en-CA", units = "metric") {
	return { t: createI18n(tag).t, locale: { units, format: createFormat({ tag, today: "2027-07-01" }) } };
}

/** A meal as the sheet hands it over, with each ingredient typed whole into its name field. */
export function mealValues(title: string, typed: string[] = [], copyTo: number[] = []) {
	return v.parse(mealFormSchema, { title, ingredients: typed.map((name) => ({ ...BLANK_ROW, name })), copyTo });
}

export const dinner = (dayIndex: number) => ({ dayIndex, slot: "dinner" as const });

export function listOf(store) {
	return store.dispatch(
		query(({ of }) => groceryLines(mealNeeds(of("meals", TRIP), of("ingredients", TRIP)), of("grocery", TRIP))),
	);
}

/** A store that holds one seven-day trip. */
export async function openKitchen() {
	const storage = memoryStorage();
	const store = await launch(storage);
	await run(store, saveTrip({ id: TRIP, values: tripValues() }));
	return {
		storage,
		store,
		plan: (day: number, title: string, ...typed: string[]) =>
			run(store, saveMeal(TRIP, dinner(day), mealValues(title, typed))),
		add: (typed: string, units = "metric") => run(store, addManualItems(TRIP, [readLine(typed)], units)),
		list: () => listOf(store),
	};
}
