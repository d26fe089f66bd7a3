import { sortBy } from "../lists";
import { combine, type Change, type Plan, type PlanContext, type Records, type Unstamped } from "../records/change";
import { MAX_ITEMS, type ChecklistItem } from "../records/checklist";
import type { Trip } from "../records/trip";
import { categorySpeller } from "./categories";
import type { ItemDraft } from "./forms";
import { missingFrom } from "./missing";
import { fitListName } from "./names";

/** Where items are copied from: a saved list, whose copies start unticked, or a starter or pasted list. */
export type ListSource = { listId: string } | { name?: string; items: readonly ItemDraft[] };
/** Where items go. A trip that has no list gets one. */
export type ListTarget = { listId: string } | { tripId: string };
/** With a `refusal`, which is a rule's message, nothing was added. */
export type Added = { added: number; alreadyThere: number; refusal?: string };

const NOTHING: Added = { added: 0, alreadyThere: 0 };

export function sizeProblem(itemCount: number): string | undefined {
	return itemCount > MAX_ITEMS ? `checklists.errors.listFull:${MAX_ITEMS}` : undefined;
}

export function itemsInOrder(records: Records, listId: string): ChecklistItem[] {
	return sortBy(records.of("items", listId), (item) => item.sortOrder);
}

export function draftsOf(records: Records, source: ListSource): readonly ItemDraft[] {
	if ("items" in source) return source.items;
	return itemsInOrder(records, source.listId).map((item) => ({ ...item, packed: false }));
}

export function nextSortOrder(items: readonly ChecklistItem[]): number {
	return items.reduce((next, item) => Math.max(next, item.sortOrder + 1), 0);
}

/** New records for the drafts, placed after the items that the list already has. */
export function copiesOf(
	{ newId }: PlanContext,
	drafts: readonly ItemDraft[],
	checklistId: string,
	present: readonly ChecklistItem[] = [],
): Unstamped<ChecklistItem>[] {
	const first = nextSortOrder(present);
	const spell = categorySpeller(present);
	return drafts.map(({ label, category, quantity, packed }, index) => ({
		id: newId(),
		checklistId,
		label,
		category: spell(category),
		quantity,
		packed,
		sortOrder: first + index,
	}));
}

type Options = { /** Adds an item even if the list has one like it. */ again?: boolean };

export function fillList(
	context: PlanContext,
	listId: string,
	source: ListSource,
	{ again }: Options = {},
): Change & Added {
	const present = context.records.of("items", listId);
	const wanted = draftsOf(context.records, source);
	const drafts = again ? wanted : missingFrom(present, wanted);
	const refusal = drafts.length > 0 ? sizeProblem(present.length + drafts.length) : undefined;
	if (refusal) return { ...NOTHING, refusal };
	const items = copiesOf(context, drafts, listId, present);
	return { put: { items }, added: items.length, alreadyThere: wanted.length - items.length };
}

/** A new list named after the trip, and the trip linked to it. */
export function newTripList({ newId, now }: PlanContext, trip: Unstamped<Trip>): Change & { listId: string } {
	const list = { id: newId(), name: fitListName(trip.name), isTemplate: false, tripId: trip.id, createdAt: now };
	return { put: { checklists: [list], trips: [{ ...trip, checklistId: list.id }] }, listId: list.id };
}

/** Adds what the target lacks of the source. What it has keeps its tick and its quantity. */
export function addItems(target: ListTarget, source: ListSource, options?: Options): Plan<Added> {
	return (context) => {
		const trip = "tripId" in target ? context.records.get("trips", target.tripId) : undefined;
		const list = context.records.get("checklists", "listId" in target ? target.listId : trip?.checklistId);
		if (list) return fillList(context, list.id, source, options);
		if (!trip) return NOTHING;
		const made = newTripList(context, trip);
		const filled = fillList(context, made.listId, source);
		return filled.refusal ? filled : { ...filled, ...combine(made, filled) };
	};
}
