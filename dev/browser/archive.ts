import type { ArchiveService } from "../../src/services/archive";

const DOWNLOAD_START_MS = 60_000;

function chooseFile(): Promise<File | undefined> {
	const input = Object.assign(document.createElement("input"), { type: "file" });
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => resolve(input.files?.[0]);
		input.click();
	});
}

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
		const file = await chooseFile();
		if (!file) return undefined;
		return {
			size: file.size,
			read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
			release() {},
		};
	},
};
