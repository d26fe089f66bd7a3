import { sameButForTicks } from "../../../domain/packing/ticks";
import type { ChecklistItem } from "../../../domain/records/checklist";
import { useAppSelector } from "../../../store/hooks";
import { selectItems } from "./selectors";

export type SteadyItem = Omit<ChecklistItem, "packed" | "updatedAt">;

/** A list's items without their ticks. A tick leaves this array as it is, so nothing is sorted or laid out again. */
export function useSteadyItems(listId: string | undefined): readonly SteadyItem[] {
	return useAppSelector((state) => selectItems(state, listId), sameButForTicks);
}
