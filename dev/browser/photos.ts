import * as idb from "idb-keyval";
import { deviceStorage } from "../../src/device/storage";
import { fitWithin, LONG_EDGES, type PhotoCopy } from "../../src/domain/notebook/photoSize";
import type { PhotoService, PhotoSource } from "../../src/services/photos";
import { pageKey } from "../../src/store/persistence/keys";
import { SAMPLE_SIZE } from "../seeds/sample";
import { chooseFiles } from "./chooseFiles";
import { paintLandscape } from "./paintLandscape";

/** A sample is the same picture each time that it is painted, so only its name is kept, and whether it was deleted. */
type Stored = Record<PhotoCopy, Blob> | "sample" | "deleted";

async function choosePictures(source: PhotoSource): Promise<string[]> {
	const files = await chooseFiles({
		accept: "image/*",
		...(source === "camera" ? { capture: "environment" } : { multiple: "" }),
	});
	return files.map((file) => URL.createObjectURL(file));
}

function encode(picture: ImageBitmap, copy: PhotoCopy): Promise<Blob> {
	const { width, height } = fitWithin(picture, LONG_EDGES[copy]);
	const pen = new OffscreenCanvas(width, height).getContext("2d")!;
	pen.imageSmoothingQuality = "high";
	pen.drawImage(picture, 0, 0, width, height);
	return pen.canvas.convertToBlob({ type: "image/jpeg", quality: 0.85 });
}

/** Keeps pictures in IndexedDB. `camera=denied`, `gallery=denied` and `disk=full` script its failures. */
export async function browserPhotos(query: URLSearchParams): Promise<PhotoService> {
	const database = idb.createStore("campluna-photos", "files");
	const samples = (await deviceStorage.get(pageKey("photos", 1)))?.match(/sample-[\d-]+\.jpg/g) ?? [];
	const files = new Map<string, Stored>([
		...samples.map((name) => [name, "sample"] as const),
		...(await idb.entries<string, Stored>(database)),
	]);
	const addresses = new Map<string, Partial<Record<PhotoCopy, string>>>();

	const store = async (name: string, stored: Stored): Promise<void> => {
		const forget = stored === "deleted" && !name.startsWith("sample-");
		await (forget ? idb.del(name, database) : idb.set(name, stored, database));
		files.set(name, stored);
		Object.values(addresses.get(name) ?? {}).forEach(URL.revokeObjectURL);
		addresses.delete(name);
	};

	const uri: PhotoService["uri"] = (name, copy) => {
		const stored = files.get(name) ?? "deleted";
		if (stored === "deleted") return "data:,";
		const known = addresses.get(name) ?? {};
		addresses.set(name, known);
		return (known[copy] ??=
			stored === "sample"
				? paintLandscape(name, fitWithin(SAMPLE_SIZE, LONG_EDGES[copy]))
				: URL.createObjectURL(stored[copy]));
	};

	return {
		uri,
		pick: async (source) => (query.get(source) === "denied" ? "denied" : choosePictures(source)),
		interruptedPick: async () => [],
		async keep(picked, name) {
			try {
				const picture = await createImageBitmap(await (await fetch(picked)).blob());
				if (query.get("disk") === "full") return "diskFull";
				await store(name, { full: await encode(picture, "full"), thumbnail: await encode(picture, "thumbnail") });
				return fitWithin(picture, LONG_EDGES.full);
			} catch (error) {
				return error instanceof Error && error.name === "QuotaExceededError" ? "diskFull" : "unreadable";
			} finally {
				URL.revokeObjectURL(picked);
			}
		},
		list: async () => [...files].flatMap(([name, stored]) => (stored === "deleted" ? [] : name)),
		async read(name) {
			const stored = files.get(name) ?? "deleted";
			if (stored === "deleted") throw new Error(`No photo is called ${name}`);
			const file = stored === "sample" ? await fetch(uri(name, "full")) : stored.full;
			return new Uint8Array(await file.arrayBuffer());
		},
		async write(name, bytes) {
			const full = new Blob([bytes.slice()], { type: "image/jpeg" });
			const picture = await createImageBitmap(full).catch(() => undefined);
			await store(name, { full, thumbnail: picture ? await encode(picture, "thumbnail") : full });
			picture?.close();
		},
		async remove(names) {
			for (const name of names) await store(name, "deleted");
		},
	};
}
