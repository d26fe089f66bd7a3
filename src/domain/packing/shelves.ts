import { sortBy } from "../lists";
import type { Checklist } from "../records/checklist";
import type { Trip } from "../records/trip";
import { openTrips, type Phase } from "../trips/status";
import { nameKey } from "./names";

/** The lists that belong to no trip, by name. */
export function templatesIn(lists: readonly Checklist[]): Checklist[] {
	const templates = lists.filter((list) => list.tripId === undefined);
	return sortBy(templates, (list) => nameKey(list.name));
}

export function listIdsOf(trips: readonly Trip[]): string[] {
	return trips.flatMap((trip) => trip.checklistId ?? []);
}

type Shelf = { key: "trips" | "templates" | "past"; size: number; /** List ids. */ data: string[] };

/** The Checklists screen. Past trips' lists stay folded away, and so unread, until they are asked for. */
export function shelvesOf(lists: readonly Checklist[], phases: Record<Phase, Trip[]>, showsPast: boolean): Shelf[] {
	const shelf = (key: Shelf["key"], ids: string[], open = true): Shelf => ({
		key,
		size: ids.length,
		data: open ? ids : [],
	});
	const templateIds = templatesIn(lists).map(({ id }) => id);
	return [
		shelf("trips", listIdsOf(openTrips(phases))),
		shelf("templates", templateIds),
		shelf("past", listIdsOf(phases.completed), showsPast),
	].filter(({ size }) => size > 0);
}
