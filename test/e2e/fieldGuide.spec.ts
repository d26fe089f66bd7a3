import type { Camper } from "../helpers/camper";
import { expect, test } from "./fixtures";

async function openGuide(app: Camper, query = "") {
	await app.open(`premium=1&${query}`);
	await app.tap("Field Guide");
}

async function openSpecies(app: Camper, name: string) {
	await app.type("Search species", name);
	await app.tap(new RegExp(`^${name}`));
}

test("Acceptance check 10: Language", async ({ app }) => {
	await openGuide(app);
	await expect(app.text("Eastern poison ivy")).toBeVisible();
	await app.tap("Back");
	await app.tap("Settings");
	await app.role("radio", "Français").click();
	await expect(app.role("heading", "Réglages")).toBeVisible();
	await app.tap("Retour");
	await expect(app.role("tab", "Accueil")).toBeVisible();

	await app.tap("Guide nature");
	await expect(app.field("Rechercher une espèce")).toBeVisible();
	await expect(app.text("Herbe à puce (sumac grimpant)")).toBeVisible();
	await expect(app.text("Eastern poison ivy")).toHaveCount(0);
	await app.role("radio", "Mammifères 12").click();
	await app.tap(/^Ours noir/);
	await expect(app.role("heading", "Ours noir")).toBeVisible();
	await expect(app.role("heading", "Critères d’identification")).toBeVisible();
	await expect(app.text("Grandes oreilles ovales, bien dégagées du pelage")).toBeVisible();
});

test("the list runs from the first plant to the last insect, with thumbnails", async ({ app, page }) => {
	await openGuide(app);
	await expect(app.button("Eastern poison ivy Toxicodendron radicans Causes a rash")).toBeVisible();
	const last = app.button("Monarch butterfly Danaus plexippus");
	await page.mouse.move(200, 500);
	await expect(async () => {
		await page.mouse.wheel(0, 2000);
		await expect(last).toBeInViewport({ timeout: 200 });
	}).toPass({ intervals: [100] });
	await expect(last.locator("img")).toHaveJSProperty("naturalWidth", 288);
});

test("the chips and the search narrow the list together, and survive a visit to a species", async ({ app }) => {
	await openGuide(app);
	await app.role("radio", "Birds 12").click();
	await expect(app.text("American robin")).toBeVisible();
	await expect(app.text("Eastern poison ivy")).toHaveCount(0);

	await app.type("Search species", "deer");
	await expect(app.text("Nothing with these filters")).toBeVisible();
	await app.tap("Clear filters");
	await expect(app.text("2 species found")).toBeVisible();
	await app.role("checkbox", "Harmful").click();
	await expect(app.text("White-tailed deer")).toHaveCount(0);

	await app.tap(/^Blacklegged tick/);
	await expect(app.text("Arachnid")).toBeVisible();
	await app.tap("Back");
	await expect(app.field("Search species")).toHaveValue("deer");
	await expect(app.role("radio", "All 1")).toBeChecked();
});

test("a search explains what it found, and what to do when it finds nothing", async ({ app }) => {
	await openGuide(app);
	await app.field("Search species").pressSequentially("maringouin");
	await expect(app.button(/^Northern house mosquito.*Also: Maringouin/)).toBeVisible();
	await app.type("Search species", "racoon");
	await expect(app.text("No exact match. Closest name")).toBeVisible();
	await app.type("Search species", "bobcat");
	await expect(app.text("Mentioned in 1 description")).toBeVisible();

	await app.type("Search species", "tick bite");
	await expect(app.text("Lone star tick")).toBeVisible();
	await expect(app.button("First aid: Ticks")).toBeVisible();

	await app.type("Search species", "rattlesnake");
	await expect(app.text("No species found")).toBeVisible();
	await app.tap("First aid: Snakebite");
	await expect(app.role("heading", "Snakebite")).toBeVisible();
	await app.tap("Back");
	await app.tap("Show all species");
	await expect(app.role("radio", "All 48")).toBeChecked();
});

test("a harmful species gives its facts, its advice, its first aid and its look-alike", async ({ app }) => {
	await openGuide(app);
	await openSpecies(app, "Eastern poison ivy");
	for (const words of [
		/^Three pointed leaflets/,
		/^Never burn the plant/,
		/^Leaflets 2–\u20606\sin long/,
		/^Forest edges/,
		/^Eastern North America/,
		"Anacardiaceae",
		"ncbi:43853",
	]) {
		await expect(app.text(words)).toBeVisible();
	}
	await app.tap("Causes a rash. See first aid");
	await expect(app.role("heading", "Poison ivy and other plant rashes")).toBeVisible();
	await app.tap("Back");

	await app.tap(/^Pacific poison oak/);
	await expect(app.role("heading", "Pacific poison oak")).toBeInViewport();
	await app.tap("Back");
	await app.text("ncbi:43853").scrollIntoViewIfNeeded();
	await expect(app.role("heading", "Eastern poison ivy").first()).toBeInViewport();
});

test("turning the phone keeps the chosen picture", async ({ app, page }) => {
	await openGuide(app);
	await openSpecies(app, "Moose");
	await app.role("radio", "In the field").click();
	await page.setViewportSize({ width: 844, height: 390 });
	await expect(app.role("heading", "Identifying features")).toBeInViewport();
	await expect(app.role("img", /for the field/)).toBeInViewport({ ratio: 0.95 });
});

test("the second picture comes by a swipe or a tap, with its caption in the camper's units", async ({ app, page }) => {
	await openGuide(app, "units=metric");
	await openSpecies(app, "Moose");
	const [plate, tracks] = [app.role("img", /numbered features/), app.role("img", /for the field/)];
	const caption = app.text(/Ruler marks are 2\.5\scm apart\.$/);
	await expect(tracks).not.toBeInViewport();

	await plate.hover();
	await page.mouse.wheel(400, 0);
	await expect(app.role("radio", "In the field")).toBeChecked();
	await expect(caption).toBeVisible();

	await app.role("radio", "Features").click();
	await expect(plate).toBeInViewport({ ratio: 0.95 });
	await expect(caption).toHaveCount(0);
	await app.role("radio", "In the field").click();
	await expect(tracks).toBeInViewport({ ratio: 0.95 });
	await expect(caption).toBeVisible();
});
