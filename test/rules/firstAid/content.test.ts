import { readdirSync } from "node:fs";
import path from "node:path";
import { findTopic, loadTopics, reachingRescuers } from "../../../src/content/firstAid";
import { isUrgent, START_HERE_IDS, TIERS } from "../../../src/domain/firstAid/topic";
import { inUnits } from "../../../src/domain/measures";
import { FIGURE_MARKS } from "../../../src/screens/modules/FirstAid/drawings/figures";
import { TOPIC_ICONS } from "../../../src/screens/modules/FirstAid/drawings/topicIcons";
import {
	badFrenchSpacing,
	differingFigures,
	malformedMeasures,
	missingTranslations,
	textsIn,
} from "../../helpers/contentChecks";

const topics = loadTopics();
const ids = topics.map(({ id }) => id);
const english = (content) => textsIn(content).map(({ text }) => inUnits(text.en, "metric").replace(/\s/g, " "));

test("every file is loaded once, under its own name", () => {
	const files = readdirSync(path.join(__dirname, "../../../src/content/firstAid/topics"));
	expect(ids.map((id) => `${id}.json`).sort()).toEqual(files.sort());
	expect(ids.length).toBeGreaterThanOrEqual(29);
});

test("no topic is evaluated until the first call, and none twice", () => {
	jest.isolateModules(() => {
		const evaluate = jest.fn(() => ({ id: "burns" }));
		jest.doMock("../../../src/content/firstAid/topics/burns.json", evaluate);
		const content = jest.requireActual("../../../src/content/firstAid");
		expect(evaluate).not.toHaveBeenCalled();
		expect(content.loadTopics()).toBe(content.loadTopics());
		expect(evaluate).toHaveBeenCalledTimes(1);
	});
});

test("topics come tier by tier, life-threatening first", () => {
	const ranks = topics.map(({ tier }) => TIERS.indexOf(tier));
	expect(ranks).toEqual([...ranks].sort());
	expect(ids.slice(0, 2)).toEqual(["assess", "cpr"]);
});

test("the topics that the field guide and an empty search point to exist", () => {
	const linked = "poison-ivy swallowed-poison mammal-bites severe-bleeding head-spine cuts insect-stings ticks";
	expect(ids).toEqual(expect.arrayContaining([...linked.split(" "), "allergic-reaction", ...START_HERE_IDS]));
	expect(findTopic("nothing")).toBeUndefined();
});

test("every text is in all three languages, with the same figures and sound measures", () => {
	expect(missingTranslations(topics)).toEqual([]);
	expect(differingFigures(topics)).toEqual([]);
	expect(malformedMeasures(topics, 0.1)).toEqual([]);
	expect(badFrenchSpacing(topics)).toEqual([]);
});

test.each(ids)("%s is complete, brief and linked", (id) => {
	const { title, summary, keywords, signs, procedures, avoid, seekHelp, related } = findTopic(id);
	const help = [...seekHelp.callNow, ...seekHelp.endTrip];
	for (const part of [title, summary, keywords, signs, procedures, avoid, help]) expect(english(part)).not.toEqual([]);

	const headings = procedures.map(({ heading }) => heading);
	expect(headings.slice(1)).not.toContain(undefined);
	expect(JSON.stringify([title, summary, headings])).not.toContain("|");
	for (const { steps } of procedures) expect(steps.length).toBeLessThanOrEqual(8);
	expect(english(procedures).filter((step) => step.length > 170)).toEqual([]);

	expect(related).not.toEqual([]);
	expect(ids.filter((other) => other !== id)).toEqual(expect.arrayContaining(related));
});

const idsOf = (list) => list.map(({ id }) => id);
const CALLS = /(call|dial) (a poison centre or )?the emergency number/i;

test.each([...idsOf(topics.filter(isUrgent)), "burns", "eye-injury", "fractures", "frostbite", "insect-stings"])(
	"%s says when to call for rescue within its first three steps",
	(id) => {
		const { procedures, seekHelp } = findTopic(id);
		expect(english(procedures[0].steps.slice(0, 3)).join(" ")).toMatch(CALLS);
		expect(seekHelp.callNow).not.toEqual([]);
	},
);

test("someone alone with a choking adult, child or baby is told to call", () => {
	for (const { steps } of findTopic("choking").procedures.slice(0, 2)) {
		expect(english(steps).join(" ")).toMatch(/If nobody has called, call now/);
	}
});

test("steps that say to start CPR lead to its topic, and every such link exists", () => {
	for (const { steps, leadsTo = [] } of topics.flatMap(({ procedures }) => procedures)) {
		if (/start CPR/i.test(english(steps).join(" "))) expect(leadsTo.join(" ")).toContain("cpr");
		expect(ids).toEqual(expect.arrayContaining(leadsTo));
	}
});

test("every topic has an icon, and every drawing sits under a step", () => {
	expect(Object.keys(TOPIC_ICONS)).toEqual(ids);
	const drawn = topics.flatMap(({ procedures }) => procedures).filter(({ figure }) => figure);
	expect(drawn.map(({ figure }) => figure.name).sort()).toEqual(Object.keys(FIGURE_MARKS).sort());
	for (const { figure, steps } of drawn) expect(steps[figure.step - 1]).toBeDefined();
});

test("Call for help gets the steps for reaching rescuers", () => {
	expect(reachingRescuers().heading.en).toBe("Reaching rescuers");
});

test.each([
	["cpr", /30 times, 5 to 6 cm deep, at 100 to 120 a minute/],
	["cpr-child", /about 5 cm deep.*both thumbs.*about 4 cm deep/],
	["choking", /5 blows and 5 thrusts/],
	["severe-bleeding", /5 to 7 cm from the wound/],
	["allergic-reaction", /after 5 minutes\? Use a second injector/],
	["heart-attack", /one aspirin of 300 or 325 mg/],
	["burns", /for 20 minutes/],
	["frostbite", /37 to 39 °C/],
	["mammal-bites", /at least 15 minutes/],
	["dehydration", /6 level teaspoons of sugar and half a level teaspoon of salt into 1 litre/],
])("%s keeps its critical figures", (id, figures) => {
	expect(english(findTopic(id).procedures).join(" ")).toMatch(figures);
});

test.each([
	["stroke", /aspirin/i],
	["cpr-child", /two fingers/i],
	["head-spine", /awake/i],
	["snakebite", /tourniquet|suck/i],
	["lightning", /crouch/i],
])("the steps of %s give no harmful or outdated advice", (id, advice) => {
	expect(english(findTopic(id).procedures).join(" ")).not.toMatch(advice);
});

test("nothing is called edible, and all of it stays under 260 KB", () => {
	const json = JSON.stringify(topics);
	expect(json).not.toMatch(/edible|comestible/i);
	expect(Buffer.byteLength(json)).toBeLessThan(260_000);
});
