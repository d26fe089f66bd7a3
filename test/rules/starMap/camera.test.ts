import fc from "fast-check";
import { times } from "../../../src/domain/lists";
import { DEGREE } from "../../../src/domain/sky/angles";
import { aimedAt, aimOf, fromAngles, fromUpAndField } from "../../../src/domain/starMap/attitude";
import { advance, drag, FIELD, firstCamera, follow, hold, sense, zoom } from "../../../src/domain/starMap/camera";
import { compassJudge } from "../../../src/domain/starMap/compass";
import { axesAt, distance, lensOf, middleOfMap, project, unproject } from "../../../src/domain/starMap/lens";
import { about, inverse, product, rotate, turnBetween } from "../../../src/domain/starMap/rotation";
import { needsRedraw, slideBetween } from "../../../src/domain/starMap/slide";
import { declination } from "../../../src/domain/starMap/trueNorth";
import { evenly } from "../sky/reference";
import { attitudes, CAMP, facing, PHONE, views } from "./fixtures";

const FRAME = 1000 / 60;
const resting = (view) => ({ view, goal: view.attitude, following: true });
const degreesBetween = (a, b) => turnBetween(a, b) / DEGREE;

/** The attitude on screen after each reading, at one reading a frame. */
function film(readings) {
	let camera = resting({ attitude: readings[0], field: FIELD.usual });
	return readings.map((reading) => (camera = advance(sense(camera, reading), FRAME)).view.attitude);
}
const largestStep = (frames) =>
	Math.max(...frames.slice(1).map((frame, index) => degreesBetween(frames[index], frame)));
const settled = (camera) => times(300, () => FRAME).reduce((state, elapsed) => advance(state, elapsed), camera);

describe("following the phone", () => {
	test("holds steady through half a degree of sensor noise", () => {
		const noise = fc.sample(fc.tuple(evenly(-0.5, 0.5), evenly(-0.5, 0.5)), 300);
		const readings = noise.map(([azimuth, tilt]) => aimedAt({ azimuth, altitude: 45 + tilt }));
		expect(largestStep(readings)).toBeGreaterThan(0.8);
		expect(largestStep(film(readings).slice(60))).toBeLessThan(0.05);
	});

	test("keeps up with a quick turn, and then draws no more frames", () => {
		const goal = aimedAt({ azimuth: 90, altitude: 30 });
		const frames = film([facing(0, 30).attitude, ...times(30, () => goal)]);
		expect(degreesBetween(frames.at(-1), goal)).toBeLessThan(1);
		const camera = settled(sense(resting(facing(0, 30)), goal));
		expect(advance(camera, FRAME)).toBe(camera);
	});

	test.each([
		["north", (step) => aimedAt({ azimuth: (330 + step) % 360, altitude: 20 })],
		["the zenith", (step) => aimedAt({ azimuth: 120, altitude: 60 + step })],
		// Past upright, phones report the same movement with two angles flipped by half a turn.
		[
			"upright",
			(step) =>
				step < 30 ? fromAngles(1, (60 + step) * DEGREE, 0) : fromAngles(1 - Math.PI, (120 - step) * DEGREE, Math.PI),
		],
	])("does not jump on passing %s at a degree a frame", (_, reading) => {
		expect(largestStep(film(times(60, reading)))).toBeLessThan(1.01);
	});

	test("gravity and the magnetic field give back any attitude", () => {
		fc.assert(
			fc.property(attitudes, (attitude) => {
				const felt = (vector) => rotate(inverse(attitude), vector);
				expect(degreesBetween(fromUpAndField(felt([0, 0, 9.8]), felt([0, 18, -50])), attitude)).toBeLessThan(0.001);
			}),
		);
	});
});

