import * as v from "valibot";
import { id, identity, requiredText, wholeNumber } from "./fields";
import { MAX_TRIP_DAYS } from "./trip";

export const SLOTS = ["breakfast", "lunch", "dinner", "snack"] as const;
export type Slot = (typeof SLOTS)[number];

export const UNITS = ["g", "kg", "ml", "l", "oz", "lb", "floz", "pcs", "cup", "tbsp", "tsp", "none"] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_QUANTITY = 100_000;
const quantity = v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_QUANTITY));

/** A trip has at most one meal for a day and a slot. */
export const mealSchema = v.object({
	...identity,
	tripId: id,
	dayIndex: wholeNumber(0, MAX_TRIP_DAYS - 1),
	slot: v.picklist(SLOTS),
	title: requiredText(60, "meals.errors.titleRequired"),
});
export type Meal = v.InferOutput<typeof mealSchema>;

export const ingredientSchema = v.object({
	...identity,
	/** Its meal's trip, so that a trip's ingredients are stored and read together. */
	tripId: id,
	mealId: id,
	name: requiredText(60),
	quantity: v.optional(quantity),
	unit: v.picklist(UNITS),
	sortOrder: wholeNumber(0),
});
export type Ingredient = v.InferOutput<typeof ingredientSchema>;
export type IngredientValues = Pick<Ingredient, "name" | "quantity" | "unit">;
