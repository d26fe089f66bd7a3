import { weakMapMemoize } from "@reduxjs/toolkit";
import { ticksOf, type Ticks } from "../../../domain/packing/ticks";
import type { ChecklistItem } from "../../../domain/records/checklist";
import type { RootState } from "../../../store/createStore";
import { selectGroup } from "../../../store/selectors";

const UNREAD: readonly ChecklistItem[] = [];
const countTicks = weakMapMemoize(ticksOf);

export function selectItems(state: RootState, listId: string | undefined): readonly ChecklistItem[] {
	return selectGroup(state, "items", listId) ?? UNREAD;
}

/** Counted once for each change, however many rows and headings ask. */
export function selectTicks(state: RootState, listId: string): Ticks {
	return countTicks(selectItems(state, listId));
}
