import type { Camper } from "../helpers/camper";
import { expect, test } from "./fixtures";
import { draftTrip, pickDay, visitTrip } from "./steps";

const row = (app: Camper, name: string) => app.role("checkbox", name);

async function openDemo(app: Camper, trip = /Canoe week/) {
	await app.open("seed=demo");
	await visitTrip(app, trip, "Packing");
}

async function add(app: Camper, ...items: string[]) {
	await app.field("Add an item").focus();
	for (const item of items) {
		await app.page.keyboard.insertText(item);
		await app.page.keyboard.press("Enter");
	}
}

async function fromMenu(app: Camper, action: string) {
	await app.tap("More actions");
	await app.tap(action);
}

test("Acceptance check 3: Template reuse", async ({ app }) => {
	await app.open();
	await app.tab("Checklists");
	await app.tap("Create checklist");
	await app.tap("Empty list");
	await app.type("Name", "Gear");
	await app.tap("Save");
	await expect(app.text("Nothing on this list yet")).toBeVisible();
	await add(app, "Tent", "Paddle", "Map");
	await row(app, "Tent").click();
	await row(app, "Paddle").click();
	await expect(app.text("2 of 3 packed")).toBeVisible();
	await fromMenu(app, "Save as template");
	await app.type("Name", "Canoe");
	await app.tap("Save");

	await app.tap("Back");
	await expect(app.button("Gear 3 items · 2 packed")).toBeVisible();
	await app.tap("Canoe 3 items · 0 packed");
	await app.tap("Load template into trip");
	await app.tap("New trip");
	await expect(app.button("Checklist, Canoe · 3 items")).toBeVisible();
	await app.type("Trip name", "French River");
	await pickDay(app, "Arrival date", "2027-06-29");
	await app.tap("Save");
	await expect(app.role("heading", "French River")).toBeVisible();
	await expect(row(app, "Still to pack 3")).toBeVisible();
	for (const item of ["Tent", "Paddle", "Map"]) await expect(row(app, item)).not.toBeChecked();

	await row(app, "Map").click();
	await app.restart();
	await app.tab("Checklists");
	await expect(app.button(/^French River 3 items · 1 packed/)).toBeVisible();
	await expect(app.button("Canoe 3 items · 0 packed")).toBeVisible();
});

test("items are typed one after another into a trip that has no list, then edited and deleted", async ({ app }) => {
	await openDemo(app, /Perseids/);
	await add(app, "4 x Tent peg", "Tarp 10x12", "Socks x300");
	await expect(app.role("alert")).toContainText("Use a quantity from 1 to 99.");
	await expect(app.field("Add an item")).toHaveValue("Socks x300");
	await expect(app.field("Add an item")).toBeFocused();
	await expect(row(app, "Tent peg × 4")).toBeVisible();

	await app.tap("Edit Tent peg");
	await app.type("Item", "Stake");
	await app.tap("One more");
	await app.type("Category", "Shelter");
	await row(app, "Also move the rest of “No category”").click();
	await app.tap("Save");
	await expect(row(app, "Stake × 5")).toBeVisible();
	await expect(app.role("heading")).toHaveText(["Perseids", "0 of 2 packed", "Shelter"]);

	await app.tap("Edit Tarp 10x12");
	await app.tap("Delete item");
	await expect(app.text("0 of 1 packed")).toBeVisible();
	await app.tap("Undo");
	await expect(row(app, "Tarp 10x12")).toBeVisible();
});

test("an item added to a far category of a starter list is brought into sight", async ({ app }) => {
	await app.open();
	await draftTrip(app, "Bon Echo", "2027-06-29");
	await app.tap(/^Checklist, /);
	await app.tap(/^Canoe trip/);
	await app.tap("Save");
	await app.tab("Packing");
	await app.type("Add an item", "Camera");
	await row(app, "Personal").click();
	await app.page.keyboard.press("Enter");
	await expect(row(app, "Camera")).toBeInViewport();
	await expect(app.field("Add an item")).toHaveAttribute("placeholder", "Add to Personal");
	await add(app, "camera");
	await expect(app.role("status")).toContainText("“camera” was already on this list");
});

test("no row moves when it is ticked, even while only what is still to pack shows", async ({ app }) => {
	await openDemo(app);
	await row(app, "Still to pack 12").click();
	await expect(row(app, "Tent")).toBeHidden();
	const places = () => Promise.all(["Tarp and cord", "Throw rope"].map((name) => row(app, name).boundingBox()));
	const before = await places();
	await row(app, "Tarp and cord").click();
	await expect(app.text("9 of 20 packed")).toBeVisible();
	expect(await places()).toEqual(before);

	await app.tap("Hide packed items");
	await expect(app.role("heading", "Shelter")).toBeHidden();
	await fromMenu(app, "Reset ticks");
	await app.tap("Undo");
	await expect(app.text("9 of 20 packed")).toBeVisible();
	await expect(row(app, "Tent")).toBeChecked();
});

