import type { Change } from "../domain/records/change";
import type { ChildCollection } from "../domain/records/collections";
import type { Thunk } from "./createStore";
import { NewerFormatError } from "./persistence/envelope";
import { databaseOpened, groupsRead } from "./records";
import { healthChecked, phaseChanged, saveEnded } from "./storageStatus";
import { succeeds } from "./succeeds";

/** Stores a change along with any that failed before it. Resolves to whether everything is now saved. */
export function save(change: Change = {}): Thunk<Promise<boolean>> {
	return async (dispatch, getState, { database }) => {
		if (getState().storage.phase !== "open") return false;
		const saved = await succeeds(database.write(change));
		dispatch(saveEnded(saved));
		dispatch(healthChecked(database.health));
		return saved;
	};
}

/** Reads the root records, at launch or to try again. It can first give up on the pages that would not be read. */
export function openDatabase({ abandonUnreachable = false } = {}): Thunk<Promise<void>> {
	return async (dispatch, getState, { database }) => {
		if (getState().storage.phase === "reopening") return;
		if (getState().storage.phase !== "launching") dispatch(phaseChanged("reopening"));
		try {
			if (abandonUnreachable) await database.abandonUnreachable();
			const opened = await database.open();
			dispatch(healthChecked(database.health));
			dispatch(databaseOpened(opened));
		} catch (error) {
			dispatch(phaseChanged(error instanceof NewerFormatError ? "newer" : "failed"));
		}
		await dispatch(save());
	};
}

/** Brings these owners' records into the store. Resolves to whether they could be read. */
export function readGroups(collection: ChildCollection, owners: readonly string[]): Thunk<Promise<boolean>> {
	return async (dispatch, getState, { database }) => {
		const unread = owners.filter((owner) => getState().records.children[collection][owner] === null);
		if (unread.length === 0) return true;
		const groups = await database.read(collection, unread).catch(() => undefined);
		const { health } = database;
		const needsRepair = health.damaged > getState().storage.damaged;
		dispatch(healthChecked(health));
		if (groups) dispatch(groupsRead({ collection, groups }));
		if (needsRepair) await dispatch(save());
		return groups !== undefined;
	};
}
