import { findTopic } from "../../src/content/firstAid";
import { LANGUAGES } from "../../src/domain/language";
import { inTurn, type Scene, type Step } from "./scene";

const toTop = (element: Element) => element.scrollIntoView();
const list: Step = (app, t) => app.tab(t("screens.FirstAid"));
const search = (query: string) => inTurn(list, (app, t) => app.type(t("firstAid.search"), query));
const topic = (id: string) => {
	const { title } = findTopic(id)!;
	return inTurn(search(title.en), (app) =>
		LANGUAGES.map((language) => app.text(title[language]!))
			.reduce((a, b) => a.or(b))
			.click(),
	);
};
const figure: Step = (app) =>
	app
		.role("img")
		.last()
		.evaluate((element) => element.scrollIntoView({ block: "center" }));
const warnings: Step = (app, t) => app.role("heading", t("firstAid.avoid")).evaluate(toTop);
const call = inTurn(list, (app, t) => app.tap(t("firstAid.call.title")));
const locate = inTurn(
	call,
	(app, t) => app.tap(t("firstAid.call.locate")),
	(app, t) => app.role("heading", t("firstAid.call.where")).evaluate(toTop),
);
const countries = inTurn(call, (app, t) => app.text(t("firstAid.call.change")).click());

export const firstAidScenes: Scene[] = [
	{ name: "first-aid-list", reach: list },
	{
		name: "first-aid-list-injuries",
		reach: inTurn(list, (app, t) => app.role("heading", t("firstAid.sections.injuries")).evaluate(toTop)),
	},
	{ name: "first-aid-search", reach: search("allerg") },
	{ name: "first-aid-no-match", reach: search("xylophone") },
	{ name: "first-aid-topic", reach: topic("cpr") },
	{ name: "first-aid-topic-cases", reach: topic("choking") },
	{ name: "first-aid-topic-steps", reach: inTurn(topic("choking"), figure) },
	{ name: "first-aid-topic-recovery", reach: inTurn(topic("assess"), figure) },
	{ name: "first-aid-topic-help", reach: inTurn(topic("burns"), warnings) },
	{ name: "first-aid-call", query: "seed=camp", reach: call },
	{ name: "first-aid-call-position", query: "seed=camp&location=49.3017,-123.1417", reach: locate },
	{ name: "first-aid-call-stale", query: "seed=longest&location=timeout", reach: locate },
	{ name: "first-aid-call-denied", query: "location=denied", reach: locate },
	{ name: "first-aid-countries", reach: countries },
];
