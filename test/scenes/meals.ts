import { inTurn, openTrip, type Scene, type Step } from "./scene";

const CANOE = /Canoe week/;
const PERSEIDS = /Perseids/;

const on = (tab: "Meals" | "Grocery", trip: RegExp, ...steps: Step[]): Step =>
	inTurn((app, t) => openTrip(app, t, trip, tab), ...steps);

/** Opens a tab of the trip on Home's card. */
const fromHome = (gauge: "meals" | "bought", ...steps: Step[]): Step =>
	inTurn((app, t) => app.tap(new RegExp(`^${t(`meals.progress.${gauge}`)}, `)), ...steps);

const freeDinner: Step = (app, t) =>
	app
		.button(new RegExp(`^${t("meals.slots.dinner")},.*${t("meals.add")}$`))
		.first()
		.click();
const newMeal = (...steps: Step[]): Step => on("Meals", CANOE, freeDinner, ...steps);

const NOTE = "Épicerie\n\n- [x] Glace 2,5 kg\n- [ ] 1 ½ t. de farine\n- [ ] Eau 1,500 ml\n- [ ] 12 œufs\n- [ ] Sel";

export const mealsScenes: Scene[] = [
	{ name: "meals-empty", query: "seed=demo", reach: on("Meals", PERSEIDS) },
	{ name: "meals-grid", query: "seed=camp", reach: fromHome("meals") },
	{ name: "meals-sixty-days", query: "seed=expedition", reach: fromHome("meals") },
	{ name: "meals-longest", query: "seed=longest", reach: fromHome("meals") },
	{ name: "meal-new", query: "seed=demo", reach: newMeal() },
	{ name: "meal-planned", query: "seed=demo", reach: fromHome("meals", (app) => app.tap(/Lentil curry$/)) },
	{
		name: "meal-suggestions",
		query: "seed=demo",
		reach: newMeal(async (app, t) => {
			await app.tap("Pesto pasta");
			await app.type(t("meals.ingredient", { number: 3 }), "c");
		}),
	},
	{
		name: "meal-errors",
		query: "seed=demo",
		reach: newMeal(async (app, t) => {
			await app.type(t("meals.ingredient", { number: 1 }), "Flour 1,000 g");
			await app.type(t("meals.ingredient", { number: 2 }), "Milk");
			await app.type(t("meals.quantity", { number: 2 }), "1/0");
			await app.tap(t("common.save"));
		}),
	},
	{
		name: "meal-units",
		query: "seed=demo",
		reach: newMeal((app, t) => app.tap(t("meals.unitOf", { number: 1, unit: t("meals.units.none") }))),
	},
	{
		name: "meal-copy",
		query: "seed=demo",
		reach: fromHome("meals", async (app, t) => {
			await app.tap(/Pancakes$/);
			await app.tap(t("meals.copy"));
			await app.role("checkbox", t("meals.freeDays")).click();
			await app
				.role("checkbox", /Oatmeal$/)
				.first()
				.click();
		}),
	},
	{
		name: "meal-longest",
		query: "seed=longest",
		reach: fromHome("meals", (app, t) => app.tap(new RegExp(`^${t("meals.slots.dinner")},.*Exp`))),
	},
	{ name: "meal-paste", query: "seed=demo", reach: newMeal((app, t) => app.tap(t("meals.paste.title"))) },
	{
		name: "grocery-paste",
		query: "seed=demo",
		reach: on("Grocery", PERSEIDS, async (app, t) => {
			await app.tap(t("checklists.paste.title"));
			await app.type(t("meals.paste.field"), NOTE);
		}),
	},
	{ name: "grocery-empty", query: "seed=demo", reach: on("Grocery", PERSEIDS) },
	{
		name: "grocery-list",
		query: "seed=demo",
		reach: fromHome("bought", async (app, t) => {
			await app.role("checkbox", /^black beans/).click();
			await app.enter(t("grocery.add"), "Black beans 400 g");
			await app.enter(t("grocery.add"), "Bug spray");
			await app.role("checkbox", /^apples/).click();
		}),
	},
	{
		name: "grocery-line-meals",
		query: "seed=demo",
		reach: fromHome("bought", (app, t) => app.tap(t("grocery.details", { name: "cheddar" }))),
	},
	{
		name: "grocery-all-bought",
		query: "seed=demo",
		reach: on("Grocery", PERSEIDS, async (app, t) => {
			await app.enter(t("grocery.add"), "Ice");
			await app.role("checkbox", /^Ice/).click();
			await app.role("checkbox", t("grocery.stillToBuy", { number: 0 })).click();
			await app.enter(t("grocery.add"), "Water 1,500 ml");
		}),
	},
	{ name: "grocery-longest", query: "seed=longest", reach: fromHome("bought") },
];
