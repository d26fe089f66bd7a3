import type { ArchiveService, PickedFile } from "../../src/services/archive";

type MemoryArchive = ArchiveService & {
	/** The files that were written and not discarded. */
	files: Map<string, Uint8Array>;
	/** The names handed to the share sheet. */
	shared: string[];
	/** What each coming `pick` gives. */
	picks: PickedFile[];
};

export function memoryFile(bytes: Uint8Array): PickedFile {
	return {
		size: bytes.length,
		read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
		release() {},
	};
}

export function memoryArchive(): MemoryArchive {
	const files = new Map<string, Uint8Array>();
	const shared: string[] = [];
	const picks: PickedFile[] = [];
	return {
		files,
		shared,
		picks,
		create(name) {
			const pieces: Uint8Array[] = [];
			return {
				write: (bytes) => void pieces.push(bytes),
				close: () => void files.set(name, new Uint8Array(Buffer.concat(pieces))),
				share: async () => void shared.push(name),
				discard: () => void files.delete(name),
			};
		},
		pick: async () => picks.shift(),
	};
}
