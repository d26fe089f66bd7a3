import * as v from "valibot";
import { FORMAT } from "../../domain/records/collections";

export class NewerFormatError extends Error {}

const versioned = v.object({ format: v.number() });
const envelope = v.object({ format: v.literal(FORMAT), records: v.array(v.unknown()) });

/** Wraps records that are already JSON. Each has its own line, so damage to one leaves the others readable. */
export function encode(lines: readonly string[]): string {
	return `{"format":${FORMAT},"records":[\n${lines.join(",\n")}\n]}`;
}

function parseOrNothing(json: string): unknown {
	try {
		return JSON.parse(json);
	} catch {
		return undefined;
	}
}

/** The sound records of a stored value, and whether it held anything else. */
export function decode<T>(text: string, schema: v.GenericSchema<unknown, T>): { records: T[]; damaged: boolean } {
	const value = parseOrNothing(text);
	if (v.is(versioned, value) && value.format > FORMAT) throw new NewerFormatError();
	const whole = v.is(envelope, value);
	const candidates = whole ? value.records : text.split("\n").map((line) => parseOrNothing(line.replace(/,$/, "")));
	const records: T[] = [];
	for (const candidate of candidates) {
		const result = v.safeParse(schema, candidate);
		if (result.success) records.push(result.output);
	}
	return { records, damaged: !whole || records.length < candidates.length };
}
