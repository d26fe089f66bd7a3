import type { ConnectPurchase } from "../../src/services/purchase";
import { scriptedPurchase, type PurchaseScript } from "../../test/standIns/scriptedPurchase";

const SCRIPTS: Record<string, PurchaseScript> = {
	cancelled: { buy: "cancelled", restore: "cancelled" },
	unreachable: { buy: "unreachable", restore: "unreachable" },
	pending: { buy: "pending" },
	restorable: { restore: "owned" },
	slow: { delayMs: 40_000 },
};

export function browserPurchase(query: URLSearchParams): ConnectPurchase {
	return scriptedPurchase({ delayMs: 400, ...SCRIPTS[query.get("purchase") ?? ""] });
}
