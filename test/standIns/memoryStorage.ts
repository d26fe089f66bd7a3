import type { StorageService } from "../../src/services/storage";

export type MemoryStorage = StorageService & { values: Map<string, string> };

export function memoryStorage(initial: Iterable<[string, string]> = []): MemoryStorage {
	const values = new Map(initial);
	return {
		values,
		keys: async () => [...values.keys()],
		get: async (key) => values.get(key) ?? null,
		set: async (key, value) => void values.set(key, value),
		remove: async (key) => void values.delete(key),
	};
}
