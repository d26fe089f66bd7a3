import { inTurn, openTrip, type Scene, type Step } from "./scene";

const starting = (words: string): RegExp => new RegExp(`^${words}`);

const lists: Step = (app, t) => app.tab(t("screens.Checklists"));
const packing =
	(trip: RegExp): Step =>
	(app, t) =>
		openTrip(app, t, trip, "Packing");
const canoe = packing(/Canoe week/);
const menu = inTurn(canoe, (app, t) => app.tap(t("common.more")));
const offerNew = inTurn(lists, (app, t) => app.tap(t("checklists.new")));
const paste = inTurn(menu, (app, t) => app.tap(t("checklists.paste.title")));
const editPaddle = inTurn(canoe, (app, t) => app.tap(t("checklists.item.edit", { name: "Paddle" })));
const filter =
	(left: number): Step =>
	(app, t) =>
		app.role("checkbox", t("checklists.stillToPack", { left })).click();
const chooseInEditor: Step = async (app, t) => {
	await app.tap(t("trips.create"));
	await app.tap(new RegExp(`^${t("trips.checklist")}, `));
};

const NOTE = `Long weekend\n\nShelter\n- Tent\n- [x] 8 x Tent peg\n- Hammock\n\nFishing\n- Rod x2\n- 200 x Worm\n- Licence`;

export const checklistsScenes: Scene[] = [
	{ name: "checklists-empty", reach: lists },
	{ name: "checklists-full", query: "seed=demo", reach: lists },
	{ name: "checklists-longest", query: "seed=longest", reach: lists },
	{
		name: "checklists-past",
		query: "seed=year",
		reach: inTurn(lists, (app, t) => app.tap(starting(t("checklists.shelves.past")))),
	},
	{ name: "checklists-new", reach: offerNew },
	{
		name: "checklists-starter",
		reach: inTurn(lists, (app, t) => app.tap(starting(t("checklists.starters.winter.name")))),
	},
	{
		name: "checklists-load",
		query: "seed=demo",
		reach: inTurn(lists, async (app, t) => {
			await app.tap(/^Paddling basics/);
			await app.tap(t("checklists.loadIntoTrip"));
		}),
	},
	{ name: "checklists-picker", query: "seed=demo", reach: chooseInEditor },
	{
		name: "checklists-field",
		query: "seed=demo",
		reach: inTurn(chooseInEditor, (app) => app.tap(/^Paddling basics/)),
	},
	{ name: "packing-empty", query: "seed=demo", reach: packing(/Perseids/) },
	{ name: "packing-full", query: "seed=demo", reach: canoe },
	{ name: "packing-longest", query: "seed=longest", reach: packing(/^Expédition/) },
	{
		name: "packing-filtered",
		query: "seed=single",
		reach: inTurn(packing(/Trip 1/), filter(100), (app) => app.role("checkbox", "Tent 1").click()),
	},
	{
		name: "packing-done",
		query: "seed=demo",
		reach: inTurn(
			packing(/Perseids/),
			async (app, t) => {
				await app.type(t("checklists.addItem"), "Telescope");
				await app.tap(t("common.add"));
				await app.role("checkbox", "Telescope").click();
			},
			filter(0),
		),
	},
	{
		name: "packing-adding",
		query: "seed=demo",
		reach: inTurn(canoe, async (app, t) => {
			await app.type(t("checklists.addItem"), "120 x Tent peg");
			await app.role("checkbox", "Shelter").click();
			await app.tap(t("common.add"));
		}),
	},
	{ name: "packing-menu", query: "seed=demo", reach: menu },
	{ name: "packing-name", query: "seed=demo", reach: inTurn(menu, (app, t) => app.tap(t("checklists.saveTemplate"))) },
	{ name: "packing-item", query: "seed=demo", reach: editPaddle },
	{
		name: "packing-item-errors",
		query: "seed=demo",
		reach: inTurn(editPaddle, async (app, t) => {
			await app.type(t("checklists.item.label"), "");
			await app.type(t("checklists.item.quantity"), "0");
			await app.type(t("checklists.item.category"), "In the boat");
			await app.tap(t("common.save"));
		}),
	},
	{ name: "packing-paste", query: "seed=demo", reach: paste },
	{
		name: "packing-preview",
		query: "seed=demo",
		reach: inTurn(paste, (app, t) => app.type(t("checklists.paste.field"), NOTE)),
	},
];
