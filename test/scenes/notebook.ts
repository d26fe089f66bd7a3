import { addPictures, BROKEN_PICTURE } from "../helpers/photoSteps";
import { inTurn, type Scene, type Step } from "./scene";

const scene = (name: string, query: string, ...steps: Step[]): Scene => ({
	name: `notebook-${name}`,
	query: `premium=1&${query}`,
	reach: inTurn((app, t) => app.tap(t("screens.Notebook")), ...steps),
});

const entry =
	(name: RegExp): Step =>
	(app) =>
		app.tap(name);
const twoRivers = entry(/^Lake of Two Rivers /);
const longest = entry(/^Expédition.*\d{4} 5/);
const grid: Step = (app, t) => app.tap(t("notebook.asGrid"));
const create: Step = (app, t) => app.tap(t("notebook.newTitle"));
const edit: Step = (app, t) => app.tap(t("notebook.edit"));
const addPhoto: Step = (app, t) => app.tap(t("notebook.photos.add"));
const foot: Step = (app, t) => app.button(t("notebook.delete")).scrollIntoViewIfNeeded();
const addBroken: Step = (app, t) =>
	addPictures(app, [BROKEN_PICTURE, BROKEN_PICTURE], t("notebook.photos.gallery"), t("notebook.photos.add"));
const stallDecoding: Step = (app) => app.page.evaluate("void (window.createImageBitmap = () => new Promise(() => {}))");

export const notebookScenes: Scene[] = [
	scene("empty", ""),
	scene("list", "seed=demo"),
	scene("list-longest", "seed=longest"),
	scene("grid", "seed=demo", grid),
	scene("grid-year", "seed=year", grid),
	scene("rating-filter", "seed=demo", (app, t) => app.tap(t("common.rating"))),
	scene("no-match", "seed=demo", async (app, t) => {
		await app.role("checkbox", t("notebook.wantReturn")).click();
		await app.tap(t("common.rating"));
		await app.tap(t("notebook.ratings.low"));
	}),
	scene("entry", "seed=demo", twoRivers),
	scene("entry-foot", "seed=demo", twoRivers, foot),
	scene("entry-bare", "seed=demo", entry(/^Bon Echo /)),
	scene("entry-longest", "seed=longest", longest),
	scene("entry-longest-foot", "seed=longest", longest, foot),
	scene("delete", "seed=demo", twoRivers, (app, t) => app.tap(t("notebook.delete"))),
	scene("add-photo", "seed=demo", twoRivers, addPhoto),
	scene("copying", "seed=demo", twoRivers, stallDecoding, addBroken),
	scene("unreadable", "seed=demo", twoRivers, addBroken),
	scene("denied", "seed=demo&camera=denied", twoRivers, addPhoto, (app, t) => app.tap(t("notebook.photos.camera"))),
	scene("viewer", "seed=longest", longest, (app, t) => app.tap(t("notebook.photos.label", { number: 3, total: 10 }))),
	scene("editor-new", "", create),
	scene("editor-errors", "", create, async (app, t) => {
		await app.type(t("location.label"), "91, 10");
		await app.tap(t("common.save"));
	}),
	scene("editor", "seed=demo", entry(/^Mew Lake /), edit),
	scene("editor-longest", "seed=longest", longest, edit, foot),
];
