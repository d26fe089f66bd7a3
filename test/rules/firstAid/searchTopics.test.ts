import fc from "fast-check";
import { loadTopics } from "../../../src/content/firstAid";
import { searchTopics } from "../../../src/domain/firstAid/searchTopics";
import { LANGUAGES } from "../../../src/domain/language";
import { fold } from "../../../src/domain/search";

const topics = loadTopics();
const search = (query, language = "en", list = topics) => searchTopics(list, query, language).map(({ id }) => id);

const QUERIES = {
	assess:
		"unconscious; not responding; il ne répond pas; no reacciona; he passed out; elle s'est évanouie; se desmayó; 911",
	cpr: "CPR; not breathing; he isn't breathing; il ne respire plus; RCR; no respira; RCP",
	"cpr-child": "my baby is not breathing; mon bébé ne respire plus; mi niño no respira",
	choking: "choking; can't breathe; baby choking; il s'étouffe; se atragantó",
	"severe-bleeding": "bleeding; blood; deep cut; tourniquet; ça saigne beaucoup; sangrado; hemorage",
	"allergic-reaction":
		"epipen; bee sting can't breathe; allergies; allergic to bees; allergie aux arachides; anaphalaxis",
	"heart-attack": "heart attack; chest pains; aspirin; crise cardiaque; me duele el pecho",
	stroke: "stroke; AVC; derrame cerebral; infarto cerebral",
	drowning: "drowned, not breathing; se cayó al río",
	shock: "shock; état de choc",
	"head-spine": "hit his head; can't feel legs; concussion; broken neck; commotion; golpe en la cabeza",
	fractures: "broken ankle; I broke my wrist; jambe cassée; hueso roto; cant put weight on it",
	burns: "brulure; BRÛLURES; burn; burned my hand; quemadura; je me suis brûlé",
	"eye-injury": "oeil; œil; yeux; something in my eye; ojos; bear spray",
	cuts: "cut; cut my finger; coupure; herida; me corté",
	sprains:
		"twisted ankle; I twisted my ankle; cheville foulée; me torcí el tobillo; RICE; ace bandage; cant put weight on my foot",
	nosebleed: "nose bleeding; saigne du nez",
	blisters: "blisters; ampoule au pied; ampollas",
	"heat-illness": "heat stroke; heat; insolation; golpe de calor",
	hypothermia: "cold; hypothermia; hypotermia; frette; tiene mucho frío; hypoth",
	"altitude-sickness": "soroche; mal des montagnes",
	dehydration: "diarrhea; diarhea; food poisoning; gastro; vómitos",
	frostbite: "frost bite; engelures; dedos congelados",
	sunburn: "sun burn; coup de soleil",
	snakebite: "snake bite; bitten by a rattlesnake; morsure de vipère; me mordió una víbora; sna",
	"swallowed-poison": "poison; ate a berry; mushrooms; champignon; setas",
	"mammal-bites": "dog bite; bat; chauve-souris; me mordió un perro",
	"insect-stings": "bee; bees; maringouin; maringouins; picadura de arana; fire ants; black flies; me picó un alacrán",
	ticks: "tick; tick bite; tick in my head; how to remove a tick; tiques; garrapata",
	"poison-ivy": "poison ivy; poison oak; rashes; stung by nettles; herbe à puce; ortiga",
};

test.each(Object.entries(QUERIES).flatMap(([id, queries]) => queries.split("; ").map((query) => [query, id])))(
	"%j puts %s first, whatever the app's language",
	(query, id) => {
		expect(LANGUAGES.map((language) => search(query, language)[0])).toEqual([id, id, id]);
	},
);

test.each(LANGUAGES)("in %s, a title finds its topic first, and a keyword within the first three", (language) => {
	for (const { id, title, keywords } of topics) {
		expect(search(title[language], language)[0]).toBe(id);
		const missed = keywords[language].split(",").filter((word) => !search(word, language).slice(0, 3).includes(id));
		expect(missed).toEqual([]);
	}
});

test.each([
	["en", "can't walk", "straight"],
	["fr", "il ne peut pas marcher", "droit"],
	["es", "no puede caminar", "recto"],
])("in %s, %j may be the leg or the brain, and with %j it is the brain", (language, query, straight) => {
	expect(search(query, language).slice(0, 3)).toEqual(["stroke", "fractures", "sprains"]);
	expect(search(`${query} ${straight}`, language).slice(0, 2)).toEqual(["stroke", "altitude-sickness"]);
});

test("animals, snakes and insects come before frostbite", () => {
	expect(search("bite").slice(0, 3)).toEqual(["mammal-bites", "snakebite", "insect-stings"]);
});

test("a word is not found inside another", () => {
	const summary = { en: "It has been a plant near the beech." };
	const list = [{ ...topics.find(({ id }) => id === "shock"), summary }];
	expect(["bee", "ant", "beech"].map((query) => search(query, "en", list))).toEqual([[], [], ["shock"]]);
	expect(search("bee")).toEqual(["insect-stings", "allergic-reaction"]);
});

test("a sign with several causes lists them all, the most urgent first", () => {
	expect(search("can't breathe").slice(0, 3)).toEqual(["choking", "allergic-reaction", "asthma"]);
	expect(search("se ahoga", "es").slice(0, 2)).toEqual(["choking", "drowning"]);
	expect(search("headache")).toEqual(expect.arrayContaining(["carbon-monoxide", "heat-illness", "altitude-sickness"]));
});

test("a remedy does not lead to a topic that forbids it", () => {
	expect(search("aspirin")).toEqual(["heart-attack"]);
	expect(search("tourniquet")).toEqual(["severe-bleeding"]);
});

test("an empty query gives every topic, and nonsense none", () => {
	expect(searchTopics(topics, " ? ", "fr")).toBe(topics);
	for (const query of ["zzzz", "not xylophone", "what is the", "[.*", "constructor"]) expect(search(query)).toEqual([]);
});

test("a topic with no translation is searched in English", () => {
	const list = JSON.parse(JSON.stringify(topics, (key, value) => (key === "fr" ? undefined : value)));
	expect(search("twisted ankle", "fr", list)[0]).toBe("sprains");
});

test("results never vanish while a keyword is being typed", () => {
	const keywords = LANGUAGES.flatMap((language) =>
		topics.flatMap((topic) => topic.keywords[language].split(", ").map((keyword) => [keyword, language])),
	).filter(([keyword]) => !fold(keyword).includes(" "));
	fc.assert(
		fc.property(fc.constantFrom(...keywords), fc.nat(), ([keyword, language], cut) => {
			const typed = keyword.slice(0, 1 + (cut % keyword.length));
			expect(search(typed, language)).not.toEqual([]);
			expect(search(` ${typed.toUpperCase().normalize("NFD")} `, language)).toEqual(search(typed, language));
		}),
	);
});

test("any text gives each topic at most once", () => {
	fc.assert(
		fc.property(fc.fullUnicodeString(), fc.constantFrom(...LANGUAGES), (query, language) => {
			const found = search(query, language);
			expect(new Set(found).size).toBe(found.length);
		}),
	);
});
