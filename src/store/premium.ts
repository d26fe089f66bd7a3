import type { PremiumCache, PurchaseResult } from "../services/purchase";
import type { AppStore } from "./createStore";
import { selectSettings } from "./selectors";
import { changeSettings } from "./settings";

const STORE_TIMEOUT_MS = 30_000;

export function premiumCache(store: AppStore): PremiumCache {
	return {
		isOwned: () => selectSettings(store.getState()).premiumOwned,
		async grant() {
			const owned = { premiumOwned: true, premiumCheckedAt: new Date().toISOString() };
			return (await store.dispatch(changeSettings(owned)))?.saved ?? false;
		},
	};
}

/** Stops waiting for the store after 30 seconds. The request runs on, so a late purchase still unlocks. */
export function askStore(request: () => Promise<PurchaseResult>): Promise<PurchaseResult> {
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolve("error"), STORE_TIMEOUT_MS);
		request()
			.then(resolve, () => resolve("error"))
			.finally(() => clearTimeout(timer));
	});
}
