import { expect, test } from "./fixtures";
import { visitTrip } from "./steps";

test("a phone held sideways shows the button of each empty tab", async ({ app, page }) => {
	await page.setViewportSize({ width: 844, height: 390 });
	await app.open();
	for (const [tab, button] of [
		["Home", "Create trip"],
		["Trips", "Create trip"],
		["Checklists", "Create checklist"],
	]) {
		await app.tab(tab);
		await expect(app.button(button)).toBeInViewport({ ratio: 1 });
	}
});

test("the smallest phone shows Buy without scrolling", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.open();
	await app.tap("Sky Times, locked");
	await expect(app.button("Buy")).toBeInViewport({ ratio: 1 });
});

test("a category of one long word stays clear of its count", async ({ app }) => {
	await app.open("seed=longest");
	await visitTrip(app, /^Expédition/, "Packing");
	const name = await app.role("heading", /^WM8/).boundingBox();
	const count = await app.text("0 of 1").boundingBox();
	expect(name.x + name.width).toBeLessThanOrEqual(count.x);
});

test("a phone held sideways shows the calendar's Cancel under a month of five weeks", async ({ app, page }) => {
	await page.setViewportSize({ width: 844, height: 390 });
	await app.open();
	for (const name of ["Create trip", /^Arrival date/]) await app.tap(name);
	await expect(app.button("Cancel")).toBeInViewport({ ratio: 1 });
});
