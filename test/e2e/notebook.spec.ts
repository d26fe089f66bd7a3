import type { Camper } from "../helpers/camper";
import { addPictures, BROKEN_PICTURE, picture, storedPictures } from "../helpers/photoSteps";
import { expect, test } from "./fixtures";
import { completeTrip, createTrip, pickDay } from "./steps";

const entries = (app: Camper) => app.button(/ \w{3} \d+, \d{4}/);

async function startEntry(app: Camper, query = "") {
	await app.open(`premium=1&${query}`);
	await app.tap("Notebook");
	await app.tap("Write an entry");
	await app.type("Site name", "Mew Lake");
}

async function save(app: Camper) {
	await app.tap("Save");
	await app.button("Edit entry").waitFor();
}

async function completePastTrip(app: Camper) {
	await createTrip(app, "June weekend", "2027-06-11", "2027-06-13", { "Campground name": "Silent Lake" });
	await completeTrip(app);
	await app.tap("Back");
}

test("Acceptance check 5: Trip completion", async ({ app }) => {
	await app.open("premium=1");
	await completePastTrip(app);
	await app.tap("Notebook");
	await expect(entries(app)).toHaveAccessibleName("Silent Lake Jun 11, 2027 4 stars");
	await entries(app).click();
	await expect(app.role("img", "4 stars")).toBeVisible();
	await app.tap(/^Open trip/);
	await expect(app.role("heading", "June weekend")).toBeVisible();
});

test("entries made while free appear after the purchase", async ({ app }) => {
	await app.open();
	await completePastTrip(app);
	await app.tap("Notebook, locked");
	await expect(entries(app)).toHaveCount(0);
	await app.tap("Buy");
	await expect(entries(app)).toHaveAccessibleName("Silent Lake Jun 11, 2027 4 stars");
});

test("Acceptance check 9: Photo permission denied", async ({ app }) => {
	await startEntry(app, "camera=denied");
	await save(app);
	await app.tap("Add photo");
	await app.tap("Take a photo");
	await expect(app.text(/allow Camera for Campluna in system settings/)).toBeVisible();
	await app.tap("Open system settings");
	await app.tap("Done");
	await addPictures(app, [await picture()]);
	await expect(app.button("Photo 1 of 1")).toBeVisible();
});

test("Acceptance check 12: Delete entry", async ({ app }) => {
	await startEntry(app);
	await addPictures(app, [await picture(), await picture()]);
	await app.button("Photo 2 of 2").waitFor();
	await save(app);
	expect(await storedPictures(app)).toHaveLength(2);
	await app.tap("Delete entry");
	await app.tap("Delete");
	await expect(app.text("No entries yet")).toBeVisible();
	await expect.poll(() => storedPictures(app)).toEqual([]);
	await app.restart();
	await app.tap("Notebook");
	await expect(app.text("No entries yet")).toBeVisible();
});

test("an entry keeps every field over a restart, with its photos upright, reduced and never enlarged", async ({
	app,
}) => {
	await startEntry(app);
	await pickDay(app, "Date", "2027-06-05");
	await app.role("radio", "5 stars").click();
	await app.role("checkbox", "Want to return").click();
	await app.type("Location", "45,579 N 78,506 O");
	await addPictures(app, [await picture(4000, 3000, 6)], "Take a photo");
	await addPictures(app, [await picture(300, 200)]);
	await app.button("Photo 2 of 2").waitFor();
	await app.type("Notes", "x".repeat(20_001));
	await app.tap("Save");
	await expect(app.text("Too long: use at most 20,000 characters.")).toBeVisible();
	await app.type("Notes", `${"Loons. ".repeat(2800)}The end`);
	await save(app);

	await app.restart();
	await app.tap("Notebook");
	await app.tap(/^Mew Lake Jun 5, 2027 5 stars Loons.* Want to return$/);
	await expect(app.text("45.5790° N, 78.5060° W")).toBeVisible();
	await expect(app.button("View photos").locator("img")).toHaveJSProperty("naturalHeight", 2048);
	expect(await storedPictures(app)).toEqual([
		[300, 200, 300, 200],
		[1536, 2048, 480, 640],
	]);
	await app.tap("Read more");
	await expect(app.text(/The end$/)).toBeVisible();
});

