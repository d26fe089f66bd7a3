import * as v from "valibot";
import { id, identity } from "./fields";
import { quantity } from "./meal";

export const groceryStateSchema = v.object({
	...identity,
	tripId: id,
	key: v.string(),
	bought: v.boolean(),
	manual: v.boolean(),
	manualQuantity: v.optional(quantity),
});
export type GroceryState = v.InferOutput<typeof groceryStateSchema>;
