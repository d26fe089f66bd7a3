import * as v from "valibot";
import { blankAsAbsent, id, typedPlace } from "../records/fields";
import { entrySchema, MAX_PHOTOS, photoSchema } from "../records/notebook";

const { siteName, date, rating, notes, wantReturn } = entrySchema.entries;

const pictureSchema = v.pick(photoSchema, ["id", "localUri", "width", "height"]);
/** A stored photo, whether or not it has a place in an entry yet. */
export type Picture = v.InferOutput<typeof pictureSchema>;

export const entryFormSchema = v.object({
	siteName,
	date,
	place: typedPlace,
	/** 0 for none. */
	rating: v.pipe(
		v.union([v.literal(0), rating.wrapped]),
		v.transform((stars) => stars || undefined),
	),
	notes: blankAsAbsent(notes.wrapped),
	wantReturn,
	/** The cover comes first. */
	photos: v.pipe(v.array(pictureSchema), v.maxLength(MAX_PHOTOS)),
	/** The photos that the entry had when the form opened. Saving removes no others. */
	openedWith: v.array(id),
});

export type EntryFormInput = v.InferInput<typeof entryFormSchema>;
export type EntryValues = v.InferOutput<typeof entryFormSchema>;

/** The files that only the form knows of, which go if it is discarded. */
export function unsavedFiles({ photos, openedWith }: Pick<EntryValues, "photos" | "openedWith">): string[] {
	return photos.flatMap((photo) => (openedWith.includes(photo.id) ? [] : photo.localUri));
}
