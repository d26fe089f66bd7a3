import * as v from "valibot";
import { mealFormSchema } from "../../../src/domain/meals/form";
import { BLANK_ROW, MAX_INGREDIENTS, rowOf, settled, withMissing } from "../../../src/domain/meals/rows";
import { unitChoices } from "../../../src/domain/quantities/units";
import { UNITS } from "../../../src/domain/records/meal";

const row = (name, quantity = "", unit = "none") => ({ ...BLANK_ROW, name, quantity, unit });
const submit = (title, ...ingredients) => v.safeParse(mealFormSchema, { title, ingredients, copyTo: [] });

test("blank rows are dropped, and a row that was never left is read all the same", () => {
	const { output } = submit(" Curry ", row("Lentils", "1,5", "cup"), row(" ", "", "g"), row("Rice 500 g"));
	expect(output).toEqual({
		title: "Curry",
		ingredients: [
			{ name: "Lentils", quantity: 1.5, unit: "cup" },
			{ name: "Rice", quantity: 500, unit: "g" },
		],
		copyTo: [],
	});
});

test("each error lands on its own field", () => {
	const { issues } = submit("", row(""), row("", "2"), row("Rice 1,000 g"), row("a".repeat(61)));
	expect(v.flatten(issues).nested).toEqual({
		title: ["meals.errors.titleRequired"],
		"ingredients.1.name": ["nameRequired"],
		"ingredients.2.quantity": ["meals.errors.quantityAmbiguous:1000"],
		"ingredients.3.name": ["tooLong:60"],
	});
});

test("a unit typed after the quantity moves to its field", () => {
	expect(settled(row("Milk", "1,5 L", "g"))).toMatchObject({ name: "Milk", quantity: "1,5", unit: "l" });
});

test("a bare number in the name takes the unit that was chosen", () => {
	expect(settled(row("Rice 500", "", "g"))).toMatchObject({ name: "Rice", quantity: "500", unit: "g" });
});

test("a number stays in a name that is typed again, has a quantity beside it, or was saved that way", () => {
	const split = settled(row("Heinz 57"));
	expect(split).toMatchObject({ name: "Heinz", quantity: "57" });
	expect(settled({ ...split, name: "Heinz 57", quantity: "" })).toMatchObject({ name: "Heinz 57", quantity: "" });
	expect(settled(row("Heinz 57", "2"))).toMatchObject({ name: "Heinz 57", quantity: "2" });
	expect(settled(rowOf({ name: "Cola 2 L", unit: "none" }, "."))).toMatchObject({ name: "Cola 2 L", quantity: "" });
});

test("brought rows join the typed ones without doubling them or passing the limit", () => {
	const names = withMissing([row("rice", "2"), BLANK_ROW], [row("Rice"), row("Salt")]).map(({ name }) => name);
	expect(names).toEqual(["rice", "Salt", ""]);
	const full = Array.from({ length: MAX_INGREDIENTS }, (_, index) => row(`Spice${index}`));
	expect(withMissing(full, [row("Salt")])).toEqual(full);
});

test.each([
	["metric", "g"],
	["imperial", "oz"],
])("the %s setting offers every unit, %s first", (setting, first) => {
	const offered = unitChoices(setting).flatMap(({ units }) => units);
	expect(offered[0]).toBe(first);
	expect([...offered].sort()).toEqual([...UNITS].sort());
});

test.each([
	[0.375, "kg", "0,375"],
	[1 / 3, "l", "⅓"],
	[1.5, "cup", "1½"],
	[0.3, "cup", "0,3"],
])("%d %s comes back to the sheet as %j", (quantity, unit, shown) => {
	expect(rowOf({ name: "Riz", quantity, unit }, ",").quantity).toBe(shown);
});