test("the viewer swipes, makes a cover and removes", async ({ app, page }) => {
	await startEntry(app);
	await save(app);
	await addPictures(app, await Promise.all([100, 200, 300].map((width) => picture(width))));
	await app.tap("Photo 2 of 3");
	await app.role("img", "Photo 2 of 3").hover();
	await page.mouse.wheel(390, 0);
	await expect(app.role("heading", "3 of 3")).toBeVisible();
	await app.tap("Make cover");
	await expect(app.role("heading", "1 of 3")).toBeVisible();
	await app.role("radio", "Photo 3 of 3").click();
	await app.tap("Remove");
	await app.tap("Remove");
	await expect(app.role("img", "Photo 2 of 2")).toBeInViewport({ ratio: 0.9 });
	await app.tap("Make cover");
	await expect(app.role("heading", "1 of 2")).toBeVisible();
	await app.tap("Close");
	await expect(app.button("View photos").locator("img")).toHaveJSProperty("naturalWidth", 100);
	await expect.poll(async () => (await storedPictures(app)).map(([width]) => width)).toEqual([100, 300]);
});

test("what cannot be added is explained, and the entry keeps its text", async ({ app }) => {
	await startEntry(app);
	await addPictures(app, [BROKEN_PICTURE, await picture()]);
	await expect(app.text(/^The picture could not be read/)).toBeVisible();
	await app.tap("OK");
	await expect(app.text("Room for 9 more photos")).toBeVisible();
	await addPictures(app, Array(11).fill(await picture()));
	await expect(app.role("heading", "2 photos were not added")).toBeVisible();
	await app.tap("OK");
	await expect(app.button("Add photo")).toHaveCount(0);
	await expect(app.field("Site name")).toHaveValue("Mew Lake");
	expect(await storedPictures(app)).toHaveLength(10);
});

test("a denied gallery and a full disk each say what to do", async ({ app }) => {
	await startEntry(app, "gallery=denied&disk=full");
	await app.tap("Add photo");
	await app.tap(/^Choose from gallery/);
	await expect(app.text(/allow Photos for Campluna in system settings/)).toBeVisible();
	await app.tap("Cancel");
	await addPictures(app, [await picture()], "Take a photo");
	await expect(app.text(/storage is full/)).toBeVisible();
	await app.tap("OK");
	await expect(app.field("Site name")).toHaveValue("Mew Lake");
});

test("a draft reopens after a restart, and discarding it removes its files", async ({ app, page }) => {
	await startEntry(app);
	await addPictures(app, [await picture()]);
	await app.button("Photo 1 of 1").waitFor();
	await app.type("Notes", "Half a thought");
	await page.clock.runFor(1000);
	await page.reload();
	await expect(app.field("Notes")).toHaveValue("Half a thought");
	await expect(app.button("Photo 1 of 1")).toBeVisible();
	await app.tap("Close");
	await app.tap("Discard");
	await expect(app.text("No entries yet")).toBeVisible();
	await expect.poll(() => storedPictures(app)).toEqual([]);
});

test("a saved photo removed in the editor keeps its file until Save", async ({ app }) => {
	await startEntry(app);
	await save(app);
	await addPictures(app, [await picture()]);
	await app.button("Photo 1 of 1").waitFor();
	const removal = ["Edit entry", "Photo 1 of 1", "Remove", "Remove"];
	for (const name of [...removal, "Add photo", "Close", "Close", "Discard"]) await app.tap(name);
	expect(await storedPictures(app)).toHaveLength(1);
	for (const name of [...removal, "Save"]) await app.tap(name);
	await expect.poll(() => storedPictures(app)).toEqual([]);
	for (const name of ["Edit entry", "Delete entry", "Delete"]) await app.tap(name);
	await expect(app.text("No entries yet")).toBeVisible();
});

test("filters and the search narrow the notebook, and the grid is remembered", async ({ app }) => {
	await app.open("seed=demo&premium=1");
	await app.tap("Notebook");
	await app.role("checkbox", "Want to return").click();
	await expect(entries(app)).toHaveText([/Two Rivers/, /Lac Monroe/]);
	await app.tap("Rating");
	await app.tap("5 stars");
	await expect(entries(app)).toHaveText([/Two Rivers/]);
	await app.type("Search sites and notes", "FIREWOOD");
	await app.tap("Show all entries");
	await expect(entries(app)).toHaveCount(4);
	await app.type("Search sites and notes", "FIREWOOD");
	await expect(entries(app)).toHaveText([/Mew Lake/]);
	await app.tap("Show as grid");
	await app.restart();
	await app.tap("Notebook");
	await expect(app.button("Show as list")).toBeVisible();
});
