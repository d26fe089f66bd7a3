import * as v from "valibot";
import { placeOf, type Place } from "../place";
import { typedPlace } from "../records/fields";
import type { Trip } from "../records/trip";
import { openTrips, type Phase } from "../trips/status";

/** A manual choice has no place while the camper is still typing it. */
export type PlaceChoice = { source: "gps" } | { source: "trip"; tripId: string } | { source: "manual"; place?: Place };

export const placeFormSchema = v.object({
	place: v.pipe(
		typedPlace,
		v.check((place) => place !== undefined, "coordinatesUnreadable"),
	),
});

/** The trips that have coordinates, likeliest first: under way, then to come, then past. */
export function tripsWithPlaces(phases: Record<Phase, Trip[]>): Trip[] {
	return [...openTrips(phases), ...phases.completed].filter(placeOf);
}
