import { shiftDay } from "../../src/domain/calendar";
import { times } from "../../src/domain/lists";
import { combine, type Change, type PlanContext } from "../../src/domain/records/change";
import { MAX_LIST_NAME } from "../../src/domain/records/checklist";
import type { Slot, Unit } from "../../src/domain/records/meal";
import type { NotebookEntry } from "../../src/domain/records/notebook";
import type { Trip } from "../../src/domain/records/trip";
import { statusOn } from "../../src/domain/trips/status";

/** Of every sample photo. */
export const SAMPLE_SIZE = { width: 1600, height: 1200 };

export type SampleItem = [category: string, label: string, quantity?: number, packed?: boolean];
export type SampleIngredient = [name: string, quantity?: number, unit?: Unit];
export type SampleMeal = [dayIndex: number, slot: Slot, title: string, ingredients: SampleIngredient[]];
/** The browser's photo stand-in draws a picture for each name that starts with "sample-". */
export type SampleEntry = Partial<NotebookEntry> & { photos?: number };
export type SampleTrip = Partial<Trip> &
	Pick<Trip, "name" | "campground"> & {
		startsIn: number;
		nights: number;
		items?: SampleItem[];
		meals?: SampleMeal[];
		/** Makes the trip a completed one. */
		entry?: SampleEntry;
	};

export function sampleList(
	{ newId, now }: PlanContext,
	name: string,
	items: SampleItem[],
	link?: { id: string; tripId: string },
): Change {
	const list = { id: newId(), name: name.slice(0, MAX_LIST_NAME).trim(), isTemplate: !link, createdAt: now, ...link };
	const records = items.map(([category, label, quantity = 1, packed = false], sortOrder) => ({
		id: newId(),
		checklistId: list.id,
		label,
		category,
		quantity,
		packed: packed && !!link,
		sortOrder,
	}));
	return { put: { checklists: [list], items: records } };
}

export function sampleEntry(
	{ newId, now, today }: PlanContext,
	{ photos = 0, ...fields }: SampleEntry & { siteName: string },
): Change {
	const entry = { id: newId(), date: today, wantReturn: false, createdAt: now, ...fields };
	const records = times(photos, (sortOrder) => ({
		id: newId(),
		entryId: entry.id,
		localUri: `sample-${entry.date}-${sortOrder}.jpg`,
		...SAMPLE_SIZE,
		sortOrder,
	}));
	return { put: { entries: [entry], photos: records } };
}

function sampleMeal({ newId }: PlanContext, tripId: string, [dayIndex, slot, title, rows]: SampleMeal): Change {
	const meal = { id: newId(), tripId, dayIndex, slot, title };
	const ingredients = rows.map(([name, quantity, unit = "none"], sortOrder) => ({
		id: newId(),
		tripId,
		mealId: meal.id,
		name,
		quantity,
		unit,
		sortOrder,
	}));
	return { put: { meals: [meal], ingredients } };
}

export function sampleTrip(
	context: PlanContext,
	{ startsIn, nights, items, meals = [], entry, ...fields }: SampleTrip,
): Change {
	const { newId, now, today } = context;
	const dates = { arrivalDate: shiftDay(today, startsIn), departureDate: shiftDay(today, startsIn + nights) };
	const [tripId, listId] = [newId(), newId()];
	const status = entry ? "completed" : statusOn(dates, today);
	const { campground: siteName, latitude, longitude, rating } = fields;
	return combine(
		{ put: { trips: [{ id: tripId, ...dates, status, checklistId: items && listId, createdAt: now, ...fields }] } },
		items ? sampleList(context, fields.name, items, { id: listId, tripId }) : {},
		entry
			? sampleEntry(context, { tripId, siteName, date: dates.arrivalDate, latitude, longitude, rating, ...entry })
			: {},
		...meals.map((meal) => sampleMeal(context, tripId, meal)),
	);
}
