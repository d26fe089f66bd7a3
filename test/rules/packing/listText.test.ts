import fc from "fast-check";
import * as v from "valibot";
import { times } from "../../../src/domain/lists";
import { byCategory } from "../../../src/domain/packing/categories";
import { itemFormSchema } from "../../../src/domain/packing/forms";
import { readList, writeList } from "../../../src/domain/packing/listText";
import { previewOf } from "../../../src/domain/packing/preview";
import { itemSchema } from "../../../src/domain/records/checklist";
import { tidy } from "../../../src/domain/text";

const draft = (category, label, quantity = 1, packed = false) => ({ category, label, quantity, packed });
const filed = (text) => readList(text).items.map(({ category, label }) => `${category}/${label}`);

describe("a pasted list", () => {
	const EXPECTED = [draft("Shelter", "Tent"), draft("Shelter", "Peg", 8), draft("Café", "Stove")];
	const CLEAN = "Shelter:\nTent\n8 x Peg\nCafé:\nStove";

	test.each([
		["colons", CLEAN],
		["French colons", CLEAN.replaceAll(":", "\u00a0:")],
		...["\r\n", "\r", "\r\r\n", "\u2028", "\v", "\n\n", " \t\n"].map((end) => [
			`lines ending in ${JSON.stringify(end)}`,
			CLEAN.replaceAll("\n", end),
		]),
		["a byte-order mark and invisible marks", `\ufeff${CLEAN.replace("Tent", "\u200eTent\u200b")}\n\ufffc`],
		["decomposed accents", CLEAN.normalize("NFD")],
		["Markdown", "## Shelter\n\n- [ ] Tent\n* [ ] 8 x Peg\n\n## Café ##\n+ [] **Stove**"],
		["Markdown with a title", "# July\n## Shelter\n- Tent\n- Peg x8\n## Café\n- Stove"],
		["bold headings", "**Shelter:**\n-Tent\n-8x Peg\n*Café*\n-Stove"],
		["underlined headings", "Shelter\n=======\nTent\nPeg x8\n\nCafé\n====\nStove"],
		["framed headings", "--- Shelter ---\nTent\nPeg x8\n-----\n[Café]\nStove"],
		["bare headings over bullets", "Shelter\n• Tent\n• Peg x8\nCafé\n• Stove"],
		["bare headings under a title", "July list\nShelter\n• Tent\n• Peg x8\nCafé\n• Stove"],
		["bare headings under a marked title", "Packing list:\n\nShelter\n– Tent\n– Peg x8\nCafé\n– Stove"],
		["tabbed bullets", "Shelter\n\t◦\tTent\n\t◦\tPeg x8\n\t◦\t\nCafé\n\t◦\tStove"],
		["Word's bullets", "Shelter\r\n\uf0b7\tTent\r\no\tPeg x8\r\nCafé\r\n\uf0b7\tStove"],
		["numbers", "Shelter\n1. Tent\n2) 8 x Peg\n\nCafé\n1.- Stove"],
		["nested bullets", "- Shelter\n  - Tent\n  - Peg x8\n- Café\n  - Stove"],
		["indentation alone", "Shelter\n\tTent\n\tPeg x8\nCafé\n\tStove"],
		["boxes", "Shelter\n☐ Tent\n⬜ Peg x8\n\nCafé\n◻️ Stove"],
		["a table's quantity column", "Shelter:\nTent\t1\nPeg\t8\nCafé:\nStove\t"],
	])("reads the same with %s", (_, text) => {
		expect(readList(text)).toMatchObject({ items: EXPECTED, misfits: [] });
	});

	test("keeps ticks", () => {
		const { items } = readList("- [x] A\n[X] B\n☑ C\n✅ D\n\t✓\tE\n✔️ F\n[ ] G");
		expect(items.map(({ label, packed }) => (packed ? label : "-")).join("")).toBe("ABCDEF-");
	});

	test.each([
		["Tent\nStove\n\nMap\nRope", ["/Tent", "/Stove", "/Map", "/Rope"]],
		["Tent\nStove\n- Fuel", ["/Tent", "/Stove", "/Fuel"]],
		["Tent\n Stove\nGPS\nDEET\nMap", ["/Tent", "/Stove", "/GPS", "/DEET", "/Map"]],
		["TENT\nSTOVE\nROPE", ["/TENT", "/STOVE", "/ROPE"]],
		["SHELTER\nTent\nGPS\nMap\nFOOD\nRice", ["SHELTER/Tent", "SHELTER/GPS", "SHELTER/Map", "FOOD/Rice"]],
		["Tent\n\nFood:\nRice", ["/Tent", "Food/Rice"]],
		["Gear:\n- Tent\n* Tarp\nHeadlamp\n[ ] Map", ["Gear/Tent", "Gear/Tarp", "Gear/Headlamp", "Gear/Map"]],
		["- [ ] Tent\n    - [ ] Poles", ["/Tent", "/Poles"]],
		["Tent\nStove\n---\nMap", ["/Tent", "/Stove", "/Map"]],
		["-10 °C bag\n1.5 L bottle\n#2 pencil", ["/-10 °C bag", "/1.5 L bottle", "/#2 pencil"]],
	])("takes no item of %j for a heading or a mark", (text, expected) => {
		expect(filed(text)).toEqual(expected);
	});

	test("names each line that does not fit, and keeps the others", () => {
		const { items, misfits } = readList(`Tent\n\n${"a".repeat(81)}\n200 x Peg\n${"b".repeat(31)}:\nStove\nFood:`);
		expect(items).toEqual([draft("", "Tent"), draft("", "Stove")]);
		expect(misfits).toEqual([
			{ number: 3, text: "a".repeat(81), problem: "tooLong:80" },
			{ number: 4, text: "200 x Peg", problem: "checklists.errors.quantity:99" },
			{ number: 5, text: `${"b".repeat(31)}:`, problem: "checklists.errors.longHeading:30" },
			{ number: 7, text: "Food:", problem: "checklists.errors.emptyHeading" },
		]);
	});

	test("takes 1,000 lines and refuses more", () => {
		expect(readList(times(1000, (index) => `Item ${index}\n`).join("\n")).items).toHaveLength(1000);
		for (const text of ["a\n".repeat(1001), "a:\n".repeat(5000), "a".repeat(5_000_000)]) {
			expect(readList(text)).toBe("checklists.errors.tooManyLines:1000");
		}
	});

	test("is previewed against the list that it will join", () => {
		const present = [{ ...draft("Shelter", "Tent"), sortOrder: 0 }];
		const { rows, toAdd } = previewOf("SHELTER:\ntent\nTarp", present);
		expect(toAdd).toBe(1);
		expect(rows).toMatchObject([
			{ category: "Shelter" },
			{ item: { label: "tent", alreadyThere: true } },
			{ item: { label: "Tarp", alreadyThere: false } },
		]);
		expect(previewOf("Peg\n".repeat(1000), present).refusal).toBe("checklists.errors.listFull:1000");
	});
});

