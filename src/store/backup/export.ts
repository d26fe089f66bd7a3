import type { JournalWriter } from "../../domain/backup/journal";
import type { OnProgress } from "../../domain/backup/progress";
import { countsOf, type Counts } from "../../domain/backup/snapshot";
import { writeExport } from "../../domain/backup/writeExport";
import type { ArchiveService } from "../../services/archive";
import type { PhotoFiles } from "../../services/photos";
import type { Thunk } from "../createStore";
import { selectSettings } from "../selectors";
import { wholeSnapshot } from "./wholeSnapshot";

export type Exported = {
	name: string;
	size: number;
	counts: Counts;
	hasJournal: boolean;
	/** How many photos are not in it, because their files could not be read. */
	missingPhotos: number;
	/** Whether the phone has set damaged data aside, which no export can carry. */
	hasSetAside: boolean;
	share(): Promise<void>;
};

/** Writes the export and leaves it ready to share. If it fails or is cancelled, no file is left. */
export function exportJournal(
	{ archive, photos }: { archive: ArchiveService; photos: PhotoFiles },
	journal: JournalWriter,
	onProgress: OnProgress,
): Thunk<Promise<Exported>> {
	return async (dispatch, getState) => {
		const snapshot = await dispatch(wholeSnapshot());
		await onProgress({ step: "records", done: 0, total: 0 });
		const hasJournal = selectSettings(getState()).premiumOwned;
		const name = `campluna-${getState().today}.zip`;
		const file = archive.create(name);
		try {
			const { size, written } = await writeExport({
				snapshot,
				now: new Date().toISOString(),
				readPhoto: photos.read,
				journal: hasJournal ? journal : undefined,
				write: file.write,
				onProgress,
			}).finally(file.close);
			const missingPhotos = snapshot.photos.length - written.photos.length;
			const { hasSetAside } = getState().storage;
			return { name, size, counts: countsOf(written), hasJournal, missingPhotos, hasSetAside, share: file.share };
		} catch (error) {
			file.discard();
			throw error;
		}
	};
}
