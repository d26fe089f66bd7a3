import * as v from "valibot";
import { MAX_LABEL } from "../records/checklist";
import { valuesOrMessage } from "../records/fields";
import { tidy } from "../text";
import { itemFormSchema, type ItemDraft } from "./forms";

/** No line of this length can hold a label that fits, so no pattern needs to be tried on it. */
export const LONGEST_LINE = 3 * MAX_LABEL;

const IN_BRACKETS = /^(.+?) ?\((?:[x×] ?(\d+)|(\d+) ?[x×])\)$/i;
const IN_FRONT = /^(\d+)( ?)(?:x |× ?)(.+)$/i;
const BEHIND = /^(.+?)(?:,| [-–—]| ?:)?(?: x| ?×)( ?)(\d+)$/i;

/** After "2 x", these start a thing ("1 L bottle", "3-season bag"); another number may be the rest of a size. */
const SIZED_THING = /^[\d.,]+(?:-\D| ?(?:[mc]?l|k?g|oz|lbs?|gal|lit(?:re|er|ro)s?) )/i;
const ENDS_IN_NUMBER = /(?:^|[ (])[\d.,]+['"’”′″]?$/i;
const ENDS_IN_LENGTH = /\d ?(?:[cm]?m|ft|feet|in|pi|po|pieds|pies)\.?$/i;
const ENDS_IN_SIZE = /\d[a-z]{0,2}×\d+$/i;

type Parts = { label: string; quantity?: string };

function inBrackets(text: string): Parts | undefined {
	const [, label, after, before] = IN_BRACKETS.exec(text) ?? [];
	return label ? { label, quantity: after ?? before } : undefined;
}

function inFront(text: string): Parts | undefined {
	const [, quantity, gap, label] = IN_FRONT.exec(text) ?? [];
	if (!label) return undefined;
	const hugsCount = !gap && text.endsWith(` ${label}`);
	return !/^\d/.test(label) || hugsCount || SIZED_THING.test(label) ? { label, quantity } : undefined;
}

function behind(text: string): Parts | undefined {
	const [, label, gap, quantity] = BEHIND.exec(text) ?? [];
	if (!label || ENDS_IN_SIZE.test(text) || ENDS_IN_NUMBER.test(label) || (gap && ENDS_IN_LENGTH.test(label)))
		return undefined;
	return { label, quantity };
}

const partsSchema = v.pick(itemFormSchema, ["label", "quantity"]);

/**
 * Reads "4 x Tent peg", "Socks x3" or "Mug (×2)", or gives a rule's message. A number that may be a size, as in
 * "Tarp 10 x 12", stays in the label, where nothing of it is lost.
 */
export function readItem(typed: string): Pick<ItemDraft, "label" | "quantity"> | string {
	const text = tidy(typed);
	const parts = text.length > LONGEST_LINE ? undefined : (inBrackets(text) ?? inFront(text) ?? behind(text));
	return valuesOrMessage(partsSchema, parts ?? { label: text, quantity: "1" });
}
