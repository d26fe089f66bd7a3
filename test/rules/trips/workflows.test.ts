import { demo } from "../../../dev/seeds/demo";
import { completeTrip, reopenTrip } from "../../../src/domain/trips/complete";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { rescheduleMeals } from "../../../src/domain/trips/reschedule";
import { saveTrip } from "../../../src/domain/trips/save";
import { everything, launch, run, tripValues } from "../../helpers/store";

async function withTrip(typed = {}, today = "2027-07-20") {
	const store = await launch(undefined, today);
	await run(store, saveTrip({ id: "trip", values: tripValues(typed) }));
	return store;
}

describe("completing", () => {
	test("makes exactly one entry, with the campground, arrival, rating and coordinates", async () => {
		const store = await withTrip({ place: "45.5 N 78.5 W" });
		await Promise.all([run(store, completeTrip("trip", 4)), run(store, completeTrip("trip", 4))]);
		expect(await everything(store)).toMatchObject({
			trips: [{ status: "completed", rating: 4 }],
			entries: [
				{
					tripId: "trip",
					siteName: "Lake of Two Rivers",
					date: "2027-07-09",
					rating: 4,
					latitude: 45.5,
					longitude: -78.5,
					wantReturn: false,
				},
			],
		});
	});

	test("with no campground, names the entry after the trip", async () => {
		const store = await withTrip({ campground: " " });
		await run(store, completeTrip("trip", 3));
		expect((await everything(store)).entries).toMatchObject([{ siteName: "Canoe week" }]);
	});

	test("does nothing before the arrival day", async () => {
		const store = await withTrip({}, "2027-07-08");
		await run(store, completeTrip("trip", 3));
		expect(await everything(store)).toMatchObject({ trips: [{ status: "planned" }], entries: [] });
	});

	test("again keeps what was written, or makes a new entry if it was deleted", async () => {
		const store = await withTrip();
		await run(store, completeTrip("trip", 3));
		const [entry] = (await everything(store)).entries;
		await run(store, () => ({ put: { entries: [{ ...entry, siteName: "The point", notes: "Loons" }] } }));
		await run(store, reopenTrip("trip"));
		expect(await everything(store)).toMatchObject({ trips: [{ status: "active" }], entries: [{ rating: 3 }] });

		await run(store, completeTrip("trip", 5));
		expect((await everything(store)).entries).toMatchObject([
			{ id: entry.id, siteName: "The point", notes: "Loons", rating: 5 },
		]);

		await run(store, () => ({ remove: { entries: [entry] } }));
		await run(store, reopenTrip("trip"));
		await run(store, completeTrip("trip", 2));
		expect((await everything(store)).entries).toMatchObject([{ siteName: "Lake of Two Rivers", rating: 2 }]);
	});

	test("is not undone by an edit, and reopening then follows the dates", async () => {
		const store = await withTrip();
		await run(store, completeTrip("trip", 3));
		await run(store, saveTrip({ id: "trip", values: tripValues({ arrivalDate: "2027-09-01", departureDate: "" }) }));
		expect((await everything(store)).trips).toMatchObject([{ status: "completed", rating: 3 }]);
		await run(store, reopenTrip("trip"));
		expect((await everything(store)).trips).toMatchObject([{ status: "planned" }]);
	});
});

test("an edit can clear the optional fields", async () => {
	const store = await withTrip({ place: "45 75", siteNumber: "4", notes: "Hi" });
	await run(store, saveTrip({ id: "trip", values: tripValues() }));
	const [{ latitude, longitude, siteNumber, notes }] = (await everything(store)).trips;
	expect([latitude, longitude, siteNumber, notes]).toEqual(Array(4).fill(undefined));
});

test("deleting trips takes their lists and meals, and leaves templates and unlinked entries", async () => {
	const store = await launch();
	await run(store, demo(12));
	const before = await everything(store);
	for (const { id } of before.trips) await run(store, deleteTrip(id));
	const after = await everything(store);
	expect(after).toMatchObject({
		trips: [],
		meals: [],
		ingredients: [],
		checklists: [{ isTemplate: true }],
		photos: before.photos,
	});
	expect(after.items).toEqual(before.items.filter((item) => item.checklistId === after.checklists[0].id));
	expect(after.entries.map(({ id, tripId }) => [id, tripId])).toEqual(before.entries.map(({ id }) => [id, undefined]));
});

test.each([
	["both ends move", 20, 22, {}, []],
	["both move and it shortens", 20, 21, {}, ["c"]],
	["arrival comes earlier", 8, 12, { a: 2, b: 3, c: 4 }, []],
	["arrival comes later", 11, 12, { b: 0, c: 1 }, ["a"]],
	["departure comes earlier", 10, 10, {}, ["b", "c"]],
	["departure comes later", 10, 15, {}, []],
])("meals of July 10 to 12, when %s", (_, from, to, moved, dropped) => {
	const dates = (first, last) => ({
		arrivalDate: `2027-07-${String(first).padStart(2, "0")}`,
		departureDate: `2027-07-${last}`,
	});
	const meals = ["a", "b", "c"].map((id, dayIndex) => ({ id, dayIndex, slot: "lunch" }));
	const result = rescheduleMeals(meals, dates(10, 12), dates(from, to));
	expect(Object.fromEntries(result.moved.map(({ id, dayIndex }) => [id, dayIndex]))).toEqual(moved);
	expect(result.dropped.map(({ id }) => id)).toEqual(dropped);
});

test("going again for fewer days copies the meals that fit, each with its own ingredients", async () => {
	const store = await launch();
	await run(store, demo(12));
	const repeats = (await everything(store)).trips.find(({ name }) => name === "Canoe week").id;
	const { put } = await run(store, saveTrip({ id: "again", values: tripValues({ departureDate: "" }), repeats }));
	expect(put.meals.map(({ title, tripId }) => [title, tripId])).toEqual(
		["Bagels", "Steak and corn", "Apples"].map((title) => [title, "again"]),
	);
	expect(put.meals.map(({ id }) => put.ingredients.filter(({ mealId }) => mealId === id).length)).toEqual([2, 3, 1]);
});
