import { times } from "../../src/domain/lists";
import type { Plan } from "../../src/domain/records/change";
import { SLOTS } from "../../src/domain/records/meal";
import { MENU, PANTRY } from "./demo";
import { sampleTrip, type SampleIngredient, type SampleMeal } from "./sample";

const ROWS = 6;
const DAYS_A_BOX = 6;

/**
 * A trip under way, with every meal planned and six ingredients in each. Each resupply box has its own stock, so the
 * grocery list grows with the trip.
 */
export function expedition(days: number): Plan {
	const meals = times(days, (day) =>
		SLOTS.map((slot, column): SampleMeal => {
			const titles = MENU.filter((meal) => meal[1] === slot).map((meal) => meal[2]);
			const first = ((day * SLOTS.length + column) * ROWS) % PANTRY.length;
			const box = Math.floor(day / DAYS_A_BOX) + 1;
			const rows = [...PANTRY, ...PANTRY]
				.slice(first, first + ROWS)
				.map(([name, ...amount]): SampleIngredient => [`${name} (box ${box})`, ...amount]);
			return [day, slot, titles[day % titles.length] as string, rows];
		}),
	).flat();
	const trip = { name: "Expedition", campground: "Wabakimi", startsIn: -Math.floor(days / 3), nights: days - 1, meals };
	return (context) => sampleTrip(context, trip);
}
