import { Refusal } from "./refusal";

/** They bind both ways, so that every export that is made can be restored. */
export const LIMITS = {
	totalBytes: 32e9,
	/** One photo, or one file of records. */
	fileBytes: 20e6,
	/** All the files of records together. */
	recordBytes: 200e6,
	photos: 30_000,
	/** macOS adds a hidden file for each one that it zips. */
	files: 100_000,
};

export function checkLimit(kind: Exclude<keyof typeof LIMITS, "fileBytes">, amount: number): void {
	if (amount > LIMITS[kind]) throw new Refusal({ kind, limit: LIMITS[kind] });
}

export function checkFileSize(file: string, bytes: number): void {
	if (bytes > LIMITS.fileBytes) throw new Refusal({ kind: "fileBytes", file, limit: LIMITS.fileBytes });
}
