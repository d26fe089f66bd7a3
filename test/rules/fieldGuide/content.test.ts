import { findSpecies, loadSpecies } from "../../../src/content/fieldGuide";
import { findTopic } from "../../../src/content/firstAid";
import { GROUPS, kindOf, RANKS } from "../../../src/domain/fieldGuide/species";
import { LANGUAGES } from "../../../src/domain/language";
import { fieldGuide } from "../../../src/i18n/strings/fieldGuide";
import {
	badFrenchSpacing,
	differingFigures,
	malformedMeasures,
	missingTranslations,
	textsIn,
} from "../../helpers/contentChecks";

const all = loadSpecies();
// Other names are not translations of each other.
const texts = all.map(({ otherNames, ...rest }) => rest);
const english = (content) =>
	textsIn(content)
		.map(({ text }) => text.en.replace(/\s/g, " "))
		.join(" ");

test("there are twelve species in each group, group by group", () => {
	expect(all.map(({ group }) => group)).toEqual(GROUPS.flatMap((group) => Array(12).fill(group)));
	expect(findSpecies("nothing")).toBeUndefined();
});

test("no two species share an id, a taxon id or a name", () => {
	const keys = all.flatMap(({ id, taxonId, commonName }) => [
		id,
		taxonId,
		...LANGUAGES.map((language) => language + commonName[language]),
	]);
	expect(new Set(keys).size).toBe(keys.length);
});

test("every text is in all three languages, with the same figures and sound measures", () => {
	expect(missingTranslations(texts)).toEqual([]);
	expect(differingFigures(texts)).toEqual([]);
	expect(malformedMeasures(texts)).toEqual([]);
	expect(badFrenchSpacing(texts)).toEqual([]);
});

test.each(all)("$id is complete and linked", (species) => {
	const { id, scientificName, taxonId, taxonomy, commonName, otherNames, features, lookAlikes, hazard } = species;
	expect(scientificName).toMatch(/^[A-Z][a-z]+ [a-z]+$/);
	expect(id).toBe(scientificName.toLowerCase().replace(" ", "-"));
	expect(taxonId).toMatch(/^ncbi:[1-9]\d*$/);
	expect(Object.keys(taxonomy)).toEqual(RANKS);
	expect(taxonomy.family).toMatch(species.group === "plant" ? /aceae$/ : /idae$/);
	expect(Object.keys(otherNames)).toEqual(LANGUAGES);
	expect([3, 4]).toContain(features.length);
	for (const text of [commonName, ...features.map((feature) => feature.text)]) expect(english(text)).not.toBe("");

	const { size, habitat, range, fieldCaption } = species;
	const sentences = [
		size,
		habitat,
		range,
		fieldCaption,
		...lookAlikes.map(({ text }) => text),
		...(hazard?.advice ?? []),
	];
	for (const sentence of sentences) for (const language of LANGUAGES) expect(sentence[language]).toMatch(/\.$/);

	const others = all.filter((other) => other !== species).map((other) => other.id);
	expect(others).toEqual(expect.arrayContaining(lookAlikes.flatMap((lookAlike) => lookAlike.id ?? [])));
});

test.each(all.filter(({ hazard }) => hazard))("$id says what to do and links to first aid", ({ hazard }) => {
	expect(english(hazard.label)).not.toBe("");
	expect(hazard.advice.length).toBeGreaterThanOrEqual(3);
	expect(findTopic(hazard.topicId)).toBeDefined();
});

test("only birds and five others carry no warning", () => {
	const unmarked = all
		.filter(({ group, hazard }) => group !== "bird" && !hazard)
		.map(({ commonName }) => commonName.en);
	expect(unmarked).toEqual([
		"Paper birch",
		"Broadleaf cattail",
		"White-tailed deer",
		"Eastern chipmunk",
		"Monarch butterfly",
	]);
});

test("ticks, spiders and scorpions sit with the insects and are called arachnids", () => {
	const arachnids = all.filter((species) => kindOf(species) === "arachnid");
	expect(arachnids).toEqual(all.filter(({ commonName }) => /tick|widow|recluse|scorpion/.test(commonName.en)));
	for (const { group, size } of arachnids) {
		expect(group).toBe("insect");
		for (const language of LANGUAGES) expect(size[language]).toMatch(/arachnid|arácnido/);
	}
});

test.each([
	["heracleum-mantegazzianum", /20 minutes/],
	["pastinaca-sativa", /20 minutes/],
	["pastinaca-sativa", /at least 48 hours/],
	["eptesicus-fuscus", /at least 15 minutes/],
	["ixodes-scapularis", /30 days.*3 months/],
	["ixodes-scapularis", /within 72 hours/],
])("%s agrees with its first-aid topic on %s", (id, figure) => {
	const { advice, topicId } = findSpecies(id).hazard;
	expect(english(advice)).toMatch(figure);
	expect(english(findTopic(topicId).procedures)).toMatch(figure);
});

test.each([
	["ursus-americanus", /don’t play dead/],
	["ursus-arctos", /makes contact, play dead/],
	["puma-concolor", /never play dead/],
	["latrodectus-mactans", /^After a bite, call emergency services/],
])("%s keeps its critical advice", (id, advice) => {
	expect(english(findSpecies(id).hazard.advice)).toMatch(advice);
});

test("nothing is called edible", () => {
	const edible = /edible|eatable|(safe|good) to eat|can be eaten|comestible|mangeable|se mange|se (come|puede comer)/i;
	expect(JSON.stringify([all, fieldGuide])).not.toMatch(edible);
});

test("the text waits for the guide to be opened, and pictures for their species", () => {
	jest.isolateModules(() => {
		const text = jest.fn(() => [{ id: "corvus-corax" }]);
		const pictures = jest.fn(() => ({}));
		jest.doMock("../../../src/content/fieldGuide/bird.json", text);
		jest.doMock("../../../src/content/fieldGuide/pictures/corvus-corax.generated.json", pictures);
		const content = jest.requireActual("../../../src/content/fieldGuide");
		expect(text).not.toHaveBeenCalled();
		content.loadPictures(content.findSpecies("alces-alces"));
		expect(pictures).not.toHaveBeenCalled();
		content.loadPictures(content.findSpecies("corvus-corax"));
		expect(text).toHaveBeenCalledTimes(1);
		expect(pictures).toHaveBeenCalledTimes(1);
	});
});
