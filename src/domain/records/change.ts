import type { Day } from "../calendar";
import {
	COLLECTIONS,
	type AnyRecord,
	type ChildCollection,
	type Collection,
	type RecordOf,
	type RootCollection,
} from "./collections";

/** A record on its way to be saved. Saving sets `updatedAt`. */
export type Unstamped<T> = Omit<T, "updatedAt">;

export type RecordSets = { [C in Collection]?: readonly Unstamped<RecordOf<C>>[] };

/** One action's whole effect on the camper's data. It is applied and stored all or nothing; removals go first. */
export type Change = {
	put?: RecordSets;
	remove?: RecordSets;
	/** The records come with their own `updatedAt`, as in a restored export. */
	keepTimes?: boolean;
};

/** The camper's data as it stands. Records come in no particular order. */
export type Records = {
	all<C extends RootCollection>(collection: C): readonly RecordOf<C>[];
	get<C extends RootCollection>(collection: C, id: string | undefined): RecordOf<C> | undefined;
	of<C extends ChildCollection>(collection: C, ownerId: string): readonly RecordOf<C>[];
};

export type PlanContext = { records: Records; now: string; today: Day; newId: () => string };

/** Works out a change, and perhaps facts about it for the screen. It is pure, and may be run more than once. */
export type Plan<Facts = unknown> = (context: PlanContext) => Change & Facts;

/** Builds record sets collection by collection, leaving out the empty ones. */
export function recordSets(recordsOf: (collection: Collection) => readonly AnyRecord[]): RecordSets {
	const sets = COLLECTIONS.map((collection) => [collection, recordsOf(collection)] as const);
	return Object.fromEntries(sets.filter(([, records]) => records.length > 0));
}

export function recordsIn(sets: RecordSets | undefined, collection: Collection): readonly AnyRecord[] {
	return sets?.[collection] ?? [];
}

/** Joins changes. Where two put the same record, the later one stands. */
export function combine(...changes: Change[]): Change {
	return {
		put: recordSets((collection) => changes.flatMap(({ put }) => recordsIn(put, collection))),
		remove: recordSets((collection) => changes.flatMap(({ remove }) => recordsIn(remove, collection))),
	};
}

export function stamp({ put, remove, keepTimes }: Change, updatedAt: string): Change {
	if (keepTimes) return { put, remove };
	return { remove, put: recordSets((name) => recordsIn(put, name).map((record) => ({ ...record, updatedAt }))) };
}
