import type { Day } from "../calendar";
import { groupBy, sortBy } from "../lists";
import { placeOf, type Place } from "../place";
import type { NotebookEntry } from "../records/notebook";
import type { Trip } from "../records/trip";
import { fold, searchBy } from "../search";

/** What the camper last knew of a campground. The rating and place come from the latest stay that has them. */
export type Stay = {
	campground: string;
	date: Day;
	siteNumber?: string;
	rating?: number;
	place?: Place;
	tripIds: string[];
};

const MOST_OFFERED = 3;
const byCampground = searchBy<Trip>((trip) => trip.campground);

/** Campgrounds visited before whose name matches what is being typed, latest first. */
export function pastStays(trips: readonly Trip[], typed: string, today: Day): Stay[] {
	if (fold(typed).length < 2) return [];
	const visits = byCampground(trips, typed).filter((trip) => trip.arrivalDate <= today);
	const latestFirst = sortBy(visits, (trip) => trip.arrivalDate).reverse();
	const campgrounds = [...groupBy(latestFirst, (trip) => fold(trip.campground)).values()];
	return campgrounds.slice(0, MOST_OFFERED).flatMap((stays) =>
		stays.slice(0, 1).map(({ campground, arrivalDate, siteNumber }) => ({
			campground,
			date: arrivalDate,
			siteNumber,
			rating: stays.find((trip) => trip.rating)?.rating,
			place: stays.map(placeOf).find(Boolean),
			tripIds: stays.map(({ id }) => id),
		})),
	);
}

/** The latest notes that the camper wrote after a trip to the campground. */
export function lastNotes(entries: readonly NotebookEntry[], stay: Stay): string | undefined {
	const visits = new Set(stay.tripIds);
	const written = entries.filter(({ notes, tripId }) => notes && tripId && visits.has(tripId));
	return sortBy(written, (entry) => entry.date).at(-1)?.notes;
}
