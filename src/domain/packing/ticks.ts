import type { Plan } from "../records/change";
import type { ChecklistItem } from "../records/checklist";

export type ItemRef = Pick<ChecklistItem, "id" | "checklistId">;

export function toggleItem({ id, checklistId }: ItemRef): Plan {
	return ({ records }) => {
		const item = records.of("items", checklistId).find((each) => each.id === id);
		return item ? { put: { items: [{ ...item, packed: !item.packed }] } } : {};
	};
}

export function resetTicks(listId: string): Plan {
	return ({ records }) => {
		const ticked = records.of("items", listId).filter((item) => item.packed);
		return { put: { items: ticked.map((item) => ({ ...item, packed: false })) } };
	};
}

export type Ticks = { ids: ReadonlySet<string>; perCategory: ReadonlyMap<string, number> };

export function ticksOf(items: readonly ChecklistItem[]): Ticks {
	const ids = new Set<string>();
	const perCategory = new Map<string, number>();
	for (const { id, category, packed } of items) {
		if (!packed) continue;
		ids.add(id);
		perCategory.set(category, (perCategory.get(category) ?? 0) + 1);
	}
	return { ids, perCategory };
}

const SHOWN = ["id", "label", "category", "quantity", "sortOrder"] as const;

export function sameButForTicks(before: readonly ChecklistItem[], after: readonly ChecklistItem[]): boolean {
	const same = (item: ChecklistItem, index: number): boolean =>
		item === after[index] || SHOWN.every((field) => item[field] === after[index]?.[field]);
	return before === after || (before.length === after.length && before.every(same));
}

/** Those of these items that have kept their tick: the same set, if all have. */
export function stillTicked(ids: ReadonlySet<string>, ticks: Ticks): ReadonlySet<string> {
	const kept = [...ids].filter((id) => ticks.ids.has(id));
	return kept.length === ids.size ? ids : new Set(kept);
}
