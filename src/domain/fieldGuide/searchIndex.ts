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

const HARMFUL = "harmful dangerous dangereux dangereuse peligroso peligrosa";
const HARMFUL_PLANT = `${HARMFUL} poisonous toxic toxique vénéneuse tóxica venenosa`;

/** `tails` run from each word to the name's end without spaces, so that "bluejay" finds "Blue jay". */
export type Name = { text: string; language?: Language; terms: string[]; tails: string[]; tailTerms: string[] };

/** `tags` are the terms of the kind, the order, the family and the hazard. */
type Entry = { names: Name[]; tags: Set<string> };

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
	if (hazard) tags.push(species.group === "plant" ? HARMFUL_PLANT : HARMFUL);
	return { names: [...names, nameFor(scientificName)], tags: new Set(termsOf(tags.join(" "))) };
});
