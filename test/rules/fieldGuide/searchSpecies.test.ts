import fc from "fast-check";
import { loadSpecies } from "../../../src/content/fieldGuide";
import { loadTopics } from "../../../src/content/firstAid";
import { byCategory } from "../../../src/domain/fieldGuide/listing";
import { searchSpecies } from "../../../src/domain/fieldGuide/searchSpecies";
import { topicInstead } from "../../../src/domain/fieldGuide/topicInstead";
import { LANGUAGES } from "../../../src/domain/language";

const all = loadSpecies();
const search = (query, language = "en") => searchSpecies(all, query, language);
const names = ({ matches }) => matches.map(({ species }) => species.commonName.en);
const namesOf = ({ commonName, otherNames, scientificName }) => [
	scientificName,
	...Object.values(commonName),
	...Object.values(otherNames).flat(),
];

test.each(["", "  ", "?"])("%j lists every species in the guide's order", (query) => {
	expect(search(query)).toEqual({ matches: all.map((species) => ({ species })), basis: "everything" });
});

test("every name finds its species at every letter typed", () => {
	const lost = all.flatMap((species) =>
		namesOf(species)
			.flatMap((name) => [...name].map((_, last) => name.slice(0, last + 1)))
			.filter((typed) => !names(search(typed)).includes(species.commonName.en)),
	);
	expect(lost).toEqual([]);
});

test.each(LANGUAGES)("a species comes first under its own name in %s", (language) => {
	for (const species of all) {
		for (const name of [species.commonName[language], species.scientificName]) {
			expect(search(name, language).matches[0]).toEqual({ species });
		}
	}
});

test.each([
	["  POISON   ivy ", "en", ["Eastern poison ivy"]],
	["ivy, poison", "en", ["Eastern poison ivy"]],
	["herbe a la puce", "fr", ["Eastern poison ivy"]],
	["mésange".normalize("NFD"), "fr", ["Black-capped chickadee", "Canada jay"]],
	["l'ours", "fr", ["American black bear", "Brown bear (grizzly)"]],
	["osos", "en", ["American black bear", "Brown bear (grizzly)"]],
	["arana", "es", ["Brown recluse", "Southern black widow"]],
	["bluejay", "en", ["Blue jay"]],
	["yellow jacket", "en", ["German yellowjacket"]],
	["yellow jackets", "en", ["German yellowjacket"]],
	["honeybees", "en", ["Western honey bee"]],
	["blackflies", "en", ["Black fly"]],
	["black-legged tick", "en", ["Blacklegged tick (deer tick)"]],
	["whitetail deer", "en", ["White-tailed deer"]],
	["mosquitoes", "en", ["Northern house mosquito"]],
	["ant", "en", ["Red imported fire ant"]],
	["sus", "en", ["Wild boar"]],
	["U. arctos", "en", ["Brown bear (grizzly)"]],
	["robin", "en", ["American robin", "European robin"]],
	["corvidae", "en", ["Blue jay", "Canada jay", "Common raven"]],
	["blue bird", "en", ["Blue jay", "Great blue heron"]],
	["rash", "en", ["Eastern poison ivy", "Pacific poison oak", "Poison sumac"]],
])("%j in %s finds %j by name", (query, language, expected) => {
	expect(names(search(query, language))).toEqual(expected);
	expect(search(query, language).basis).toBe("name");
});

test("a whole word comes before the start of one", () => {
	expect(names(search("fox"))).toEqual(["Red fox", "Foxglove"]);
});

test("a match says which name was found, unless the row shows it", () => {
	expect(search("maringouin", "fr").matches[0].otherName).toBe("Maringouin");
	expect(search("mapache", "en").matches[0].otherName).toBe("Mapache");
	expect(search("mapache", "es").matches[0].otherName).toBeUndefined();
	expect(search("arachnids").matches.map(({ otherName }) => otherName)).toEqual(Array(6).fill(undefined));
});

