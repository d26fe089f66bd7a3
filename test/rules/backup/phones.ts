import { demo } from "../../../dev/seeds/demo";
import { exportJournal } from "../../../src/store/backup/export";
import { previewRestore, restore } from "../../../src/store/backup/restore";
import { journalIn } from "../../helpers/exportJournal";
import { everything, launch, newId, run } from "../../helpers/store";
import { memoryArchive, memoryFile } from "../../standIns/memoryArchive";
import { memoryPhotos } from "../../standIns/memoryPhotos";
import { memoryStorage } from "../../standIns/memoryStorage";

export const goOn = async () => {};

/** A picture that holds every signature of the zip format, as a real one can by chance. */
export const jpeg = (name) =>
	Uint8Array.from(Buffer.from(`\xff\xd8\xff${name}PK\x03\x04PK\x07\x08PK\x01\x02PK\x05\x06${name}`, "latin1"));

export async function emptyPhone(storage = memoryStorage()) {
	return { storage, store: await launch(storage), photos: memoryPhotos(), archive: memoryArchive() };
}

/** Commits a plan, and keeps a file for each photo. */
export async function act(phone, plan) {
	const { put, remove } = await run(phone.store, plan);
	for (const { localUri } of remove?.photos ?? []) phone.photos.files.delete(localUri);
	for (const { localUri } of put?.photos ?? []) phone.photos.files.set(localUri, jpeg(localUri));
	return phone;
}

export const demoPhone = async () => act(await emptyPhone(), demo(12));

export async function exportFrom(phone, { tag = "en-US", onProgress = goOn } = {}) {
	const exported = await phone.store.dispatch(exportJournal(phone, journalIn(tag), onProgress));
	return { ...exported, zip: phone.archive.files.get(exported.name) };
}

export const preview = (phone, zip) => phone.store.dispatch(previewRestore(memoryFile(zip), phone.photos, goOn));

export async function restoreInto(phone, zip, watcher = {}) {
	const previewed = await preview(phone, zip);
	const onDamage = () => Promise.reject(new Error("A photo is damaged"));
	return {
		...previewed,
		...(await phone.store.dispatch(
			restore(previewed, { ...phone, newId }, { onProgress: goOn, onDamage, ...watcher }),
		)),
	};
}

/** All that the phone holds after a restart. */
export async function contents({ storage, photos }) {
	return { ...(await everything(await launch(storage))), files: Object.fromEntries(photos.files) };
}
