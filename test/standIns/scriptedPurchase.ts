import type { ConnectPurchase, PurchaseResult } from "../../src/services/purchase";

export type ScriptedAnswer = PurchaseResult | "unreachable";
export type PurchaseScript = { buy?: ScriptedAnswer; restore?: ScriptedAnswer; delayMs?: number };

/** A store that answers as scripted. Left alone, it sells Premium and restores only what it has sold. */
export function scriptedPurchase({ buy = "owned", restore, delayMs = 0 }: PurchaseScript = {}): ConnectPurchase {
	let sold = false;

	return (cache) => {
		async function answer(scripted: ScriptedAnswer): Promise<PurchaseResult> {
			if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
			if (scripted === "unreachable") throw new Error("The store is unreachable.");
			if (scripted === "owned") {
				sold = true;
				await cache.grant();
			}
			return scripted;
		}

		return {
			buy: () => answer(buy),
			restore: () => answer(restore ?? (sold ? "owned" : "nothing-to-restore")),
			isOwned: () => cache.isOwned(),
		};
	};
}
