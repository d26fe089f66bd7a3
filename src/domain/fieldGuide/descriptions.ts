import { inLanguage, type Language } from "../language";
import { sortBy } from "../lists";
import { memoized } from "../memoized";
import { fold } from "../search";
import { NOT, termsOf } from "../terms";
import { entryFor } from "./searchIndex";
import type { Species } from "./species";

/** What campers type and what the guide writes, each brought to one word. */
const SAME_WORDS: Record<Language, [others: RegExp, word: string][]> = {
	en: [
		[/\b(leaves|leaflets?|leaved)\b/g, "leaf"],
		[/\b(tracks?|(foot|paw) ?prints?)\b/g, "print"],
		[/\bdots?\b/g, "spot"],
		[/\bshiny\b/g, "glossy"],
		[/\b(whitish|ivory)\b/g, "white"],
		[/\breddish\b/g, "red"],
		[/\bgray\b/g, "grey"],
		[/\bthree\b/g, "3"],
	],
	fr: [
		[/\bfolioles?\b/g, "feuille"],
		[/\btraces?\b/g, "empreinte"],
		[/\bbrillant/g, "luisant"],
		[/\b(blanchatres?|blanches?|ivoire)\b/g, "blanc"],
		[/\btrois\b/g, "3"],
	],
	es: [
		[/\bfoliolos?\b/g, "hoja"],
		[/\bpisadas?\b/g, "huella"],
		[/\b(blanquecin[ao]s?|blancas?|marfil)\b/g, "blanco"],
		[/\btres\b/g, "3"],
	],
};

/** `nouns` say what sort of thing it is, such as "tick". The other two hold the terms of one sentence each. */
type Description = { nouns: Set<string | undefined>; own: string[][]; ofLookAlikes: string[][] };

const descriptionsOf = memoized<Species, Partial<Record<Language, Description>>>(() => ({}));

function plainTerms(text: string, language: Language): string[] {
	const plain = SAME_WORDS[language].reduce((words, [others, word]) => words.replace(others, word), fold(text));
	return termsOf(plain).filter((term) => term !== NOT);
}

/** The noun ends an English name, and starts a French or Spanish one unless "grand" comes before it. */
function nounOf(name: string, language: Language): string | undefined {
	const terms = termsOf(name);
	return language === "en" ? terms.at(-1) : terms.find((term) => term !== "grand");
}

/** Only a query that names no species needs this. */
function descriptionOf(species: Species, language: Language): Description {
	const { commonName, otherNames, features, lookAlikes, fieldCaption } = species;
	const termsIn = ({ text }: Species["lookAlikes"][number]) => plainTerms(inLanguage(text, language), language);
	return (descriptionsOf(species)[language] ??= {
		nouns: new Set(
			[...inLanguage(commonName, language).split("("), ...otherNames[language]].map((name) => nounOf(name, language)),
		),
		own: [...features, { text: fieldCaption }].map(termsIn),
		ofLookAlikes: lookAlikes.map(termsIn),
	});
}

/** The species with a sentence that holds the query. One that says it only of a look-alike comes last. */
export function describedBy(all: readonly Species[], query: string, language: Language): Species[] {
	const asked = [...new Set(plainTerms(query, language))];
	if (asked.length === 0) return [];
	const found = all.flatMap((species) => {
		const { nouns, own, ofLookAlikes } = descriptionOf(species, language);
		const marks = asked.filter((term) => !nouns.has(term) && !entryFor(species).tags.has(term));
		const holdsAll = (terms: string[]) => marks.every((mark) => terms.includes(mark));
		const place = [own, ofLookAlikes].findIndex((sentences) => sentences.some(holdsAll));
		return place < 0 ? [] : { species, place };
	});
	return sortBy(found, ({ place }) => place).map(({ species }) => species);
}

/** The species of a sort that the query names among other words, as "tiny tick" does. */
export function ofSortNamed(all: readonly Species[], query: string, language: Language): Species[] {
	const asked = [...new Set(termsOf(query))];
	return all.filter((species) => {
		const { nouns } = descriptionOf(species, language);
		return asked.some((term) => nouns.has(term));
	});
}
