import sharp from "sharp";
import type { Camper } from "./camper";

type Upload = { name: string; mimeType: string; buffer: Buffer };

export const BROKEN_PICTURE: Upload = {
	name: "broken.jpg",
	mimeType: "image/jpeg",
	buffer: Buffer.from("not a picture"),
};

/** A plain JPEG. An `orientation` of 6 is a camera's note that it must be turned a quarter to be upright. */
export async function picture(width = 300, height = 200, orientation = 1): Promise<Upload> {
	const image = sharp({ create: { width, height, channels: 3, background: "#3F6B4C" } }).withMetadata({ orientation });
	return { name: `${width}x${height}.jpg`, mimeType: "image/jpeg", buffer: await image.jpeg().toBuffer() };
}

/** Adds pictures to the entry on screen, by the labels of the button and of the source. */
export async function addPictures(app: Camper, files: Upload[], source = "Choose from gallery", add = "Add photo") {
	await app.tap(add);
	await app.chooseFiles(new RegExp(`^${source}`), files);
}

/** The width and height of every picture that the browser holds, full copy then thumbnail, narrowest first. */
export function storedPictures(app: Camper): Promise<number[][]> {
	return app.page.evaluate(async () => {
		const stored = await new Promise<{ full?: Blob; thumbnail: Blob }[]>((resolve) => {
			const opening = indexedDB.open("campluna-photos");
			opening.onsuccess = () => {
				const reading = opening.result.transaction("files").objectStore("files").getAll();
				reading.onsuccess = () => resolve(reading.result);
			};
		});
		const sizes: number[][] = [];
		for (const { full, thumbnail } of stored) {
			if (!full) continue;
			const copies = [await createImageBitmap(full), await createImageBitmap(thumbnail)];
			sizes.push(copies.flatMap(({ width, height }) => [width, height]));
		}
		return sizes.sort((a, b) => a[0]! - b[0]!);
	});
}
