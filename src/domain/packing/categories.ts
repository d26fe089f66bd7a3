import { groupBy, sortBy } from "../lists";
import type { ChecklistItem } from "../records/checklist";
import { nameKey } from "./names";

type Filed = Pick<ChecklistItem, "category" | "sortOrder">;

/** Items as a list shows them: those with no category first, then each category in the order that it was begun. */
export function byCategory<T extends Filed>(items: readonly T[]): [category: string, items: T[]][] {
	const inOrder = sortBy(items, (item) => item.sortOrder);
	return sortBy([...groupBy(inOrder, (item) => item.category)], ([category, [first]]) =>
		category && first ? first.sortOrder : -1,
	);
}

export function categoriesOf(items: readonly Filed[]): string[] {
	return byCategory(items).flatMap(([category]) => category || []);
}

/** Gives each category the spelling that it first had, so that "kitchen" joins "Kitchen". */
export function categorySpeller(items: readonly Filed[]): (category: string) => string {
	const spellings = new Map<string, string>();
	const spell = (category: string): string => {
		const key = nameKey(category);
		const spelling = spellings.get(key) ?? category;
		spellings.set(key, spelling);
		return spelling;
	};
	new Set(items.map((item) => item.category)).forEach(spell);
	return spell;
}

export type ListRow<T> = { key: string; item: T } | { key: string; category: string; total: number };

/** Headings and items in one run. A list with no categories needs no heading, and nor does a category out of sight. */
export function listRows<T extends Filed & { id: string }>(
	items: readonly T[],
	hidden?: ReadonlySet<string>,
): ListRow<T>[] {
	const groups = byCategory(items);
	return groups.flatMap(([category, members]) => {
		const rows: ListRow<T>[] = members.filter(({ id }) => !hidden?.has(id)).map((item) => ({ key: item.id, item }));
		const headed = rows.length > 0 && (category !== "" || groups.length > 1);
		return headed ? [{ key: `:${category}`, category, total: members.length }, ...rows] : rows;
	});
}
