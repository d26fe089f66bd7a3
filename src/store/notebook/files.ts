import type { Freed } from "../../domain/notebook/photos";
import type { Plan } from "../../domain/records/change";
import type { Services } from "../../services";
import type { PhotoFiles } from "../../services/photos";
import { commit } from "../commit";
import type { Thunk } from "../createStore";
import { succeeds } from "../succeeds";

export type FileServices = Pick<Services, "storage" | "newId"> & { photos: PhotoFiles };

/** Records and files cannot change in one step. A key with this prefix says that they may be out of step. */
export const FILE_WORK_PREFIX = "campluna:photo-work:";

const underWay = new WeakMap<FileServices["photos"], number>();

export function isFileWorkUnderWay({ photos }: FileServices): boolean {
	return !!underWay.get(photos);
}

/**
 * Call it before making or freeing photo files, and call what it gives when done. Unless that is told that every file
 * now has an owner or is gone, or if the app is killed first, the next launch sweeps the folder.
 */
export async function beginFileWork({
	storage,
	photos,
	newId,
}: FileServices): Promise<(tidy: boolean) => Promise<void>> {
	const key = FILE_WORK_PREFIX + newId();
	const count = (step: number): unknown => underWay.set(photos, (underWay.get(photos) ?? 0) + step);
	const mark = (): Promise<boolean> => succeeds(storage.set(key, "true"));
	count(1);
	await mark();
	return async (tidy) => {
		await (tidy ? succeeds(storage.remove(key)) : mark());
		count(-1);
	};
}

/** Like `commit`, and deletes the files that the change frees, though only once the change is in storage. */
export function commitWithFiles(
	services: FileServices,
	plan: Plan<Freed>,
): Thunk<Promise<{ saved: Promise<boolean> } | undefined>> {
	return async (dispatch) => {
		const endWork = await beginFileWork(services);
		const committed = await dispatch(commit(plan));
		if (!committed) return void (await endWork(true));
		const saved = committed.saved.then(async (stored) => {
			await endWork(stored && (await succeeds(services.photos.remove(committed.freed))));
			return stored;
		});
		return { saved };
	};
}

/** Deletes files that no record ever named. `disown` first takes them out of the draft, and says whether it could. */
export async function dropUnsaved(
	services: FileServices,
	names: readonly string[],
	disown: () => Promise<boolean>,
): Promise<void> {
	const endWork = await beginFileWork(services);
	await endWork((await disown()) && (await succeeds(services.photos.remove(names))));
}
