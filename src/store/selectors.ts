import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import type { Day } from "../domain/calendar";
import type { ChildCollection, RecordOf, RootCollection } from "../domain/records/collections";
import { DEFAULT_SETTINGS, type Settings } from "../domain/records/settings";
import { tripsByPhase } from "../domain/trips/status";
import type { RootState } from "./createStore";

const NONE: readonly never[] = [];
const valuesOf = weakMapMemoize(<T>(byId: Record<string, T>): readonly T[] => Object.values(byId));

export function selectAll<C extends RootCollection>(state: RootState, collection: C): readonly RecordOf<C>[] {
	return valuesOf<RecordOf<C>>(state.records.roots[collection]);
}

export function selectRecord<C extends RootCollection>(
	state: RootState,
	collection: C,
	id: string | undefined,
): RecordOf<C> | undefined {
	return id === undefined ? undefined : state.records.roots[collection][id];
}

/** An owner's records, or undefined while they are still in storage only. */
export function selectGroup<C extends ChildCollection>(
	state: RootState,
	collection: C,
	ownerId: string | undefined,
): readonly RecordOf<C>[] | undefined {
	const group = ownerId === undefined ? NONE : state.records.children[collection][ownerId];
	return group === null ? undefined : (group ?? NONE);
}

/** Whether all of a collection was read. If not, no records is not the same as an empty collection. */
export function selectIsWhole({ storage }: RootState, collection: RootCollection): boolean {
	return storage.phase === "open" && !storage.unreachable.includes(collection);
}

export function selectToday(state: RootState): Day {
	return state.today;
}

export function selectSettings(state: RootState): Settings {
	return selectRecord(state, "settings", DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
}

export const selectTripsByPhase = createSelector(
	[(state: RootState) => selectAll(state, "trips"), selectToday],
	tripsByPhase,
);
