import { File, Paths } from "expo-file-system";
import type { PhotoService } from "../../services/photos";
import { encode } from "./encode";
import { deleteCached, deleteCopies, fileOf, isDiskFull, moveIn, storedNames } from "./folder";
import { devicePicker } from "./picker";

const ignore = (): void => undefined;

const makeThumbnail = (name: string): Promise<unknown> => encode(fileOf(name, "full").uri, name, "thumbnail");

export const devicePhotos: PhotoService = {
	...devicePicker,
	uri: (name, copy) => fileOf(name, copy).uri,
	list: async () => storedNames(),
	read: async (name) => fileOf(name, "full").bytes(),
	remove: async (names) => names.forEach(deleteCopies),
	async write(name, bytes) {
		const { uri } = new File(Paths.cache, name);
		try {
			new File(uri).write(bytes);
			await moveIn(new File(uri), name, "full");
		} finally {
			await deleteCached(uri).catch(ignore);
		}
		// The photo is safe, and is shown in the place of a thumbnail that is missing.
		await makeThumbnail(name).catch(ignore);
	},
	async keep(picked, name) {
		try {
			// On a full disk Android's encoder cuts the file short and reports nothing.
			if (isDiskFull()) return "diskFull";
			const size = await encode(picked, name, "full");
			await makeThumbnail(name);
			return size;
		} catch {
			const problem = isDiskFull() ? "diskFull" : "unreadable";
			await devicePhotos.remove([name]).catch(ignore);
			return problem;
		} finally {
			await deleteCached(picked).catch(ignore);
		}
	},
};
