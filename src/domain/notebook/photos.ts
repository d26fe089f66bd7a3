import { sortBy } from "../lists";
import type { Change, Plan } from "../records/change";
import { MAX_PHOTOS, type Photo } from "../records/notebook";
import type { Picture } from "./form";

/** The files that no record names once a change is stored. */
export type Freed = { freed: string[] };

/** The cover comes first. */
export function inOrder(photos: readonly Photo[]): Photo[] {
	// Photos merged from an export can share a place.
	const byId = sortBy(photos, ({ id }) => id);
	return sortBy(byId, ({ sortOrder }) => sortOrder);
}

export function withCover<T extends Picture>(photos: readonly T[], photoId: string): T[] {
	return [...photos.filter(({ id }) => id === photoId), ...without(photos, photoId)];
}

export function without<T extends Picture>(photos: readonly T[], photoId: string): T[] {
	return photos.filter(({ id }) => id !== photoId);
}

export function holds(photos: readonly Picture[], photo: Picture): boolean {
	return photos.some(({ id }) => id === photo.id);
}

export function roomLeft(photos: readonly Picture[]): number {
	return Math.max(0, MAX_PHOTOS - photos.length);
}

/** Turns an entry's stored photos into the wanted ones, in that order. New ones that do not fit are left out. */
export function photosChange(entryId: string, stored: readonly Photo[], wanted: readonly Picture[]): Change & Freed {
	const staying = stored.filter((photo) => holds(wanted, photo));
	const removed = stored.filter((photo) => !holds(wanted, photo));
	const surplus = wanted.filter((photo) => !holds(stored, photo)).slice(roomLeft(staying));
	const moved = wanted
		.filter((photo) => !holds(surplus, photo))
		.map((photo, sortOrder) => ({ ...photo, entryId, sortOrder }))
		.filter((photo) => !stored.some(({ id, sortOrder }) => id === photo.id && sortOrder === photo.sortOrder));
	const freed = [...removed, ...surplus].map(({ localUri }) => localUri);
	return { put: { photos: moved }, remove: { photos: removed }, freed };
}

/** Changes the photos of a saved entry. */
export function editPhotos(entryId: string, edit: (photos: Picture[]) => Picture[]): Plan<Freed> {
	return ({ records }) => {
		if (!records.get("entries", entryId)) return { freed: edit([]).map(({ localUri }) => localUri) };
		const stored = inOrder(records.of("photos", entryId));
		return photosChange(entryId, stored, edit(stored));
	};
}
