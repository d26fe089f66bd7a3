import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Health } from "./persistence/database";
import { databaseOpened } from "./records";

type StorageStatus = Health & {
	/** Data can be changed only while "open". "failed" and "newer" mean that none of it could be used. */
	phase: "launching" | "reopening" | "open" | "failed" | "newer";
	saveFailed: boolean;
	/** How many of the damaged values the camper has been told of. */
	damageSeen: number;
};

const initialState: StorageStatus = {
	phase: "launching",
	unreachable: [],
	damaged: 0,
	damageSeen: 0,
	hasSetAside: false,
	saveFailed: false,
};

export const storageSlice = createSlice({
	name: "storage",
	initialState,
	reducers: {
		phaseChanged(state, { payload }: PayloadAction<StorageStatus["phase"]>) {
			state.phase = payload;
		},
		healthChecked: (state, { payload }: PayloadAction<Health>) => ({ ...state, ...payload }),
		saveEnded(state, { payload: saved }: PayloadAction<boolean>) {
			state.saveFailed = !saved;
		},
		damageAcknowledged(state) {
			state.damageSeen = state.damaged;
		},
	},
	extraReducers: (builder) =>
		builder.addCase(databaseOpened, (state) => {
			state.phase = "open";
		}),
});

export const { phaseChanged, healthChecked, saveEnded, damageAcknowledged } = storageSlice.actions;

type StorageProblem = "newer" | "failed" | "saveFailed" | "unreachable" | "damaged";

/** The most pressing thing to tell the camper about their data. */
export function selectStorageProblem({ storage }: { storage: StorageStatus }): StorageProblem | undefined {
	if (storage.phase === "newer" || storage.phase === "failed") return storage.phase;
	if (storage.saveFailed) return "saveFailed";
	if (storage.unreachable.length > 0) return "unreachable";
	return storage.damaged > storage.damageSeen ? "damaged" : undefined;
}

/** Whether the records are all there is and all saved, so that a file which none of them names is truly unused. */
export function selectStorageSound(state: { storage: StorageStatus }): boolean {
	return state.storage.phase === "open" && !state.storage.hasSetAside && !selectStorageProblem(state);
}
