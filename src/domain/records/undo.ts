import { recordSets, recordsIn, type Change, type Records } from "./change";
import { isChild, ownerOf, type AnyRecord, type Collection } from "./collections";

/** The records as they stand that a change is about to replace or remove. */
function affected(change: Change, records: Records, collection: Collection): AnyRecord[] {
	const touched = [...recordsIn(change.put, collection), ...recordsIn(change.remove, collection)];
	const ids = new Set(touched.map(({ id }) => id));
	if (!isChild(collection)) return [...ids].flatMap((id) => records.get(collection, id) ?? []);
	const owners = new Set(touched.map((record) => ownerOf(collection, record)));
	return [...owners].flatMap((owner) => records.of(collection, owner)).filter(({ id }) => ids.has(id));
}

/** The change that takes `change` back, given the records before it. */
export function inverseOf(change: Change, records: Records): Change {
	const put = recordSets((collection) => affected(change, records, collection));
	const remove = recordSets((collection) => {
		const existed = new Set(recordsIn(put, collection).map(({ id }) => id));
		return recordsIn(change.put, collection).filter(({ id }) => !existed.has(id));
	});
	return { put, remove };
}