test.each([
	["crow", "description", "Common raven"],
	["western poison ivy", "description", "Eastern poison ivy"],
	["Queen Anne's lace", "description", "Poison hemlock"],
	["black berries", "description", "Deadly nightshade"],
	["geese", "description", "Canada goose"],
	["racoon", "closest", "Raccoon"],
	["poisen ivy", "closest", "Eastern poison ivy"],
	["chipmonk", "closest", "Eastern chipmunk"],
])("%j is found by %s", (query, basis, name) => {
	expect(names(search(query))).toEqual([name]);
	expect(search(query).basis).toBe(basis);
});

const THREE_LEAVED = ["Eastern poison ivy", "Pacific poison oak"];
const TICKS = ["Blacklegged tick (deer tick)", "American dog tick", "Lone star tick"];
const BEARS = ["American black bear", "Brown bear (grizzly)"];

test.each([
	["leaves of three", "en", THREE_LEAVED],
	["plant with 3 leaves", "en", THREE_LEAVED],
	["shiny leaves", "en", THREE_LEAVED],
	["trois feuilles", "fr", THREE_LEAVED],
	["planta de tres hojas", "es", THREE_LEAVED],
	["white berries", "en", [...THREE_LEAVED, "Poison sumac"]],
	["baies blanches", "fr", [...THREE_LEAVED, "Poison sumac"]],
	["bayas blancas", "es", [...THREE_LEAVED, "Poison sumac"]],
	["hairy vine", "en", ["Eastern poison ivy"]],
	["tick with a white dot", "en", ["Lone star tick"]],
	["tique avec un point blanc", "fr", ["Lone star tick"]],
	["garrapata con punto blanco", "es", ["Lone star tick"]],
	["bear tracks", "en", BEARS],
	["traces d’ours", "fr", BEARS],
	["bear scat", "en", BEARS],
	["tiny tick", "en", TICKS],
	["picadura de garrapata", "es", TICKS],
])("%j, as a camper describes it in %s, starts with %j", (query, language, expected) => {
	expect(names(search(query, language)).slice(0, expected.length)).toEqual(expected);
});

test.each([
	["poisonous plants", "en"],
	["plantes toxiques", "fr"],
	["plantas venenosas", "es"],
])("%j lists every plant with a warning, and no other", (query, language) => {
	const harmful = all.filter(({ group, hazard }) => group === "plant" && hazard);
	expect(search(query, language).matches).toEqual(harmful.map((species) => ({ species })));
});

test.each([
	["black snake", "en", "snakebite"],
	["red mushroom", "en", "swallowed-poison"],
	["rattlesnake", "en", "snakebite"],
	["champignon", "fr", "swallowed-poison"],
	["serpiente", "es", "snakebite"],
	["penguin", "en", undefined],
	["heart attack", "en", undefined],
])("%j finds no species in %s, and the first aid offered is %s", (query, language, topicId) => {
	expect(search(query, language).matches).toEqual([]);
	expect(topicInstead(loadTopics(), query, language)?.id).toBe(topicId);
});

test("a missing translation falls back to English", () => {
	const species = { ...all[0], commonName: { en: "Itchweed" } };
	expect(searchSpecies([species], "itchweed", "fr").matches).toEqual([{ species }]);
});

test("any text gives each species at most once", () => {
	const word = fc.oneof(fc.constantFrom(...all.flatMap(namesOf)), fc.fullUnicodeString(), fc.string());
	fc.assert(
		fc.property(fc.array(word, { maxLength: 3 }), fc.constantFrom(...LANGUAGES), (words, language) => {
			const listed = names(search(words.join(" "), language));
			expect(listed).toEqual([...new Set(listed)]);
		}),
	);
});

test("the chips count what the search and the Harmful filter leave", () => {
	const counts = (query, harmfulOnly) =>
		Object.values(byCategory(search(query).matches, harmfulOnly)).map(({ length }) => length);
	expect(counts("", false)).toEqual([48, 12, 12, 12, 12]);
	expect(counts("", true)).toEqual([31, 10, 0, 10, 11]);
	expect(counts("deer", false)).toEqual([2, 0, 0, 1, 1]);
	expect(counts("deer", true)).toEqual([1, 0, 0, 0, 1]);
});