const MARKS = "-|*|**|_|#|## |=|===|---|:|[|]|[x]|[ ]|☑|•|x|×| x3|2 x |(×2)|(|)|“|”|1.|10| |Tent|GEAR|é|🔦".split("|");
const awkward = fc
	.array(fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...MARKS) }, fc.fullUnicode()), { maxLength: 6 })
	.map((parts) => tidy(parts.join("")));

test("any text gives items that can be stored", () => {
	const storable = v.array(v.pick(itemSchema, ["label", "category", "quantity", "packed"]));
	fc.assert(
		fc.property(fc.array(awkward), (text) => {
			const { items } = readList(text.join("\n"));
			expect(v.parse(storable, items)).toEqual(items);
		}),
		{ numRuns: 500 },
	);
});

describe("a shared list", () => {
	const placed = (drafts) => drafts.map((item, sortOrder) => ({ ...item, sortOrder }));
	function expectWhole(title, drafts) {
		const shown = byCategory(placed(drafts)).flatMap(([, items]) => items.map(({ sortOrder }) => drafts[sortOrder]));
		expect(readList(writeList(title, placed(drafts)))).toEqual({ title, items: shown, misfits: [] });
	}

	test("reads well", () => {
		const items = placed([draft("Shelter", "Tent", 1, true), draft("", "Keys"), draft("Shelter", "Tarp 10x12", 2)]);
		expect(writeList("Canoe week", items)).toBe(
			"Canoe week\n==========\n\n[ ] Keys\n\nShelter:\n[x] Tent\n[ ] Tarp 10x12 (×2)",
		);
	});

	test("pastes back whole, whatever its names", () => {
		const label = awkward.filter((text) => v.is(itemFormSchema.entries.label, text));
		const item = fc.record({
			label,
			category: fc.oneof(awkward, fc.constantFrom("", "Shelter")),
			quantity: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 99 })),
			packed: fc.boolean(),
		});
		fc.assert(fc.property(label, fc.array(item), expectWhole), { numRuns: 1000 });
	});

	test("pastes back whole at every limit at once", () => {
		const longest = (index, length) => `${index}${"🔦".repeat(length - String(index).length)}`;
		expectWhole(
			longest(0, 40),
			times(1000, (index) => draft(longest(index, 30), longest(index, 80), 99, true)),
		);
	});
});
