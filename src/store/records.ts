import { combineReducers, createAction, type Reducer } from "@reduxjs/toolkit";
import { byId, groupBy } from "../domain/lists";
import { recordsIn, type Change } from "../domain/records/change";
import {
	CHILD_COLLECTIONS,
	ownerOf,
	perCollection,
	ROOT_COLLECTIONS,
	type AnyRecord,
	type ChildCollection,
	type RecordOf,
	type RootCollection,
} from "../domain/records/collections";
import type { Opened } from "./persistence/database";

/** Child records by owner. `null` marks records that are in storage and not read yet; no entry means none exist. */
type Groups<T> = Record<string, readonly T[] | null>;

export type RecordsState = {
	roots: { [C in RootCollection]: Record<string, RecordOf<C>> };
	children: { [C in ChildCollection]: Groups<RecordOf<C>> };
};

export const databaseOpened = createAction<Opened>("records/opened");
export const groupsRead = createAction<{ collection: ChildCollection; groups: Groups<AnyRecord> }>("records/read");
/** The one action that changes data. Every collection's slice answers it. */
export const recordsChanged = createAction<Change>("records/changed");

function applied(records: readonly AnyRecord[], remove: readonly AnyRecord[], put: readonly AnyRecord[]): AnyRecord[] {
	const next = byId(records);
	for (const { id } of remove) next.delete(id);
	for (const record of put) next.set(record.id, record);
	return [...next.values()];
}

function keyedById(records: readonly AnyRecord[]): Record<string, AnyRecord> {
	return Object.fromEntries(records.map((record) => [record.id, record]));
}

function rootSlice(collection: RootCollection): Reducer<Record<string, AnyRecord>> {
	return (state = {}, action) => {
		if (databaseOpened.match(action)) return keyedById(action.payload.roots[collection]);
		if (!recordsChanged.match(action)) return state;
		const remove = recordsIn(action.payload.remove, collection);
		const put = recordsIn(action.payload.put, collection);
		return remove.length + put.length > 0 ? keyedById(applied(Object.values(state), remove, put)) : state;
	};
}

function childSlice(collection: ChildCollection): Reducer<Groups<AnyRecord>> {
	const byOwner = (sets: Change["put"]): Map<string, AnyRecord[]> =>
		groupBy(recordsIn(sets, collection), (record) => ownerOf(collection, record));

	return (state = {}, action) => {
		if (databaseOpened.match(action)) {
			return Object.fromEntries(action.payload.owners[collection].map((owner) => [owner, null]));
		}
		let updates: [string, readonly AnyRecord[] | null][] = [];
		if (groupsRead.match(action) && action.payload.collection === collection) {
			// A group that was read twice may have changed since the first answer came.
			updates = Object.entries(action.payload.groups).filter(([owner]) => state[owner] === null);
		} else if (recordsChanged.match(action)) {
			const remove = byOwner(action.payload.remove);
			const put = byOwner(action.payload.put);
			updates = [...new Set([...remove.keys(), ...put.keys()])].map((owner) => [
				owner,
				applied(state[owner] ?? [], remove.get(owner) ?? [], put.get(owner) ?? []),
			]);
		}
		return updates.length > 0 ? { ...state, ...Object.fromEntries(updates) } : state;
	};
}

// The slices treat all records alike; their types hold because only schemas and typed changes feed them.
export const recordsReducer = combineReducers({
	roots: combineReducers(perCollection(ROOT_COLLECTIONS, rootSlice)),
	children: combineReducers(perCollection(CHILD_COLLECTIONS, childSlice)),
}) as unknown as Reducer<RecordsState>;
