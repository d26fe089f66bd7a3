import { deleteManualItem, markBought, markNotBought, resetBought } from "../../../src/domain/grocery/plans";
import { deleteAllMeals } from "../../../src/domain/meals/plans";
import { groceryListText } from "../../../src/i18n/groceryText";
import { listOf, openKitchen, speaking, TRIP } from "../../helpers/kitchen";
import { everything, launch, run } from "../../helpers/store";

const { t, locale } = speaking();
const shared = async (store) => groceryListText(t, locale, { name: "Canoe week" }, await listOf(store));
const rows = async (store) => (await shared(store)).match(/\[.*/g) ?? [];
const tickFirst = async (store) => run(store, markBought(TRIP, (await listOf(store))[0]));

test("a total that grows after its tick asks for the rest until that is confirmed", async () => {
	const { store, storage, plan } = await openKitchen();
	await plan(0, "Curry", "Rice 500 g");
	await tickFirst(store);
	await plan(1, "Paella", "rice 0.7 kg");
	expect(await rows(await launch(storage))).toEqual(["[ ] rice 1.2 kg (700 g more)"]);
	await tickFirst(store);
	expect(await rows(store)).toEqual(["[x] rice 1.2 kg"]);
	await plan(1, "Paella");
	expect(await rows(store)).toEqual(["[x] rice 500 g"]);
	expect((await everything(store)).grocery).toHaveLength(1);
});

test("the same total, typed another way or after a gap, is still bought", async () => {
	const { store, plan } = await openKitchen();
	await plan(0, "Oatmeal", "Oats 0.3 cup");
	await tickFirst(store);
	await run(store, deleteAllMeals(TRIP));
	expect(await rows(store)).toEqual([]);
	await plan(1, "Oatmeal", "OATS 0.1 cup", "oats 0.2 cup");
	expect(await rows(store)).toEqual(["[x] oats 0.3 cup"]);
});

test("a manual item merges with the meals' line, and outlives it with its own name and unit", async () => {
	const { store, plan, add } = await openKitchen();
	await plan(0, "Curry", "basmati 700 g");
	await add("Basmati 0.5 kg");
	expect(await rows(store)).toEqual(["[ ] basmati 1.2 kg"]);
	await run(store, deleteAllMeals(TRIP));
	expect(await rows(store)).toEqual(["[ ] Basmati 0.5 kg"]);
});

test.each([
	["Ice 2 kg", "ice 3 kg", "Ice 5 kg"],
	["Milk 1 l", "milk 500 ml", "Milk 1.5 L"],
	["Ham 1 lb", "ham 4 oz", "Ham 1 lb 4 oz"],
	["Ham 1 lb", "ham 100 g", "Ham 554 g"],
	["2 Limes", "limes 1 pc", "Limes 3 pcs"],
	["Matches", "matches", "Matches"],
])("%j and then %j by hand are %j", async (first, second, line) => {
	const { store, add } = await openKitchen();
	await add(first);
	await add(second);
	expect(await rows(store)).toEqual([`[ ] ${line}`]);
});

test("adding what was already bought puts it back on the list", async () => {
	const { store, add, list } = await openKitchen();
	await add("Ice");
	await add("2 limes");
	for (const line of await list()) await run(store, markBought(TRIP, line));
	await add("ice");
	await add("3 limes");
	expect(await rows(store)).toEqual(["[ ] Ice", "[ ] limes × 5 (3 more)"]);
});

test("deleting a manual item leaves what meals need, and nothing else", async () => {
	const { store, plan, add, list } = await openKitchen();
	await plan(0, "Curry", "Rice 500 g");
	await add("Rice 300 g");
	await add("Ice");
	for (const line of await list()) await run(store, markBought(TRIP, line));
	for (const line of await list()) await run(store, deleteManualItem(TRIP, line));
	expect(await rows(store)).toEqual(["[x] rice 500 g"]);
	await run(store, markNotBought(TRIP, "rice|g"));
	expect((await everything(store)).grocery).toEqual([]);
});

test("the shared list has what is left to buy first, and a reset keeps manual items", async () => {
	const { store, plan, add } = await openKitchen();
	await plan(0, "Curry", "Rice 500 g", "Salt");
	await add("Ice");
	await tickFirst(store);
	expect(await shared(store)).toBe("Grocery List: Canoe week\n\n- [ ] rice 500 g\n- [ ] salt (1 meal)\n\n- [x] Ice");
	await run(store, resetBought(TRIP));
	expect(await rows(store)).toEqual(["[ ] Ice", "[ ] rice 500 g", "[ ] salt (1 meal)"]);
});
