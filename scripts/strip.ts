import sharp from "sharp";

const GAP = 16;

/** Writes pictures side by side in one file. */
export async function writeStrip(pictures: (Buffer | string)[], file: string): Promise<void> {
	let width = GAP;
	let height = 0;
	const layers: sharp.OverlayOptions[] = [];
	for (const input of pictures) {
		const size = await sharp(input).metadata();
		layers.push({ input, left: width, top: GAP });
		width += size.width + GAP;
		height = Math.max(height, size.height + 2 * GAP);
	}
	await sharp({ create: { width, height, channels: 3, background: "#6B7068" } })
		.composite(layers)
		.toFile(file);
}
