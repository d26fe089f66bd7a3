/** JSON text by key. A single `set` is all or nothing; nothing more is promised. Any call may reject. */
export type StorageService = {
	keys(): Promise<readonly string[]>;
	/** Resolves to null only when the key does not exist. */
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	remove(key: string): Promise<void>;
};
