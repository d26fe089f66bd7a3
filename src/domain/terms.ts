import { distance } from "fastest-levenshtein";
import { fold } from "./search";

/** Stands for every negation, since "not breathing" and "trouble breathing" are different emergencies. */
export const NOT = "!";

// Folding splits "can't" into "can t" and "n'arrive" into "n arrive".
const NEGATIONS = new Set("no not t cant cannot wont isnt doesnt ne n pas sin".split(" "));

const SMALL_WORDS = new Set(
	[
		"a an and are at be been by can do does doesn don for from get got had has have he her him his how i if in is isn",
		"it m me my of on or our s she so some someone that the their they this to treat ve very was we what when with won",
		"you your",
		"ai au aux avec c ca ce comment d dans de des du elle en est et ete faire fait il j je l la le les ma mes mon ou",
		"par plus pour qu que qui quoi sa se ses son suis sur tres un une",
		"al como con del el ella es esta estoy ha hacer las lo los mi mis muy o para por su sus tengo tiene u una y",
	].flatMap((line) => line.split(" ")),
);

/** Makes singular and plural alike in all three languages: bite(s), rash(es), fly and flies, genou(x), lesión(es). */
function stem(word: string): string {
	return word
		.replace(/(...)[sx]$/, "$1")
		.replace(/(...)e$/, "$1")
		.replaceAll("y", "i");
}

/** The words of a text that carry meaning, in the form that search compares. */
export function termsOf(text: string): string[] {
	return fold(text)
		.split(" ")
		.filter((word) => word && !SMALL_WORDS.has(word))
		.map((word) => (NEGATIONS.has(word) ? NOT : stem(word)));
}

/** A shorter word is one slip away from too many others. */
export const SHORTEST_MISSPELLING = 5;

/** Whether two terms differ by no more slips than a word of `length` letters is forgiven. */
export function isNear(term: string, other: string, length: number): boolean {
	const slips = length < 8 ? 1 : 2;
	return Math.abs(term.length - other.length) <= slips && distance(term, other) <= slips;
}
