import { shiftDay } from "../../../src/domain/calendar";
import { groceryLines, mealNeeds } from "../../../src/domain/grocery/lines";
import { addManualItems, markBought } from "../../../src/domain/grocery/plans";
import { deleteMeal, saveMeal } from "../../../src/domain/meals/plans";
import { editPhotos } from "../../../src/domain/notebook/photos";
import { deleteEntry, saveEntry } from "../../../src/domain/notebook/save";
import { addItems } from "../../../src/domain/packing/addItems";
import { deleteItem } from "../../../src/domain/packing/editItems";
import { deleteList, duplicateList, saveAsTemplate } from "../../../src/domain/packing/manageLists";
import { resetTicks, toggleItem } from "../../../src/domain/packing/ticks";
import { SLOTS } from "../../../src/domain/records/meal";
import { completeTrip, reopenTrip } from "../../../src/domain/trips/complete";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { saveTrip } from "../../../src/domain/trips/save";
import { newId, tripValues } from "../../helpers/store";

/** One of the app's own plans, chosen by `roll(n)`, which gives 0 to n − 1. A keen camper's data fills many pages. */
export function randomAction(roll, keen) {
	const [which, row] = [roll(1000), roll(1000)];
	const on = (collection, plan) => (context) => {
		const records = context.records.all(collection);
		return records.length > 0 ? plan(records[which % records.length], context.records)(context) : {};
	};
	const onRow = (rows, plan) => (rows.length > 0 ? plan(rows[row % rows.length]) : () => ({}));

	const arrivalDate = shiftDay("2027-06-25", roll(8));
	const values = tripValues({ arrivalDate, departureDate: roll(2) ? "2027-07-03" : shiftDay(arrivalDate, roll(5)) });
	const items = Array.from({ length: roll(keen ? 900 : 8) + 1 }, (_, index) => ({
		label: `Item ${row} ${index}`,
		category: "Gear",
		quantity: 1,
		packed: index % 2 === 0,
	}));
	const cell = { dayIndex: roll(4), slot: SLOTS[roll(4)] };
	const food = () => ({ name: `Food ${roll(5)}`, quantity: roll(900) + 1, unit: "g" });
	const meal = { title: `Meal ${row}`, ingredients: Array.from({ length: roll(5) }, food), copyTo: [roll(4)] };
	const bought = food();
	const page = {
		siteName: "Lake",
		date: arrivalDate,
		notes: "é".repeat(keen ? 20_000 : 20),
		wantReturn: true,
		photos: [],
		openedWith: [],
	};
	const [id, rating] = [newId(), roll(5) + 1];

	const actions = [
		saveTrip({ id, values }),
		saveTrip({ id, values }),
		on("trips", (trip) => saveTrip({ id: trip.id, values })),
		on("trips", (trip) => saveTrip({ id, values, repeats: trip.id })),
		on("trips", (trip) => completeTrip(trip.id, rating)),
		on("trips", (trip) => reopenTrip(trip.id)),
		on("trips", (trip) => deleteTrip(trip.id)),
		on("trips", (trip) => addItems({ tripId: trip.id }, { items })),
		on("checklists", (list) => addItems({ listId: list.id }, { items })),
		on("checklists", (list, records) => onRow(records.of("items", list.id), toggleItem)),
		on("checklists", (list, records) => onRow(records.of("items", list.id), deleteItem)),
		on("checklists", (list) => resetTicks(list.id)),
		on("checklists", (list) => saveAsTemplate(list.id, `Template ${row % 2}`)),
		on("checklists", duplicateList),
		on("checklists", (list) => deleteList(list.id)),
		on("trips", (trip) => saveMeal(trip.id, cell, meal)),
		on("trips", (trip) => saveMeal(trip.id, cell, meal)),
		on("trips", (trip, records) => onRow(records.of("meals", trip.id), (eaten) => deleteMeal(trip.id, eaten))),
		on("trips", (trip) => addManualItems(trip.id, [bought], "metric")),
		on("trips", (trip, records) => {
			const needs = mealNeeds(records.of("meals", trip.id), records.of("ingredients", trip.id));
			return onRow(groceryLines(needs, records.of("grocery", trip.id)), (line) => markBought(trip.id, line));
		}),
		saveEntry(id, page),
		on("entries", (entry) => saveEntry(entry.id, page)),
		on("entries", (entry) =>
			editPhotos(entry.id, (photos) => [{ id, localUri: `${id}.jpg`, width: 4, height: 3 }, ...photos]),
		),
		on("entries", (entry) => deleteEntry(entry.id)),
	];
	return actions[roll(actions.length)];
}
