import type { Change, Plan, Records } from "../records/change";
import type { Checklist } from "../records/checklist";
import { copiesOf, draftsOf, itemsInOrder, type ListSource } from "./addItems";
import { freeListName, nameKey } from "./names";
import { templatesIn } from "./shelves";

type Made = { listId: string };

function template(name: string, source: ListSource): Plan<Made> {
	return (context) => {
		const list = { id: context.newId(), name, isTemplate: true, createdAt: context.now };
		const items = copiesOf(context, draftsOf(context.records, source), list.id);
		return { put: { checklists: [list], items }, listId: list.id };
	};
}

/** A list made outside a trip is a template. A name that another template has gets a number. */
export function createTemplate(name: string, source: ListSource = { items: [] }): Plan<Made> {
	return (context) => template(freeListName(name, templatesIn(context.records.all("checklists"))), source)(context);
}

/** An exact copy, ticks included. A trip has one list, so the copy is always a template. */
export function duplicateList({ id, name }: Pick<Checklist, "id" | "name">): Plan<Made> {
	return (context) => {
		const { records } = context;
		return template(freeListName(name, records.all("checklists")), { items: itemsInOrder(records, id) })(context);
	};
}

export function templateNamed(lists: readonly Checklist[], name: string): Checklist | undefined {
	return templatesIn(lists).find((list) => nameKey(list.name) === nameKey(name));
}

/** An unticked copy. It takes the place of a template with the same name, which is how a template is kept up to date. */
export function saveAsTemplate(listId: string, name: string): Plan<Made> {
	return (context) => {
		const older = templateNamed(context.records.all("checklists"), name);
		if (!older) return template(name, { listId })(context);
		const items = copiesOf(context, draftsOf(context.records, { listId }), older.id);
		const remove = { items: context.records.of("items", older.id) };
		return { put: { checklists: [{ ...older, name }], items }, remove, listId: older.id };
	};
}

export function renameList(listId: string, name: string): Plan {
	return ({ records }) => {
		const list = records.get("checklists", listId);
		return list ? { put: { checklists: [{ ...list, name }] } } : {};
	};
}

export function listRemoval(records: Records, list: Checklist): Change {
	return { remove: { checklists: [list], items: records.of("items", list.id) } };
}

export function deleteList(listId: string): Plan {
	return ({ records }) => {
		const list = records.get("checklists", listId);
		if (!list) return {};
		const trip = records.get("trips", list.tripId);
		const trips = trip?.checklistId === listId ? [{ ...trip, checklistId: undefined }] : [];
		return { put: { trips }, ...listRemoval(records, list) };
	};
}
