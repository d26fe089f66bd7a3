import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import { bodyPosition, horizonMatrix } from "../../../src/domain/sky";
import { ARCSECOND, DEGREE } from "../../../src/domain/sky/angles";
import { fromSpherical, subtract } from "../../../src/domain/sky/vectors";
import { evenly, expectErrors, observerOf, places, referencePosition, times } from "./reference";

const direction = (around, above) => fromSpherical(around * DEGREE, above * DEGREE, 1);
const arcsecondsApart = (a, b) => Math.hypot(...subtract(a, b)) / ARCSECOND;
const apply = (matrix, [x, y, z]) => [0, 3, 6].map((i) => matrix[i] * x + matrix[i + 1] * y + matrix[i + 2] * z);

test.each([
	["sun", 1, 4],
	["moon", 3.5, 18],
	["mercury", 20, 90],
	["venus", 25, 150],
	["mars", 50, 300],
	["jupiter", 250, 750],
	["saturn", 200, 600],
])("%s lies within %d″ of Astronomy Engine on average and %d″ at worst", (body, mean, worst) => {
	const errors = fc.sample(fc.tuple(places(), times), 1000).map(([place, time]) => {
		const own = bodyPosition(body, place, time);
		const reference = referencePosition(body, place, time);
		return arcsecondsApart(direction(own.azimuth, own.altitude), direction(reference.azimuth, reference.altitude));
	});
	expectErrors(errors, { mean, worst });
});

test("the horizon matrix places a J2000 star where Astronomy Engine does", () => {
	const stars = fc.tuple(evenly(0, 360), evenly(-90, 90)).map(([ra, dec]) => direction(ra, dec));
	const errors = fc.sample(fc.tuple(fc.oneof(places(), places(90)), times, stars), 500).map(([place, time, star]) => {
		const date = Astronomy.MakeTime(new Date(time));
		const rotation = Astronomy.Rotation_EQJ_HOR(date, observerOf(place));
		const { x: north, y: west, z: up } = Astronomy.RotateVector(rotation, new Astronomy.Vector(...star, date));
		return arcsecondsApart(apply(horizonMatrix(place, time), star), [-west, north, up]);
	});
	expectErrors(errors, { mean: 0.15, worst: 0.5 });
});

test("from 45° N, Polaris stands due north and 45° up", () => {
	const matrix = horizonMatrix({ latitude: 45, longitude: -75 }, Date.UTC(2027, 6, 15));
	const polaris = apply(matrix, direction(37.9546, 89.2641));
	expect(arcsecondsApart(polaris, [0, Math.SQRT1_2, Math.SQRT1_2]) / 3600).toBeLessThan(0.65);
});
