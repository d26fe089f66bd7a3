import { shiftDay } from "../../src/domain/calendar";
import { times } from "../../src/domain/lists";
import { combine, type Plan } from "../../src/domain/records/change";
import { SLOTS } from "../../src/domain/records/meal";
import { GEAR, MENU, PANTRY } from "./demo";
import { sampleEntry, sampleTrip, type SampleItem, type SampleMeal } from "./sample";

const PLACES = [
	"Killarney",
	"Mont-Mégantic",
	"Bon Echo",
	"Forillon",
	"Acadia",
	"Río Frío",
	"Pukaskwa",
	"La Mauricie",
	"Baxter",
];
const NOTES = "Level pad, good shade and a short walk to the water. The wind drops after sunset. ".repeat(4).trim();
const DAYS_APART = 18;

const cycle = <T>(options: readonly T[], index: number): T => options[index % options.length] as T;

const items = times(150, (index): SampleItem => {
	const [category, label, quantity] = cycle(GEAR, index);
	return [category, `${label} ${Math.floor(index / GEAR.length) + 1}`, quantity, index % 3 === 1];
});

/**
 * Twenty trips a year, each with 150 items and 20 meals of 6 ingredients, and three notebook entries for every two
 * trips. "Trip 1" is next week's; the rest are completed.
 */
export function history(trips: number): Plan {
	return (context) => {
		const journeys = times(trips, (index) => {
			const age = trips - 1 - index;
			const meals = times(20, (meal): SampleMeal => [
				Math.floor(meal / SLOTS.length),
				cycle(SLOTS, meal),
				cycle(MENU, meal + age)[2],
				times(6, (row) => cycle(PANTRY, age + meal * 5 + row)),
			]);
			const past = age > 0 && { rating: (age % 5) + 1, entry: { notes: NOTES, wantReturn: age % 4 === 0 } };
			return sampleTrip(context, {
				name: `Trip ${age + 1}`,
				campground: cycle(PLACES, age),
				siteNumber: String((age % 90) + 1),
				latitude: 45,
				longitude: -75,
				startsIn: 7 - age * DAYS_APART,
				nights: 4,
				items,
				meals,
				...past,
			});
		});
		const visits = times(Math.floor(trips / 2) + 1, (index) =>
			sampleEntry(context, {
				siteName: `Lookout ${index + 1}`,
				date: shiftDay(context.today, -index * 2 * DAYS_APART),
				notes: NOTES,
			}),
		);
		return combine(...journeys, ...visits);
	};
}
