import { hyphenate } from "../../../src/domain/meals/hyphenate";

test.each([
	"Quesa|dillas",
	"Mélange monta|gnard",
	"Gruau aux canne|berges",
	"Marsh|mallows",
	"Pot-au-feu",
	"1234567890",
])("a cell of nine letters breaks %j at the bar alone", (marked) =>
	expect(hyphenate(marked.replace("|", ""), 9)).toBe(marked.replace("|", "\u00ad")),
);
