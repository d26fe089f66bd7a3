import { addManualItems } from "../../../src/domain/grocery/plans";
import { readPastedFood } from "../../../src/domain/meals/pasted";
import { groceryListText } from "../../../src/i18n/groceryText";
import { openKitchen, speaking, TRIP } from "../../helpers/kitchen";
import { run } from "../../helpers/store";

test.each(["\n", "\r\n", "\u2028"])("every line of a note is an item, a heading or a misfit (case %#)", (end) => {
	const note = ["Épicerie", "", "Jour 1 :", "• 1,5 kg de riz", "• Eau 1,500 ml", "", "Frais :", "1. Sel"].join(end);
	expect(readPastedFood(note, 10)).toEqual({
		items: [
			{ name: "riz", quantity: 1.5, unit: "kg" },
			{ name: "Sel", unit: "none" },
		],
		headings: ["Épicerie", "Jour 1", "Frais"],
		misfits: [{ number: 5, text: "• Eau 1,500 ml", problem: "meals.errors.quantityAmbiguous:1500" }],
	});
});

test("a measured line is an item, though its bullet was not copied", () => {
	const { items } = readPastedFood("1.5 kg rice\n- 2 onions", 10);
	expect(items.map(({ quantity }) => quantity)).toEqual([1.5, 2]);
});

test.each(["a\nb\nc", "a\n".repeat(1_000_000)])("a list that does not fit is refused whole (case %#)", (text) => {
	expect(readPastedFood(text, 2)).toMatchObject({ items: [], refusal: "meals.errors.tooManyLines:2" });
});

test("pasted groceries add up, and a tick covers only its own quantity", async () => {
	const { t, locale } = speaking();
	const { store, plan, list } = await openKitchen();
	await plan(0, "Curry", "Rice 700 g");
	const { items } = readPastedFood("[x] Rice 500 g\n[ ] Ice 2 kg\n[ ] ice 3 kg\n[x] Salt\n[x] 2 limes", 10);
	await run(store, addManualItems(TRIP, items, "metric"));
	expect(groceryListText(t, locale, { name: "Canoe week" }, await list()).match(/\[.*/g)).toEqual([
		"[ ] Ice 5 kg",
		"[ ] rice 1.2 kg (700 g more)",
		"[x] limes × 2",
		"[x] Salt",
	]);
});
