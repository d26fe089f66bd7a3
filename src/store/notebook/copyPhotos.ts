import type { Picture } from "../../domain/notebook/form";
import type { PhotoService, CopyProblem } from "../../services/photos";
import { beginFileWork, type FileServices } from "./files";

export type Progress = { done: number; total: number };

/** How many pictures were left out, by cause. */
export type LeftOut = Record<CopyProblem | "surplus", number>;

export type CopyTarget = {
	room: number;
	/** Gives a copied photo its owner. Resolves to whether that reached storage. */
	adopt(photo: Picture): Promise<boolean>;
	/** Nothing is left to add to, as when the form was discarded. */
	isGone(): boolean;
};

/** Copies picked pictures into the photo folder one at a time, so that only one is ever decoded. */
export async function copyPhotos(
	services: FileServices & { photos: PhotoService },
	picked: readonly string[],
	{ room, adopt, isGone }: CopyTarget,
	onProgress: (progress: Progress) => void,
): Promise<LeftOut> {
	// Some Android pickers ignore the limit that they are given.
	const fitting = picked.slice(0, room);
	const leftOut = { unreadable: 0, diskFull: 0, surplus: picked.length - fitting.length };
	if (fitting.length === 0) return leftOut;

	const endWork = await beginFileWork(services);
	let tidy = true;
	for (const [done, uri] of fitting.entries()) {
		if (isGone()) break;
		onProgress({ done, total: fitting.length });
		const id = services.newId();
		const localUri = `${id}.jpg`;
		const size = await services.photos.keep(uri, localUri);
		if (typeof size === "string") leftOut[size]++;
		else if (isGone()) await services.photos.remove([localUri]).catch(() => (tidy = false));
		else if (!(await adopt({ id, localUri, ...size }))) tidy = false;
	}
	await endWork(tidy);
	return leftOut;
}
