import { parseISO } from "date-fns/parseISO";
import { strToU8 } from "fflate";
import * as v from "valibot";
import { COLLECTIONS, FORMAT, perCollection, SCHEMAS, type AnyRecord, type Collection } from "../records/collections";
import { timestamp, wholeNumber } from "../records/fields";
import { DEFAULT_SETTINGS } from "../records/settings";
import { departureProblem } from "../trips/form";
import { LIMITS } from "./limits";
import { orRefuse, Refusal } from "./refusal";

// The files of an export, as docs/export-format.md describes them.

export const MANIFEST_FILE = "campluna.json";
export const JOURNAL_FILE = "journal.html";
export const recordsFile = (collection: Collection, part: number): string => `records/${collection}-${part}.json`;
export const photoFile = (name: string): string => `photos/${name}`;

/** In characters. Progress is shown, and Cancel is heard, between parts. */
const PART_LENGTH = 250_000;

const PURCHASE = ["premiumOwned", "premiumCheckedAt"] as const;
const preferencesSchema = v.object({
	...v.omit(SCHEMAS.settings, PURCHASE).entries,
	id: v.literal(DEFAULT_SETTINGS.id),
});

const INCOMING: Record<Collection, v.GenericSchema<unknown, AnyRecord>> = {
	...SCHEMAS,
	settings: v.pipe(
		preferencesSchema,
		v.transform((preferences) => ({ ...preferences, premiumOwned: false })),
	),
	trips: v.pipe(
		SCHEMAS.trips,
		v.forward(
			v.check((trip) => !departureProblem(trip)),
			["departureDate"],
		),
	),
};

// The app compares times as text, so one that a script has written with an offset is brought back to UTC.
const inUtc = v.pipe(
	timestamp,
	v.transform((time) => parseISO(time).toJSON()),
	v.string(),
);
const appTime = v.union([v.pipe(v.string(), v.regex(/T[\d:]{8}\.\d{3}Z$/)), inUtc]);
const timesSchema = v.looseObject({ id: v.string(), updatedAt: appTime, createdAt: v.optional(appTime) });

const labelSchema = v.object({ app: v.literal("campluna"), format: v.number() });
const manifestSchema = v.object({
	...labelSchema.entries,
	format: v.literal(FORMAT),
	exportedAt: inUtc,
	parts: v.object(perCollection(COLLECTIONS, () => wholeNumber(1, LIMITS.recordBytes / PART_LENGTH + 1))),
});
type Manifest = v.InferOutput<typeof manifestSchema>;

export function encodeManifest(exportedAt: string, parts: Manifest["parts"]): Uint8Array {
	const manifest: Manifest = { app: "campluna", format: FORMAT, exportedAt, parts };
	return strToU8(`${JSON.stringify(manifest, undefined, "\t")}\n`);
}

/** A collection as JSON arrays with one record to a line, each with its count. An empty collection gives one. */
export function* encodeRecords(
	collection: Collection,
	records: readonly AnyRecord[],
): Generator<{ bytes: Uint8Array; count: number }> {
	let next = 0;
	do {
		const lines: string[] = [];
		for (let length = 0; length < PART_LENGTH && next < records.length; next++) {
			const line = JSON.stringify(
				collection === "settings" ? v.parse(preferencesSchema, records[next]) : records[next],
			);
			lines.push(`\n${line}`);
			length += line.length;
		}
		yield { bytes: strToU8(`[${lines.join(",")}\n]\n`), count: lines.length };
	} while (next < records.length);
}

function decodeJson(file: string, bytes: Uint8Array): unknown {
	const text = orRefuse({ kind: "notText", file }, () => new TextDecoder("utf-8", { fatal: true }).decode(bytes));
	return orRefuse({ kind: "notJson", file }, () => JSON.parse(text));
}

export function decodeManifest(bytes: Uint8Array): Manifest {
	const value = decodeJson(MANIFEST_FILE, bytes);
	if (!v.is(labelSchema, value)) throw new Refusal({ kind: "foreign" });
	if (value.format > FORMAT) throw new Refusal({ kind: "newer" });
	return orRefuse({ kind: "damaged", file: MANIFEST_FILE }, () => v.parse(manifestSchema, value));
}

export function decodeRecords(collection: Collection, file: string, bytes: Uint8Array): AnyRecord[] {
	const values = decodeJson(file, bytes);
	if (!Array.isArray(values)) throw new Refusal({ kind: "damaged", file });
	const schema = v.pipe(INCOMING[collection], v.any(), timesSchema);
	return values.map((value, index) => {
		const result = v.safeParse(schema, value, { abortEarly: true });
		if (result.success) return result.output;
		throw new Refusal({ kind: "invalid", file, record: index + 1, field: v.getDotPath(result.issues[0]) ?? "id" });
	});
}

export function isJpeg(bytes: Uint8Array | undefined): bytes is Uint8Array {
	return bytes?.[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}
