import { groupBy } from "../../lists";
import type { GroceryState } from "../../records/grocery";
import { newestFirst } from "./versions";

/**
 * Leaves one state for each line of a trip's list: the newest tick, with the newest item added by hand. `dropped` holds
 * the other items added by hand, where their amount differs.
 */
export function mergeGrocery(states: readonly GroceryState[]): { grocery: GroceryState[]; dropped: GroceryState[] } {
	const dropped: GroceryState[] = [];
	const join = (newer: GroceryState, older: GroceryState): GroceryState => {
		if (!older.manual) return newer;
		const { manual, manualName, manualQuantity, manualUnit } = older;
		if (!newer.manual) return { ...newer, manual, manualName, manualQuantity, manualUnit };
		if (manualQuantity && (manualQuantity !== newer.manualQuantity || manualUnit !== newer.manualUnit))
			dropped.push(older);
		return newer;
	};
	const lines = groupBy(states, ({ tripId, key }) => `${tripId} ${key}`);
	return { grocery: [...lines.values()].map((rivals) => newestFirst(rivals).reduce(join)), dropped };
}
