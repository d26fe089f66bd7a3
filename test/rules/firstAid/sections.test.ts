import { loadTopics } from "../../../src/content/firstAid";
import { topicSections } from "../../../src/domain/firstAid/sections";
import { FIRST_CHECK_ID } from "../../../src/domain/firstAid/topic";

const topics = loadTopics();
const idsOf = (list) => list.map(({ id }) => id);

test.each(["", "  ", "?"])("with the query %j, every topic can be reached", (query) => {
	const { tiles, sections } = topicSections(topics, query, "en");
	const reached = [FIRST_CHECK_ID, ...idsOf(tiles), ...sections.flatMap(({ data }) => idsOf(data))];
	expect(new Set(reached)).toEqual(new Set(idsOf(topics)));
});

test("what can kill has a tile at the top, and keeps its place in its own section", () => {
	const { tiles, sections } = topicSections(topics, "", "en");
	const deadly = ["head-spine", "heat-illness", "hypothermia", "lightning", "snakebite", "swallowed-poison"];
	expect(idsOf(tiles).slice(0, 4)).toEqual(["cpr", "cpr-child", "choking", "severe-bleeding"]);
	expect(idsOf(tiles)).toEqual(expect.arrayContaining(deadly));
	expect(sections.flatMap(({ data }) => idsOf(data))).toEqual(expect.arrayContaining(deadly));
});

test("a tile's words find its topic", () => {
	for (const { id, urgentTitle } of topicSections(topics, "", "en").tiles) {
		for (const [language, words] of Object.entries(urgentTitle)) {
			expect([words, topicSections(topics, words, language).sections[0].data[0].id]).toEqual([words, id]);
		}
	}
});

test("a search with no result offers where to start", () => {
	const { tiles, sections } = topicSections(topics, "xylophone", "en");
	expect(tiles).toEqual([]);
	expect(sections.map(({ key, data }) => [key, idsOf(data)])).toEqual([
		["startHere", ["assess", "cpr", "severe-bleeding"]],
	]);
});

test("only the first 200 characters of a pasted text are searched", () => {
	const [{ data }] = topicSections(topics, `snake${" zzzz".repeat(10_000)} burn`, "en").sections;
	expect(idsOf(data)).toEqual(["snakebite"]);
});
