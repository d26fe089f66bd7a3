import * as v from "valibot";
import { day, id, identity, latitude, longitude, rating, requiredText, text, timestamp, wholeNumber } from "./fields";

export const MAX_PHOTOS = 10;

export const entrySchema = v.object({
	...identity,
	tripId: v.optional(id),
	siteName: requiredText(80),
	date: day,
	latitude: v.optional(latitude),
	longitude: v.optional(longitude),
	rating: v.optional(rating),
	notes: v.optional(text(20_000)),
	wantReturn: v.boolean(),
	createdAt: timestamp,
});
export type NotebookEntry = v.InferOutput<typeof entrySchema>;

export const photoSchema = v.object({
	...identity,
	entryId: id,
	/** A file name in the photo folder, never a path: iOS moves the app's folder on each update. */
	localUri: v.pipe(v.string(), v.regex(/^[\w-]{1,64}\.jpg$/)),
	width: wholeNumber(1),
	height: wholeNumber(1),
	sortOrder: wholeNumber(0),
});
export type Photo = v.InferOutput<typeof photoSchema>;
