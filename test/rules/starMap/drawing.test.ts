import fc from "fast-check";
import { LANGUAGES } from "../../../src/domain/language";
import { drawFrame } from "../../../src/domain/starMap/drawing/frame";
import { guideTo } from "../../../src/domain/starMap/guide";
import { distance, isOnMap, lensOf, overlap, project, turnLens, unproject } from "../../../src/domain/starMap/lens";
import { pick } from "../../../src/domain/starMap/pick";
import { objectsOf } from "../../../src/domain/starMap/skyNow";
import { isSweeping } from "../../../src/domain/starMap/slide";
import {
	CAMP,
	chart,
	facing,
	lookingAt,
	named,
	PHONE,
	pointsOf,
	sizes,
	skyOn,
	spotOf,
	views,
	WINTER,
} from "./fixtures";

const WINTER_CHART = chart(WINTER);
const edges = (corners) => corners.map((corner, index) => [corners.at(index - 1), corner]);

/** By SVG's non-zero rule. */
function fills(corners, { x, y }) {
	const crossed = edges(corners).filter(
		([a, b]) => a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y),
	);
	return crossed.reduce((winding, [a, b]) => winding + Math.sign(b.y - a.y), 0) !== 0;
}

test("facing south, east is on the left, and Orion is not mirrored", () => {
	const { labels } = drawFrame(WINTER_CHART, facing(180, 20, 110), PHONE, []);
	const points = labels.filter(({ tag }) => /^S[EW]?$/.test(tag.text)).sort((a, b) => a.x - b.x);
	expect(points.map(({ tag }) => tag.text)).toEqual(["SE", "S", "SW"]);

	const [betelgeuse, rigel] = ["Betelgeuse", "Rigel"].map((name) => spotOf(name, lookingAt("Orion")));
	expect(betelgeuse.x).toBeLessThan(rigel.x);
	expect(betelgeuse.y).toBeLessThan(rigel.y);
});

test("every star in view is drawn, and the brighter in a larger class", () => {
	const complete = fc.property(views, sizes, (view, size) => {
		const dots = drawFrame(WINTER_CHART, view, size, []).stars.map(pointsOf);
		const lens = turnLens(lensOf(view, size), WINTER.fromHorizon);
		const spots = WINTER.stars.map(({ direction }) => project(lens, direction)).filter((spot) => isOnMap(size, spot));
		let last = 0;
		for (const spot of spots) {
			last = dots.findIndex((drawn, index) => index >= last && drawn.some((dot) => distance(dot, spot) < 0.15));
			expect(last).not.toBe(-1);
		}
	});
	fc.assert(complete, { numRuns: 15 });
});

test("the ground covers what is below the horizon and nothing else, however the phone is held", () => {
	const shares = [0.001, 0.2, 0.4, 0.501, 0.6, 0.8, 0.999];
	const covers = fc.property(views, sizes, (view, size) => {
		const land = pointsOf(drawFrame(WINTER_CHART, view, size, []).land);
		const wrong = shares
			.flatMap((across) => shares.map((down) => ({ x: across * size.width, y: down * size.height })))
			.filter((point) => {
				const up = unproject(lensOf(view, size), point)[2];
				return Math.abs(up) > 0.005 && fills(land, point) !== up < 0;
			});
		expect(wrong).toEqual([]);
	});
	fc.assert(covers, { numRuns: 300 });
});

test("labels stay on the map, off the controls and off each other", () => {
	const controls = [{ x: 12, y: 8, width: 296, height: 56 }];
	const apart = fc.property(
		views,
		sizes,
		fc.constantFrom(...LANGUAGES),
		fc.constantFrom(1, 1.4),
		fc.nat(150),
		(view, size, language, textScale, index) => {
			const sky = skyOn(WINTER.time, CAMP, language);
			const { labels } = drawFrame(chart(sky, { textScale, chosen: objectsOf(sky)[index] }), view, size, controls);
			const faulty = labels.filter(
				(label) =>
					[...controls, ...labels].some((box) => box !== label && overlap(box, label)) ||
					!isOnMap({ width: size.width - label.width, height: size.height - label.height }, label),
			);
			expect(faulty).toEqual([]);
		},
	);
	fc.assert(apart);
});

test("every constellation, named star and body gets its label when zoomed in on", () => {
	const known = [...WINTER.bodies, ...WINTER.constellations, ...WINTER.stars.filter((star) => star.proper)];
	const unlabelled = known.filter(({ id, name }) =>
		[30, 15].every((field) => {
			const { labels } = drawFrame(WINTER_CHART, { ...lookingAt(name), field }, PHONE, []);
			return !labels.some(({ tag }) => tag.id === id);
		}),
	);
	expect(unlabelled.map(({ name }) => name)).toEqual([]);
});

