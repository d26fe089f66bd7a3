import { byId, groupBy } from "../../src/domain/lists";
import { MAX_PHOTOS } from "../../src/domain/records/notebook";
import { tripDays } from "../../src/domain/trips/status";
import type { Everything } from "./store";

function atMost<T>(limit: number, records: T[], keyOf: (record: T) => string): boolean {
	return [...groupBy(records, keyOf).values()].every(({ length }) => length <= limit);
}

/** The rules between records that this data breaks. */
export function brokenRules({
	trips,
	checklists,
	entries,
	items,
	meals,
	ingredients,
	grocery,
	photos,
}: Everything): string[] {
	const [trip, list, entry, meal] = [byId(trips), byId(checklists), byId(entries), byId(meals)];
	const days = new Map(trips.map((each) => [each.id, tripDays(each)]));
	const rules = {
		"a trip's list links back": trips.every(
			({ id, checklistId }) => !checklistId || list.get(checklistId)?.tripId === id,
		),
		"a list is a template or a trip's": checklists.every(({ id, tripId, isTemplate }) =>
			isTemplate ? !tripId : trip.get(tripId)?.checklistId === id,
		),
		"an item has its list": items.every(({ checklistId }) => list.has(checklistId)),
		"a meal is within its trip": meals.every(({ tripId, dayIndex }) => dayIndex < (days.get(tripId) ?? 0)),
		"an ingredient has its meal": ingredients.every(({ mealId, tripId }) => meal.get(mealId)?.tripId === tripId),
		"a link to a trip holds": [...entries, ...grocery].every(({ tripId }) => !tripId || trip.has(tripId)),
		"a photo has its entry": photos.every(({ entryId }) => entry.has(entryId)),
		"one entry for a trip": atMost(1, entries, ({ tripId, id }) => tripId ?? id),
		"one meal in a cell": atMost(1, meals, ({ tripId, dayIndex, slot }) => tripId + dayIndex + slot),
		"one state for a grocery line": atMost(1, grocery, ({ tripId, key }) => tripId + key),
		"ten photos in an entry": atMost(MAX_PHOTOS, photos, ({ entryId }) => entryId),
		"one photo in a place": atMost(1, photos, ({ entryId, sortOrder }) => entryId + sortOrder),
	};
	return Object.entries(rules).flatMap(([rule, holds]) => (holds ? [] : rule));
}
