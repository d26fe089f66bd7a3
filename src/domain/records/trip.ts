import * as v from "valibot";
import { day, id, identity, latitude, longitude, rating, requiredText, text, timestamp } from "./fields";

export const MAX_TRIP_DAYS = 60;

export const tripSchema = v.object({
	...identity,
	name: requiredText(60),
	campground: text(80),
	siteNumber: v.optional(text(20)),
	confirmation: v.optional(text(60)),
	notes: v.optional(text(5000)),
	arrivalDate: day,
	departureDate: day,
	latitude: v.optional(latitude),
	longitude: v.optional(longitude),
	/** As of the last save. Only "completed" is final; `statusOn` gives today's. */
	status: v.picklist(["planned", "active", "completed"]),
	rating: v.optional(rating),
	checklistId: v.optional(id),
	createdAt: timestamp,
});
export type Trip = v.InferOutput<typeof tripSchema>;

/** What to call the place of a trip, whose campground may be blank. */
export function campName({ campground, name }: Trip): string {
	return campground || name;
}
