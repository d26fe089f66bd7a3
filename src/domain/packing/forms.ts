import * as v from "valibot";
import { clamp } from "../numbers";
import { checklistSchema, itemSchema, MAX_QUANTITY, type ChecklistItem } from "../records/checklist";
import { tidy } from "../text";

/** An item that belongs to no list yet. */
export type ItemDraft = Pick<ChecklistItem, "label" | "category" | "quantity" | "packed">;

const { label, category, quantity } = itemSchema.entries;
const typed = v.pipe(v.string(), v.transform(tidy));

export const listNameFormSchema = v.object({ name: v.pipe(typed, checklistSchema.entries.name) });

export const itemFormSchema = v.object({
	label: v.pipe(typed, label),
	category: v.pipe(typed, category),
	quantity: v.pipe(
		typed,
		v.check((text) => /^\d+$/.test(text) && v.is(quantity, Number(text)), `checklists.errors.quantity:${MAX_QUANTITY}`),
		v.transform(Number),
	),
});
export type ItemFormInput = v.InferInput<typeof itemFormSchema>;
export type ItemValues = v.InferOutput<typeof itemFormSchema>;

/** The quantity field after a tap on its plus or minus. */
export function stepQuantity(text: string, step: 1 | -1): string {
	return String(clamp((Number.parseInt(text, 10) || 0) + step, 1, MAX_QUANTITY));
}
