import { LANGUAGES } from "../../src/domain/language";
import { inUnits } from "../../src/domain/measures";

// Each check takes any bundled content and returns its faults, so a test expects `[]` and a failure names the text.

/** Every `{ en, fr, es }` map in the content. A map of lists gives one map for each position. */
export function textsIn(content, path = "") {
	if (typeof content !== "object" || content === null) return [];
	if (!LANGUAGES.some((language) => language in content)) {
		return Object.entries(content).flatMap(([key, value]) => textsIn(value, `${path}/${value?.id ?? key}`));
	}
	if (!Array.isArray(content.en)) return [{ path, text: content }];
	const length = Math.max(...LANGUAGES.map((language) => content[language]?.length ?? 0));
	return Array.from({ length }, (_, index) => ({
		path: `${path}/${index}`,
		text: Object.fromEntries(LANGUAGES.map((language) => [language, content[language]?.[index]])),
	}));
}

function faultsIn(content, faultOf) {
	return textsIn(content).flatMap(({ path, text }) =>
		LANGUAGES.flatMap((language) => {
			const fault = faultOf(text[language] ?? "", language, text.en ?? "");
			return fault ? [`${path} (${language}): ${fault}`] : [];
		}),
	);
}

export function missingTranslations(content) {
	return faultsIn(content, (line) => !line.trim() && "missing");
}

const FRACTIONS = { "⅛": 1 / 8, "¼": 1 / 4, "⅓": 1 / 3, "⅜": 3 / 8, "½": 1 / 2, "⅝": 5 / 8, "⅔": 2 / 3, "¾": 3 / 4 };
const GLYPH = `[${Object.keys(FRACTIONS).join("")}]`;
const FIGURE = new RegExp(`(\\d+)/(\\d+)|(?=\\d|${GLYPH})(\\d+(?:\\.\\d+)?)?(${GLYPH})?`, "g");

/** The numbers in a line, read as its language writes them: 2,500 and 2 500, 2.4 and 2,4, 1½ and 1/8. */
export function figuresIn(line, language) {
	const plain =
		language === "en"
			? line.replace(/(?<=\d),(?=\d{3}\b)/g, "")
			: line.replace(/(?<=\d)\s(?=\d{3}\b)/g, "").replace(/(?<=\d),(?=\d)/g, ".");
	return [...plain.matchAll(FIGURE)].map(([, over, under, whole, glyph]) =>
		over ? over / under : Number(whole ?? 0) + (FRACTIONS[glyph] ?? 0),
	);
}

/** Figures must also come in the same order, so that "30 pushes, 2 breaths" cannot be swapped. */
export function differingFigures(content) {
	return faultsIn(content, (line, language, english) => {
		const [found, expected] = [figuresIn(line, language).join(" "), figuresIn(english, "en").join(" ")];
		return found !== expected && `has figures "${found}" where English has "${expected}"`;
	});
}

const unit = (names, kind, scale, zero = 0) => ({
	pattern: new RegExp(`(?:\\d|${GLYPH})\\s?(?:${names})(?![\\p{L}’'])`, "u"),
	kind,
	toBase: (figure) => (figure - zero) * scale,
});

const METRIC_UNITS = [
	unit("mm", "length", 0.001),
	unit("cm", "length", 0.01),
	unit("m", "length", 1),
	unit("km", "length", 1000),
	unit("g", "mass", 1),
	unit("kg", "mass", 1000),
	unit("ml|mL", "volume", 1),
	unit("L|litres?|litros?", "volume", 1000),
	unit("°C", "temperature", 1),
];

const IMPERIAL_UNITS = [
	unit("in(?! \\p{L})|inch|inches|po|pouces?|pulg|pulgadas?", "length", 0.0254),
	unit("ft|foot|feet|pi|pieds?|pies?", "length", 0.3048),
	unit("yd|yards?|vg|verges?|yardas?", "length", 0.9144),
	unit("mi|mph|miles?|milles?|millas?", "length", 1609.344),
	unit("oz|ounces?|onces?|onzas?", "mass", 28.35),
	unit("lb|pounds?|livres?|libras?", "mass", 453.6),
	unit("fl\\soz|onces?|onzas?", "volume", 29.57),
	unit("cups?|tasses?|tazas?", "volume", 236.6),
	unit("°F", "temperature", 5 / 9, 32),
];

function measureFault(measure, language, tolerance) {
	const [metric, imperial] = [inUnits(measure, "metric"), inUnits(measure, "imperial")];
	const from = METRIC_UNITS.find(({ pattern }) => pattern.test(metric));
	const to = IMPERIAL_UNITS.find(({ pattern, kind }) => kind === from?.kind && pattern.test(imperial));
	if (!to) return `${measure} is not a metric measure and then its imperial twin`;

	const expected = figuresIn(metric, language).map(from.toBase);
	const found = figuresIn(imperial, language).map(to.toBase);
	const agrees = (value, index) =>
		Math.abs(found[index] - value) <= (to.kind === "temperature" ? 1 : value * tolerance);
	return (found.length !== expected.length || !expected.every(agrees)) && `the sides of ${measure} disagree`;
}

/** Measures must be `[metric|imperial]`, with sides that agree within `tolerance`, which allows for rounding. */
export function malformedMeasures(content, tolerance = 0.2) {
	const bracketed = /\[[^[\]|]+\|[^[\]|]+\]/g;
	return faultsIn(content, (line, language) => {
		const outside = line.replace(bracketed, "…");
		if (/[[\]|]/.test(outside)) return "has a stray bracket or bar";
		if ([...METRIC_UNITS, ...IMPERIAL_UNITS].some(({ pattern }) => pattern.test(outside))) {
			return "has a measure in one system only";
		}
		return (line.match(bracketed) ?? []).map((measure) => measureFault(measure, language, tolerance)).find(Boolean);
	});
}

export function badFrenchSpacing(content) {
	const breakable = /[^\u00a0\u202f][:;?!»]|«[^\u00a0\u202f]/;
	return faultsIn(content, (line, language) => language === "fr" && breakable.test(line) && "needs a no-break space");
}
