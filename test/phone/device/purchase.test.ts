import { requireOptionalNativeModule } from "expo";
import { AppState, Platform } from "react-native";
import { connectStorePurchase } from "../../../src/device/purchase";
import { storeReplies } from "../../standIns/storeReplies";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const store = storeReplies[Platform.OS];
const paid = store.holding({});
const empty = store.holding();
const answers = (reply) => jest.fn().mockResolvedValue(reply);
const offline = () => jest.fn().mockRejectedValue(new Error("offline"));
const silent = () => jest.fn(() => new Promise(() => {}));
const idle = () => new Promise((resolve) => setTimeout(resolve));

async function launch(calls = {}, { owned = false } = {}) {
	const native = {
		purchase: answers(paid),
		currentPurchases: answers(empty),
		refresh: answers(empty),
		finish: answers(empty),
		addListener: jest.fn(),
		...calls,
	};
	const write = answers(true);
	const grant = () => {
		owned = true;
		return write();
	};
	requireOptionalNativeModule.mockImplementation((name) => (name === "StoreBilling" ? native : null));
	const onAppState = jest.spyOn(AppState, "addEventListener").mockClear();
	const service = connectStorePurchase({ isOwned: () => owned, grant });
	await idle();

	const send = (subscribe, event) => (value) => {
		subscribe.mock.calls.find(([name]) => name === event)[1](value);
		return idle();
	};
	const reopen = () => send(onAppState, "change")("active");
	return { service, native, write, reopen, emit: send(native.addListener, "onPurchases") };
}

describe("buying", () => {
	test("unlocks, and tells the store only once the grant is on the disk", async () => {
		const { service, native, write } = await launch();
		let written;
		write.mockReturnValue(new Promise((resolve) => (written = resolve)));
		const result = service.buy();
		await idle();
		expect(native.purchase).toHaveBeenCalledWith("app.campluna.premium");
		expect(native.finish).not.toHaveBeenCalled();

		written(true);
		expect(await result).toBe("owned");
		expect(service.isOwned()).toBe(true);
		expect(native.finish.mock.calls).toEqual([["purchase-1"]]);
	});

	test.each([
		["cancelled", "the sheet is closed", answers(store.cancelled)],
		["pending", "the payment awaits approval", answers(store.pending)],
		["error", "the store refuses", answers(store.refused)],
		["error", "the store answers with no purchase", answers(empty)],
		["error", "the store cannot be reached", offline()],
	])("is %s and stays locked when %s", async (result, _, purchase) => {
		const { service, native } = await launch({ purchase });
		expect(await service.buy()).toBe(result);
		expect(service.isOwned()).toBe(false);
		expect(native.finish).not.toHaveBeenCalled();
	});

	test.each([
		["owned", storeReplies.android.holding({})],
		["pending", storeReplies.android.pending],
		["error", storeReplies.android.holding()],
	])("what Play calls already owned is looked up, and can be %s", async (result, held) => {
		const { service, native } = await launch({ purchase: answers(storeReplies.android.alreadyOwned) });
		native.currentPurchases.mockResolvedValue(held);
		expect(await service.buy()).toBe(result);
		expect(service.isOwned()).toBe(result === "owned");
	});

	test("does not wait for the store to take note", async () => {
		const { service } = await launch({ finish: silent() });
		expect(await service.buy()).toBe("owned");
	});

	test("finishes once a purchase that is both an answer and an event", async () => {
		const { service, native, emit } = await launch();
		await Promise.all([service.buy(), emit(paid)]);
		expect(native.finish).toHaveBeenCalledTimes(1);
	});

	test("unlocks when a pending payment is approved", async () => {
		const { service, native, emit } = await launch({ purchase: answers(store.pending) });
		await service.buy();
		await emit(paid);
		expect(service.isOwned()).toBe(true);
		expect(native.finish).toHaveBeenCalledWith("purchase-1");
	});
});

describe("restoring", () => {
	test("needs no network for a purchase that the phone knows", async () => {
		const { service, native } = await launch();
		native.currentPurchases.mockResolvedValue(paid);
		expect(await service.restore()).toBe("owned");
		expect(native.refresh).not.toHaveBeenCalled();
	});

	test("finds a purchase that only the store knew", async () => {
		const { service, native } = await launch();
		native.currentPurchases.mockResolvedValueOnce(empty).mockResolvedValue(paid);
		expect(await service.restore()).toBe("owned");
		expect(service.isOwned()).toBe(true);
	});

	test.each([
		["nothing-to-restore", "the store has none", answers(empty)],
		["cancelled", "the sign-in is closed", answers(store.cancelled)],
		["error", "the store refuses", answers(store.refused)],
		["error", "the store cannot be reached", offline()],
	])("is %s and leaves the cache alone when %s", async (result, _, refresh) => {
		for (const owned of [false, true]) {
			const { service, write } = await launch({ refresh }, { owned });
			expect(await service.restore()).toBe(result);
			expect(service.isOwned()).toBe(owned);
			expect(write).not.toHaveBeenCalled();
		}
	});
});

describe("catching up", () => {
	test("delivers at launch what was paid while the app was closed, then stops asking", async () => {
		const { service, native, reopen } = await launch({ currentPurchases: answers(paid) });
		await reopen();
		expect(service.isOwned()).toBe(true);
		expect(native.finish.mock.calls).toEqual([["purchase-1"]]);
		expect(native.currentPurchases).toHaveBeenCalledTimes(1);
		expect(native.refresh).not.toHaveBeenCalled();
	});

	test("survives a failure at launch, and delivers on return", async () => {
		const { service, native, reopen } = await launch({ currentPurchases: offline() });
		expect(service.isOwned()).toBe(false);
		native.currentPurchases.mockResolvedValue(paid);
		await reopen();
		expect(service.isOwned()).toBe(true);
	});

	test("leaves a purchase unfinished until a full disk takes the grant", async () => {
		const { service, native, write, reopen } = await launch();
		write.mockResolvedValueOnce(false);
		expect(await service.buy()).toBe("owned");
		expect(native.finish).not.toHaveBeenCalled();

		native.currentPurchases.mockResolvedValue(paid);
		await reopen();
		expect(native.finish).toHaveBeenCalledTimes(1);
	});

	test("finishes again until the store takes note", async () => {
		const finish = answers(empty).mockRejectedValueOnce(new Error("offline")).mockResolvedValueOnce(store.refused);
		const { reopen } = await launch({ currentPurchases: answers(paid), finish }, { owned: true });
		for (let returns = 0; returns < 4; returns++) await reopen();
		expect(finish).toHaveBeenCalledTimes(3);
	});
});

test("a payment that ends after the app was rebuilt is granted to the new store alone", async () => {
	let pay;
	const first = await launch({ purchase: () => new Promise((resolve) => (pay = resolve)) });
	void first.service.buy();
	const grant = answers(true);
	connectStorePurchase({ isOwned: () => false, grant });

	pay(paid);
	await first.emit(paid);
	expect(grant).toHaveBeenCalled();
	expect(first.write).not.toHaveBeenCalled();
	expect(first.native.addListener).toHaveBeenCalledTimes(1);
	expect(first.native.finish).toHaveBeenCalledTimes(1);
});

test.each([false, true])("without the native module it fails, and the cache stays %p", async (owned) => {
	requireOptionalNativeModule.mockReturnValue(null);
	const grant = jest.fn();
	const service = connectStorePurchase({ isOwned: () => owned, grant });
	expect([await service.buy(), await service.restore(), service.isOwned()]).toEqual(["error", "error", owned]);
	expect(grant).not.toHaveBeenCalled();
});
