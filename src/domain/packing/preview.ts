import type { ChecklistItem } from "../records/checklist";
import { sizeProblem } from "./addItems";
import { categorySpeller, listRows, type ListRow } from "./categories";
import type { ItemDraft } from "./forms";
import { readList, type PastedList } from "./listText";
import { missingFrom } from "./missing";

export type PreviewItem = ItemDraft & { alreadyThere: boolean };
type Preview = PastedList & {
	rows: ListRow<PreviewItem>[];
	toAdd: number;
	/** A rule's message. */ refusal?: string;
};

/** What pasting this text into a list would do. */
export function previewOf(text: string, present: readonly ChecklistItem[] = []): Preview {
	const list = readList(text);
	if (typeof list === "string") return { items: [], misfits: [], rows: [], toAdd: 0, refusal: list };
	const missing = new Set(missingFrom(present, list.items));
	const spell = categorySpeller(present);
	const items = list.items.map((item, sortOrder) => ({
		...item,
		id: String(sortOrder),
		category: spell(item.category),
		sortOrder,
		alreadyThere: !missing.has(item),
	}));
	return { ...list, rows: listRows(items), toAdd: missing.size, refusal: sizeProblem(present.length + missing.size) };
}
