import type { Thunk } from "../createStore";
import { readGroups } from "../storage";
import { selectStorageSound } from "../storageStatus";
import { DRAFT_KEY } from "./draft";
import { FILE_WORK_PREFIX, isFileWorkUnderWay, type FileServices } from "./files";

/**
 * Deletes the photo files that interrupted work left with no owner. With no such work it looks at neither the folder
 * nor the photo records. In any doubt it does nothing, and a later launch tries again.
 */
export function sweepPhotos(services: FileServices): Thunk<Promise<void>> {
	const { storage, photos } = services;
	return async (dispatch, getState) => {
		const marks = (await storage.keys()).filter((key) => key.startsWith(FILE_WORK_PREFIX));
		if (marks.length === 0 || !selectStorageSound(getState())) return;

		// Listed first, so that a file made from here on is no candidate.
		const names = await photos.list();
		const read = await dispatch(readGroups("photos", Object.keys(getState().records.children.photos)));
		const drafting = (await storage.get(DRAFT_KEY)) !== null;
		if (!read || drafting || !selectStorageSound(getState()) || isFileWorkUnderWay(services)) return;

		const records = Object.values(getState().records.children.photos).flatMap((group) => group ?? []);
		const owned = new Set(records.map(({ localUri }) => localUri));
		await photos.remove(names.filter((name) => !owned.has(name)));
		for (const key of marks) await storage.remove(key);
	};
}
