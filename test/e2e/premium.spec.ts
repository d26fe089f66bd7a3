import { expect, test } from "./fixtures";

const NO_CONNECTION = "Purchase needs a connection; try again later";

test("every Premium tile is locked, and buying lands on the one that was tapped", async ({ app }) => {
	await app.open();
	for (const tool of ["Field Guide", "Sky Times", "Star Map"]) {
		await app.tap(`${tool}, locked`);
		await expect(app.role("heading", "Premium")).toBeVisible();
		await app.tap("Back");
	}
	await app.tap("Notebook, locked");
	await expect(app.text(/^One payment, no subscription/)).toBeVisible();
	await app.tap("Buy");
	await expect(app.role("heading", "Notebook")).toBeVisible();
	await app.restart();
	await expect(app.button(/locked$/)).toHaveCount(0);
});

test("cancelling is silent", async ({ app }) => {
	await app.open("purchase=cancelled");
	await app.tap("Notebook, locked");
	await app.tap("Buy");
	await app.page.clock.fastForward(1000);
	await expect(app.button("Buy")).toBeEnabled();
	await expect(app.role("alert")).toHaveCount(0);
});

for (const [query, button, message] of [
	["purchase=unreachable", "Buy", NO_CONNECTION],
	["purchase=unreachable", "Restore purchase", NO_CONNECTION],
	["purchase=pending", "Buy", "Your purchase is waiting for approval"],
	["", "Restore purchase", "There is no purchase to restore"],
]) {
	test(`${button} says "${message}" and stays locked`, async ({ app }) => {
		await app.open(query);
		await app.tap("Notebook, locked");
		await app.tap(button);
		await expect(app.role("alert")).toContainText(message);
		await app.tap("Back");
		await expect(app.button("Notebook, locked")).toBeVisible();
	});
}

test("a slow store shows progress, times out, and unlocks when it finishes", async ({ app, page }) => {
	await app.open("purchase=slow");
	await app.tap("Notebook, locked");
	await app.tap("Buy");
	await expect(app.role("progressbar")).toBeVisible();
	await page.clock.fastForward(30_000);
	await expect(app.role("alert")).toHaveText(NO_CONNECTION);
	await page.clock.fastForward(30_000);
	await expect(app.role("heading", "Notebook")).toBeVisible();
});

test("a purchase is restored from Settings", async ({ app }) => {
	await app.open("purchase=restorable");
	for (const name of ["Settings", /^Premium/, "Restore purchase"]) await app.tap(name);
	await expect(app.text("Premium is yours. Thank you!")).toBeVisible();
});
