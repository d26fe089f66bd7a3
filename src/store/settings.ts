import { DEFAULT_SETTINGS, type Settings } from "../domain/records/settings";
import { commit, type Committed } from "./commit";
import type { Thunk } from "./createStore";

export function changeSettings(patch: Partial<Settings>): Thunk<Promise<Committed<unknown> | undefined>> {
	return commit(({ records }) => ({
		put: { settings: [{ ...(records.get("settings", DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS), ...patch }] },
	}));
}
