import { inLanguage, type Language } from "../language";
import { sortBy } from "../lists";
import { fold } from "../search";
import { isNear, NOT, SHORTEST_MISSPELLING, termsOf } from "../terms";
import { describedBy, ofSortNamed } from "./descriptions";
import { entryFor, type Name } from "./searchIndex";
import type { Species } from "./species";

/** `otherName` is the name that was found, where it is neither of the two that a row shows. */
export type Match = { species: Species; otherName?: string };

/** A query that fits no `name` is looked for in each `description`, and failing that gets the `closest` names. */
type Found = { matches: Match[]; basis: "everything" | "name" | "description" | "closest" };

const SCORE = { wholeWords: 4, readersLanguage: 2, shown: 1.5, wholeName: 1 };

/** A small word, such as "the" or "de", has no `term`. */
type Word = { typed: string; term?: string };

/** Small words are dropped unless nothing else was typed: "can" may be the start of "Canada". */
function wordsOf(folded: string): Word[] {
	const words = [...new Set(folded.split(" "))].map((typed) => ({
		typed,
		term: termsOf(typed).find((term) => term !== NOT),
	}));
	const meaningful = words.filter(({ term }) => term);
	return meaningful.length > 0 ? meaningful : words;
}

const matchesOf = (found: readonly Species[]): Match[] => found.map((species) => ({ species }));

const has = ({ terms }: Name, { term = "" }: Word): boolean => terms.includes(term);

const starts = ({ tails }: Name, typed: string): boolean => tails.some((tail) => tail.startsWith(typed));

function resembles({ terms }: Name, { typed, term = typed }: Word): boolean {
	return typed.length >= SHORTEST_MISSPELLING && terms.some((other) => isNear(term, other, typed.length));
}

function rank(all: readonly Species[], folded: string, language: Language, forgiving: boolean): Match[] {
	const words = wordsOf(folded);
	const joined = folded.replaceAll(" ", "");
	const [joinedTerm = ""] = termsOf(joined);
	const ranked: { match: Match; score: number }[] = [];
	for (const species of all) {
		const { names, tags } = entryFor(species);
		const untagged = words.filter(({ term = "" }) => !tags.has(term));
		const fits = (name: Name) =>
			untagged.every((word) => has(name, word) || starts(name, word.typed) || (forgiving && resembles(name, word))) ||
			starts(name, joined) ||
			name.tailTerms.includes(joinedTerm);
		const scored = names.filter(fits).map((name) => {
			const shown = name.language === undefined || name.text === inLanguage(species.commonName, language);
			const whole = words.every((word) => has(name, word));
			const score =
				(whole ? SCORE.wholeWords : 0) +
				(whole && words.length === name.terms.length ? SCORE.wholeName : 0) +
				(name.language === language ? SCORE.readersLanguage : 0) +
				(shown ? SCORE.shown : 0);
			return { match: { species, otherName: shown ? undefined : name.text }, score };
		});
		if (scored.length > 0) ranked.push(scored.reduce((best, next) => (next.score > best.score ? next : best)));
	}
	return sortBy(ranked, ({ score }) => -score).map(({ match }) => match);
}

/**
 * The species with a name, in any language, that holds every word of the query: best first, and equals in the guide's
 * order. An empty query gives them all.
 */
export function searchSpecies(all: readonly Species[], query: string, language: Language): Found {
	const folded = fold(query);
	if (!folded) return { matches: matchesOf(all), basis: "everything" };
	const named = rank(all, folded, language, false);
	if (named.length > 0) return { matches: named, basis: "name" };
	const described = describedBy(all, folded, language);
	if (described.length > 0) return { matches: matchesOf(described), basis: "description" };
	const misspelt = rank(all, folded, language, true);
	return { matches: misspelt.length > 0 ? misspelt : matchesOf(ofSortNamed(all, folded, language)), basis: "closest" };
}
