import { merge, type Merge } from "../../domain/backup/merge";
import { incomingPhotos, type IncomingPhotos, type PhotoCopy } from "../../domain/backup/photoCopies";
import type { OnProgress } from "../../domain/backup/progress";
import { readExport, type OpenExport } from "../../domain/backup/readExport";
import { Refusal } from "../../domain/backup/refusal";
import { countsOf, takeSnapshot, type Counts } from "../../domain/backup/snapshot";
import type { ByteSource } from "../../domain/backup/zipDirectory";
import type { PhotoFiles } from "../../services/photos";
import { commit } from "../commit";
import type { Thunk } from "../createStore";
import { beginFileWork, type FileServices } from "../notebook/files";
import { succeeds } from "../succeeds";
import { wholeSnapshot } from "./wholeSnapshot";

/** What an export holds, and what restoring it would do. */
export type Preview = Pick<Merge, "added" | "remarks" | "orphans"> & {
	source: OpenExport;
	size: number;
	counts: Counts;
	incoming: IncomingPhotos;
	changesAnything: boolean;
};

/** Reads and checks an export. It changes nothing, and rejects with a Refusal. */
export function previewRestore(file: ByteSource, photos: PhotoFiles, onProgress: OnProgress): Thunk<Promise<Preview>> {
	return async (dispatch, _, { newId }) => {
		const source = await readExport(file, onProgress);
		const phone = await dispatch(wholeSnapshot(source.snapshot));
		const incoming = incomingPhotos(phone, await photos.list(), source, newId);
		const { put, remove, added, remarks, orphans } = merge(
			phone,
			{ ...source.snapshot, photos: incoming.photos },
			newId,
		);
		const changesAnything = Object.keys({ ...put, ...remove }).length + incoming.copies.length > 0;
		const counts = countsOf(source.snapshot);
		return { source, size: file.size, counts, incoming, added, remarks, orphans, changesAnything };
	};
}

type Watcher = {
	onProgress: OnProgress;
	/** Called if photos prove to be damaged. Resolves to go on without them, or rejects to stop. */
	onDamage(count: number): Promise<void>;
};

export type Restored = {
	added: Counts;
	/** If false, the records are shown but not stored yet, and the store keeps trying. */
	saved: boolean;
};

/** Copies the photos, then merges the records as one change. If it fails or is cancelled, the copies are taken back. */
export function restore(
	{ source, incoming }: Preview,
	services: FileServices,
	{ onProgress, onDamage }: Watcher,
): Thunk<Promise<Restored>> {
	return async (dispatch) => {
		const { photos } = services;
		const endWork = await beginFileWork(services);
		const written: string[] = [];
		const damaged = new Set<string>();
		const copy = async ({ id, from, to }: PhotoCopy): Promise<void> => {
			const bytes = await source.readPhoto(from);
			if (!bytes) return void damaged.add(id);
			// Noted first, since a write that fails may leave part of a file.
			written.push(to);
			await photos.write(to, bytes);
		};
		try {
			for (const [done, each] of incoming.copies.entries()) {
				await onProgress({ step: "photos", done, total: incoming.copies.length });
				await copy(each);
			}
			if (damaged.size > 0) await onDamage(damaged.size);
			await onProgress({ step: "saving", done: 1, total: 1 });
			const sound = { ...source.snapshot, photos: incoming.photos.filter(({ id }) => !damaged.has(id)) };
			const committed = await dispatch(
				commit(({ records, newId }) => merge(takeSnapshot(records, sound), sound, newId)),
			);
			if (!committed) throw new Refusal({ kind: "unreadable" });
			const saved = await committed.saved;
			await endWork(saved);
			return { added: { ...committed.added, photos: written.length }, saved };
		} catch (error) {
			await endWork(await succeeds(photos.remove(written)));
			throw error;
		}
	};
}
