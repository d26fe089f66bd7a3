import * as v from "valibot";
import { id, identity, requiredText, text, timestamp, wholeNumber } from "./fields";

export const MAX_LIST_NAME = 40;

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
	label: requiredText(80),
	category: text(30),
	quantity: wholeNumber(1, 99),
	packed: v.boolean(),
	sortOrder: wholeNumber(0),
});
export type ChecklistItem = v.InferOutput<typeof itemSchema>;
