import { groupBy, times } from "../lists";
import { COLLECTIONS, perCollection, type AnyRecord } from "../records/collections";
import { decodeManifest, decodeRecords, isJpeg, MANIFEST_FILE, photoFile, recordsFile } from "./format";
import { checkLimit } from "./limits";
import type { OnProgress } from "./progress";
import { Refusal } from "./refusal";
import type { Snapshot } from "./snapshot";
import { checkListing, unpack } from "./zip";
import { readDirectory, type ByteSource, type ZipListing } from "./zipDirectory";

export type OpenExport = {
	exportedAt: string;
	snapshot: Snapshot;
	hasPhoto(name: string): boolean;
	/** Resolves to undefined for a photo that is damaged. */
	readPhoto(name: string): Promise<Uint8Array | undefined>;
};

/** The files beside the manifest, however many folders a computer has wrapped around them. */
function exportFiles(directory: Map<string, ZipListing>): Map<string, ZipListing> {
	const manifests = [...directory.keys()].filter((path) => `/${path}`.endsWith(`/${MANIFEST_FILE}`));
	const byDepth = groupBy(manifests, (path) => path.split("/").length);
	const [manifest, rival] = byDepth.get(Math.min(...byDepth.keys())) ?? [];
	if (!manifest || rival) throw new Refusal({ kind: rival ? "several" : "foreign" });
	const folder = manifest.slice(0, -MANIFEST_FILE.length);
	const inside = [...directory].filter(([path]) => path.startsWith(folder));
	return new Map(inside.map(([path, listing]) => [path.slice(folder.length), listing]));
}

/** Reads and checks an export's records, and leaves its photos in the zip. Rejects with a Refusal. */
export async function readExport(source: ByteSource, onProgress: OnProgress): Promise<OpenExport> {
	checkLimit("totalBytes", source.size);
	const files = exportFiles(await readDirectory(source));
	const listingOf = (file: string): ZipListing => {
		const listing = files.get(file);
		if (!listing) throw new Refusal({ kind: "missing", file });
		checkListing(file, listing);
		return listing;
	};
	const sizeOf = (names: string[]): number => names.reduce((sum, file) => sum + listingOf(file).size, 0);
	const read = async (file: string): Promise<Uint8Array> => {
		const bytes = await unpack(source, listingOf(file));
		if (!bytes) throw new Refusal({ kind: "damaged", file });
		return bytes;
	};

	const manifest = decodeManifest(await read(MANIFEST_FILE));
	const parts = COLLECTIONS.flatMap((collection) =>
		times(manifest.parts[collection], (index) => ({
			collection,
			file: recordsFile(collection, index + 1),
		})),
	);
	checkLimit("recordBytes", sizeOf(parts.map(({ file }) => file)));
	checkLimit(
		"photos",
		[...files.keys()].filter((file) => file.startsWith(photoFile("")) && file.endsWith(".jpg")).length,
	);

	const records = perCollection(COLLECTIONS, (): AnyRecord[][] => []);
	for (const [done, { collection, file }] of parts.entries()) {
		await onProgress({ step: "records", done, total: parts.length });
		records[collection].push(decodeRecords(collection, file, await read(file)));
	}
	// Each collection's records have passed its own schema.
	const snapshot = perCollection(COLLECTIONS, (collection) => records[collection].flat()) as unknown as Snapshot;
	checkLimit("photos", snapshot.photos.length);
	const photoFiles = snapshot.photos.map(({ localUri }) => photoFile(localUri));
	checkLimit("totalBytes", sizeOf(photoFiles.filter((file) => files.has(file))));

	return {
		exportedAt: manifest.exportedAt,
		snapshot,
		hasPhoto: (name) => files.has(photoFile(name)),
		async readPhoto(name) {
			const bytes = await unpack(source, listingOf(photoFile(name)));
			return isJpeg(bytes) ? bytes : undefined;
		},
	};
}
