import { combine, type Change, type Plan, type PlanContext } from "../records/change";
import { tripDays } from "../trips/status";
import type { MealValues } from "./form";
import { ingredientsOf, mealAt, type Cell } from "./grid";

/** Whatever is in the cell lends its ids, so that restoring an older export doubles neither the meal nor its rows. */
function fillCell({ records, newId }: PlanContext, tripId: string, cell: Cell, values: MealValues): Change {
	const before = mealAt(records.of("meals", tripId), cell);
	const rows = ingredientsOf(records.of("ingredients", tripId), before);
	const meal = { id: before?.id ?? newId(), tripId, ...cell, title: values.title };
	const ingredients = values.ingredients.map(({ name, quantity, unit }, sortOrder) => {
		return { id: rows[sortOrder]?.id ?? newId(), tripId, mealId: meal.id, name, quantity, unit, sortOrder };
	});
	return { put: { meals: [meal], ingredients }, remove: { ingredients: rows.slice(ingredients.length) } };
}

/** Puts a meal in its cell and on the days that it is copied to, in place of what was there. */
export function saveMeal(tripId: string, { dayIndex, slot }: Cell, values: MealValues): Plan {
	return (context) => {
		const trip = context.records.get("trips", tripId);
		const length = trip ? tripDays(trip) : 0;
		const days = [...new Set([dayIndex, ...values.copyTo])].filter((day) => day < length);
		return combine(...days.map((day) => fillCell(context, tripId, { dayIndex: day, slot }, values)));
	};
}

export function deleteMeal(tripId: string, cell: Cell): Plan {
	return ({ records }) => {
		const meal = mealAt(records.of("meals", tripId), cell);
		const ingredients = ingredientsOf(records.of("ingredients", tripId), meal);
		return meal ? { remove: { meals: [meal], ingredients } } : {};
	};
}

export function deleteAllMeals(tripId: string): Plan {
	return ({ records }) => ({
		remove: { meals: records.of("meals", tripId), ingredients: records.of("ingredients", tripId) },
	});
}
