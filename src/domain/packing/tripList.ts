import { combine, type Change, type PlanContext, type Unstamped } from "../records/change";
import type { Trip } from "../records/trip";
import { fillList, newTripList, type Added, type ListSource } from "./addItems";
import { listRemoval } from "./manageLists";
import { fitListName } from "./names";

/**
 * Puts an edited trip along with its packing list. A source is copied into the list, and null removes the list. A list
 * that still bears the trip's name follows a new one.
 */
export function settleTripList(
	context: PlanContext,
	trip: Unstamped<Trip>,
	source: ListSource | null | undefined,
): Change & { packing?: Added } {
	const { records } = context;
	const filling = (change: Change, listId: string, from: ListSource): Change & { packing: Added } => {
		const { put, ...packing } = fillList(context, listId, from);
		return { ...combine(change, { put }), packing };
	};

	const list = records.get("checklists", trip.checklistId);
	if (!list) {
		if (!source) return { put: { trips: [trip] } };
		const made = newTripList(context, trip);
		return filling(made, made.listId, source);
	}
	if (source === null) return { put: { trips: [{ ...trip, checklistId: undefined }] }, ...listRemoval(records, list) };

	const oldName = records.get("trips", trip.id)?.name ?? trip.name;
	const follows = oldName !== trip.name && list.name === fitListName(oldName);
	const saved = { put: { trips: [trip], checklists: follows ? [{ ...list, name: fitListName(trip.name) }] : [] } };
	const isOwn = source && "listId" in source && source.listId === list.id;
	return source && !isOwn ? filling(saved, list.id, source) : saved;
}
