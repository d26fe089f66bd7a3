import { memoized } from "../memoized";
import { termsOf } from "../terms";
import { inLanguage, LANGUAGES, type Language } from "../language";
import { fold } from "../search";
import { kindOf, type Kind, type Species } from "./species";

const KIND_WORDS: Record<Kind, string> = {
	plant: "plant plante planta",
	bird: "bird oiseau ave pájaro",
	mammal: "mammal mammifère mamífero",
	insect: "insect bug insecte insecto bicho",
	arachnid: "arachnid bug arachnide arácnido bicho",
};

/** `tails` run from each word to the name's end without spaces, so that "bluejay" finds "Blue jay". */
export type Name = { text: string; language?: Language; terms: string[]; tails: string[]; tailTerms: string[] };

/** `tags` are the terms of the kind, the order, the family and the hazard. */
type Entry = { names: Name[]; tags: Set<string>; lines: Partial<Record<Language, string[][]>> };

function nameFor(text: string, language?: Language): Name {
	const words = fold(text).split(" ");
	const tails = words.map((_, from) => words.slice(from).join(""));
	return { text, language, terms: termsOf(text), tails, tailTerms: termsOf(tails.join(" ")) };
}

/** A species is indexed the first time that it is searched. */
export const entryFor = memoized((species: Species): Entry => {
	const { commonName, otherNames, scientificName, taxonomy, hazard } = species;
	const names = LANGUAGES.flatMap((language) =>
		[inLanguage(commonName, language), ...otherNames[language]].map((text) => nameFor(text, language)),
	);
	const tags = [KIND_WORDS[kindOf(species)], taxonomy.order, taxonomy.family, ...Object.values(hazard?.label ?? {})];
	return { names: [...names, nameFor(scientificName)], tags: new Set(termsOf(tags.join(" "))), lines: {} };
});

/** The terms of each feature, each look-alike and the caption. Only a query that names no species needs them. */
export function linesOf(species: Species, language: Language): string[][] {
	const { features, lookAlikes, fieldCaption } = species;
	return (entryFor(species).lines[language] ??= [...features, ...lookAlikes, { text: fieldCaption }].map(({ text }) =>
		termsOf(inLanguage(text, language)),
	));
}
