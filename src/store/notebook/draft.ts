import * as v from "valibot";
import { draftSchema, type Draft } from "../../domain/notebook/draft";
import type { StorageService } from "../../services/storage";
import type { Thunk } from "../createStore";
import { selectIsWhole, selectRecord } from "../selectors";
import { succeeds } from "../succeeds";
import { beginFileWork, type FileServices } from "./files";

export const DRAFT_KEY = "campluna:draft";

const storedDraft = v.pipe(v.string(), v.parseJson(), draftSchema);

/** One screen's hold on the stored draft. Both promises say whether storage took the change. */
export type DraftKeeper = {
	keep(form?: Draft["form"]): Promise<boolean>;
	clear(): Promise<boolean>;
	/** The form is finished with, so a timer or a photo that comes late keeps nothing. */
	close(): void;
	isClosed(): boolean;
};

export function draftKeeper(storage: StorageService, about: Omit<Draft, "form">, resumed = false): DraftKeeper {
	let held = resumed;
	let closed = false;
	return {
		async keep(form) {
			if (closed) return false;
			held = true;
			return succeeds(storage.set(DRAFT_KEY, JSON.stringify({ ...about, form })));
		},
		clear: async () => !held || succeeds(storage.remove(DRAFT_KEY)),
		close: () => void (closed = true),
		isClosed: () => closed,
	};
}

/** The draft that the last run left, if it is still to be finished. One that a later save overtook is dropped. */
export function recoverDraft(services: FileServices): Thunk<Promise<Draft | undefined>> {
	return async (_dispatch, getState) => {
		const text = await services.storage.get(DRAFT_KEY);
		if (text === null || !selectIsWhole(getState(), "entries")) return undefined;
		const { success, output: draft } = v.safeParse(storedDraft, text);
		if (!success) return undefined;
		const entry = selectRecord(getState(), "entries", draft.entryId);
		if (entry && entry.updatedAt === draft.basedOn) return draft;
		// What was typed for an entry that is gone can still be saved as a new one.
		if (!entry && draft.form) return { ...draft, basedOn: undefined };

		const endWork = await beginFileWork(services);
		await endWork(false);
		await services.storage.remove(DRAFT_KEY);
		return undefined;
	};
}
