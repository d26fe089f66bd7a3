import { groupBy } from "../lists";
import type { ItemDraft } from "./forms";
import { nameKey } from "./names";

type Named = Pick<ItemDraft, "label" | "category">;
/** How many items of one label are still unmatched in each category. */
type Stock = Map<string, number>;

function take(stock: Stock, category: string | undefined): boolean {
	const left = category === undefined ? undefined : stock.get(category);
	if (category === undefined || !left) return false;
	if (left > 1) stock.set(category, left - 1);
	else stock.delete(category);
	return true;
}

/**
 * The wanted items that a list lacks. An item is there if the list has its label in the same category, or if either of
 * the two has no category: Ana's socks are not Ben's. Each item on the list answers for one wanted item only.
 */
export function missingFrom<T extends Named>(list: readonly Named[], wanted: readonly T[]): T[] {
	const stocks = new Map<string, Stock>();
	for (const [label, items] of groupBy(list, (item) => nameKey(item.label))) {
		const groups = [...groupBy(items, (item) => nameKey(item.category))];
		stocks.set(label, new Map(groups.map(([category, { length }]) => [category, length])));
	}
	return wanted
		.map((item) => ({ item, stock: stocks.get(nameKey(item.label)) }))
		.filter(({ item, stock }) => !stock || !take(stock, nameKey(item.category)))
		.filter(({ item, stock }) => !stock || !take(stock, item.category ? "" : stock.keys().next().value))
		.map(({ item }) => item);
}
