import { byId, groupBy } from "../../lists";
import type { Checklist } from "../../records/checklist";
import type { NotebookEntry } from "../../records/notebook";
import type { Trip } from "../../records/trip";
import type { Snapshot } from "../snapshot";
import { amend, newestFirst, newestOfEach } from "./versions";

/** Leaves each trip one list, linked both ways. A list that loses its trip becomes a template. */
export function mergeLists(
	phone: Snapshot,
	incoming: Snapshot,
): { trips: Trip[]; checklists: Checklist[]; detached: Checklist[] } {
	const lists = newestOfEach(phone.checklists, incoming.checklists);
	const claims = groupBy(newestFirst(lists.filter((list) => !list.isTemplate)), (list) => list.tripId);
	const trips = newestOfEach(phone.trips, incoming.trips).map((trip) => {
		const rivals = claims.get(trip.id) ?? [];
		return amend(trip, { checklistId: (rivals.find(({ id }) => id === trip.checklistId) ?? rivals[0])?.id });
	});
	const linked = new Set(trips.map(({ checklistId }) => checklistId));
	const isLoose = (list: Checklist): boolean => list.tripId !== undefined && !linked.has(list.id);
	return {
		trips,
		checklists: lists.map((list) => (isLoose(list) ? { ...list, tripId: undefined, isTemplate: true } : list)),
		detached: lists.filter(isLoose),
	};
}

/** Leaves each trip one entry. The others stay in the notebook, unlinked. */
export function mergeEntries(
	phone: Snapshot,
	incoming: Snapshot,
): { entries: NotebookEntry[]; unlinked: NotebookEntry[] } {
	const entries = newestOfEach(phone.entries, incoming.entries);
	const [tripsHere, tripsThere, exported] = [byId(phone.trips), byId(incoming.trips), byId(incoming.entries)];
	const tripOf = new Map<NotebookEntry, string | undefined>();
	const served = new Set<string | undefined>();
	const link = (entry: NotebookEntry, tripId: string | undefined): void => {
		if (served.has(tripId) || tripOf.has(entry) || !(tripsHere.has(tripId) || tripsThere.has(tripId))) return;
		served.add(tripId);
		tripOf.set(entry, tripId);
	};
	for (const entry of newestFirst(entries)) link(entry, entry.tripId);
	// Deleting a trip unlinks its entry, so bringing the trip back links it again.
	for (const entry of entries) {
		const tripId = exported.get(entry.id)?.tripId;
		if (!tripsHere.has(tripId)) link(entry, tripId);
	}
	return {
		entries: entries.map((entry) => amend(entry, { tripId: tripOf.get(entry) })),
		unlinked: entries.filter((entry) => served.has(entry.tripId) && !tripOf.has(entry)),
	};
}
