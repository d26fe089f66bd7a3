import { expect, test } from "./fixtures";
import { mealCell, openWeekend, planMeal, typeOn } from "./mealSteps";
import { visitTrip } from "./steps";

async function openCanoeWeek(app) {
	await app.open("seed=demo&units=metric");
	await app.tap(/^Meals, /);
}

async function expectRow(app, number, name, quantity, unit) {
	await expect(app.field(`Ingredient ${number}`)).toHaveValue(name);
	await expect(app.field(`Quantity ${number}`)).toHaveValue(quantity);
	await expect(app.button(`Unit ${number}, ${unit}`)).toBeVisible();
}

test("Enter moves on and adds rows, a typed line fills its fields, and the last row is saved", async ({ app }) => {
	await openWeekend(app);
	await mealCell(app, "Dinner, Friday").click();
	await expect(app.field("Title")).toBeFocused();
	await typeOn(app, "Risotto", "500 g de riz", "Stock", "1 ½ cups", "Salt", "", "Parmesan 80 g");
	await expectRow(app, 1, "riz", "500", "g");
	await app.tap("Save");
	await expect(mealCell(app, "Dinner, Friday")).toHaveText("Risotto");

	await app.restart();
	await app.tap("Meals, 1 planned");
	await mealCell(app, "Dinner, Friday").click();
	await expectRow(app, 1, "riz", "500", "g");
	await expectRow(app, 2, "Stock", "1½", "cups");
	await expectRow(app, 3, "Salt", "", "No unit");
	await expectRow(app, 4, "Parmesan", "80", "g");
});

test("a doubtful quantity gets a message, and nothing typed is lost", async ({ app }) => {
	await openWeekend(app);
	await planMeal(app, "Lunch, Friday", "", "Flour 1,000 g");
	await expect(app.role("alert")).toHaveText([/Enter a title/, /That could be 1000 or a decimal/]);
	await app.type("Title", "Bannock");
	for (const [typed, message] of [
		["0", /more than 0/],
		["1/0", /Enter a quantity like/],
		["-1", /more than 0/],
	]) {
		await app.type("Quantity 1", typed);
		await expect(app.role("alert")).toHaveText(message);
	}
	await app.tap("Close");
	await app.tap("Keep editing");
	await app.type("Quantity 1", "1 000");
	await app.tap("Save");
	await app.tab("Grocery");
	await expect(app.text("flour 1 kg")).toBeVisible();
});

test("a row is removed, a unit chosen, and a deleted meal brought back", async ({ app }) => {
	await openCanoeWeek(app);
	await app.tap(/Lentil curry$/);
	await app.field("Ingredient 1").focus();
	await app.tap("Close");
	await app.tap(/Lentil curry$/);
	await app.field("Ingredient 1").focus();
	await app.tap("Remove ingredient 1");
	await app.type("Quantity 1", "2");
	await app.tap("Unit 1, g");
	await expect(app.role("radio").first()).toHaveText("g");
	await app.role("radio", "kg").click();
	await expectRow(app, 1, "Rice", "2", "kg");
	await app.tap("Save");

	await app.tap(/Lentil curry$/);
	await app.tap("Delete meal");
	await expect(app.button("Dinner, Saturday, July 10: Plan a meal")).toBeVisible();
	await app.tap("Undo");
	await app.tap(/Lentil curry$/);
	await expectRow(app, 1, "Rice", "2", "kg");
	await expectRow(app, 3, "Curry powder", "2", "tbsp");
});

test("a title from another trip brings its ingredients, and names are suggested", async ({ app }) => {
	await app.open("seed=demo");
	await visitTrip(app, /Perseids/, "Meals");
	await mealCell(app, "Dinner").first().click();
	await expect(app.button("Pesto pasta")).toBeVisible();
	await app.type("Title", "chili");
	await expectRow(app, 1, "Black beans", "400", "g");
	await app.type("Title", "chili dogs");
	await expectRow(app, 1, "", "", "No unit");

	await app.type("Ingredient 1", "ched");
	await app.tap("Cheddar");
	await typeOn(app, "50");
	await app.type("Title", "pas");
	await app.tap("Pesto pasta");
	await expectRow(app, 1, "Cheddar", "50", "g");
	await expectRow(app, 3, "Pesto", "½", "cup");
	await app.tap("Save");
	await expect(mealCell(app, "Dinner").first()).toHaveText("Pesto pasta");

	await mealCell(app, "Dinner").last().click();
	await app.tap("Chili");
	await app.type("Title", "Chili verde");
	await expectRow(app, 1, "Black beans", "400", "g");
	await app.tap("Save");
	await app.tap(/^Open the grocery list ?5 items to buy/);
	await expect(app.text("cheddar 50 g")).toBeVisible();
});

