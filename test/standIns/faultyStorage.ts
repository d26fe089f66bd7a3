import type { StorageService } from "../../src/services/storage";
import type { MemoryStorage } from "./memoryStorage";

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

type Faults = {
	failsRead?(key: string): boolean;
	/** "before" rejects with nothing written; "after" rejects although the write went through. */
	failsWrite?(key: string): "before" | "after" | false;
	/** In characters. */
	capacity?: number;
	/** The app dies after this many more writes, and no later call does anything. */
	writesUntilKill?: number;
};

type FaultyStorage = StorageService & { faults: Faults; killed: boolean; read: string[]; written: string[] };

/** One run of the app on a disk that misbehaves as told. */
export function faultyStorage(disk: MemoryStorage, faults: Faults = {}): FaultyStorage {
	const beforeRead = (key: string): void => {
		if (storage.killed || storage.faults.failsRead?.(key)) throw new Error("Read failed");
	};
	const write = async (key: string, perform: () => Promise<void>): Promise<void> => {
		if (storage.faults.writesUntilKill !== undefined && storage.faults.writesUntilKill-- <= 0) storage.killed = true;
		const failure = storage.killed ? "before" : storage.faults.failsWrite?.(key);
		if (failure !== "before") await perform();
		if (failure) throw new Error("Write failed");
	};
	const storage: FaultyStorage = {
		faults,
		killed: false,
		read: [],
		written: [],
		async keys() {
			beforeRead("");
			return disk.keys();
		},
		async get(key) {
			beforeRead(key);
			storage.read.push(key);
			return disk.get(key);
		},
		set: (key, value) =>
			write(key, () => {
				const others = [...disk.values].reduce((sum, [other, text]) => (other === key ? sum : sum + text.length), 0);
				if (others + value.length > (storage.faults.capacity ?? Infinity)) throw new Error("Disk full");
				if (Buffer.byteLength(value) > ANDROID_VALUE_LIMIT) throw new Error("Value too large");
				storage.written.push(key);
				return disk.set(key, value);
			}),
		remove: (key) => write(key, () => disk.remove(key)),
	};
	return storage;
}
