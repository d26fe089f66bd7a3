/** The same id in App Store Connect and the Play Console. */
export const PREMIUM_PRODUCT_ID = "app.campluna.premium";

type AppleTransaction = { store: "apple"; verified: boolean; revoked: boolean };
type PlayPurchase = { store: "play"; state: number; acknowledged: boolean };

/** `id` is StoreKit's transaction id or Play's purchase token. */
export type StorePurchase = { id: string; productIds: string[] } & (AppleTransaction | PlayPurchase);

/** `code` is the name of StoreKit's result, or Play's `BillingResponseCode`. */
export type StoreReply = { code: string | number; purchases: StorePurchase[] };

/** "already-owned" is Play's refusal to sell twice. It proves nothing: the first purchase may still be unpaid. */
export type Standing = "owned" | "pending" | "not-owned" | "already-owned" | "cancelled" | "error";

const PLAY_CODE = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
const PLAY_STATE = { purchased: 1, pending: 2 };

export function succeeded({ code }: StoreReply): boolean {
	return code === "success" || code === PLAY_CODE.ok;
}

const isPaid = (purchase: StorePurchase) =>
	purchase.store === "apple" ? purchase.verified && !purchase.revoked : purchase.state === PLAY_STATE.purchased;

const isPending = (purchase: StorePurchase) => purchase.store === "play" && purchase.state === PLAY_STATE.pending;

const isUnverified = (purchase: StorePurchase) => purchase.store === "apple" && !purchase.verified;

const premiumPurchases = (reply: StoreReply) =>
	succeeded(reply) ? reply.purchases.filter(({ productIds }) => productIds.includes(PREMIUM_PRODUCT_ID)) : [];

/** What a store's reply says about Premium. */
export function standingOf(reply: StoreReply): Standing {
	if (reply.code === "userCancelled" || reply.code === PLAY_CODE.userCanceled) return "cancelled";
	if (reply.code === "pending") return "pending";
	if (reply.code === PLAY_CODE.itemAlreadyOwned) return "already-owned";
	if (!succeeded(reply)) return "error";

	const purchases = premiumPurchases(reply);
	if (purchases.some(isPaid)) return "owned";
	if (purchases.some(isPending)) return "pending";
	return purchases.some(isUnverified) ? "error" : "not-owned";
}

/**
 * The paid purchases whose delivery the store is waiting to hear of. A StoreKit transaction does not say whether it
 * was finished, and finishing it again does nothing.
 */
export function idsToFinish(reply: StoreReply): string[] {
	return premiumPurchases(reply)
		.filter((purchase) => isPaid(purchase) && (purchase.store === "apple" || !purchase.acknowledged))
		.map(({ id }) => id);
}
