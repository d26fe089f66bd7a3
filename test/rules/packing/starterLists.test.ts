import * as v from "valibot";
import { starterItems, STARTERS } from "../../../src/content/starterLists";
import gear from "../../../src/content/starterLists/gear.json";
import { LANGUAGES } from "../../../src/domain/language";
import { itemFormSchema } from "../../../src/domain/packing/forms";
import { nameKey } from "../../../src/domain/packing/names";
import { badFrenchSpacing, missingTranslations } from "../../helpers/contentChecks";

const entries = gear.flatMap(({ items }) => items);

test("the catalogue is written in all three languages, and names only the four lists", () => {
	expect([...missingTranslations(gear), ...badFrenchSpacing(gear)]).toEqual([]);
	expect(new Set(entries.flatMap(({ lists }) => Object.keys(lists)))).toEqual(new Set(STARTERS));
});

test.each(LANGUAGES)("in %s, every item is one of a kind and could have been typed", (language) => {
	expect(new Set(entries.map(({ label }) => nameKey(label[language]))).size).toBe(entries.length);
	for (const item of STARTERS.flatMap((starter) => starterItems(starter, language))) {
		expect({ ...v.parse(itemFormSchema, { ...item, quantity: String(item.quantity) }), packed: false }).toEqual(item);
	}
});

test.each([
	["car", "Cooler and ice"],
	["backpacking", "Water filter"],
	["canoe", "Life jacket"],
	["winter", "Snow shovel"],
])("the %s list has the essentials and its own gear", (starter, own) => {
	const labels = starterItems(starter, "en").map(({ label }) => label);
	const essentials = [/tent$/i, /sleeping bag/i, /stove/i, /first-aid/i, /headlamp/i].map(expect.stringMatching);
	expect(labels).toEqual(expect.arrayContaining([own, ...essentials]));
});
