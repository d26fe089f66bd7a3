import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { loadPictures, loadSpecies } from "../../../src/content/fieldGuide";
import { PICTURE_KINDS, PICTURE_SIZE, withIdPrefix } from "../../../src/domain/fieldGuide/pictures";
import { difference, drawingOf } from "../../helpers/pictures";

const all = loadSpecies();
const inRoot = (...parts) => path.join(__dirname, "../../..", ...parts);
const found = (svg, pattern) => [...svg.matchAll(pattern)].map((match) => match[1]);

/** What react-native-svg draws alike on Android, iOS and the web. */
const ELEMENTS = "svg defs g use path circle ellipse rect line linearGradient radialGradient stop clipPath".split(" ");
const ATTRIBUTES = [
	"xmlns viewBox id href d transform clip-path x y x1 y1 x2 y2 cx cy r rx ry width height opacity fill fill-opacity",
	"stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin stroke-dasharray",
	"gradientUnits offset stop-color stop-opacity",
].flatMap((line) => line.split(" "));

test("no picture is left over, and all ship in at most 1.1 MB", () => {
	const shipped = ["assets/thumbnails", "src/content/fieldGuide/pictures"].flatMap((folder) =>
		readdirSync(inRoot(folder)).map((name) => statSync(inRoot(folder, name)).size),
	);
	expect(readdirSync(inRoot("assets/species"))).toHaveLength(all.length * 2);
	expect(shipped).toHaveLength(all.length * 2 + 1);
	expect(shipped.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_100_000);
});

describe.each(all)("$id", (species) => {
	test("ships its drawings as they are now (else run scripts/plates.ts)", async () => {
		for (const kind of PICTURE_KINDS) {
			const source = readFileSync(drawingOf(species.id, kind), "utf8").trim();
			expect(loadPictures(species)[kind].replaceAll("'", '"') === source).toBe(true);
		}
		const thumbnail = inRoot(`assets/thumbnails/${species.id}.webp`);
		expect(await difference(thumbnail, drawingOf(species.id, "plate"))).toBeLessThan(25);
	});

	test.each(PICTURE_KINDS)("has a %s picture that a phone can draw", (kind) => {
		const svg = withIdPrefix(loadPictures(species)[kind], "own-");
		expect(svg).toContain(`viewBox='0 0 ${PICTURE_SIZE.width} ${PICTURE_SIZE.height}'`);
		// Hermes stores a string at two bytes a character if any is not ASCII.
		expect(found(svg, /([^\n -~])/g)).toEqual([]);
		expect(found(svg, /<([^\s/>]+)/g).filter((name) => !ELEMENTS.includes(name))).toEqual([]);
		expect(found(svg, /\s([\w:-]+)=/g).filter((name) => !ATTRIBUTES.includes(name))).toEqual([]);
		// Android gives each translucent group a bitmap as large as the picture, and clips a `use` in the wrong place.
		expect(found(svg, /(<g[^>]* opacity=|<use[^>]* clip-path=)/g)).toEqual([]);

		const ids = found(svg, /\sid='([^']+)/g);
		expect(ids.filter((id, index) => !id.startsWith("own-") || ids.indexOf(id) !== index)).toEqual([]);
		expect(found(svg, /(?:href='|url\()#([^')]+)/g).filter((id) => !ids.includes(id))).toEqual([]);
	});

	test("has pointers that end on the drawing, and numbers that stand apart inside the plate", async () => {
		const { width, height } = PICTURE_SIZE;
		const alpha = await sharp(drawingOf(species.id, "plate")).extractChannel("alpha").raw().toBuffer();
		const near = [-4, -2, 0, 2, 4];
		const inked = ([x, y]) => near.some((dx) => near.some((dy) => alpha[(y + dy) * width + x + dx] > 60));
		expect(species.features.map(({ at }) => at).filter((at) => !inked(at))).toEqual([]);
		species.features.forEach(({ badge: [x, y] }, index) => {
			expect(Math.min(x, y, width - x, height - y)).toBeGreaterThanOrEqual(36);
			for (const { badge } of species.features.slice(0, index)) {
				expect(Math.hypot(badge[0] - x, badge[1] - y)).toBeGreaterThanOrEqual(70);
			}
		});
	});
});
