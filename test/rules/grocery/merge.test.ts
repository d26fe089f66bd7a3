import { equivalentText, lineText, sharesOf, sourcesText } from "../../../src/i18n/groceryText";
import { openKitchen, speaking } from "../../helpers/kitchen";
import { everything } from "../../helpers/store";

/** The list that one meal for each typed ingredient gives, with any caption in brackets. */
async function merged(typed, units = "metric", tag = "en-CA") {
	const { plan, list } = await openKitchen();
	for (const [day, ingredient] of typed.entries()) await plan(day, "Meal", ingredient);
	const { t, locale } = speaking(tag, units);
	return (await list()).map((line) => {
		const equivalent = equivalentText(t, locale, line);
		return lineText(t, locale, line) + (equivalent ? ` [${equivalent}]` : "");
	});
}

test.each([
	[["Rice 500 g", "rice 700 g"], ["rice 1.2 kg"]],
	[["Flour 750 g", "flour 0,2 kg"], ["flour 950 g"]],
	[["Flour 999 g", "flour 1 g"], ["flour 1 kg"]],
	[["Flour 1005 g"], ["flour 1.005 kg"]],
	[["Milk 0.1 l", "milk 0.2 l"], ["milk 0.3 L"]],
	[["Milk 1 l", "milk 250 ml"], ["milk 1.25 L"]],
	[["Oats 1/3 cup", "oats 1/3 cup", "oats 1/3 cup"], ["oats 1 cup"]],
	[["Oats 1/2 cup", "oats 3/4 cup"], ["oats 1¼ cups"]],
	[["Oats 0.5 cup"], ["oats ½ cup"]],
	[["Eggs 6 pcs", "4 eggs"], ["eggs 10 pcs"]],
	[["2 eggs", "4 eggs"], ["eggs × 6"]],
	[["Cre\u0300me 100 ml", "crème 100 ml"], ["crème 200 ml"]],
	[["Huile d'olive 1 tbsp", "huile  d’olive 2 tbsp"], ["huile d’olive 3 tbsp"]],
	[["6 Œufs", "6 oeufs"], ["œufs × 12"]],
	[["Rice 500 g", "rice 1 lb"], ["rice 954 g"]],
	[["Beef 12 oz", "beef 8 oz"], ["beef 1 lb 4 oz [About 567 g]"]],
])("in metric, %j is %j", async (typed, lines) => expect(await merged(typed)).toEqual(lines));

test.each([
	[["Rice 500 g", "rice 700 g"], ["rice 1.2 kg [About 2 lb 10.3 oz]"]],
	[["Beef 12 oz", "beef 8 oz"], ["beef 1 lb 4 oz"]],
	[["Beef 1.5 lb", "beef 8 oz"], ["beef 2 lb"]],
	[["Rice 500 g", "rice 1 lb"], ["rice 2 lb 1.6 oz"]],
	[["Rice 453 g"], ["rice 453 g [About 1 lb]"]],
	[["Saffron 1 g"], ["saffron 1 g [About 0.035 oz]"]],
	[["Milk 8 fl oz", "milk 500 ml"], ["milk 24.9 fl oz"]],
])("in imperial, %j is %j", async (typed, lines) => expect(await merged(typed, "imperial")).toEqual(lines));

test("accents, and measures that do not convert, keep lines apart", async () => {
	expect(await merged(["Pâté 100 g", "pâte 200 g"])).toEqual(["pâte 200 g", "pâté 100 g"]);
	expect(await merged(["Honey 100 g", "honey 100 ml", "honey 1 cup", "honey 1 pc", "honey"])).toEqual([
		"honey (1 meal)",
		"honey 1 cup",
		"honey 100 g",
		"honey 100 ml",
		"honey 1 pc",
	]);
});

test("French has a decimal comma, and accented names sort with the others", async () => {
	expect(await merged(["500 g de riz", "Riz 700 g", "1,5 tasse d’épeautre", "Ail"], "metric", "fr-FR")).toEqual([
		"ail (1 repas)",
		"épeautre 1½ tasse",
		"riz 1,2 kg",
	]);
});

test("a line with no quantity counts meals, not rows, and names them in order", async () => {
	const { plan, list } = await openKitchen();
	await plan(3, "Soup", "Salt");
	await plan(0, "Steak", "Salt", "salt");
	await plan(1, "Soup", "SALT");
	const { t, locale } = speaking();
	const [salt, ...others] = await list();
	expect([lineText(t, locale, salt), sourcesText(t, salt), others]).toEqual(["salt (3 meals)", "Steak, Soup × 2", []]);
});

test("a line of many meals names the first, and its details name them all", async () => {
	const { store, plan, add, list } = await openKitchen();
	for (const [day, title] of [..."ABCDEF"].entries()) await plan(day, title, "Rice 100 g");
	await add("Rice 1 kg");
	const { t, locale } = speaking();
	const [rice] = await list();
	expect(sourcesText(t, rice)).toBe("A, B, C, D and 2 other meals · Added by you");
	expect(sharesOf(t, locale, (await everything(store)).trips[0], rice).slice(5)).toEqual([
		{ title: "F", when: "Wed, Jul 14 · Dinner", amount: "100 g" },
		{ title: "Added by you", amount: "1 kg" },
	]);
});
