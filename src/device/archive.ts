import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { ArchiveService, PickedFile } from "../services/archive";
import { newId } from "./ids";
import { pickerClosed } from "./pickerClosed";

/** Another app may still be reading a shared file after the sheet has closed, so it goes only when the next one comes. */
function emptyFolder(): Directory {
	const folder = new Directory(Paths.cache, "archive");
	if (folder.exists) folder.delete();
	folder.create({ intermediates: true });
	return folder;
}

/** iOS has made a copy already. Android lends the original, through a provider that may not be able to seek in it. */
async function ownCopy(picked: File): Promise<File> {
	if (Platform.OS === "ios") return picked;
	const copy = new File(emptyFolder(), `${newId()}.zip`);
	try {
		await picked.copy(copy);
		return copy;
	} catch (error) {
		if (copy.exists) copy.delete();
		throw error;
	}
}

/** Nothing is copied until the first read, so a file that is too large is refused at once. */
function openPicked(picked: File): PickedFile {
	let copy: Promise<File> | undefined;
	return {
		size: picked.size,
		async read(offset, length) {
			const handle = (await (copy ??= ownCopy(picked))).open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		// What cannot be deleted is in a cache, which the system empties.
		release: () => void copy?.then((file) => file.delete()).catch(() => undefined),
	};
}

export const deviceArchive: ArchiveService = {
	create(name) {
		const file = new File(emptyFolder(), name);
		file.create();
		const handle = file.open(FileMode.WriteOnly);
		return {
			write: (bytes) => handle.writeBytes(bytes),
			close: () => handle.close(),
			share: () => shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" }),
			discard: () => file.delete(),
		};
	},
	async pick() {
		// Mail and chat apps label a zip in many ways, and a filter would grey it out.
		const { result } = await File.pickFileAsync({ mimeTypes: ["*/*"] }).finally(pickerClosed);
		return result ? openPicked(result) : undefined;
	},
};
