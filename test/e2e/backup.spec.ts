import axe from "axe-core";
import { unzipSync } from "fflate";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { downloadExport, fixture, pickExport, stallReads, withFlippedBit, withJson } from "../helpers/exportFiles";
import { expect, test } from "./fixtures";
import { t } from "./steps";

async function openSettings(app, query = "") {
	await app.open(query);
	await app.tap("Settings");
}

/** Every stored record, and the SHA-256 of every stored photo. */
const stored = (page) =>
	page.evaluate(async () => {
		const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await answer(indexedDB.open("campluna-photos"));
		const files = database.transaction("files").objectStore("files");
		const [names, values] = await Promise.all([answer(files.getAllKeys()), answer(files.getAll())]);
		database.close();
		const photos = {};
		for (const [index, { full }] of values.entries()) {
			if (full)
				photos[names[index]] = [...new Uint8Array(await crypto.subtle.digest("SHA-256", await full.arrayBuffer()))];
		}
		const pages = Object.entries(localStorage).filter(([key]) => /^campluna:(?!index|journal)\w+$/.test(key));
		const records = pages.flatMap(([key, value]) =>
			JSON.parse(value).records.map((record) => [key + record.id, record]),
		);
		return { records: Object.fromEntries(records), photos };
	});
const NOTHING = { records: {}, photos: {} };

test("export, wipe and restore gives back every record and every photo byte for byte", async ({ app, page }) => {
	await openSettings(app, "seed=demo&theme=nighthike");
	const zip = await downloadExport(app, t);
	await expect(app.text(/^campluna-2027-06-27\.zip · \d+ KB$/)).toBeVisible();
	const { records } = await stored(page);
	const photos = {};
	for (const { localUri } of Object.values(records).filter((record) => record.localUri)) {
		photos[localUri] = [...new Uint8Array(await crypto.subtle.digest("SHA-256", unzipSync(zip)[`photos/${localUri}`]))];
	}
	expect(Object.keys(photos)).toHaveLength(6);

	const devtools = await page.context().newCDPSession(page);
	await devtools.send("Storage.clearDataForOrigin", { origin: app.url, storageTypes: "all" });
	await page.goto(app.url);
	await expect(app.text("No trips yet")).toBeVisible();
	expect(await stored(page)).toEqual(NOTHING);

	await app.tap("Settings");
	await pickExport(app, t, zip);
	for (const line of ["7 trips", "2 checklists", "15 meals", "4 notebook entries", "6 photos"])
		await expect(app.text(line)).toBeVisible();
	expect(await stored(page)).toEqual(NOTHING);
	await app.tap("Restore");
	await expect(app.text("Added: 7 trips, 2 checklists, 15 meals, 4 notebook entries, 6 photos.")).toBeVisible();
	await app.restart();
	await expect(app.text("Canoe week")).toBeVisible();
	expect(await stored(page)).toEqual({ records, photos });

	await app.tap("Settings");
	await pickExport(app, t, zip);
	await expect(app.text("Nothing new to restore")).toBeVisible();
});

test("a truncated, foreign or newer file is refused with its cause, and nothing changes", async ({ app, page }) => {
	await openSettings(app);
	for (const [file, cause] of [
		[fixture("export").subarray(0, -30), /^This file is incomplete/],
		[Buffer.from("Tent, stove, matches"), /^This file is not a Campluna export/],
		[withJson(fixture("export"), "campluna.json", (manifest) => manifest.format++), /made by a newer version/],
		[
			withJson(fixture("export"), "records/items-1.json", (items) => (items[1].quantity = 0)),
			/items-1.json, record 2 .* “quantity”/,
		],
	]) {
		await pickExport(app, t, file);
		await expect(app.text(cause)).toBeVisible();
		await app.tap("OK");
	}
	expect(await stored(page)).toEqual(NOTHING);
});

test("an export zipped again on a computer restores, and unlocks nothing", async ({ app }) => {
	await openSettings(app);
	await pickExport(app, t, fixture("rezipped-streamed"));
	await app.tap("Restore");
	await app.tap("Done");
	await app.tap("Back");
	await expect(app.text("Portage week")).toBeVisible();
	await expect(app.button("Notebook, locked")).toBeVisible();
});

test("Cancel takes back the photos that a restore had copied", async ({ app, page }) => {
	await openSettings(app);
	await pickExport(app, t, fixture("export"));
	await app.button("Restore").waitFor();
	const release = await stallReads(app, 2);
	await app.tap("Restore");
	await expect(app.text("2 of 3")).toBeVisible();
	await expect(app.role("progressbar", "Photos")).toHaveAttribute("aria-valuenow", "33");
	await app.tap("Cancel");
	await release();
	await pickExport(app, t, fixture("export"));
	await app.button("Restore").waitFor();
	expect(await stored(page)).toEqual(NOTHING);
});

test("closing the sheet in mid-export asks first", async ({ app, page }) => {
	await openSettings(app, "seed=demo");
	const release = await stallReads(app);
	await app.tap(/^Export journal/);
	await app.tap("Close");
	await expect(app.text("Stop the export?")).toBeVisible();
	await app.tap("Keep going");
	const download = page.waitForEvent("download");
	await release();
	expect((await download).suggestedFilename()).toBe("campluna-2027-06-27.zip");
});

test("a damaged photo is noticed, and the rest can be restored", async ({ app }) => {
	await openSettings(app);
	await pickExport(app, t, withFlippedBit(fixture("export"), "photos/"));
	await app.tap("Restore");
	await expect(app.text("1 photo is damaged")).toBeVisible();
	await app.tap("Restore the rest");
	await expect(app.text(/^Added: 3\strips, .* 2\sphotos\.$/)).toBeVisible();
});

for (const query of ["seed=demo", "seed=demo&theme=trailhead", "seed=longest&theme=nighthike"]) {
	test(`journal.html opens from a folder, with no app or network: ${query}`, async ({ app, browser }, {
		outputDir,
	}) => {
		await openSettings(app, `premium=1&${query}`);
		for (const [name, bytes] of Object.entries(unzipSync(await downloadExport(app, t)))) {
			mkdirSync(path.dirname(path.join(outputDir, name)), { recursive: true });
			writeFileSync(path.join(outputDir, name), bytes);
		}
		const page = await browser.newPage({ offline: true, viewport: { width: 320, height: 640 } });
		await page.goto(pathToFileURL(path.join(outputDir, "journal.html")).href);
		await expect(page.getByRole("heading", { name: "Camp journal" })).toBeVisible();
		await expect(page.getByRole("img", { name: "5 stars" })).toBeVisible();
		const photo = page.getByRole("img", { name: /photo 2$/ }).last();
		await photo.scrollIntoViewIfNeeded();
		await expect(photo).toHaveJSProperty("naturalWidth", 1600);
		expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
		await page.evaluate(axe.source);
		expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);
		await page.close();
	});
}
