import * as v from "valibot";
import { isDay, shiftDay, type Day } from "../calendar";
import type { ListSource } from "../packing/addItems";
import { blankAsAbsent, typedPlace } from "../records/fields";
import { MAX_TRIP_DAYS, tripSchema } from "../records/trip";
import { tripDays, tripNights, type TripDates } from "./status";

const { name, campground, siteNumber, confirmation, notes } = tripSchema.entries;

/** A blank departure means the arrival day. */
export function datesOf({ arrivalDate, departureDate }: TripDates): TripDates {
	return { arrivalDate, departureDate: departureDate || arrivalDate };
}

/** The departure that makes a stay from `arrival` as long as an earlier one. */
export function departureLike(earlier: TripDates, arrival: Day): Day {
	return shiftDay(arrival, tripNights(earlier));
}

/** What is wrong with a trip's departure, as an error message. */
export function departureProblem(dates: TripDates): string | undefined {
	const days = tripDays(datesOf(dates));
	if (days < 1) return "departureBeforeArrival";
	return days > MAX_TRIP_DAYS ? `tripTooLong:${MAX_TRIP_DAYS}` : undefined;
}

export const tripFormSchema = v.pipe(
	v.object({
		name,
		campground,
		arrivalDate: v.pipe(v.string(), v.check(isDay, "arrivalRequired")),
		departureDate: v.union([v.literal(""), tripSchema.entries.departureDate], "dateRequired"),
		siteNumber: blankAsAbsent(siteNumber.wrapped),
		confirmation: blankAsAbsent(confirmation.wrapped),
		/** What to copy into the trip's packing list. Null asks for no list. */
		checklist: v.nullish(v.custom<ListSource>((source) => typeof source === "object")),
		place: typedPlace,
		notes: blankAsAbsent(notes.wrapped),
	}),
	v.forward(
		v.partialCheck(
			[["arrivalDate"], ["departureDate"]],
			(dates) => !departureProblem(dates),
			(issue) => departureProblem(issue.input) ?? "",
		),
		["departureDate"],
	),
	v.transform((values) => ({ ...values, ...datesOf(values) })),
);

export type TripFormInput = v.InferInput<typeof tripFormSchema>;
export type TripValues = v.InferOutput<typeof tripFormSchema>;
