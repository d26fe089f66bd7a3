import { stepQuantity } from "../../../src/domain/packing/forms";
import { readItem } from "../../../src/domain/packing/readItem";

test.each([
	["4 x Tent peg", "Tent peg", 4],
	["2x Headlamp", "Headlamp", 2],
	["Socks x3", "Socks", 3],
	["Socks x 3", "Socks", 3],
	["SOCKS X3", "SOCKS", 3],
	["Socks, x3", "Socks", 3],
	["Socks - x3", "Socks", 3],
	["Socks×3", "Socks", 3],
	["3×Socks", "Socks", 3],
	["Socks (x3)", "Socks", 3],
	["Socks (3x)", "Socks", 3],
	["  4\u00a0×\u00a0Piquet   de tente ", "Piquet de tente", 4],
	["2x 50 ft rope", "50 ft rope", 2],
	["3 x 1 L bottle", "1 L bottle", 3],
	["2 x 1,5 l d’eau", "1,5 l d’eau", 2],
	["2 x 2-person tent", "2-person tent", 2],
	["2 x Tarp 10x12", "Tarp 10x12", 2],
	["Tarp 10x12 (×2)", "Tarp 10x12", 2],
	["Tarp 10x12 x2", "Tarp 10x12", 2],
	["Rope 15 m x2", "Rope 15 m", 2],
	["CR2032 x2", "CR2032", 2],
	["99 x Match", "Match", 99],
])("%j is %j, %i times", (typed, label, quantity) => {
	expect(readItem(typed)).toEqual({ label, quantity });
});

test.each([
	"2-person tent",
	"50 ft rope",
	"Tarp 10x12",
	"Tarp 10 x 12",
	"Tarp 10 × 12",
	"Tarp 10×12",
	"Tarp 10' x 12",
	"Bâche 3 m x 4",
	"Bâche 2,5 x 3",
	"10 x 12 tarp",
	"10×12 tarp",
	"4x4 recovery kit",
	"2 XL shirts",
	"2 x-large bags",
	"Binoculars 10x",
	"Box 3",
	"Permit (2027)",
	"1.5 x Rope",
	"x3",
	"4 x",
])("%j stays whole", (label) => {
	expect(readItem(label)).toEqual({ label, quantity: 1 });
});

test.each([
	["0 x Tent", "checklists.errors.quantity:99"],
	["Match x100", "checklists.errors.quantity:99"],
	["a".repeat(81), "tooLong:80"],
	["1 x ".repeat(100), "tooLong:80"],
	["\u200b", "nameRequired"],
])("%j is refused", (typed, message) => {
	expect(readItem(typed)).toBe(message);
});

test("the quantity does not count toward a label's length, and an emoji counts once", () => {
	expect(readItem(`12 x ${"🔦".repeat(80)}`)).toEqual({ label: "🔦".repeat(80), quantity: 12 });
});

test("plus and minus stay between 1 and 99, whatever was typed", () => {
	const stepped = [stepQuantity("4", 1), stepQuantity("1", -1), stepQuantity("99", 1), stepQuantity("", 1)];
	expect([...stepped, stepQuantity("500", -1)]).toEqual(["5", "1", "99", "1", "99"]);
});
