import { byId } from "../../lists";
import { recordSets, type Change } from "../../records/change";
import {
	CHILD_COLLECTIONS,
	COLLECTIONS,
	isChild,
	ownerOf,
	perCollection,
	type AnyRecord,
	type Collection,
} from "../../records/collections";
import { OWNERS, type Counts, type Snapshot } from "../snapshot";
import { mergeGrocery } from "./grocery";
import { mergeEntries, mergeLists } from "./links";
import { mergeMeals } from "./meals";
import { mergePhotos } from "./photos";
import { mergeSettings } from "./settings";
import { newestOfEach } from "./versions";

/** What a merge does besides adding records, as the names that the camper knows them by. */
export type Remarks = {
	/** Trips, lists and entries in which something on the phone gives way to a newer version. */
	replaced: string[];
	/** Meals and grocery items whose place went to a newer one, or to no day at all. */
	leftOut: string[];
	detached: string[];
	unlinked: string[];
	continued: string[];
};

export type Merge = Change & {
	/** How many records of each collection are new to the phone. */
	added: Counts;
	remarks: Remarks;
	/** How many of the export's records belong to nothing on either side. */
	orphans: number;
};

function difference(before: Snapshot, after: Snapshot): Change & Pick<Merge, "added"> {
	const known = perCollection(COLLECTIONS, (name) => byId<AnyRecord>(before[name]));
	return {
		keepTimes: true,
		put: recordSets((name) => after[name].filter((record) => record !== known[name].get(record.id))),
		remove: recordSets((name) => {
			// A record that changes owner must also leave its old group.
			const placeOf = (record: AnyRecord): string => `${record.id} ${isChild(name) && ownerOf(name, record)}`;
			const kept = new Set(after[name].map(placeOf));
			return before[name].filter((record) => !kept.has(placeOf(record)));
		}),
		added: perCollection(COLLECTIONS, (name) => after[name].filter(({ id }) => !known[name].has(id)).length),
	};
}

function replacedNames(before: Snapshot, after: Snapshot): string[] {
	const touched = new Set(
		COLLECTIONS.flatMap((name) => {
			const now = byId<Snapshot[Collection][number]>(after[name]);
			const replaced = before[name].filter(({ id, updatedAt }) => (now.get(id)?.updatedAt ?? updatedAt) !== updatedAt);
			return replaced.map((record) => (isChild(name) ? ownerOf(name, record) : record.id));
		}),
	);
	return [...before.trips, ...before.checklists, ...before.entries]
		.filter(({ id }) => touched.has(id))
		.map((record) => ("name" in record ? record.name : record.siteName));
}

function countOrphans(incoming: Snapshot, merged: Snapshot): number {
	const meals = byId(incoming.meals);
	return CHILD_COLLECTIONS.flatMap((name): AnyRecord[] => {
		if (name === "ingredients") return incoming.ingredients.filter(({ mealId }) => !meals.has(mealId));
		const owners = byId<AnyRecord>(merged[OWNERS[name]]);
		return incoming[name].filter((record) => !owners.has(ownerOf(name, record)));
	}).length;
}

/** Merges an export into the phone's records by id, the newer record winning, and then mends what that breaks. */
export function merge(phone: Snapshot, incoming: Snapshot, newId: () => string): Merge {
	const { trips, checklists, detached } = mergeLists(phone, incoming);
	const [tripsById, listsById] = [byId(trips), byId(checklists)];
	const { entries, unlinked } = mergeEntries(phone, incoming);
	const { photos, sequels } = mergePhotos(phone.photos, incoming.photos, entries, newId);
	const menu = mergeMeals(phone, incoming, trips);
	const shopping = mergeGrocery(
		newestOfEach(phone.grocery, incoming.grocery).filter(({ tripId }) => tripsById.has(tripId)),
	);
	const merged: Snapshot = {
		settings: mergeSettings(phone, incoming),
		trips,
		checklists,
		entries: [...entries, ...sequels],
		items: newestOfEach(phone.items, incoming.items).filter(({ checklistId }) => listsById.has(checklistId)),
		meals: menu.meals,
		ingredients: menu.ingredients,
		grocery: shopping.grocery,
		photos,
	};
	const onTrip = (name: string, tripId: string): string => `${name} (${tripsById.get(tripId)?.name})`;
	return {
		...difference(phone, merged),
		orphans: countOrphans(incoming, merged),
		remarks: {
			replaced: [...new Set(replacedNames(phone, merged))],
			leftOut: [
				...menu.dropped.map(({ title, tripId }) => onTrip(title, tripId)),
				...shopping.dropped.map(({ manualName, key, tripId }) => onTrip(manualName ?? key, tripId)),
			],
			detached: detached.map(({ name }) => name),
			unlinked: unlinked.map(({ siteName }) => siteName),
			continued: sequels.map(({ siteName }) => siteName),
		},
	};
}
