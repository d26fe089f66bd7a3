import type { Misfit } from "../packing/listText";
import { linesOf, outlineOf } from "../packing/outline";
import { LONGEST_LINE } from "../packing/readItem";
import type { IngredientValues } from "../records/meal";
import { readLine } from "./form";

export type PastedItem = IngredientValues & { ticked?: boolean };
export type PastedFood = { items: PastedItem[]; headings: string[]; misfits: Misfit[]; refusal?: string };

/** Reads a recipe's ingredients or a shopping list. `room` is how many items may be added. */
export function readPastedFood(pasted: string, room: number): PastedFood {
	const refused = { items: [], headings: [], misfits: [], refusal: `meals.errors.tooManyLines:${room}` };
	// A heading over each item, and an underlined title.
	const mostLines = 2 * room + 2;
	const all = pasted.length <= mostLines * LONGEST_LINE && linesOf(pasted, mostLines);
	if (!all) return refused;

	const { title, lines } = outlineOf(all);
	const read: PastedFood = { items: [], headings: title ? [title] : [], misfits: [] };
	for (const { kind, body, packed, number, text } of lines) {
		const item = readLine(body);
		const measured = typeof item !== "string" && item.unit !== "none";
		if (kind === "heading" && !measured) read.headings.push(body);
		else if (typeof item === "string") read.misfits.push({ number, text: text.slice(0, LONGEST_LINE), problem: item });
		else read.items.push({ ...item, ticked: packed });
	}
	return read.items.length + read.misfits.length > room ? refused : read;
}
