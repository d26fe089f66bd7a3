import { recordsIn, stamp, type Change, type Plan, type Records } from "../domain/records/change";
import { CHILD_COLLECTIONS, ownerOf, perCollection, type RootCollection } from "../domain/records/collections";
import { inverseOf } from "../domain/records/undo";
import type { Thunk } from "./createStore";
import { noticeShown } from "./notice";
import { recordsChanged } from "./records";
import { selectAll, selectGroup, selectIsWhole, selectRecord } from "./selectors";
import { readGroups, save } from "./storage";

/**
 * Runs `read` until it has seen no gap in the records, reading from storage what it asked for in between, and hands
 * its answer to `finish` before anything else can change. Gives undefined, and tells the camper, if a gap remains.
 */
function withRecords<T, R>(read: (records: Records) => T, finish: (answer: T) => R): Thunk<Promise<R | undefined>> {
	return async (dispatch, getState) => {
		let readable = true;
		while (readable && getState().storage.phase === "open") {
			const state = getState();
			const unread = perCollection(CHILD_COLLECTIONS, () => new Set<string>());
			const needWhole = (collection: RootCollection): void => void (readable &&= selectIsWhole(state, collection));
			const answer = read({
				all(collection) {
					needWhole(collection);
					return selectAll(state, collection);
				},
				get(collection, id) {
					const record = selectRecord(state, collection, id);
					if (id !== undefined && !record) needWhole(collection);
					return record;
				},
				of(collection, ownerId) {
					const group = selectGroup(state, collection, ownerId);
					if (!group) unread[collection].add(ownerId);
					return group ?? [];
				},
			});
			const gaps = CHILD_COLLECTIONS.filter((collection) => unread[collection].size > 0);
			if (readable && gaps.length === 0) return finish(answer);
			for (const collection of gaps) readable &&= await dispatch(readGroups(collection, [...unread[collection]]));
		}
		dispatch(noticeShown("refused"));
		return undefined;
	};
}

/** Answers a pure question about the records, reading from storage whatever it needs. */
export function query<T>(read: (records: Records) => T): Thunk<Promise<T | undefined>> {
	return withRecords(read, (answer) => answer);
}

export type Committed<Facts> = Change &
	Facts & {
		/** Whether the change reached storage at the first try. If not, the camper is told and it is retried. */
		saved: Promise<boolean>;
	};

/**
 * The one way to change data. The screen shows the change at once and it is written straight away. With `undoable`,
 * that text appears beside an Undo button. Resolves to undefined, with nothing changed, if needed data is unreadable.
 */
export function commit<Facts>(
	plan: Plan<Facts>,
	{ undoable }: { undoable?: string } = {},
): Thunk<Promise<Committed<Facts> | undefined>> {
	return (dispatch, getState, { newId }) => {
		const now = new Date().toISOString();
		const prepare = (records: Records): { planned: Change & Facts; undo?: Change } => {
			const planned = plan({ records, now, today: getState().today, newId });
			// A group is read before it is changed, whether or not the plan looked at it.
			for (const collection of CHILD_COLLECTIONS) {
				for (const sets of [planned.put, planned.remove]) {
					for (const record of recordsIn(sets, collection)) records.of(collection, ownerOf(collection, record));
				}
			}
			return { planned, undo: undoable ? inverseOf(planned, records) : undefined };
		};
		return dispatch(
			withRecords(prepare, ({ planned, undo }) => {
				const change = stamp(planned, now);
				dispatch(recordsChanged(change));
				if (undoable) dispatch(noticeShown({ text: undoable, undo }));
				return { ...planned, saved: dispatch(save(change)) };
			}),
		);
	};
}
