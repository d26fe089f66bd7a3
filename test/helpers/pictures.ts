import path from "node:path";
import sharp from "sharp";
import { PAPER, type PictureKind } from "../../src/domain/fieldGuide/pictures";

export const drawingOf = (id: string, kind: PictureKind): string =>
	path.join(__dirname, `../../assets/species/${id}.${kind}.svg`);

/** Small and a little blurred, so that compression and the smoothing of edges do not count. */
const pixelsOf = (picture: Buffer | string) =>
	sharp(picture).flatten({ background: PAPER }).resize(120, 90, { fit: "fill" }).blur(1).raw().toBuffer();

/** The greatest difference between two pictures at any one place, from 0 to 255. */
export async function difference(first: Buffer | string, second: Buffer | string): Promise<number> {
	const drawn = await Promise.all([first, second].map((picture) => sharp(picture).png().toBuffer()));
	const [a, b] = await Promise.all(drawn.map(pixelsOf));
	return a!.reduce((most, value, index) => Math.max(most, Math.abs(value - b![index]!)), 0);
}
