import { byId, groupBy, sortBy } from "../../lists";
import { MAX_PHOTOS, type NotebookEntry, type Photo } from "../../records/notebook";
import { amend, newestOfEach } from "./versions";

/** Joins each entry's photos. Those past the tenth go to a sequel: a new entry for the same site and day. */
export function mergePhotos(
	phone: readonly Photo[],
	incoming: readonly Photo[],
	entries: readonly NotebookEntry[],
	newId: () => string,
): { photos: Photo[]; sequels: NotebookEntry[] } {
	const here = byId(phone);
	const albums = groupBy(newestOfEach(phone, incoming), ({ entryId }) => entryId);
	const sequels: NotebookEntry[] = [];
	const photos = entries.flatMap((entry) => {
		const album = sortBy(albums.get(entry.id) ?? [], ({ sortOrder }) => sortOrder);
		const untouched = album.every((photo) => photo === here.get(photo.id));
		const inOrder = new Set(album.map(({ sortOrder }) => sortOrder)).size === album.length;
		if (album.length <= MAX_PHOTOS && (untouched || inOrder)) return album;
		let entryId = entry.id;
		return sortBy(album, ({ id }) => Number(!here.has(id))).map((photo, index) => {
			if (index > 0 && index % MAX_PHOTOS === 0) {
				entryId = newId();
				sequels.push({ ...entry, id: entryId, tripId: undefined, notes: undefined });
			}
			return amend(photo, { entryId, sortOrder: index % MAX_PHOTOS });
		});
	});
	return { photos, sequels };
}
