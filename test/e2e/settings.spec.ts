import { expect, test } from "./fixtures";

test("Acceptance check 11: Theme", async ({ app, page }) => {
	await app.open();
	await app.tap("Settings");
	await app.role("radio", "Night Hike").click();

	await page.addInitScript(() => {
		window.grounds = new Set();
		new MutationObserver(() => {
			for (const element of document.querySelectorAll("#root div"))
				window.grounds.add(getComputedStyle(element).backgroundColor);
		}).observe(document, { childList: true, subtree: true });
	});
	await app.restart();
	const grounds = await page.evaluate(() => [...window.grounds]);
	expect(grounds).toContain("rgb(15, 20, 36)");
	expect(grounds, "Basecamp's page never flashes").not.toContain("rgb(245, 241, 232)");
	await app.tap("Settings");
	await expect(app.role("radio", "Night Hike")).toBeChecked();
});

test.describe("on a British phone set to Spanish", () => {
	test.use({ locale: "es-GB" });
	test("the language starts as the device's, and dates follow the choice and the region", async ({ app }) => {
		await app.open("seed=demo");
		await app.tap("Ajustes");
		await expect(app.role("radio", "Métricas")).toBeChecked();
		await app.role("radio", "English").click();
		await expect(app.role("heading", "Settings")).toBeVisible();
		await app.restart();
		await expect(app.text("9 – 15 Jul · 6 nights")).toBeVisible();

		await app.tap("Create trip");
		await app.tap(/^Arrival date/);
		const left = async (day) => (await app.button(day).boundingBox()).x;
		expect(await left(/^Monday,? 7 June/)).toBeLessThan(await left(/^Sunday,? 6 June/));
	});
});
