import type { PhotoCopy, Size } from "../domain/notebook/photoSize";

/** The notebook's photo folder. A name is a bare file name, such as a photo's `localUri`. */
export type PhotoFiles = {
	/** The names of the photos that are stored. */
	list(): Promise<string[]>;
	read(name: string): Promise<Uint8Array>;
	/** Stores a JPEG byte for byte, and makes its thumbnail. */
	write(name: string, bytes: Uint8Array): Promise<void>;
	/** Deletes photos with their thumbnails. A name that is not there is passed over. */
	remove(names: readonly string[]): Promise<void>;
};

export type PhotoSource = "camera" | "gallery";

export type CopyProblem = "unreadable" | "diskFull";
export type PickProblem = CopyProblem | "denied" | "unavailable";

export type PhotoService = PhotoFiles & {
	/** Opens the camera or the gallery. Resolves to temporary addresses, none if cancelled. Never rejects. */
	pick(source: PhotoSource, limit: number): Promise<string[] | PickProblem>;
	/** What `pick` would have given, had Android not killed the app behind the picker. It is given once. */
	interruptedPick(): Promise<string[] | PickProblem>;
	/** Stores a picked picture as an upright JPEG with a thumbnail, or stores nothing. Never rejects. */
	keep(picked: string, name: string): Promise<Size | CopyProblem>;
	/** An address for an Image. It holds for this launch only, so it is never stored. */
	uri(name: string, copy: PhotoCopy): string;
};
