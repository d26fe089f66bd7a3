import * as v from "valibot";
import { sortBy } from "../../src/domain/lists";
import type { Change, Plan } from "../../src/domain/records/change";
import {
	CHILD_COLLECTIONS,
	COLLECTIONS,
	isChild,
	perCollection,
	type AnyRecord,
	type Collection,
	type RecordOf,
} from "../../src/domain/records/collections";
import { tripFormSchema, type TripFormInput, type TripValues } from "../../src/domain/trips/form";
import type { StorageService } from "../../src/services/storage";
import { commit } from "../../src/store/commit";
import { createStore, type AppStore } from "../../src/store/createStore";
import { selectAll } from "../../src/store/selectors";
import { openDatabase, readGroups } from "../../src/store/storage";
import { todaySlice } from "../../src/store/today";
import { memoryStorage } from "../standIns/memoryStorage";

export type Everything = { [C in Collection]: RecordOf<C>[] };

let issued = 0;
/** As long as a real id, so that pages fill as they do on a phone. */
export const newId = (): string => `id-${String(++issued).padStart(33, "0")}`;

/** The app's store as after a launch on the given day. */
export async function launch(storage: StorageService = memoryStorage(), today = "2027-07-01"): Promise<AppStore> {
	const store = createStore({ storage, newId });
	store.dispatch(todaySlice.actions.clockRead(new Date(`${today}T12:00`).getTime()));
	await store.dispatch(openDatabase());
	return store;
}

/** Commits a plan and waits for its write. */
export async function run<Facts>(store: AppStore, plan: Plan<Facts>): Promise<(Change & Facts) | undefined> {
	const committed = await store.dispatch(commit(plan));
	await committed?.saved;
	return committed;
}

/** Every record that the store can reach, orphans included, in order of id. */
export async function everything(store: AppStore): Promise<Everything> {
	for (const name of CHILD_COLLECTIONS)
		await store.dispatch(readGroups(name, Object.keys(store.getState().records.children[name])));
	const state = store.getState();
	const recordsOf = (name: Collection): readonly AnyRecord[] =>
		isChild(name)
			? Object.values<readonly AnyRecord[] | null>(state.records.children[name]).flatMap((group) => group ?? [])
			: selectAll(state, name);
	return perCollection(COLLECTIONS, (name) => sortBy(recordsOf(name), ({ id }) => id)) as Everything;
}

export const TRIP_FORM: TripFormInput = {
	name: "Canoe week",
	campground: "Lake of Two Rivers",
	arrivalDate: "2027-07-09",
	departureDate: "2027-07-15",
	siteNumber: "",
	confirmation: "",
	place: "",
	notes: "",
};

export function tripValues(typed: Partial<TripFormInput> = {}): TripValues {
	return v.parse(tripFormSchema, { ...TRIP_FORM, ...typed });
}
