import type { Records } from "../records/change";
import {
	COLLECTIONS,
	perCollection,
	type ChildCollection,
	type Collection,
	type RecordOf,
} from "../records/collections";

/** Every record of one phone, or of one export. */
export type Snapshot = { [C in Collection]: readonly RecordOf<C>[] };

/** The collection in which each child record has its owner. */
export const OWNERS = {
	items: "checklists",
	meals: "trips",
	ingredients: "trips",
	grocery: "trips",
	photos: "entries",
} as const satisfies Record<ChildCollection, Collection>;

/** With `incoming`, it also holds the records whose owner was lost to damage and is about to be restored. */
export function takeSnapshot(records: Records, incoming?: Snapshot): Snapshot {
	const children = <C extends ChildCollection>(collection: C): RecordOf<C>[] => {
		const owners = [...records.all(OWNERS[collection]), ...(incoming?.[OWNERS[collection]] ?? [])];
		return [...new Set(owners.map(({ id }) => id))].flatMap((id) => records.of(collection, id));
	};
	return {
		settings: records.all("settings"),
		trips: records.all("trips"),
		checklists: records.all("checklists"),
		entries: records.all("entries"),
		items: children("items"),
		meals: children("meals"),
		ingredients: children("ingredients"),
		grocery: children("grocery"),
		photos: children("photos"),
	};
}

export type Counts = Record<Collection, number>;

export function countsOf(snapshot: Snapshot): Counts {
	return perCollection(COLLECTIONS, (collection) => snapshot[collection].length);
}
