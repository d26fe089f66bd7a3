import * as v from "valibot";
import { id, identity } from "./fields";
import { ingredientSchema } from "./meal";

const { name, unit } = ingredientSchema.entries;
/** A sum of quantities, which may pass the limit on any one of them. */
const total = v.pipe(v.number(), v.gtValue(0), v.maxValue(Number.MAX_SAFE_INTEGER));

/** What the camper did to one line of a trip's grocery list. A trip has at most one state for a key. */
export const groceryStateSchema = v.object({
	...identity,
	tripId: id,
	/** The normalised name and the base unit, as in "rice|g". */
	key: v.string(),
	bought: v.boolean(),
	/** The line's total when it was ticked, in the key's unit. */
	boughtQuantity: v.optional(total),
	manual: v.boolean(),
	manualName: v.optional(name),
	manualQuantity: v.optional(total),
	manualUnit: v.optional(unit),
});
export type GroceryState = v.InferOutput<typeof groceryStateSchema>;
