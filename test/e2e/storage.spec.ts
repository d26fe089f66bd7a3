import { expect, test } from "./fixtures";
import { createTrip, stored } from "./steps";

test("a full disk is shown, and the save goes through by itself once there is room", async ({ app, page }) => {
	await app.open();
	await page.evaluate(() => {
		for (let size = 2 ** 22; size >= 1; size /= 2) {
			try {
				localStorage.setItem(`other ${size}`, "x".repeat(size));
			} catch {
				// Too large for what is left; half of it may fit.
			}
		}
	});
	await createTrip(app, "Kept", "2027-07-09");
	await expect(app.role("alert")).toContainText("could not be saved");
	await page.evaluate(() => localStorage.clear());
	await page.clock.fastForward(5000);
	await expect(app.role("alert")).toBeHidden();
	expect(await stored(app, "trips")).toMatchObject([{ name: "Kept" }]);
});

test("damaged data is set aside, and the rest opens", async ({ app, page }) => {
	await app.open("seed=demo");
	await page.evaluate(() => (localStorage["campluna:trips"] = localStorage["campluna:trips"].trimEnd().slice(0, -50)));
	await app.restart();
	await expect(app.role("alert")).toContainText("has been set aside");
	await expect(app.text("Canoe week")).toBeVisible();
	await app.tap("OK");
	await expect(app.role("alert")).toBeHidden();
});

test("data from a newer version is not shown as an empty app", async ({ app, page }) => {
	await app.open();
	await page.evaluate(() => (localStorage["campluna:index"] = '{"format":2}'));
	await app.restart();
	await expect(app.role("alert")).toContainText("newer version");
	await expect(app.text("No trips yet")).toBeHidden();
	expect(await page.evaluate(() => ({ ...localStorage }))).toEqual({ "campluna:index": '{"format":2}' });
});
