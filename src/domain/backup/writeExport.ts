import { strToU8 } from "fflate";
import { COLLECTIONS, perCollection } from "../records/collections";
import { encodeManifest, encodeRecords, isJpeg, JOURNAL_FILE, MANIFEST_FILE, photoFile, recordsFile } from "./format";
import { journalOf, type JournalWriter } from "./journal";
import { checkLimit } from "./limits";
import type { OnProgress } from "./progress";
import type { Snapshot } from "./snapshot";
import { ZipWriter } from "./zip";

type Job = {
	snapshot: Snapshot;
	now: string;
	readPhoto(name: string): Promise<Uint8Array>;
	journal?: JournalWriter;
	write(bytes: Uint8Array): void;
	onProgress: OnProgress;
};

async function addRecords(zip: ZipWriter, { snapshot, now, onProgress }: Job): Promise<void> {
	const total = COLLECTIONS.reduce((sum, collection) => sum + snapshot[collection].length, 0);
	const parts = perCollection(COLLECTIONS, () => 0);
	let done = 0;
	for (const collection of COLLECTIONS) {
		for (const { bytes, count } of encodeRecords(collection, snapshot[collection])) {
			await onProgress({ step: "records", done, total });
			zip.add(recordsFile(collection, ++parts[collection]), bytes);
			checkLimit("recordBytes", zip.size);
			done += count;
		}
	}
	zip.add(MANIFEST_FILE, encodeManifest(now, parts));
}

/** Resolves to the names of the photos that went in. */
async function addPhotos(zip: ZipWriter, { snapshot, readPhoto, onProgress }: Job): Promise<Set<string>> {
	const names = [...new Set(snapshot.photos.map(({ localUri }) => localUri))];
	const added = new Set<string>();
	for (const [done, name] of names.entries()) {
		await onProgress({ step: "photos", done, total: names.length });
		const bytes = await readPhoto(name).catch(() => undefined);
		if (!isJpeg(bytes)) continue;
		zip.add(photoFile(name), bytes);
		added.add(name);
	}
	return added;
}

async function addJournal(zip: ZipWriter, snapshot: Snapshot, { journal, onProgress }: Job): Promise<void> {
	if (!journal) return;
	const file = zip.begin(JOURNAL_FILE);
	let done = 0;
	for (const html of journal(journalOf(snapshot))) {
		await onProgress({ step: "journal", done: done++, total: snapshot.entries.length });
		file.push(strToU8(html));
	}
	file.push(new Uint8Array(), true);
}

/** Writes the zip, one photo in memory at a time. `written` lacks the photos whose files could not be read. */
export async function writeExport(job: Job): Promise<{ size: number; written: Snapshot }> {
	const { snapshot } = job;
	checkLimit("photos", snapshot.photos.length);
	const zip = new ZipWriter(job.write);
	await addRecords(zip, job);
	const added = await addPhotos(zip, job);
	const written = { ...snapshot, photos: snapshot.photos.filter(({ localUri }) => added.has(localUri)) };
	await addJournal(zip, written, job);
	zip.end();
	return { size: zip.size, written };
}
