import { combine, type Plan } from "../records/change";
import type { EntryValues } from "./form";
import { holds, inOrder, photosChange, type Freed } from "./photos";

/** The id is chosen when the editor opens, so that saving twice makes one entry. */
export function saveEntry(id: string, { place, photos, openedWith, ...fields }: EntryValues): Plan<Freed> {
	return ({ records, now }) => {
		const before = records.get("entries", id);
		const entry = { createdAt: now, ...before, ...fields, id, latitude: place?.latitude, longitude: place?.longitude };
		const stored = inOrder(records.of("photos", id));
		const surviving = photos.filter((photo) => holds(stored, photo) || !openedWith.includes(photo.id));
		const addedMeanwhile = stored.filter((photo) => !holds(photos, photo) && !openedWith.includes(photo.id));
		const change = photosChange(id, stored, [...surviving, ...addedMeanwhile]);
		return { ...combine({ put: { entries: [entry] } }, change), freed: change.freed };
	};
}

/** Removes an entry with its photos. Its trip stays. */
export function deleteEntry(id: string): Plan<Freed> {
	return ({ records }) => {
		const entry = records.get("entries", id);
		const { remove, freed } = photosChange(id, records.of("photos", id), []);
		return { remove: { ...remove, entries: entry ? [entry] : [] }, freed };
	};
}