test("a meal is copied to other days, with a warning and an Undo for what it replaces", async ({ app }) => {
	await openCanoeWeek(app);
	await app.tap(/Pancakes$/);
	await app.tap("Copy to other days");
	await app.role("checkbox", "All free days").click();
	await app.role("checkbox", "Sat, Jul 10, Oatmeal").click();
	await expect(app.text("Replaces 1 planned meal: Oatmeal")).toBeVisible();
	await app.tap("Save");
	await expect(app.text("Copied to 4 other days")).toBeVisible();
	await expect(app.button(/^Breakfast.*Pancakes$/)).toHaveCount(5);
	await app.tap("Undo");
	await expect(app.button(/Pancakes$/)).toHaveCount(1);
	await expect(mealCell(app, "Breakfast, Saturday")).toHaveText("Oatmeal");
});

test("the plan is shared as text, and deleting every meal can be undone", async ({ app }) => {
	await openCanoeWeek(app);
	await app.tap("More actions");
	await app.tap("Share meal plan");
	await expect(app.text(/Friday, July 9\s- Lunch: Bagels\s- Dinner: Steak and corn/)).toBeVisible();
	await app.tap("Done");
	await app.tap("More actions");
	await app.tap("Delete all meals");
	await expect(app.button(/Plan a meal$/)).toHaveCount(28);
	await app.tap("Undo");
	await expect(app.button(/Plan a meal$/)).toHaveCount(13);
});

test("a 60-day grid opens on today, draws only the days near it and scrolls to both ends", async ({ app, page }) => {
	await app.open("seed=expedition");
	await app.tap("Meals, 240 planned");
	await expect(mealCell(app, "Dinner, today, Sunday, June 27")).toBeInViewport();
	expect(await mealCell(app, "Dinner").count()).toBeLessThan(60);
	await app.tab("Grocery");
	await app.tab("Meals");
	await expect(mealCell(app, "Dinner, today")).toBeInViewport();
	await mealCell(app, "Dinner, today").hover();
	await page.mouse.wheel(0, 10_000);
	await expect(mealCell(app, "Snacks, Thursday, August 5")).toBeInViewport();
	await page.mouse.wheel(0, -10_000);
	await expect(mealCell(app, "Breakfast, Monday, June 7")).toBeInViewport();
});

test.describe("in Canadian French, 320 wide", () => {
	test.use({ locale: "fr-CA", viewport: { width: 320, height: 568 } });

	test("the four meals have their Canadian names, and every column and unit is in reach", async ({ app }) => {
		await app.open("seed=demo");
		await app.tap(/^Repas, /);
		for (const slot of ["Déjeuner", "Dîner", "Souper", "Collations"]) {
			await expect(app.text(slot)).toBeInViewport({ ratio: 1 });
			await expect(mealCell(app, `${slot}, vendredi`)).toBeInViewport({ ratio: 1 });
		}
		await mealCell(app, "Déjeuner, vendredi").click();
		await app.tap("Unité 1, Sans unité");
		await expect(app.role("radio")).toHaveCount(12);
		for (const unit of await app.role("radio").all()) await expect(unit).toBeInViewport({ ratio: 1 });
		await app.role("radio", "c. à thé").click();
		await expect(app.button("Unité 1, c. à thé")).toBeVisible();
	});
});

test("pasted ingredients are guarded, and the days chosen for a copy stay in sight", async ({ app }) => {
	await openWeekend(app);
	await mealCell(app, "Dinner, Friday").click();
	await app.tap("Paste ingredients");
	await app.type("One item a line", "Salt");
	for (const name of ["Add 1 item", "Close", "Keep editing", "Copy to other days"]) await app.tap(name);
	await app.role("checkbox", "All free days").click();
	for (const name of ["Paste ingredients", "Close"]) await app.tap(name);
	await expect(app.role("checkbox", "All free days")).toBeChecked();
});
