import { idsToFinish, standingOf } from "../../src/domain/billing";
import { storeReplies } from "../standIns/storeReplies";

const { ios, android } = storeReplies;
const read = (reply) => [standingOf(reply), idsToFinish(reply)];

describe.each(Object.entries(storeReplies))("a reply on %s", (_, store) => {
	test.each([
		["a paid purchase", store.holding({}), "owned", ["purchase-1"]],
		["no purchase", store.holding(), "not-owned", []],
		["another product", store.holding({ productIds: ["app.campluna.other"] }), "not-owned", []],
		["a payment that awaits approval", store.pending, "pending", []],
		["a closed sheet", store.cancelled, "cancelled", []],
		["a refusal", store.refused, "error", []],
		["a refusal that carries a purchase", { ...store.holding({}), code: store.refused.code }, "error", []],
	])("with %s", (_, reply, standing, toFinish) => {
		expect(read(reply)).toEqual([standing, toFinish]);
	});
});

test.each([
	["StoreKit could not verify it", ios.holding({ verified: false }), "error", []],
	["Apple refunded it", ios.holding({ revoked: true }), "not-owned", []],
	["it was bought again after a refund", ios.holding({ revoked: true }, { id: "again" }), "owned", ["again"]],
	["Play has its acknowledgement", android.holding({ acknowledged: true }), "owned", []],
	["Play gives no state", android.holding({ state: 0 }), "not-owned", []],
	["one is paid and one is pending", android.holding({ state: 2 }, { id: "paid" }), "owned", ["paid"]],
	["Play will not sell it twice", android.alreadyOwned, "already-owned", []],
])("a purchase when %s", (_, reply, standing, toFinish) => {
	expect(read(reply)).toEqual([standing, toFinish]);
});

test.each([-3, -2, -1, 2, 3, 4, 5, 6, 8, 12, 99, "unknown", "0", ""])("the code %p is an error", (code) => {
	expect(standingOf({ code, purchases: [] })).toBe("error");
});
