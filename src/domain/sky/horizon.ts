import type { Place } from "../place";
import { ARCSECOND, DEGREE } from "./angles";
import { earthAttitude, type EarthAttitude } from "./earth";
import { DAYS_PER_CENTURY, universalDays } from "./time";
import { turnAboutX, turnAboutZ, type Matrix, type Vector } from "./vectors";

const J2000_OBLIQUITY = 23.4392911 * DEGREE;

/** From the ecliptic and equinox of J2000 to the mean ones of the date (Meeus 21.6 and 21.7). */
export function precess(vector: Vector, time: number): Vector {
	const t = universalDays(time) / DAYS_PER_CENTURY;
	const tilt = (47.0029 - 0.03302 * t) * t * ARCSECOND;
	const node = 174.876384 * DEGREE - 869.8089 * t * ARCSECOND;
	const advance = (5029.0966 + 1.11113 * t) * t * ARCSECOND;
	return turnAboutZ(turnAboutX(turnAboutZ(vector, -node), -tilt), node + advance);
}

/** From the mean ecliptic of the date to (east, north, up) (Meeus ch. 13). */
export function toHorizon(ecliptic: Vector, place: Place, earth: EarthAttitude): Vector {
	const equatorial = turnAboutX(turnAboutZ(ecliptic, earth.nutation), earth.obliquity);
	const eastPoint = earth.siderealTime + (place.longitude + 90) * DEGREE;
	return turnAboutX(turnAboutZ(equatorial, -eastPoint), (place.latitude - 90) * DEGREE);
}

/** Takes a J2000 equatorial unit vector to (east, north, up), with precession and nutation but no refraction. */
export function horizonMatrix(place: Place, time: number): Matrix {
	const earth = earthAttitude(time);
	const column = (axis: Vector) => toHorizon(precess(turnAboutX(axis, -J2000_OBLIQUITY), time), place, earth);
	const x = column([1, 0, 0]);
	const y = column([0, 1, 0]);
	const z = column([0, 0, 1]);
	return [x[0], y[0], z[0], x[1], y[1], z[1], x[2], y[2], z[2]];
}
