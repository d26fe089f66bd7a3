import * as v from "valibot";
import { id, identity, requiredText, text, timestamp, wholeNumber } from "./fields";

export const MAX_LIST_NAME = 40;
export const MAX_ITEMS = 1000;
export const MAX_LABEL = 80;
export const MAX_CATEGORY = 30;
export const MAX_QUANTITY = 99;

export const checklistSchema = v.object({
	...identity,
	name: requiredText(MAX_LIST_NAME),
	isTemplate: v.boolean(),
	tripId: v.optional(id),
	createdAt: timestamp,
});
export type Checklist = v.InferOutput<typeof checklistSchema>;

export const itemSchema = v.object({
	...identity,
	checklistId: id,
	label: requiredText(MAX_LABEL),
	category: text(MAX_CATEGORY),
	quantity: wholeNumber(1, MAX_QUANTITY),
	packed: v.boolean(),
	sortOrder: wholeNumber(0),
});
export type ChecklistItem = v.InferOutput<typeof itemSchema>;
