import fc from "fast-check";
import { filterEntries, newestFirst, NO_FILTERS, yearSections } from "../../../src/domain/notebook/browse";
import { diceFor } from "../../../src/domain/notebook/dice";
import { opening } from "../../../src/domain/notebook/notes";
import { fitWithin } from "../../../src/domain/notebook/photoSize";

const ENTRIES = newestFirst(
	[
		{ id: "e", date: "2025-12-31", siteName: "Río Frío" },
		{ id: "b", date: "2027-03-01", siteName: "Mont-Mégantic", rating: 4, notes: "Perseids over the lake" },
		{ id: "d", date: "2026-01-01", siteName: "Sandbanks", rating: 2, wantReturn: true },
		{ id: "a", date: "2027-08-01", siteName: "Mew Lake", rating: 5, wantReturn: true },
		{ id: "c", date: "2027-01-01", siteName: "Bon Echo", rating: 3 },
	].map((entry) => ({ wantReturn: false, createdAt: "2027-09-01T00:00:00.000Z", ...entry })),
);
const ids = (entries) => entries.map(({ id }) => id).join("");

test.each([
	[{}, "abcde"],
	[{ wantReturn: true }, "ad"],
	[{ rating: "five" }, "a"],
	[{ rating: "fourUp" }, "ab"],
	[{ rating: "threeUp" }, "abc"],
	[{ rating: "low" }, "d"],
	[{ rating: "unrated" }, "e"],
	[{ query: " RIO frio " }, "e"],
	[{ query: "perseids megantic" }, "b"],
	[{ query: "lake" }, "ab"],
	[{ query: "lake", wantReturn: true, rating: "fourUp" }, "a"],
	[{ query: "undefined" }, ""],
])("the filters %j leave %j", (filters, left) => {
	expect(ids(filterEntries(ENTRIES, { ...NO_FILTERS, ...filters }))).toBe(left);
});

test("a grid's lines never mix years", () => {
	const lines = yearSections(ENTRIES, 2).map(({ key, count, data }) =>
		[key, count, ...data.map(({ entries }) => ids(entries))].join(),
	);
	expect(lines).toEqual(["2027,3,ab,c", "2026,1,d", "2025,1,e"]);
});

test("a picture keeps its shape within 2048 px and is never enlarged", () => {
	const side = fc.integer({ min: 1, max: 20_000 });
	fc.assert(
		fc.property(side, side, (width, height) => {
			const fitted = fitWithin({ width, height }, 2048);
			const longEdge = Math.max(width, height);
			expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(2048, longEdge));
			expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
			expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(longEdge);
		}),
	);
});

test.each([
	["word ".repeat(110), "word ".repeat(110)],
	["loons ".repeat(200), `${"loons ".repeat(75).trim()}…`],
	["a b\n".repeat(100), `${"a b\n".repeat(10).trim()}…`],
	[`x${"🔥".repeat(400)}`, `x${"🔥".repeat(224)}…`],
])("notes open with a clean start, case %#", (notes, start) => expect(opening(notes)).toBe(start));

test("drawings repeat for one entry and spread over all choices for many", () => {
	const choice = (seed) => diceFor(seed).oneOf([..."abcdefg"]);
	const seeds = Array.from({ length: 40 }, (_, index) => `Lookout ${index}`);
	expect(seeds.map(choice)).toEqual(seeds.map(choice));
	expect(new Set(seeds.map(choice))).toEqual(new Set("abcdefg"));
});
