import * as v from "valibot";
import { itemSchema, MAX_CATEGORY, MAX_ITEMS, type ChecklistItem } from "../records/checklist";
import { tidy } from "../text";
import { byCategory } from "./categories";
import type { ItemDraft } from "./forms";
import { linesOf, outlineOf } from "./outline";
import { LONGEST_LINE, readItem } from "./readItem";
import { readLine } from "./readLine";

/** A line that cannot be added, with a rule's message. */
export type Misfit = { number: number; text: string; problem: string };
export type PastedList = { title?: string; items: ItemDraft[]; misfits: Misfit[] };

/** Room for the fullest shared list: a heading over each item, and an underlined title. */
const MAX_LINES = 2 * MAX_ITEMS + 2;
const MAX_CHARACTERS = 2 * MAX_ITEMS * LONGEST_LINE;
const TOO_MANY_LINES = `checklists.errors.tooManyLines:${MAX_ITEMS}`;

/** Reads a list from a notes app or from `writeList`, or refuses all of it with a rule's message. */
export function readList(pasted: string): PastedList | string {
	if (pasted.length > MAX_CHARACTERS) return TOO_MANY_LINES;
	const all = linesOf(pasted, MAX_LINES);
	if (!all) return TOO_MANY_LINES;
	const { title, lines } = outlineOf(all);
	if (lines.filter(({ kind }) => kind !== "heading").length > MAX_ITEMS) return TOO_MANY_LINES;

	const list: PastedList = { title, items: [], misfits: [] };
	let category = "";
	for (const [index, { kind, body, packed = false, number, text }] of lines.entries()) {
		const refuse = (problem: string): unknown =>
			list.misfits.push({ number, text: text.slice(0, LONGEST_LINE), problem });
		if (kind === "heading") {
			category = v.is(itemSchema.entries.category, body) ? body : "";
			if ((lines[index + 1]?.kind ?? "heading") === "heading") refuse("checklists.errors.emptyHeading");
			else if (!category) refuse(`checklists.errors.longHeading:${MAX_CATEGORY}`);
			continue;
		}
		const item = readItem(body);
		if (typeof item === "string") refuse(item);
		else list.items.push({ ...item, category, packed });
	}
	return list;
}

/** A label that would be misread, such as "2 x Rope" or "**Map**", is closed off by its quantity even if that is 1. */
function itemLine({ label, quantity, packed }: ItemDraft): string {
	const name = tidy(label);
	const line = `[${packed ? "x" : " "}] ${name}`;
	const read = quantity === 1 && readItem(readLine(line).body);
	return typeof read === "object" && read.label === name ? line : `${line} (×${quantity})`;
}

function headingLine(category: string): string {
	const { kind, body } = readLine(`${category}:`);
	return kind === "heading" && body === category ? `${category}:` : `“${category}”:`;
}

/** A list as plain text that a person can read, and that `readList` takes back whole. */
export function writeList(name: string, items: readonly ChecklistItem[]): string {
	const paragraphs = byCategory(items).map(([category, members]) =>
		[...(category ? [headingLine(tidy(category))] : []), ...members.map(itemLine)].join("\n"),
	);
	return [`${tidy(name)}\n==========`, ...paragraphs].join("\n\n");
}
