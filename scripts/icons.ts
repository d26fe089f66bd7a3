import { readFileSync } from "node:fs";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

const BRAND = path.join(__dirname, "../assets/brand");
const MARK_SIZE = 1024;
/** An adaptive icon is 108 dp wide, and only a central circle of 66 dp is sure to show. This fits the emblem in it. */
const ADAPTIVE_FRAME = 1620;

const mark = readFileSync(path.join(BRAND, "mark.svg"), "utf8");
const definitions = mark.slice(mark.indexOf("<defs>"), mark.indexOf("</defs>") + "</defs>".length);

type Layer = "scene" | "emblem" | "ring" | "silhouette";
type Drawing = { pixels?: number; frame?: number; cornerRadius?: number };

/** `frame` is the width shown around the mark's centre; it and `cornerRadius` are in the mark's units. */
function draw(layers: Layer[], { pixels = 1024, frame = MARK_SIZE, cornerRadius = 0 }: Drawing = {}): Sharp {
	const edge = (MARK_SIZE - frame) / 2;
	const svg = `
		<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${edge} ${edge} ${frame} ${frame}">
			${definitions}
			<clipPath id="frame"><rect x="${edge}" y="${edge}" width="${frame}" height="${frame}" rx="${cornerRadius}"/></clipPath>
			<g clip-path="url(#frame)">${layers.map((layer) => `<use href="#${layer}"/>`).join("")}</g>
		</svg>`;
	return sharp(Buffer.from(svg.trim()));
}

const pictures = {
	// The App Store refuses an icon with an alpha channel.
	"icon.png": draw(["scene", "emblem"]).removeAlpha(),
	"adaptive-background.png": draw(["scene"], { frame: ADAPTIVE_FRAME }).removeAlpha(),
	"adaptive-foreground.png": draw(["emblem"], { frame: ADAPTIVE_FRAME }),
	"adaptive-monochrome.png": draw(["silhouette"], { frame: ADAPTIVE_FRAME }),
	"splash.png": draw(["scene", "emblem", "ring"], { frame: 1100, cornerRadius: 550 }),
	"favicon.png": draw(["scene", "emblem"], { pixels: 96, frame: 920, cornerRadius: 200 }),
};

async function main(): Promise<void> {
	for (const [name, picture] of Object.entries(pictures)) {
		const { width, size } = await picture.png({ compressionLevel: 9 }).toFile(path.join(BRAND, name));
		console.log(`assets/brand/${name}: ${width} px, ${Math.round(size / 1000)} kB`);
	}
}

void main();