describe("dragging", () => {
	test.each([
		[30, 422],
		[30, 200],
		[10, 700],
		[85, 100],
	])("keeps the sky under the finger when aimed %d° up and touched at %d", (altitude, y) => {
		const before = hold(resting(facing(200, altitude)));
		const touched = unproject(lensOf(before.view, PHONE), { x: 195, y });
		const after = drag(before, { y, dx: 8, dy: -6 }, PHONE);
		expect(distance(project(lensOf(after.view, PHONE), touched), { x: 203, y: y - 6 })).toBeLessThan(0.5);
	});

	test("stops at the zenith instead of turning the sky over", () => {
		const { view } = drag(hold(resting(facing(200, 80))), { y: 422, dx: 0, dy: 900 }, PHONE);
		expect(aimOf(view.attitude)).toEqual({ azimuth: expect.closeTo(200), altitude: expect.closeTo(90, 0) });
	});

	test("takes over from a rolled phone without a jump, and brings the horizon level", () => {
		const level = facing(200, 30);
		const rolled = { ...level, attitude: product(level.attitude, about("z", 0.6)) };
		const grabbed = drag(hold(resting(rolled)), { y: 422, dx: 0, dy: 0 }, PHONE);
		expect(degreesBetween(grabbed.view.attitude, rolled.attitude)).toBeLessThan(0.001);
		expect(degreesBetween(settled(grabbed).view.attitude, level.attitude)).toBeLessThan(0.05);
	});

	test("ignores the phone until it is told to follow again", () => {
		const held = settled(sense(hold(resting(facing(200, 30))), facing(20, 50).attitude));
		expect(aimOf(held.view.attitude).azimuth).toBeCloseTo(200);
		expect(aimOf(settled(follow(drag(held, { y: 0, dx: 5, dy: 5 }, PHONE))).view.attitude).azimuth).toBeCloseTo(20, 0);
	});
});

test("the map opens facing the equator, and zooms within limits", () => {
	expect(aimOf(firstCamera({ latitude: -33, longitude: 0 }).goal).azimuth).toBeCloseTo(0);
	expect([100, 0.01].map((factor) => zoom(firstCamera(CAMP), factor).view.field)).toEqual([
		FIELD.narrowest,
		FIELD.widest,
	]);
});

describe("sliding a drawn picture", () => {
	const nudge = evenly(-0.003, 0.003);

	test("is allowed at rest only while everything is within a point of its place", () => {
		const faithful = fc.property(
			views,
			fc.tuple(nudge, nudge, nudge),
			evenly(0, 390),
			evenly(0, 844),
			(drawn, turns, x, y) => {
				const view = { ...drawn, attitude: product(drawn.attitude, fromAngles(...turns)) };
				fc.pre(!needsRedraw(drawn, view, view, PHONE));
				const slide = slideBetween(drawn, view, PHONE);
				const middle = middleOfMap(PHONE);
				const place = axesAt({ x: middle.x + slide.x, y: middle.y + slide.y }, slide.angle);
				const shown = place((x - middle.x) * slide.scale, (y - middle.y) * slide.scale);
				expect(distance(shown, project(lensOf(view, PHONE), unproject(lensOf(drawn, PHONE), { x, y })))).toBeLessThan(
					1.05,
				);
			},
		);
		fc.assert(faithful);
	});

	test("serves for most frames of a steady turn", () => {
		const frames = times(120, (step) => facing(step, 30));
		let drawn = frames[0];
		const redrawn = frames
			.slice(1)
			.filter((view, index) => needsRedraw(drawn, frames[index], view, PHONE) && (drawn = view));
		expect(redrawn.length).toBeGreaterThan(8);
		expect(redrawn.length).toBeLessThan(20);
	});

	test.each([facing(30, 0), facing(180, 0), facing(0, 0, 84)])("does not serve for a leap", (view) => {
		expect(needsRedraw(facing(0, 0), facing(0, 0), view, PHONE)).toBe(true);
	});
});

test("a compass points west of north in Ontario and east of it in Washington, also after the model's years", () => {
	const warn = jest.spyOn(console, "warn");
	for (const year of [2027, 2040]) {
		expect(Math.abs(declination(CAMP, Date.UTC(year, 0)) + 12.5)).toBeLessThan(1);
		expect(Math.abs(declination({ latitude: 47.6, longitude: -122.3 }, Date.UTC(year, 0)) - 15)).toBeLessThan(1);
	}
	expect(declination({ latitude: 90, longitude: 0 }, Date.UTC(2027, 0))).not.toBeNaN();
	expect(warn).not.toHaveBeenCalled();
});

describe("the compass", () => {
	const verdicts = (...readings) => {
		const judge = compassJudge();
		return readings.map((signs, second) => judge(signs, second * 1000));
	};

	test.each([
		[{ strength: 52 }, "good"],
		[{ strength: 140, grade: 3 }, "low"],
		[{ strength: 9 }, "low"],
		[{ strength: 52, grade: 1 }, "low"],
		[{ strength: 0 }, "low"],
		[{ strength: 0, grade: 3 }, "good"],
	])("with %j is %s", (signs, state) => {
		expect(verdicts(signs, signs, signs).at(-1)).toBe(state);
	});

	test("is not judged on a passing disturbance", () => {
		const [calm, magnet] = [{ strength: 50 }, { strength: 200 }];
		expect(verdicts(calm, magnet, calm, magnet, magnet, calm, magnet, calm, calm).join(" ")).toBe(
			"good good good good low low low low good",
		);
	});
});