test.each([
	["right from Ontario", "2027-07-10T20:00-04:00", CAMP, 1],
	["left from Patagonia", "2027-07-10T20:00-04:00", { latitude: -45, longitude: -72 }, -1],
	["left when it wanes", "2027-06-30T09:00-04:00", CAMP, -1],
])("the Moon is lit on the %s", (_, moment, place, side) => {
	const sky = skyOn(moment, place);
	const moon = drawFrame(chart(sky), lookingAt("Moon", sky), PHONE, []).bodies.find(({ id }) => id === "moon");
	const lit = pointsOf(moon.lit);
	const area = Math.abs(edges(lit).reduce((sum, [a, b]) => sum + a.x * b.y - b.x * a.y, 0)) / 2;
	expect(Math.sign(lit.reduce((sum, { x }) => sum + x - moon.x, 0))).toBe(side);
	expect(area / (Math.PI * moon.radius ** 2)).toBeCloseTo(sky.moonFraction, 1);
});

describe("a tap", () => {
	const view = lookingAt("Orion");
	const { labels } = drawFrame(WINTER_CHART, view, PHONE, []);
	const tap = (x, y) => pick(WINTER, view, PHONE, labels, { x, y })?.name;

	test("near a bright star means it, not a faint neighbour", () => {
		const { x, y } = spotOf("Aldebaran", view);
		expect(tap(x + 9, y + 5)).toBe("Aldebaran");
	});

	test("tells apart the stars of Orion's Belt", () => {
		const belt = ["Alnitak", "Alnilam", "Mintaka"];
		expect(belt.map((name) => spotOf(name, view)).map(({ x, y }) => tap(x, y))).toEqual(belt);
	});

	test("on a name means what it names", () => {
		const names = labels.filter(({ tag }) => tag.text.length > 2);
		expect(names.map(({ x, y, width, height }) => tap(x + width / 2, y + height / 2))).toEqual(
			names.map(({ tag }) => tag.text),
		);
	});

	test("on a line means its constellation, and on bare sky nothing", () => {
		const close = { ...lookingAt("Dubhe"), field: 15 };
		const [from, to] = ["Dubhe", "Merak"].map((name) => spotOf(name, close));
		const between = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
		expect(pick(WINTER, close, PHONE, [], between).name).toBe("Ursa Major");
		expect(pick(WINTER, close, PHONE, [], { x: 2 * from.x - between.x, y: 2 * from.y - between.y })).toBeUndefined();
	});
});

describe("the way to an object", () => {
	const lens = lensOf(facing(350, 20), PHONE);

	test.each([
		[60, 20, "right"],
		[280, 20, "left"],
		[350, 88, "up"],
		[350, -60, "down"],
		[160, 30, "right"],
		[355, 25, undefined],
	])("at %d°, %d° up is %s", (azimuth, altitude, way) => {
		expect(guideTo(lens, { azimuth, altitude }, [])?.way).toBe(way);
	});

	test("is still shown while it lies under a card", () => {
		expect(guideTo(lens, { azimuth: 350, altitude: -20 }, [{ x: 0, y: 600, width: 390, height: 200 }]).way).toBe(
			"down",
		);
	});

	test("is an arrow until the object is in view, and then a ring around it", () => {
		const seeking = chart(WINTER, { chosen: named("Polaris") });
		expect(drawFrame(seeking, facing(180, 30), PHONE, []).arrow).toBeDefined();
		const { arrow, ring } = drawFrame(seeking, facing(10, 40), PHONE, []);
		expect(arrow).toBeUndefined();
		expect(ring).toMatchObject(spotOf("Polaris", facing(10, 40)));
	});
});

test("a fast sweep keeps the lines, the plain stars and the first names", () => {
	const [full, hasty] = [false, true].map((fast) => drawFrame(WINTER_CHART, facing(180, 40, 110), PHONE, [], fast));
	expect([full.glows.length > 0, full.stars.at(-1) !== "", full.labels.length > 8]).toEqual([true, true, true]);
	expect(hasty).toEqual({
		...full,
		glows: [],
		stars: [...full.stars.slice(0, -1), ""],
		labels: full.labels.slice(0, 8),
	});
});

test("a sweep begins at a brisk turn, and lasts until the turn has all but stopped", () => {
	const sweeping = (degrees, was) => isSweeping(facing(0, 0), facing(degrees, 0), PHONE, was);
	expect([sweeping(0.5, false), sweeping(2, false), sweeping(0.5, true), sweeping(0.05, true)]).toEqual([
		false,
		true,
		true,
		false,
	]);
});
