// npx tsx scripts/stars.ts <xplanet's BSC> <d3-celestial's constellations.lines.json>: see docs/star-map.md.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { sortBy, times } from "../src/domain/lists";
import type { Vector } from "../src/domain/sky";
import { DEGREE } from "../src/domain/sky/angles";
import { addScaled, dot, equatorial, middleOf, separation, unit } from "../src/domain/sky/vectors";
import { FAINTEST, type StarTable } from "../src/domain/starMap/starData";

const OUTPUT = path.join(__dirname, "../src/content/stars/stars.generated.json");

/** T Coronae Borealis is listed at its outburst of 1866, magnitude 2. It is normally far too faint to see. */
const NOVA = 5958;
const SAME_STAR = Math.cos(0.03 * DEGREE);
const NAME_ROOM = 4 * DEGREE;
/** The degrees of room that a name must gain for each degree that it strays from its figure's middle. */
const STRAY_COST = 0.3;

/** Declination, hours of right ascension, magnitude, "Flamsteed Bayer component constellation", HR number. */
const ROW = /^\s*(\S+)\s+(\S+)\s+(\S+) "(.{3})(.{3})(.)(.{3})"\s+(\d+)/gm;

type Lines = { features: { id: string; geometry: { coordinates: [number, number][][] } }[] };

function readStars(file: string) {
	const stars = [...readFileSync(file, "utf8").matchAll(ROW)].map((row) => {
		const [, dec, hours, magnitude, flamsteed, bayer, component, constellation, hr] = row.map((cell) => cell.trim());
		const ra = Number(hours) * 15;
		return {
			hr: Number(hr),
			ra,
			dec: Number(dec),
			magnitude: Number(magnitude),
			designation: `${bayer ? bayer + component : flamsteed} ${constellation}`.trim(),
			direction: equatorial(ra, Number(dec)),
		};
	});
	if (stars.length === 0) throw new Error(`${file} is not xplanet's Bright Star Catalogue.`);
	return stars.filter(({ hr }) => hr !== NOVA).sort((a, b) => a.magnitude - b.magnitude || a.hr - b.hr);
}

/** A stroke's corners, and points along the lines between them. */
function trace(corners: Vector[]): Vector[] {
	const step = (from: Vector, to: Vector, share: number) => unit(addScaled(addScaled(from, from, -share), to, share));
	return corners.slice(1).flatMap((to, index) => times(13, (n) => step(corners[index]!, to, n / 12)));
}

/** The spot near a figure's middle that best keeps its name clear of what is drawn. */
function nameSpot(middle: Vector, drawn: Vector[]): [number, number] {
	const near = drawn.filter((point) => separation(point, middle) < 25 * DEGREE);
	const shifts = times(21, (index) => (index - 10) * DEGREE);
	const spots = shifts.flatMap((x) => shifts.flatMap((y) => shifts.map((z) => unit(addScaled(middle, [x, y, z], 1)))));
	const room = (spot: Vector) => Math.min(NAME_ROOM, ...near.map((point) => separation(point, spot)));
	const [x, y, z] = sortBy(spots, (spot) => STRAY_COST * separation(spot, middle) - room(spot))[0]!;
	return [Math.round((Math.atan2(y, x) / DEGREE) * 1000), Math.round((Math.asin(z) / DEGREE) * 1000)];
}

function makeTable(starsFile: string, linesFile: string): StarTable {
	const stars = readStars(starsFile);
	const starAt = ([ra, dec]: [number, number]): number => {
		const corner = equatorial(ra, dec);
		const star = stars.find(({ direction }) => dot(direction, corner) > SAME_STAR);
		if (!star) throw new Error(`A line ends at ${ra}°, ${dec}°, where the catalogue has no star.`);
		return star.hr;
	};

	const figures: StarTable["figures"] = {};
	const { features }: Lines = JSON.parse(readFileSync(linesFile, "utf8"));
	// Serpens comes in two parts.
	for (const { id, geometry } of features)
		(figures[id] ??= []).push(...geometry.coordinates.map((line) => line.map(starAt)));

	const joined = new Set(Object.values(figures).flat(2));
	const kept = stars.filter(({ hr, magnitude }) => magnitude <= FAINTEST || joined.has(hr));
	const directionOf = (number: number): Vector => kept.find(({ hr }) => hr === number)!.direction;
	const drawn = [
		...Object.values(figures).flatMap((strokes) => strokes.flatMap((stroke) => trace(stroke.map(directionOf)))),
		...kept.filter(({ magnitude }) => magnitude < 4).map(({ direction }) => direction),
	];
	const spotOf = (strokes: number[][]) => nameSpot(middleOf([...new Set(strokes.flat())].map(directionOf)), drawn);
	return {
		hr: kept.map(({ hr }) => hr),
		ra: kept.map(({ ra }) => Math.round(ra * 1000)),
		dec: kept.map(({ dec }) => Math.round(dec * 1000)),
		magnitude: kept.map(({ magnitude }) => Math.round(magnitude * 100)),
		designation: kept.map(({ designation }) => designation),
		figures,
		nameSpots: Object.fromEntries(Object.entries(figures).map(([id, strokes]) => [id, spotOf(strokes)])),
	};
}

const [starsFile, linesFile] = process.argv.slice(2);
if (starsFile && linesFile) {
	const table = makeTable(starsFile, linesFile);
	writeFileSync(OUTPUT, `${JSON.stringify(table)}\n`);
	console.log(`${table.hr.length} stars and ${Object.keys(table.figures).length} constellations`);
} else {
	console.error("Usage: npx tsx scripts/stars.ts <BSC> <constellations.lines.json>");
	process.exitCode = 1;
}
