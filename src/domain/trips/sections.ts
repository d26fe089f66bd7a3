import { yearOf } from "../calendar";
import type { Trip } from "../records/trip";
import { searchBy } from "../search";
import type { Phase } from "./status";

type TripSection = { key: "active" | "upcoming" | "completed"; data: readonly Trip[] };

const search = searchBy<Trip>((trip) => `${trip.name} ${trip.campground} ${yearOf(trip.arrivalDate)}`);

/** The Trips list. Ended trips stay at the top of Active until they are marked completed. */
export function tripSections(
	{ ended, atCamp, upcoming, completed }: Record<Phase, Trip[]>,
	query: string,
): TripSection[] {
	const sections: TripSection[] = [
		{ key: "active", data: search([...ended, ...atCamp], query) },
		{ key: "upcoming", data: search(upcoming, query) },
		{ key: "completed", data: search(completed, query) },
	];
	return sections.filter(({ data }) => data.length > 0);
}
