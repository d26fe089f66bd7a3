import { AppState } from "react-native";
import { loadStoreBilling, type StoreBilling } from "../../modules/store-billing";
import {
	idsToFinish,
	PREMIUM_PRODUCT_ID,
	standingOf,
	succeeded,
	type Standing,
	type StoreReply,
} from "../domain/billing";
import type { ConnectPurchase, PremiumCache, PurchaseResult, PurchaseService } from "../services/purchase";

const failure = async (): Promise<"error"> => "error";

type Seller = Pick<PurchaseService, "buy" | "restore">;

function sellThrough(billing: StoreBilling, grant: PremiumCache["grant"]): Seller {
	/** Premium is on the disk and the store knows it, so there is nothing left to catch up on. */
	let settled = false;
	/** By purchase id, because Play reports a purchase twice: as the sheet's answer and as an event. */
	const finishes = new Map<string, Promise<boolean>>();

	async function finish(id: string): Promise<boolean> {
		const attempt = finishes.get(id) ?? billing.finish(id).then(succeeded, () => false);
		finishes.set(id, attempt);
		const finished = await attempt;
		if (!finished) finishes.delete(id);
		return finished;
	}

	async function settle(reply: StoreReply): Promise<void> {
		settled = (await Promise.all(idsToFinish(reply).map(finish))).every(Boolean);
	}

	async function receive(reply: StoreReply): Promise<Standing> {
		const standing = standingOf(reply);
		// Finishing needs the network, and a camper who has paid is not kept waiting for it.
		if (standing === "owned" && (await grant())) void settle(reply);
		return standing;
	}

	const check = async () => receive(await billing.currentPurchases());

	async function buy(): Promise<PurchaseResult> {
		let standing = await receive(await billing.purchase(PREMIUM_PRODUCT_ID));
		if (standing === "already-owned") standing = await check();
		return standing === "not-owned" || standing === "already-owned" ? "error" : standing;
	}

	async function restore(): Promise<PurchaseResult> {
		const known = await check().catch(failure);
		if (known === "owned" || known === "pending") return known;

		// The phone's own list may be empty just because it is offline, so "nothing" needs the store's word.
		const refreshed = await billing.refresh(PREMIUM_PRODUCT_ID);
		const standing = succeeded(refreshed) ? await check() : standingOf(refreshed);
		if (standing === "not-owned") return "nothing-to-restore";
		return standing === "already-owned" ? "error" : standing;
	}

	// No event tells of a payment that cleared while the app was closed, and Play refunds it after three days
	// without an acknowledgement. This also tries again after a failed grant or finish.
	function catchUp(): void {
		if (!settled) check().catch(failure);
	}

	billing.addListener("onPurchases", (reply) => void receive(reply).catch(failure));
	AppState.addEventListener("change", (state) => {
		if (state === "active") catchUp();
	});
	catchUp();

	return { buy: () => buy().catch(failure), restore: () => restore().catch(failure) };
}

/**
 * Android can rebuild the app, and its store, in a JavaScript runtime that lives on, even behind the payment sheet. A
 * seller's listeners last as long as the runtime, so there is only one, and it grants to the newest cache.
 */
const connections = new WeakMap<StoreBilling, { seller: Seller; cache: PremiumCache }>();

function sellerFor(billing: StoreBilling, cache: PremiumCache): Seller {
	const grant = (): Promise<boolean> => (connections.get(billing)?.cache ?? cache).grant();
	const seller = connections.get(billing)?.seller ?? sellThrough(billing, grant);
	connections.set(billing, { seller, cache });
	return seller;
}

export const connectStorePurchase: ConnectPurchase = (cache) => {
	const billing = loadStoreBilling();
	const actions = billing ? sellerFor(billing, cache) : { buy: failure, restore: failure };
	return { ...actions, isOwned: () => cache.isOwned() };
};
