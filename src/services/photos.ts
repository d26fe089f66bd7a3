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

export type PhotoService = object;
