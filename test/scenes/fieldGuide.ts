import type { Scene } from "./scene";

type Reach = NonNullable<Scene["reach"]>;

/** Opens the Field Guide and takes the steps. */
const scene = (name: string, ...steps: Reach[]): Scene => ({
	name,
	query: "premium=1",
	async reach(app, t) {
		await app.tap(t("screens.FieldGuide"));
		for (const step of steps) await step(app, t);
	},
});

const search =
	(query: string): Reach =>
	(app, t) =>
		app.type(t("fieldGuide.search"), query);

const open =
	(scientificName: string): Reach =>
	async (app, t) => {
		await search(scientificName)(app, t);
		await app.tap(new RegExp(scientificName));
	};

const scrollTo =
	(section: "whatToDo" | "about" | "lookAlikes"): Reach =>
	(app, t) =>
		app.role("heading", t(`fieldGuide.${section}`)).evaluate((heading) => heading.scrollIntoView());

const birds: Reach = (app, t) => app.role("radio", `${t("fieldGuide.categories.bird")} 12`).click();

export const fieldGuideScenes: Scene[] = [
	scene("guide-list"),
	scene("guide-birds", birds),
	scene("guide-search", search("canad")),
	scene("guide-misspelt", search("racoon")),
	scene("guide-filtered-out", birds, search("tique")),
	scene("guide-no-match", search("snake")),
	scene("species-harmful", open("Toxicodendron radicans")),
	scene("species-harmless", open("Corvus corax")),
	scene("species-tracks", open("Alces alces"), (app, t) => app.role("radio", t("fieldGuide.pictures.field")).click()),
	scene("species-advice", open("Ursus arctos"), scrollTo("whatToDo")),
	scene("species-about", open("Centruroides sculpturatus"), scrollTo("about")),
	scene("species-look-alikes", open("Ixodes scapularis"), scrollTo("lookAlikes")),
];
