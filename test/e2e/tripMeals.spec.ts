import { expect, test } from "./fixtures";
import { mealCell } from "./mealSteps";
import { pickDay } from "./steps";

/** The sample trip runs from Friday, July 9 to Thursday, July 15. */
async function editCanoeWeek(app) {
	await app.open("seed=demo");
	await app.tap(/Canoe week/);
	await app.tap("Edit trip");
}

test("shortening a trip lists the meals that it drops, and Cancel saves nothing", async ({ app }) => {
	await editCanoeWeek(app);
	await pickDay(app, "Departure date", "2027-07-12");
	await app.tap("Save");
	await expect(app.role("heading", "Delete 2 meals?")).toBeVisible();
	await expect(app.text(/ · /)).toHaveText(["Tue, Jul 13 · Breakfast · Oatmeal", "Wed, Jul 14 · Dinner · Chili"]);
	await app.tap("Cancel");

	await app.restart();
	await expect(app.button("Meals, 15 planned")).toBeVisible();
	await app.tap(/Canoe week.*Jul 9 – 15/);
	await app.tap("Edit trip");
	await pickDay(app, "Departure date", "2027-07-12");
	await app.tap("Save");
	await app.tap("Delete and save");
	await app.tap("Meals, 13 planned");
	await expect(mealCell(app, "Dinner")).toHaveCount(4);
	await app.tab("Grocery");
	await expect(app.text("black beans 400 g")).toBeVisible();
});

test("meals follow the trip when both dates move, and keep their dates when one does", async ({ app }) => {
	await editCanoeWeek(app);
	await pickDay(app, "Arrival date", "2027-07-19");
	await pickDay(app, "Departure date", "2027-07-25");
	await app.tap("Save");
	await app.tab("Meals");
	await expect(mealCell(app, "Dinner, Monday, July 19")).toHaveText("Steak and corn");

	await app.tab("Overview");
	await app.tap("Edit trip");
	await pickDay(app, "Arrival date", "2027-07-18");
	await app.tap("Save");
	await app.tab("Meals");
	await expect(app.button("Dinner, Sunday, July 18: Plan a meal")).toBeVisible();
	await expect(mealCell(app, "Dinner, Monday, July 19")).toHaveText("Steak and corn");
});

test("Go again brings the meals with nothing bought, and they outlive the first trip", async ({ app, page }) => {
	const stored = (text) => page.evaluate((wanted) => Object.values(localStorage).join().split(wanted).length - 1, text);
	await app.open("seed=demo");
	await app.tap(/^Bought, /);
	await app.role("checkbox", /^apples/).click();
	await app.tab("Overview");
	await app.tap(/^Go again/);
	await app.type("Trip name", "Encore");
	await pickDay(app, "Arrival date", "2027-07-19");
	await pickDay(app, "Departure date", "2027-07-20");
	await app.tap("Save");
	await expect(app.button(/^Bought, 0 of/)).toBeVisible();
	await app.tap("Meals, 7 planned");
	await expect(mealCell(app, "Dinner, Tuesday, July 20")).toHaveText("Lentil curry");
	const counts = () => Promise.all(["Lentil curry", "Red lentils", "apples|pcs"].map(stored));
	await expect.poll(counts).toEqual([2, 2, 1]);

	await app.restart();
	await app.tap(/Canoe week/);
	await app.tap("Edit trip");
	await app.tap("Delete trip");
	await app.tap("Delete");
	await expect(app.button("Meals, 7 planned")).toBeVisible();
	await expect.poll(counts).toEqual([1, 1, 0]);
});

test("at camp, Home and the Overview show today's meals, and each figure opens its tab", async ({ app }) => {
	const figures = { Packing: "Packed, 8 of 20", Meals: "Meals, 15 planned", Grocery: "Bought, 0 of 21" };
	const todays = app.text(/^(Oatmeal|Tuna wraps|Lentil curry|Trail mix|Bagels)$/);
	await app.open("seed=camp");
	await expect(todays).toHaveText(["Oatmeal", "Tuna wraps", "Lentil curry", "Trail mix"]);
	for (const [tab, figure] of Object.entries(figures)) {
		await app.tap(figure);
		await expect(app.role("tab", tab)).toHaveAttribute("aria-selected", "true");
		await app.tab("Overview");
		await expect(todays).toHaveCount(4);
		await app.tap(figure);
		await expect(app.role("tab", tab)).toHaveAttribute("aria-selected", "true");
		await app.tap("Back");
	}
});
