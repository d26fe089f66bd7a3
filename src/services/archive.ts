import type { ByteSource } from "../domain/backup/zipDirectory";

/** A file being written outside the camper's data. */
export type OutgoingFile = {
	/** Appends. Throws when the disk is full. */
	write(bytes: Uint8Array): void;
	close(): void;
	/** Hands the closed file to the share sheet, and resolves when that is gone. */
	share(): Promise<void>;
	/** Deletes the closed file. */
	discard(): void;
};

export type PickedFile = ByteSource & {
	/** Frees what reading needed. The camper's own file is never changed. */
	release(): void;
};

export type ArchiveService = {
	create(name: string): OutgoingFile;
	/** Opens the file picker. Resolves to undefined if it is cancelled. */
	pick(): Promise<PickedFile | undefined>;
};
