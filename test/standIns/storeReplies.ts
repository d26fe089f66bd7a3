import { PREMIUM_PRODUCT_ID } from "../../src/domain/billing";

const premium = { id: "purchase-1", productIds: [PREMIUM_PRODUCT_ID] };
const coded = (code) => ({ code, purchases: [] });

const transaction = (changes = {}) => ({ ...premium, store: "apple", verified: true, revoked: false, ...changes });
const playPurchase = (changes = {}) => ({ ...premium, store: "play", state: 1, acknowledged: false, ...changes });

/** Replies in the shapes that modules/store-billing gives them on each platform. */
export const storeReplies = {
	ios: {
		holding: (...changes) => ({ code: "success", purchases: changes.map(transaction) }),
		pending: coded("pending"),
		cancelled: coded("userCancelled"),
		refused: coded("productNotFound"),
	},
	android: {
		holding: (...changes) => ({ code: 0, purchases: changes.map(playPurchase) }),
		pending: { code: 0, purchases: [playPurchase({ state: 2 })] },
		cancelled: coded(1),
		refused: coded(12),
		alreadyOwned: coded(7),
	},
};
