import fc from "fast-check";
import { readQuantity, writeQuantity } from "../../../src/domain/quantities/quantity";

test.each([
	["500", 500],
	["1,5", 1.5],
	["1.5", 1.5],
	[".5", 0.5],
	[",5", 0.5],
	["2.", 2],
	["0,125", 0.125],
	["1.1250", 1.125],
	["1234,567", 1234.567],
	["1/2", 0.5],
	["1 / 2", 0.5],
	["1⁄3", 1 / 3],
	["½", 0.5],
	["1 ½", 1.5],
	["1½", 1.5],
	["1 1/2", 1.5],
	["1-1/2", 1.5],
	["1 000", 1000],
	["1\u00a0000", 1000],
	["1\u202f000,5", 1000.5],
	["1'000", 1000],
	["1,000.5", 1000.5],
	["1.000,5", 1000.5],
	["\u200e １２ ", 12],
	["100000", 100_000],
])("%j is %d", (typed, value) => expect(readQuantity(typed)).toBe(value));

test.each([
	["1,000", "quantityAmbiguous:1000"],
	["1.250", "quantityAmbiguous:1250"],
	["0", "quantityNotPositive"],
	["0/2", "quantityNotPositive"],
	["-1", "quantityNotPositive"],
	["−1/2", "quantityNotPositive"],
	["0.0001", "quantityTooSmall:0.001"],
	["100001", "quantityTooLarge:100000"],
	...["1/0", "0/0", "some", "1e3", "0x10", "2-3", "1 5", "1,2,3", "1,000,5", "1.5/2", ".", "9".repeat(1e5)].map(
		(typed) => [typed, "quantityUnreadable"],
	),
])("case %# is refused with its cause", (typed, cause) => expect(readQuantity(typed)).toBe(`meals.errors.${cause}`));

test("a saved quantity is written so that it reads back", () => {
	const decimals = fc.integer({ min: 1, max: 100_000_000 }).map((thousandths) => thousandths / 1000);
	const small = fc.integer({ min: 1, max: 9999 }).map((thousandths) => thousandths / 1000);
	const fractions = fc.tuple(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 16 })).map(([a, b]) => a / b);
	fc.assert(
		fc.property(fc.oneof(decimals, small, fractions), fc.constantFrom(".", ","), (value, mark) => {
			expect(readQuantity(writeQuantity(value, mark))).toBeCloseTo(value, 5);
		}),
	);
	expect([0.5, 4 / 3, 1.005].map((value) => writeQuantity(value, ","))).toEqual(["0,5", "1⅓", "1,0050"]);
});
