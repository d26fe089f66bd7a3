import { inTurn, openTrip, type Scene, type Step } from "./scene";

const tripsTab: Step = (app, t) => app.tab(t("screens.Trips"));
const editor = (name: RegExp, ...steps: Step[]): Step =>
	inTurn(
		(app, t) => openTrip(app, t, name),
		(app, t) => app.tap(t("trips.edit")),
		...steps,
	);
const premium: Step = (app, t) => app.tap(t("home.locked", { name: t("screens.StarMap") }));

export const tripScenes: Scene[] = [
	{ name: "home-empty" },
	{ name: "home-next", query: "seed=demo" },
	{ name: "home-camp", query: "seed=camp&premium=1" },
	{ name: "home-longest", query: "seed=longest" },
	{
		name: "home-rating",
		query: "seed=demo",
		async reach(app, t) {
			await app.tap(t("trips.markCompleted"));
			await app.role("radio", t("common.stars", { count: 4 })).click();
		},
	},
	{
		name: "home-unreadable",
		query: "seed=demo",
		async reach(app) {
			await app.page.evaluate(() => localStorage.removeItem("campluna:entries"));
			await app.restart();
		},
	},
	{ name: "trips-empty", reach: tripsTab },
	{ name: "trips-full", query: "seed=camp", reach: tripsTab },
	{ name: "trips-longest", query: "seed=longest", reach: tripsTab },
	{ name: "trip-overview", query: "seed=demo&premium=1", reach: (app, t) => openTrip(app, t, /Canoe week/) },
	{ name: "trip-completed", query: "seed=demo", reach: (app, t) => openTrip(app, t, /Hot tent/) },
	{ name: "trip-longest", query: "seed=longest", reach: (app, t) => openTrip(app, t, /^Expédition/) },
	{ name: "editor-empty", reach: (app, t) => app.tap(t("trips.create")) },
	{
		name: "editor-errors",
		query: "seed=demo",
		async reach(app, t) {
			await app.tap(t("trips.create"));
			await app.type(t("tripEditor.campground"), "lake");
			await app.type(t("location.label"), "91, 10");
			await app.tap(t("common.save"));
		},
	},
	{ name: "editor-full", query: "seed=demo", reach: editor(/Canoe week/) },
	{
		name: "editor-calendar",
		query: "seed=demo",
		reach: editor(/Canoe week/, (app, t) => app.tap(new RegExp(`^${t("tripEditor.departure")}`))),
	},
	{
		name: "editor-again",
		query: "seed=demo&premium=1",
		async reach(app, t) {
			await openTrip(app, t, /Canoe week/);
			for (const start of [t("trips.goAgain"), t("tripEditor.arrival")]) await app.tap(new RegExp(`^${start}`));
			await app.tap(/\b30\b.*2027$/);
		},
	},
	{
		name: "editor-delete",
		query: "seed=longest",
		reach: editor(/^Expédition/, (app, t) => app.tap(t("tripEditor.delete"))),
	},
	{ name: "premium", query: "seed=demo", reach: premium },
	{
		name: "premium-offline",
		query: "purchase=unreachable",
		async reach(app, t) {
			await premium(app, t);
			await app.tap(t("premium.buy"));
			await app.role("alert").waitFor();
		},
	},
	{ name: "settings", reach: (app, t) => app.tap(t("screens.Settings")) },
];
