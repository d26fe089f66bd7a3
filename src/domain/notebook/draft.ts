import * as v from "valibot";
import { id, timestamp } from "../records/fields";
import { entryFormSchema } from "./form";

/** Where the camper was in the notebook, kept in case the app is killed there. */
export const draftSchema = v.object({
	entryId: id,
	/** The entry's `updatedAt` when the draft began; a new entry has none. Once they differ, the draft is out of date. */
	basedOn: v.optional(timestamp),
	/** As typed, mistakes included. There is none when a photo was being added on the entry's own page. */
	form: v.optional(
		v.object({
			...entryFormSchema.entries,
			siteName: v.string(),
			place: v.string(),
			notes: v.string(),
			rating: v.number(),
		}),
	),
});
export type Draft = v.InferOutput<typeof draftSchema>;
