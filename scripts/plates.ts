// Turns the drawings in assets/species into what ships: their SVG as JSON, thumbnails, and the table that loads both.
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { PAPER, PICTURE_KINDS } from "../src/domain/fieldGuide/pictures";

const SOURCES = path.join(__dirname, "../assets/species");
const THUMBNAILS = path.join(__dirname, "../assets/thumbnails");
const PICTURES = path.join(__dirname, "../src/content/fieldGuide/pictures");
/** A row shows it 96 points wide. */
const THUMBNAIL_PIXELS = 288;

const source = (id: string, kind: string) => readFileSync(path.join(SOURCES, `${id}.${kind}.svg`));

function writePictures(id: string): void {
	// Single quotes need no escape in JSON.
	const pictures = PICTURE_KINDS.map((kind) => [kind, source(id, kind).toString().trim().replaceAll('"', "'")]);
	writeFileSync(path.join(PICTURES, `${id}.generated.json`), `${JSON.stringify(Object.fromEntries(pictures))}\n`);
}

async function writeThumbnail(id: string): Promise<void> {
	// Drawn at full size and then reduced, which keeps fine lines crisp.
	const drawn = await sharp(source(id, "plate")).flatten({ background: PAPER }).png().toBuffer();
	await sharp(drawn)
		.resize(THUMBNAIL_PIXELS)
		.webp({ quality: 72, effort: 6, smartSubsample: true })
		.toFile(path.join(THUMBNAILS, `${id}.webp`));
}

/** Metro bundles only the files that are named in full. */
function writeTable(ids: string[]): void {
	const rows = ids.map(
		(id) => `
	"${id}": {
		thumbnail: () => require("../../../../assets/thumbnails/${id}.webp"),
		pictures: () => require("./${id}.generated.json"),
	},`,
	);
	const table = `// Written by scripts/plates.ts.
import type { Pictures } from "../../../domain/fieldGuide/pictures";

export const FILES: Record<string, { thumbnail(): number; pictures(): Pictures }> = {${rows.join("")}
};
`;
	writeFileSync(path.join(PICTURES, "files.generated.ts"), table);
}

async function main(): Promise<void> {
	const ids = readdirSync(SOURCES)
		.filter((name) => name.endsWith(".plate.svg"))
		.map((name) => path.basename(name, ".plate.svg"))
		.sort();
	for (const folder of [THUMBNAILS, PICTURES]) {
		rmSync(folder, { recursive: true, force: true });
		mkdirSync(folder);
	}
	for (const id of ids) {
		writePictures(id);
		await writeThumbnail(id);
	}
	writeTable(ids);
	console.log(`Wrote the pictures and thumbnails of ${ids.length} species.`);
}

void main();
