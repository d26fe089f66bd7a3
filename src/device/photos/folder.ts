import { Directory, File, Paths } from "expo-file-system";
import { excludeFromBackup } from "../../../modules/backup-exclusion";
import type { PhotoCopy } from "../../domain/notebook/photoSize";

/** Room for a photo on its way in, and for the entry's text after it. */
const SPARE_BYTES = 20 * 1024 * 1024;

function folderOf(copy: PhotoCopy): Directory {
	const photos = new Directory(Paths.document, "photos");
	return copy === "full" ? photos : new Directory(photos, "thumbnails");
}

export function fileOf(name: string, copy: PhotoCopy): File {
	return new File(folderOf(copy), name);
}

export function storedNames(): string[] {
	const folder = folderOf("full");
	return folder.exists ? folder.list().flatMap((item) => (item instanceof File ? item.name : [])) : [];
}

/** Files are finished in the cache and then moved, so that a kill leaves no half of a photo in the folder. */
export async function moveIn(finished: File, name: string, copy: PhotoCopy): Promise<void> {
	folderOf(copy).create({ intermediates: true, idempotent: true });
	excludeFromBackup(folderOf("full").uri);
	await finished.move(fileOf(name, copy), { overwrite: true });
}

export function deleteCopies(name: string): void {
	for (const file of [fileOf(name, "thumbnail"), fileOf(name, "full")]) if (file.exists) file.delete();
}

/** Deletes a temporary file. One outside the app's cache is the camper's own, and is left alone. */
export async function deleteCached(uri: string): Promise<void> {
	const file = new File(uri);
	if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export function isDiskFull(): boolean {
	return Paths.availableDiskSpace < SPARE_BYTES;
}
