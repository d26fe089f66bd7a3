import * as idb from "idb-keyval";
import * as v from "valibot";
import { newId } from "../../src/device/ids";
import { deviceStorage } from "../../src/device/storage";
import { settingsSchema } from "../../src/domain/records/settings";
import type { StorageService } from "../../src/services/storage";
import { commit } from "../../src/store/commit";
import { createStore } from "../../src/store/createStore";
import { changeSettings } from "../../src/store/settings";
import { openDatabase } from "../../src/store/storage";
import { SEEDS } from "../seeds";

const APPLIED_KEY = "dev:applied:";

/** The browser's AsyncStorage is full at about 5 MB, so each large seed has a database of its own. */
function indexedStorage(name: string): StorageService {
	const store = idb.createStore(`campluna-${name}`, "values");
	return {
		keys: () => idb.keys<string>(store),
		get: async (key) => (await idb.get<string>(key, store)) ?? null,
		set: (key, value) => idb.set(key, value, store),
		remove: (key) => idb.del(key, store),
	};
}

/** The storage that the query asks for. Each part of the query is applied once, so later edits survive a reload. */
export async function browserStorage(query: URLSearchParams): Promise<StorageService> {
	const seedName = query.get("seed") ?? "";
	const seed = SEEDS[seedName];
	const storage = seed?.large ? indexedStorage(seedName) : deviceStorage;
	const { theme, units } = v.parse(v.partial(settingsSchema), Object.fromEntries(query));
	const steps = {
		[`seed=${seedName}`]: seed && commit(seed.plan),
		[`theme=${theme}`]: theme && changeSettings({ theme }),
		[`units=${units}`]: units && changeSettings({ units }),
		premium: query.get("premium") === "1" && changeSettings({ premiumOwned: true }),
	};
	for (const [name, step] of Object.entries(steps)) {
		if (!step || (await storage.get(APPLIED_KEY + name))) continue;
		const store = createStore({ storage, newId });
		await store.dispatch(openDatabase());
		await (
			await store.dispatch(step)
		)?.saved;
		await storage.set(APPLIED_KEY + name, "true");
	}
	return storage;
}
