import { expect, test } from "./fixtures";
import { addItem, mealCell, openWeekend, planMeal } from "./mealSteps";

for (const units of ["metric", "imperial"]) {
	test.describe(`with ${units} units`, () => {
		test("Acceptance check 4: Grocery merge", async ({ app }) => {
			await openWeekend(app, `units=${units}`);
			await planMeal(app, "Dinner, Friday", "Curry", "Rice 500 g");
			await planMeal(app, "Dinner, Saturday", "Paella", "rice 700 g");
			await app.tab("Grocery");
			await expect(app.text("rice 1.2 kg")).toBeVisible();
			await expect(app.role("checkbox", /rice/i)).toHaveCount(1);
			await expect(app.text(`${units === "imperial" ? "About 2 lb 10.3 oz · " : ""}Curry, Paella`)).toBeVisible();
		});
	});
}

test("from Home, a meal with an ingredient and then its grocery list take at most 6 taps", async ({ app, page }) => {
	await openWeekend(app);
	await app.restart();
	const taps = await page.evaluateHandle(() => {
		const counter = { count: 0 };
		addEventListener("pointerdown", () => counter.count++, true);
		return counter;
	});
	await app.tap("Meals, None yet");
	await planMeal(app, "Dinner, Friday", "Curry", "Rice 500 g");
	await app.tab("Grocery");
	await expect(app.text("rice 500 g")).toBeVisible();
	expect(await taps.jsonValue()).toEqual({ count: 4 });
});

test("a bought line that grows says how much more, and counts as still to buy until confirmed", async ({ app }) => {
	const rice = app.role("checkbox", /^rice/);
	await openWeekend(app, "units=metric");
	await planMeal(app, "Dinner, Friday", "Curry", "Rice 500 g");
	await app.tab("Grocery");
	await rice.click();
	await expect(app.role("heading", "1 of 1 bought")).toBeVisible();
	await app.tab("Meals");
	await planMeal(app, "Dinner, Saturday", "Paella", "rice 700 g");
	await app.tab("Grocery");
	await expect(app.text("700 g more")).toBeVisible();

	await app.restart();
	await app.tap("Bought, 0 of 1");
	await rice.click();
	await expect(rice).toBeChecked();
	await expect(app.text("700 g more")).toBeHidden();
	await app.tap("Undo");
	await expect(app.text("700 g more")).toBeVisible();
});

test("manual items merge with the meals', outlive them and can be deleted", async ({ app }) => {
	await openWeekend(app, "units=imperial");
	await app.tab("Grocery");
	await expect(app.text("Plan a meal to build your list")).toBeVisible();
	await app.tap("Plan a meal");
	await planMeal(app, "Lunch, Friday", "Wraps", "Ham 12 oz");
	await app.tab("Grocery");
	await addItem(app, "Ham 0 oz");
	await expect(app.role("alert")).toHaveText(/more than 0/);
	await expect(app.field("Add an item")).toHaveValue("Ham 0 oz");
	await addItem(app, "Ham 8 oz");
	await expect(app.text("ham 1 lb 4 oz")).toBeVisible();
	await expect(app.field("Add an item")).toBeFocused();

	await app.tab("Meals");
	await app.tap(/Wraps$/);
	await app.tap("Delete meal");
	await app.tab("Grocery");
	await app.tap("Delete Ham");
	await expect(app.text("Plan a meal to build your list")).toBeVisible();
	await app.tap("Undo");
	await expect(app.text("Ham 8 oz")).toBeVisible();
});

test("the list is filtered, traced to its meals, shared and reset", async ({ app }) => {
	await app.open("seed=demo&units=metric");
	await app.tap(/^Bought, /);
	await app.tap("Meals with cheddar");
	await expect(app.text(/Lunch$|^\d+ g$/)).toHaveText(["Fri, Jul 9 · Lunch", "200 g", "Sun, Jul 11 · Lunch", "250 g"]);
	await app.tap("Close");

	await app.role("checkbox", /^apples/).click();
	await app.role("checkbox", /^Still to buy/).click();
	await expect(app.text("apples 4 pcs")).toBeHidden();
	await app.role("checkbox", /^bagels/).click();
	await expect(app.role("checkbox", /^bagels/)).toBeChecked();
	await app.tap("More actions");
	await app.tap("Share as text");
	await expect(app.text(/- \[ \] rice 1.2 kg\s- \[ \] salt \(4 meals\).*- \[x\] bagels 4 pcs$/s)).toBeVisible();
	await app.tap("Done");
	await app.tap("More actions");
	await app.tap("Reset ticks");
	await expect(app.text("apples 4 pcs")).toBeVisible();
});

test("a pasted recipe and a pasted shopping list add up, and the list can be undone", async ({ app }) => {
	await openWeekend(app);
	await mealCell(app, "Dinner, Friday").click();
	await app.type("Title", "Curry");
	await app.type("Ingredient 1", "2 onions");
	await app.tap("Paste ingredients");
	await app.type("One item a line", "Ingredients:\n• Rice 500 g\n• Salt");
	await app.tap("Add 2 items");
	await expect(app.field("Quantity 2")).toHaveValue("500");
	await app.tap("Save");
	await app.tab("Grocery");
	await app.tap("More actions");
	await app.tap("Paste a list");
	await app.type("One item a line", "rice 0,7 kg\nonions x3");
	await app.tap("Add 2 items");
	await expect(app.text("rice 1.2 kg")).toBeVisible();
	await expect(app.text("onions × 5")).toBeVisible();
	await app.tap("Undo");
	await expect(app.text("rice 500 g")).toBeVisible();
});
