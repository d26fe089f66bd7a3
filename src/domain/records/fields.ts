import * as v from "valibot";
import { isDay } from "../calendar";
import { parseCoordinates } from "../coordinates";
import type { Place } from "../place";

// A schema's message is a key under "errors" in the translations, with its limit after a colon.

/** Counts characters as people do for most text: an emoji is one, though JavaScript counts two. */
function fits(text: string, limit: number): boolean {
	return text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
}

export function text(limit: number): v.GenericSchema<string> {
	return v.pipe(
		v.string(),
		v.trim(),
		v.check((value) => fits(value, limit), `tooLong:${limit}`),
	);
}

export function requiredText(limit: number, message = "nameRequired"): v.GenericSchema<string> {
	return v.pipe(text(limit), v.regex(/[^\s\u200b-\u200f\u2060]/, message));
}

/** For a form field whose record leaves it out when it is blank. */
export function blankAsAbsent(schema: v.GenericSchema<string>): v.GenericSchema<string, string | undefined> {
	return v.pipe(
		schema,
		v.transform((value) => value || undefined),
	);
}

/** For a form field whose reader gives a value, or a rule's message. */
export function readWith<T>(read: (typed: string) => T | string): v.GenericSchema<string, T> {
	return v.pipe(
		v.string(),
		v.rawTransform<string, T>(({ dataset, addIssue, NEVER }) => {
			const value = read(dataset.value);
			if (typeof value !== "string") return value;
			addIssue({ message: value });
			return NEVER;
		}),
	);
}

/** The schema's output, or the message of the first rule that the input breaks. */
export function valuesOrMessage<T extends object>(schema: v.GenericSchema<unknown, T>, input: unknown): T | string {
	const result = v.safeParse(schema, input);
	return result.success ? result.output : result.issues[0].message;
}

export function wholeNumber(min: number, max = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
	return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Ids are used as object keys and in file names, so they hold nothing that means more there. */
export const id = v.pipe(
	v.string(),
	v.check((value) => /^[\w-]{1,64}$/.test(value) && !(value in Object.prototype)),
);
export const day = v.pipe(v.string(), v.check(isDay, "dateRequired"));
export const timestamp = v.pipe(v.string(), v.isoTimestamp());
export const RATINGS = [1, 2, 3, 4, 5];
export const rating = wholeNumber(1, RATINGS.length);
export const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** What every record has. `updatedAt` decides which copy wins when an export is restored. */
export const identity = { id, updatedAt: timestamp };

/** A form's coordinates field: blank, or a place. */
export const typedPlace = readWith<Place | undefined>((typed) => (typed.trim() ? parseCoordinates(typed) : undefined));
