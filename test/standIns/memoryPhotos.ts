import type { PhotoService, PickProblem } from "../../src/services/photos";

type MemoryPhotos = PhotoService & {
	files: Map<string, Uint8Array>;
	/** What each coming `pick` gives. A picture called "unreadable" or "diskFull" fails in that way when kept. */
	picks: (string[] | PickProblem | Promise<string[]>)[];
	interrupted: string[];
};

export function memoryPhotos(initial: Iterable<[string, Uint8Array]> = []): MemoryPhotos {
	const files = new Map(initial);
	const picks: MemoryPhotos["picks"] = [];
	const interrupted: string[] = [];
	return {
		files,
		picks,
		interrupted,
		pick: async () => picks.shift() ?? [],
		interruptedPick: async () => interrupted.splice(0),
		async keep(picked, name) {
			if (picked === "unreadable" || picked === "diskFull") return picked;
			files.set(name, new TextEncoder().encode(picked));
			return { width: 2048, height: 1536 };
		},
		uri: (name, copy) => `memory://${copy}/${name}`,
		list: async () => [...files.keys()],
		read: async (name) => files.get(name) ?? Promise.reject(new Error(`No photo is called ${name}`)),
		write: async (name, bytes) => void files.set(name, Uint8Array.from(bytes)),
		remove: async (names) => names.forEach((name) => files.delete(name)),
	};
}
