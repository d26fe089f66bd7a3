import { inTurn, type Scene, type Step } from "./scene";

/** Opens the Field Guide and takes the steps. */
const scene = (name: string, ...steps: Step[]): Scene => ({
	name,
	query: "premium=1",
	reach: inTurn((app, t) => app.tap(t("screens.FieldGuide")), ...steps),
});

const search =
	(query: string): Step =>
	(app, t) =>
		app.type(t("fieldGuide.search"), query);

const open =
	(scientificName: string): Step =>
	async (app, t) => {
		await search(scientificName)(app, t);
		await app.tap(new RegExp(scientificName));
	};

const scrollTo =
	(section: "whatToDo" | "about" | "lookAlikes"): Step =>
	(app, t) =>
		app.role("heading", t(`fieldGuide.${section}`)).evaluate((heading) => heading.scrollIntoView());

const birds: Step = (app, t) => app.role("radio", `${t("fieldGuide.categories.bird")} 12`).click();

export const fieldGuideScenes: Scene[] = [
	scene("guide-list"),
	scene("guide-birds", birds),
	scene("guide-search", search("canad")),
	scene("guide-misspelt", search("racoon")),
	scene("guide-with-first-aid", search("tick tique garrapata")),
	scene("guide-filtered-out", birds, search("tique")),
	scene("guide-no-match", search("snake")),
	scene("species-harmful", open("Toxicodendron radicans")),
	scene("species-harmless", open("Corvus corax")),
	scene("species-tracks", open("Alces alces"), (app, t) => app.role("radio", t("fieldGuide.pictures.field")).click()),
	scene("species-advice", open("Ursus arctos"), scrollTo("whatToDo")),
	scene("species-about", open("Centruroides sculpturatus"), scrollTo("about")),
	scene("species-look-alikes", open("Ixodes scapularis"), scrollTo("lookAlikes")),
];
