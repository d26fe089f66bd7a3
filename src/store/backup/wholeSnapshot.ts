import { Refusal } from "../../domain/backup/refusal";
import { takeSnapshot, type Snapshot } from "../../domain/backup/snapshot";
import { query } from "../commit";
import type { Thunk } from "../createStore";

/** Every record on the phone. Rejects if any of them cannot be read. */
export function wholeSnapshot(incoming?: Snapshot): Thunk<Promise<Snapshot>> {
	return async (dispatch) => {
		const snapshot = await dispatch(query((records) => takeSnapshot(records, incoming)));
		if (!snapshot) throw new Refusal({ kind: "unreadable" });
		return snapshot;
	};
}
