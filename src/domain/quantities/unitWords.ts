import type { Unit } from "../records/meal";
import { fold } from "../search";

const spoons = (...kinds: string[]): string =>
	["c", "cu", "cuil", "cuill", "cuiller", "cuillers", "cuillère", "cuillères", "cuillerée", "cuillerées"]
		.flatMap((spoon) => kinds.map((kind) => `${spoon} à ${kind}`))
		.join();

/** English, French and Spanish, in the singular. A word for a unit that the app lacks is a multiple of one that it has. */
const WORDS: [words: string, unit: Unit, times?: number][] = [
	["g, gr, gm, gram, gramme, gramo", "g"],
	["kg, kilo, kilogram, kilogramme, kilogramo", "kg"],
	["ml, milliliter, millilitre, mililitro", "ml"],
	["cl, centiliter, centilitre, centilitro", "ml", 10],
	["dl, deciliter, décilitre, decilitro", "ml", 100],
	["l, ℓ, lt, ltr, liter, litre, litro", "l"],
	["oz, ounce, once, onza", "oz"],
	["lb, pound, livre, libra", "lb"],
	["fl oz, fluid oz, fluid ounce, oz liq, oz fl, once liquide, onces liquides, onza líquida, onzas líquidas", "floz"],
	["qt", "floz", 32],
	["gallon, gal, galón, galones", "floz", 128],
	["pc, pce, piece, ea, each, unit, unité, morceau, morceaux, mcx, pz, pza, pieza, ud, unidad, unidades", "pcs"],
	["dozen, doz, dz, douz, douzaine, docena", "pcs", 12],
	["cup, tasse, taza", "cup"],
	[`tbsp, tbs, tbl, tablespoon, cda, cucharada, cucharada sopera, cucharadas soperas, cs`, "tbsp"],
	[spoons("s", "soupe", "table"), "tbsp"],
	["tsp, teaspoon, cdta, cdita, cucharadita", "tsp"],
	[spoons("c", "café", "thé"), "tsp"],
];

const MOST_WORDS = 3;
const squeezed = (words: string): string => fold(words).replaceAll(" ", "");

const MEANINGS = new Map(
	WORDS.flatMap(([words, unit, times = 1]) =>
		words.split(",").map((word) => [squeezed(word), { unit, times }] as const),
	),
);

/** The unit that a text starts with, and the text after it. */
export function takeUnit(text: string): { unit: Unit; times: number; rest: string } | undefined {
	const words = text.trim().split(" ");
	for (let count = Math.min(MOST_WORDS, words.length); count > 0; count--) {
		const start = squeezed(words.slice(0, count).join(" "));
		const meaning = MEANINGS.get(start) ?? MEANINGS.get(start.replace(/s$/, ""));
		if (meaning) return { ...meaning, rest: words.slice(count).join(" ") };
	}
	return undefined;
}
