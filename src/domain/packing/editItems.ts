import type { Plan } from "../records/change";
import type { ChecklistItem } from "../records/checklist";
import { itemsInOrder, nextSortOrder } from "./addItems";
import { categorySpeller } from "./categories";
import type { ItemValues } from "./forms";
import type { ItemRef } from "./ticks";

/** A category stands where its first item does. When that item leaves, the next takes its place, so the rest stay put. */
function successor(items: readonly ChecklistItem[], leaving: ChecklistItem): ChecklistItem[] {
	const [first, next] = items.filter(({ category }) => category === leaving.category);
	return first === leaving && next ? [{ ...next, sortOrder: leaving.sortOrder }] : [];
}

export function deleteItem({ id, checklistId }: ItemRef): Plan {
	return ({ records }) => {
		const items = itemsInOrder(records, checklistId);
		const item = items.find((each) => each.id === id);
		return item ? { remove: { items: [item] }, put: { items: successor(items, item) } } : {};
	};
}

/** An item that changes category goes to the end of the new one. With `wholeCategory`, its neighbours go with it. */
export function editItem({ id, checklistId }: ItemRef, values: ItemValues, wholeCategory = false): Plan {
	return ({ records }) => {
		const items = itemsInOrder(records, checklistId);
		const item = items.find((each) => each.id === id);
		if (!item) return {};
		const moves = (each: ChecklistItem): boolean => (wholeCategory ? each.category === item.category : each === item);
		const staying = items.filter((each) => !moves(each));
		const category = categorySpeller(staying)(values.category);
		const edited = { ...item, ...values, category };
		if (category === item.category) return { put: { items: [edited] } };

		const moved = items.filter(moves).map((each) => (each === item ? edited : { ...each, category }));
		const isRenaming = !staying.some((each) => each.category === category || each.category === item.category);
		if (isRenaming) return { put: { items: moved } };
		const end = nextSortOrder(items);
		const placed = moved.map((each, index) => ({ ...each, sortOrder: end + index }));
		return { put: { items: [...placed, ...(wholeCategory ? [] : successor(items, item))] } };
	};
}
