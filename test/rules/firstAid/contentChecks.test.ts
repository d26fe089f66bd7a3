import {
	badFrenchSpacing,
	differingFigures,
	figuresIn,
	malformedMeasures,
	missingTranslations,
} from "../../helpers/contentChecks";

const everywhere = (line) => ({ en: line, fr: line, es: line });

test("a missing, blank or short translation is named by its path", () => {
	const content = [{ id: "owl", name: { en: "Owl", fr: " " }, marks: { en: ["a", "b"], fr: ["a", "b"], es: ["a"] } }];
	expect(missingTranslations(content)).toEqual([
		"/owl/name (fr): missing",
		"/owl/name (es): missing",
		"/owl/marks/1 (es): missing",
	]);
});

test.each([
	["en", "2,500 m, 2.4, 1½, ¼, 1/8 and 30, 2"],
	["fr", "2\u00a0500 m, 2,4, 1½, ¼, 1/8 et 30, 2"],
	["es", "2500 m, 2.4, 1½, ¼, 1/8 y 30, 2"],
])("figures are read as %s writes them", (language, line) => {
	expect(figuresIn(line, language)).toEqual([2500, 2.4, 1.5, 0.25, 0.125, 30, 2]);
});

test("a changed or swapped figure is a fault", () => {
	expect(differingFigures({ en: "30 then 2", fr: "2 puis 30", es: "15 y 2" })).toHaveLength(2);
});

test.each([
	"[5 cm|2 in]",
	"[37–39 °C|99–102 °F]",
	"[90–270 kg|200–600 lb]",
	"[3 mm|⅛ in]",
	"300 mg for 5 min",
	"1 in every 3",
])("%s is well formed", (line) => {
	expect(malformedMeasures(everywhere(line))).toEqual([]);
});

test.each([
	"5 cm",
	"2 inches",
	"[5 cm]",
	"[5 cm|2 in",
	"[2 in|5 cm]",
	"[5 cm|2 ft]",
	"[5 cm|2 lb]",
	"[5–7 cm|2 in]",
	"[40 °C|110 °F]",
])("%s is malformed", (line) => {
	expect(malformedMeasures(everywhere(line))).toHaveLength(3);
});

test("French punctuation needs its no-break space", () => {
	expect(badFrenchSpacing([everywhere("Mal ?"), everywhere("Mal?"), everywhere("Mal\u00a0?")])).toHaveLength(2);
});
