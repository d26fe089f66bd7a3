import { expect, test } from "./fixtures";

test("Acceptance check 7: Airplane mode", async ({ app, page, context }) => {
	// The app's own files come from the disk, as they do once it is installed.
	await page.route(`${app.url}/**`, (route) => {
		const { pathname } = new URL(route.request().url());
		return route.fulfill({
			path: `dev/browser/dist${pathname === "/" ? "/index.html" : decodeURIComponent(pathname)}`,
		});
	});
	await context.setOffline(true);
	await app.open("seed=demo&premium=1&location=45,-75");
	expect(await page.evaluate(() => navigator.onLine)).toBe(false);
	const picturesShown = () =>
		page.evaluate(() => [...document.images].filter((image) => image.naturalWidth > 0).length);

	await app.tap("Field Guide");
	await expect.poll(picturesShown).toBeGreaterThan(5);
	await app.tap(/^Eastern poison ivy/);
	await expect(app.role("heading", "Identifying features")).toBeVisible();

	await app.restart();
	await app.tap("Sky Times");
	await expect(app.text(/^8:51\sPM$/)).toBeVisible();

	await app.restart();
	await app.tap("Notebook");
	await expect(app.button(/^Mew Lake/)).toBeVisible();
	await expect.poll(picturesShown).toBe(2);

	await app.restart();
	await app.tap("First Aid");
	await app.tap("Choking");
	await expect(app.role("heading", "When to seek help")).toBeVisible();
});
