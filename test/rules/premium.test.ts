import { askStore, premiumCache } from "../../src/store/premium";
import { selectSettings } from "../../src/store/selectors";
import { launch } from "../helpers/store";
import { memoryStorage } from "../standIns/memoryStorage";
import { scriptedPurchase } from "../standIns/scriptedPurchase";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-07-01T12:00:00Z") }));
afterEach(() => jest.useRealTimers());

test("a slow store times out at 30 seconds, and its late answer still unlocks for good", async () => {
	const disk = memoryStorage();
	const purchase = scriptedPurchase({ delayMs: 45_000 })(premiumCache(await launch(disk)));
	const answered = jest.fn();
	void askStore(purchase.buy).then(answered);
	await jest.advanceTimersByTimeAsync(29_999);
	expect(answered).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect([answered.mock.calls, purchase.isOwned()]).toEqual([[["error"]], false]);

	await jest.advanceTimersByTimeAsync(15_000);
	expect(selectSettings((await launch(disk)).getState())).toMatchObject({
		premiumOwned: true,
		premiumCheckedAt: "2027-07-01T12:00:45.000Z",
	});
});

test("an unreachable store leaves what is owned as it was", async () => {
	const store = await launch();
	const purchase = scriptedPurchase({ restore: "unreachable" })(premiumCache(store));
	await purchase.buy();
	const owned = selectSettings(store.getState());
	expect(await askStore(purchase.restore)).toBe("error");
	expect(selectSettings(store.getState())).toBe(owned);
	expect(purchase.isOwned()).toBe(true);
});
