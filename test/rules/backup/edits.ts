import { sampleEntry, sampleList, sampleTrip } from "../../../dev/seeds/sample";
import { shiftDay } from "../../../src/domain/calendar";
import { sortBy } from "../../../src/domain/lists";
import { completeTrip } from "../../../src/domain/trips/complete";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { saveTrip } from "../../../src/domain/trips/save";
import { tripDays } from "../../../src/domain/trips/status";
import { memoryPhotos } from "../../standIns/memoryPhotos";
import { memoryStorage } from "../../standIns/memoryStorage";
import { act, emptyPhone } from "./phones";

// What a camper can do, as plans. `which` picks the trip or entry, and `n` the day, amount or row.

const nth = (records, index) => sortBy(records, ({ id }) => id)[index % records.length];
const on =
	(collection, edit) =>
	(which = 0, n = 0) =>
	(context) => {
		const record = nth(context.records.all(collection), which);
		return record ? edit(record, n, context) : {};
	};
const redate = (dates) =>
	on("trips", (trip, n, context) => {
		const values = { ...trip, ...dates(trip, (n % 5) - 2) };
		return tripDays(values) > 0 ? saveTrip({ id: trip.id, values })(context) : {};
	});
const dinnerOn = (records, trip, n) => {
	const dayIndex = n % tripDays(trip);
	const meal = records.of("meals", trip.id).find((each) => each.dayIndex === dayIndex);
	return {
		dayIndex,
		meal,
		ingredients: records.of("ingredients", trip.id).filter(({ mealId }) => mealId === meal?.id),
	};
};
const groceryEdit = (patch) =>
	on("trips", ({ id: tripId }, n, { records, newId }) => {
		const key = `thing ${n % 2}|g`;
		const state = records.of("grocery", tripId).find((each) => each.key === key);
		return { put: { grocery: [{ id: newId(), tripId, key, bought: false, manual: false, ...state, ...patch(n) }] } };
	});

export const EDITS = {
	addTrip: () => (context) =>
		sampleTrip(context, { name: `Trip ${context.newId()}`, campground: "", startsIn: -30, nights: 2 }),
	renameTrip: on("trips", (trip, n) => ({ put: { trips: [{ ...trip, name: `Renamed ${n}` }] } })),
	moveArrival: redate((trip, days) => ({ arrivalDate: shiftDay(trip.arrivalDate, days) })),
	moveDeparture: redate((trip, days) => ({ departureDate: shiftDay(trip.departureDate, days) })),
	completeTrip: on("trips", (trip, n, context) => completeTrip(trip.id, (n % 5) + 1)(context)),
	deleteTrip: on("trips", (trip, _, context) => deleteTrip(trip.id)(context)),
	pack: on("trips", (trip, n, context) => {
		const id = trip.checklistId ?? context.newId();
		const { put } = sampleList(context, `List ${n}`, [["", `Item ${n}`]], { id, tripId: trip.id });
		return { put: trip.checklistId ? { items: put.items } : { ...put, trips: [{ ...trip, checklistId: id }] } };
	}),
	renameItem: on("checklists", (list, n, { records }) => ({
		put: { items: [{ ...nth(records.of("items", list.id), n), label: `Renamed ${n}` }] },
	})),
	deleteList: on("checklists", (list, _, { records }) => ({
		put: { trips: [{ ...records.get("trips", list.tripId), checklistId: undefined }] },
		remove: { checklists: [list], items: records.of("items", list.id) },
	})),
	planDinner: on("trips", (trip, n, { records, newId }) => {
		const { dayIndex, meal, ingredients } = dinnerOn(records, trip, n);
		const [id, tripId] = [meal?.id ?? newId(), trip.id];
		const rows = [0, 1, 2].slice(n % 3).map((_, sortOrder) => {
			return {
				id: ingredients[sortOrder]?.id ?? newId(),
				tripId,
				mealId: id,
				name: `Food ${n}`,
				unit: "none",
				sortOrder,
			};
		});
		return {
			remove: { ingredients },
			put: { meals: [{ id, tripId, dayIndex, slot: "dinner", title: `Dinner ${n}` }], ingredients: rows },
		};
	}),
	deleteDinner: on("trips", (trip, n, { records }) => {
		const { meal, ingredients } = dinnerOn(records, trip, n);
		return meal ? { remove: { meals: [meal], ingredients } } : {};
	}),
	tickGrocery: groceryEdit(() => ({ bought: true })),
	addGrocery: groceryEdit((n) => ({
		manual: true,
		manualName: `Thing ${n % 2}`,
		manualQuantity: n + 1,
		manualUnit: "g",
	})),
	addEntry: () => (context) => sampleEntry(context, { siteName: `Site ${context.newId()}` }),
	writeNotes: on("entries", (entry, n) => ({ put: { entries: [{ ...entry, notes: `Notes ${n}` }] } })),
	deleteEntry: on("entries", (entry, _, { records }) => ({
		remove: { entries: [entry], photos: records.of("photos", entry.id) },
	})),
	addPhotos: on("entries", ({ id: entryId }, n, { records, newId }) => {
		const { length } = records.of("photos", entryId);
		const photo = (_, index) => ({
			id: newId(),
			entryId,
			localUri: `${newId()}.jpg`,
			width: 4,
			height: 3,
			sortOrder: length + index,
		});
		return { put: { photos: Array.from({ length: Math.min(n, 10 - length) }, photo) } };
	}),
};

/** Does these things on a phone, a minute apart on the fake clock. */
export async function live(phone, ...plans) {
	for (const plan of plans) {
		jest.advanceTimersByTime(60_000);
		await act(phone, plan);
	}
	return phone;
}

/** Two phones that both began with these plans. */
export async function twins(...plans) {
	const here = await live(await emptyPhone(), ...plans);
	return [here, { ...(await emptyPhone(memoryStorage(here.storage.values))), photos: memoryPhotos(here.photos.files) }];
}
