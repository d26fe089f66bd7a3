import fc from "fast-check";
import * as v from "valibot";
import { readLine } from "../../../src/domain/meals/form";
import { ingredientSchema, UNITS } from "../../../src/domain/records/meal";
import { amountText } from "../../../src/i18n/amountText";
import { speaking } from "../../helpers/kitchen";

test.each([
	["Rice 500 g", "Rice", 500, "g"],
	["500 g de riz", "riz", 500, "g"],
	["500g rice", "rice", 500, "g"],
	["RICE\t500\u00a0G.", "RICE", 500, "g"],
	["Rice, 500 g", "Rice", 500, "g"],
	["Rice,500g", "Rice", 500, "g"],
	["Rice - 500 g", "Rice", 500, "g"],
	["Riz : 0,2 kg", "Riz", 0.2, "kg"],
	["Riz ,5 kg", "Riz", 0.5, "kg"],
	["Rice (500 g)", "Rice", 500, "g"],
	["Rice (long grain) 1 000 g", "Rice (long grain)", 1000, "g"],
	["- [ ] Rice 2 lbs", "Rice", 2, "lb"],
	["• 1 ½ cups of oats", "oats", 1.5, "cup"],
	["3. Oats 1 1/2 cups", "Oats", 1.5, "cup"],
	["Beef 1 lb 4 oz", "Beef", 20, "oz"],
	["Milk 12 fl. oz.", "Milk", 12, "floz"],
	["2 c. à soupe d’huile d’olive", "huile d’olive", 2, "tbsp"],
	["1 cuillere a the de sel", "sel", 1, "tsp"],
	["Sucre 2 càc", "Sucre", 2, "tsp"],
	["2 tasses d'eau", "eau", 2, "cup"],
	["1½ t. de farine", "farine", 1.5, "cup"],
	["1/2 t d’eau", "eau", 0.5, "cup"],
	["un quart de tasse d’huile", "huile", 0.25, "cup"],
	["1 dz d’œufs", "œufs", 12, "pcs"],
	["env. 200 g de noix", "noix", 200, "g"],
	["Noix environ 200 g", "Noix", 200, "g"],
	["~2 lb beef", "beef", 2, "lb"],
	["☑\ufe0f 2 pains", "pains", 2, "none"],
	["✅ Beurre 250 g", "Beurre", 250, "g"],
	["2 T bone steaks", "T bone steaks", 2, "none"],
	["20 cl de crème", "crème", 200, "ml"],
	["un demi-litre de lait", "lait", 0.5, "l"],
	["1 kg 500 de patates", "patates", 1500, "g"],
	["2 cdas. de aceite", "aceite", 2, "tbsp"],
	["Sal 1 cucharadita", "Sal", 1, "tsp"],
	["medio kilo de frijoles", "frijoles", 0.5, "kg"],
	["1 taza y media de arroz", "arroz", 1.5, "cup"],
	["1/4 de taza de leche", "leche", 0.25, "cup"],
	["3/4 of a cup of milk", "milk", 0.75, "cup"],
	["a dozen eggs", "eggs", 12, "pcs"],
	["1/2 gallon milk", "milk", 64, "floz"],
	["12 eggs", "eggs", 12, "none"],
	["Eggs x12", "Eggs", 12, "none"],
	["Eggs×12", "Eggs", 12, "none"],
	["2x Twix", "Twix", 2, "none"],
	["Trail mix 2", "Trail mix", 2, "none"],
	["2 lemons", "lemons", 2, "none"],
	["3 gousses d’ail", "gousses d’ail", 3, "none"],
	["2 x 400 g tomatoes", "tomatoes", 800, "g"],
	["Tomatoes 400 g x 2", "Tomatoes", 800, "g"],
	["2 (15 oz) cans beans", "cans beans", 30, "oz"],
	["1 cup (250 ml) milk", "milk", 1, "cup"],
	["7 Up 2 L", "7 Up", 2, "l"],
	["Farine T45 500 g", "Farine T45", 500, "g"],
	["2 l 2% milk", "2% milk", 2, "l"],
	["Dulce de leche 200 g", "Dulce de leche", 200, "g"],
	["De Cecco penne 500 g", "De Cecco penne", 500, "g"],
])("%j is %s, %d %s", (typed, name, quantity, unit) => expect(readLine(typed)).toEqual({ name, quantity, unit }));

test.each([
	"Salt",
	"V8",
	"7up",
	"2% milk",
	"Lait 2 %",
	"3-bean salad",
	"2-3 apples",
	"2 to 3 apples",
	"Pommes 2 ou 3",
	"Half and half",
	"Pound cake",
	"A quarter pounder",
	"A1 sauce",
	"Una cebolla",
	"00 flour",
	"Harina 000",
])("%j is all name", (name) => expect(readLine(name)).toEqual({ name, unit: "none" }));

test.each([
	["Rice 1,000 g", "meals.errors.quantityAmbiguous:1000"],
	["2 x 1.500 ml water", "meals.errors.quantityAmbiguous:1500"],
	["Rice 0 g", "meals.errors.quantityNotPositive"],
	["-1 kg rice", "meals.errors.quantityNotPositive"],
	["1/0 cup rice", "meals.errors.quantityUnreadable"],
	["500 g", "nameRequired"],
	["1 ".repeat(100_000), "tooLong:60"],
])("case %# is refused with its cause", (typed, message) => expect(readLine(typed)).toBe(message));

test.each(["en-US", "fr-FR", "fr-CA", "es-ES"])("every amount that the app writes in %s reads back", (tag) => {
	const { t, locale } = speaking(tag);
	for (const unit of UNITS) {
		for (const quantity of [0.5, 1, 2.25, 1200]) {
			const amount = amountText(t, locale.format, [{ quantity, unit }]);
			expect(readLine(`Maïs ${amount}`)).toEqual({ name: "Maïs", quantity, unit });
		}
	}
});

test("any text gives a message or an ingredient that can be stored", () => {
	const pieces = fc.constantFrom(..."1 0 500 ½ / , . - x × ( ) g lb oz de a rice cl __proto__".split(" "), " ", " ");
	const storable = v.pick(ingredientSchema, ["name", "quantity", "unit"]);
	fc.assert(
		fc.property(fc.oneof(fc.stringOf(pieces), fc.fullUnicodeString()), (typed) => {
			const read = readLine(typed);
			expect(typeof read === "string" || v.is(storable, read)).toBe(true);
		}),
		{ numRuns: 1000 },
	);
});
