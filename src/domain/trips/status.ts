import { daysBetween, type Day } from "../calendar";
import { groupBy, sortBy } from "../lists";
import type { Trip } from "../records/trip";

export type TripDates = Pick<Trip, "arrivalDate" | "departureDate">;

/** "ended" is an active trip whose departure day has passed, and that waits to be marked completed. */
export type Phase = "upcoming" | "atCamp" | "ended" | "completed";

/** Counts the arrival day and the departure day. */
export function tripDays({ arrivalDate, departureDate }: TripDates): number {
	return daysBetween(arrivalDate, departureDate) + 1;
}

export function tripNights(trip: TripDates): number {
	return tripDays(trip) - 1;
}

export function totalNights(trips: readonly TripDates[]): number {
	return trips.reduce((nights, trip) => nights + tripNights(trip), 0);
}

export function statusOn(trip: TripDates & Partial<Pick<Trip, "status">>, today: Day): Trip["status"] {
	if (trip.status === "completed") return "completed";
	return today < trip.arrivalDate ? "planned" : "active";
}

export function phaseOn(trip: Trip, today: Day): Phase {
	const status = statusOn(trip, today);
	if (status === "active") return today > trip.departureDate ? "ended" : "atCamp";
	return status === "planned" ? "upcoming" : "completed";
}

/** Trips by phase. Upcoming ones run soonest first, the others latest first. */
export function tripsByPhase(trips: readonly Trip[], today: Day): Record<Phase, Trip[]> {
	const inOrder = sortBy(trips, (trip) => trip.arrivalDate + trip.departureDate + trip.createdAt);
	const groups = groupBy(inOrder, (trip) => phaseOn(trip, today));
	const latestFirst = (phase: Phase): Trip[] => groups.get(phase)?.reverse() ?? [];
	return {
		upcoming: groups.get("upcoming") ?? [],
		atCamp: latestFirst("atCamp"),
		ended: latestFirst("ended"),
		completed: latestFirst("completed"),
	};
}

/** Trips that share a day with these dates. Leaving one camp on the day of arriving at the next is no overlap. */
export function overlapping(trips: readonly Trip[], dates: TripDates): Trip[] {
	const before = (a: TripDates, b: TripDates): boolean =>
		a.departureDate <= b.arrivalDate && a.arrivalDate < b.arrivalDate && a.departureDate < b.departureDate;
	return trips.filter((trip) => !before(trip, dates) && !before(dates, trip));
}

/** The trips that are not completed, the most pressing first. */
export function openTrips({ atCamp, upcoming, ended }: Record<Phase, Trip[]>): Trip[] {
	return [...atCamp, ...upcoming, ...ended];
}
