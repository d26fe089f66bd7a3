import type { ArchiveService } from "../../src/services/archive";
import { chooseFiles } from "./chooseFiles";

const DOWNLOAD_START_MS = 60_000;

/** A download stands in for the share sheet. */
export const browserArchive: ArchiveService = {
	create(name) {
		const pieces: Blob[] = [];
		return {
			write: (bytes) => void pieces.push(new Blob([bytes.slice()])),
			close() {},
			async share() {
				const href = URL.createObjectURL(new Blob(pieces, { type: "application/zip" }));
				Object.assign(document.createElement("a"), { href, download: name }).click();
				setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
			},
			discard: () => void pieces.splice(0),
		};
	},
	async pick() {
		const [file] = await chooseFiles();
		if (!file) return undefined;
		return {
			size: file.size,
			read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
			release() {},
		};
	},
};
