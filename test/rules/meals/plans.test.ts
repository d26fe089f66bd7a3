import { shiftDay } from "../../../src/domain/calendar";
import { ingredientsOf, mealsByDay } from "../../../src/domain/meals/grid";
import { deleteAllMeals, deleteMeal, saveMeal } from "../../../src/domain/meals/plans";
import { named, suggestions, usedBefore } from "../../../src/domain/meals/usedBefore";
import { saveTrip } from "../../../src/domain/trips/save";
import { mealPlanText } from "../../../src/i18n/mealText";
import { query } from "../../../src/store/commit";
import { dinner, mealValues, openKitchen, speaking, TRIP } from "../../helpers/kitchen";
import { everything, launch, run, tripValues } from "../../helpers/store";

async function menuOf(store) {
	const { meals, ingredients } = await everything(store);
	return [...mealsByDay(meals).values()]
		.flat()
		.map((meal) => [meal.dayIndex, meal.title, ...ingredientsOf(ingredients, meal).map(({ name }) => name)].join(" "));
}

test("saving a cell again replaces its meal and its rows", async () => {
	const { store, plan } = await openKitchen();
	await plan(0, "Curry", "Rice", "Lentils", "Salt");
	await plan(0, "Dal", "Lentils", "Ghee");
	expect(await menuOf(store)).toEqual(["0 Dal Lentils Ghee"]);
	expect((await everything(store)).ingredients).toHaveLength(2);
});

test("copies replace what was there, stay within the trip and are edited apart", async () => {
	const { store, plan } = await openKitchen();
	await plan(2, "Soup", "Leeks", "Stock");
	await run(store, saveMeal(TRIP, dinner(0), mealValues("Chili", ["Beans"], [0, 2, 6, 7])));
	await plan(6, "Chili", "Beef");
	expect(await menuOf(store)).toEqual(["0 Chili Beans", "2 Chili Beans", "6 Chili Beef"]);
});

test("deleting meals takes their ingredients", async () => {
	const { store, plan } = await openKitchen();
	await plan(0, "Curry", "Rice");
	await plan(1, "Soup", "Leeks");
	await run(store, deleteMeal(TRIP, dinner(0)));
	expect((await everything(store)).ingredients).toMatchObject([{ name: "Leeks" }]);
	await run(store, deleteAllMeals(TRIP));
	expect(await everything(store)).toMatchObject({ meals: [], ingredients: [] });
});

test("the shared plan uses Canada's names for the meals there", async () => {
	const { store, plan } = await openKitchen();
	await plan(1, "Chili");
	await run(store, saveMeal(TRIP, { dayIndex: 1, slot: "breakfast" }, mealValues("Gruau")));
	const { trips, meals } = await everything(store);
	const { t, locale } = speaking("fr-CA");
	expect(mealPlanText(t, locale.format, trips[0], meals).replaceAll("\u00a0", " ")).toBe(
		"Menu : Canoe week\n\nsamedi 10 juillet\n- Déjeuner : Gruau\n- Souper : Chili",
	);
});

describe("what was used before", () => {
	const recall = (store) => store.dispatch(query((records) => usedBefore(records, TRIP)));
	afterEach(() => jest.useRealTimers());

	test("a title brings the last ingredients that it had", async () => {
		jest.useFakeTimers({ advanceTimers: true });
		const { store, plan } = await openKitchen();
		for (const [day, ...meal] of [
			[2, "Chili", "Beans 400 g"],
			[0, "Chili", "Beef 1 lb", "Salt"],
			[1, "chili"],
		]) {
			jest.advanceTimersByTime(1000);
			await plan(day, ...meal);
		}
		const { meals } = await recall(store);
		expect(meals).toHaveLength(1);
		expect(named(meals, " CHILI").ingredients).toMatchObject([
			{ name: "Beef", quantity: 1, unit: "lb" },
			{ name: "Salt" },
		]);
	});

	test("names are suggested by the start of any word, whatever the accents", async () => {
		const { store, plan } = await openKitchen();
		await plan(0, "Tout", "Pâtes 500 g", "Sauce à pâtes", "Chapati");
		const { ingredients } = await recall(store);
		expect(suggestions(ingredients, "pat")).toMatchObject([{ name: "Pâtes", unit: "g" }, { name: "Sauce à pâtes" }]);
	});

	test("only the trips around this one are read", async () => {
		const { store, storage } = await openKitchen();
		for (let week = 1; week <= 30; week++) {
			const values = tripValues({ arrivalDate: shiftDay("2027-07-01", -7 * week), departureDate: "" });
			await run(store, saveTrip({ id: `past${week}`, values }));
			await run(store, saveMeal(`past${week}`, dinner(0), mealValues(`Stew ${week}`, ["Salt"])));
		}
		const restarted = await launch(storage);
		const { meals } = await recall(restarted);
		expect(meals.map(({ name }) => name).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((week) => `Stew ${week}`));
		expect(Object.values(restarted.getState().records.children.ingredients).filter(Boolean)).toHaveLength(8);
	});
});