test("a long swipe deletes an item, and a short one neither deletes nor ticks it", async ({ app }) => {
	await openDemo(app);
	const tarp = row(app, "Tarp and cord");
	const swipe = async (distance: number) => {
		await tarp.hover();
		const { x, y, width, height } = await tarp.boundingBox();
		await app.page.mouse.down();
		await app.page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 8 });
		await app.page.mouse.up();
	};
	await swipe(50);
	await expect(app.text("Delete")).toBeHidden();
	await expect(app.text("8 of 20 packed")).toBeVisible();
	await swipe(160);
	await expect(app.text("8 of 19 packed")).toBeVisible();
	await app.tap("Undo");
	await tarp.click();
	await expect(app.text("9 of 20 packed")).toBeVisible();
});

test("a shared list pastes back whole into the Packing tab that its deletion emptied", async ({ app }) => {
	const share = async () => {
		await fromMenu(app, "Share as text");
		const text = await app.page.getByRole("dialog", { name: "Share sheet" }).locator("pre").textContent();
		await app.tap("Done");
		return text;
	};
	await openDemo(app);
	const shared = await share();
	expect(shared).toContain("Shelter:\n[x] Tent\n[ ] Tarp and cord\n[x] Sleeping bag (×4)");
	await fromMenu(app, "Delete list");
	await expect(app.text("No packing list yet")).toBeVisible();
	await expect(app.button(/^Winter camping/)).toBeVisible();

	await app.tap("Paste a list");
	await app.type("Your list", "Peg\n".repeat(1001));
	await expect(app.role("alert")).toContainText("The limit is 1,000 lines.");
	await app.type("Your list", `${shared}\n[ ] 200 x Match`);
	await expect(app.text("Line 33: [ ] 200 x Match")).toBeVisible();
	await app.tap("Add 20 items");
	expect(await share()).toBe(shared);
});

test("loading a template adds what is missing and keeps the ticks", async ({ app }) => {
	await openDemo(app, /Perseids/);
	await add(app, "tent");
	await row(app, "tent").click();
	await fromMenu(app, "Load template into trip");
	await app.tap(/^Paddling basics/);
	await expect(app.role("status")).toContainText("19 added, 1 already there");
	await expect(app.text("1 of 20 packed")).toBeVisible();
});

test("Go again brings the list unticked, and Trip Editor asks before it removes one", async ({ app }) => {
	await openDemo(app);
	await app.tab("Overview");
	await app.tap(/^Go again/);
	await expect(app.button("Checklist, Canoe week · 20 items")).toBeVisible();
	await pickDay(app, "Arrival date", "2027-06-29");
	await app.tap("Save");
	await app.tab("Packing");
	await expect(app.text("0 of 20 packed")).toBeVisible();

	await app.tab("Overview");
	await app.tap("Edit trip");
	await app.tap(/^Checklist/);
	await app.tap("No checklist");
	await expect(app.text("Saving deletes this trip’s packing list.")).toBeVisible();
	await app.tap("Save");
	await app.tap("Delete and save");
	await app.tab("Packing");
	await expect(app.text("No packing list yet")).toBeVisible();
});

test("a list is duplicated, renamed, saved over a template, deleted and brought back", async ({ app }) => {
	await app.open("seed=demo");
	await app.tab("Checklists");
	await app.tap("Actions for Canoe week");
	await app.tap("Duplicate");
	await app.tap("Actions for Canoe week (2)");
	await app.tap("Rename");
	await app.type("Name", "W".repeat(41));
	await app.tap("Save");
	await expect(app.role("alert")).toContainText("at most 40 characters");
	await app.type("Name", "Solo");
	await app.tap("Save");

	await app.tap("Solo 20 items · 8 packed");
	await add(app, "Book");
	await fromMenu(app, "Save as template");
	await app.type("Name", "Paddling basics");
	await app.tap("Save");
	await app.tap("Replace");
	await fromMenu(app, "Delete list");
	await expect(app.role("heading", "Templates")).toBeVisible();
	await app.tap("Undo");
	await expect(app.button("Solo 21 items · 8 packed")).toBeVisible();
	await expect(app.button("Paddling basics 21 items · 0 packed")).toBeVisible();
});
