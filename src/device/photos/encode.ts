import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { fitWithin, LONG_EDGES, type PhotoCopy, type Size } from "../../domain/notebook/photoSize";
import { moveIn } from "./folder";

const QUALITY = { full: 0.85, thumbnail: 0.75 };

/** Stores one copy of a picture as a new JPEG, which carries none of the original's metadata. */
export async function encode(sourceUri: string, name: string, copy: PhotoCopy): Promise<Size> {
	const context = ImageManipulator.manipulate(sourceUri);
	let upright: ImageRef | undefined;
	let fitted: ImageRef | undefined;
	try {
		// Loading turns the picture upright, so only then are its width and height known.
		upright = await context.renderAsync();
		fitted = await context.resize(fitWithin(upright, LONG_EDGES[copy])).renderAsync();
		const { uri, width, height } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY[copy] });
		await moveIn(new File(uri), name, copy);
		return { width, height };
	} finally {
		// Ten decoded photos must not wait for the garbage collector together.
		for (const held of [upright, fitted, context]) held?.release();
	}
}
