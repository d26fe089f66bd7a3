import * as v from "valibot";
import { readQuantity } from "../quantities/quantity";
import { readIngredient, type TypedIngredient } from "../quantities/readIngredient";
import { readWith, valuesOrMessage } from "../records/fields";
import { ingredientSchema, mealSchema, type IngredientValues } from "../records/meal";
import { tidy } from "../text";
import { isBlank, settled } from "./rows";

const typedQuantity = readWith<number | undefined>((typed) => (tidy(typed) ? readQuantity(typed) : undefined));

const { name, unit } = ingredientSchema.entries;
const typedIngredientSchema = v.object({ name, quantity: typedQuantity, unit });

/** Reads one typed line, such as "Ice 2 kg". Gives its values, or a rule's message. */
export function readLine(text: string): IngredientValues | string {
	return valuesOrMessage(typedIngredientSchema, readIngredient(text));
}

/** A blank row keeps its place until the others are checked, so that each error lands on its own row. */
const rowSchema = v.pipe(
	v.object({ name: v.string(), quantity: v.string(), unit, literal: v.string() }),
	v.transform((row): TypedIngredient | undefined => (isBlank(row) ? undefined : settled(row))),
	v.optional(typedIngredientSchema),
);

export const mealFormSchema = v.object({
	title: mealSchema.entries.title,
	ingredients: v.pipe(
		v.array(rowSchema),
		v.transform((rows): IngredientValues[] => rows.filter((row) => row !== undefined)),
	),
	/** Other days that get the same meal in the same slot. */
	copyTo: v.array(mealSchema.entries.dayIndex),
});

export type MealFormInput = v.InferInput<typeof mealFormSchema>;
export type MealValues = v.InferOutput<typeof mealFormSchema>;
