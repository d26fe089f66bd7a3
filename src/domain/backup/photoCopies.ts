import { byId } from "../lists";
import type { Photo } from "../records/notebook";
import type { OpenExport } from "./readExport";
import type { Snapshot } from "./snapshot";

/** A photo's name in the export, and the name that it takes in the photo folder. */
export type PhotoCopy = { id: string; from: string; to: string };

export type IncomingPhotos = {
	/** The export's photos that have, or will have, a file on the phone, under that file's name. */
	photos: Photo[];
	copies: PhotoCopy[];
	/** How many have a file on neither side. */
	missing: number;
};

/** Decides which photos to copy out of an export. A copy never takes the name of another photo or file. */
export function incomingPhotos(
	phone: Snapshot,
	stored: readonly string[],
	{ snapshot, hasPhoto }: Pick<OpenExport, "snapshot" | "hasPhoto">,
	newId: () => string,
): IncomingPhotos {
	const known = byId(phone.photos);
	const entries = byId([...phone.entries, ...snapshot.entries]);
	const files = new Set(stored);
	const taken = new Set([...stored, ...phone.photos.map(({ localUri }) => localUri)].map((name) => name.toLowerCase()));
	const result: IncomingPhotos = { photos: [], copies: [], missing: 0 };
	for (const photo of byId(snapshot.photos).values()) {
		const { id, localUri: from } = photo;
		const to = known.get(id)?.localUri ?? (taken.has(from.toLowerCase()) ? `${newId()}.jpg` : from);
		taken.add(to.toLowerCase());
		const needsFile = !files.has(to) && entries.has(photo.entryId);
		if (needsFile && !hasPhoto(from)) {
			result.missing++;
			continue;
		}
		if (needsFile) result.copies.push({ id, from, to });
		result.photos.push({ ...photo, localUri: to });
	}
	return result;
}
