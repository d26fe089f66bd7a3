import { ARCSECOND, DEGREE } from "./angles";
import { DAYS_PER_CENTURY, universalDays } from "./time";

const EQUATORIAL_RADIUS = 6378.14;
const ECCENTRICITY_SQUARED = 0.00669438;

export type EarthAttitude = {
	/** What takes an ecliptic longitude from the mean equinox to the true one. */
	nutation: number;
	/** The true tilt of the equator to the ecliptic. */
	obliquity: number;
	/** Apparent sidereal time at Greenwich. */
	siderealTime: number;
};

/** Nutation to 0.5″ and obliquity (Meeus ch. 22), and sidereal time (Meeus 12.4). */
export function earthAttitude(time: number): EarthAttitude {
	const { sin, cos } = Math;
	const days = universalDays(time);
	const t = days / DAYS_PER_CENTURY;
	const node = (125.04452 - 1934.136261 * t) * DEGREE;
	const twiceSun = 2 * (280.4665 + 36000.7698 * t) * DEGREE;
	const twiceMoon = 2 * (218.3165 + 481267.8813 * t) * DEGREE;
	const nutation =
		(-17.2 * sin(node) - 1.32 * sin(twiceSun) - 0.23 * sin(twiceMoon) + 0.21 * sin(2 * node)) * ARCSECOND;
	const nodding = 9.2 * cos(node) + 0.57 * cos(twiceSun) + 0.1 * cos(twiceMoon) - 0.09 * cos(2 * node);
	const obliquity = (84_381.448 - 46.815 * t + nodding) * ARCSECOND;
	const meanSiderealTime = (280.46061837 + 360.98564736629 * days + 0.000387933 * t * t) * DEGREE;
	return { nutation, obliquity, siderealTime: meanSiderealTime + nutation * cos(obliquity) };
}

/** Kilometres from the Earth's centre to someone at sea level, along their own north and up (Meeus ch. 11). */
export function observerOffset(latitude: number): { north: number; up: number } {
	const sine = Math.sin(latitude);
	const flattened = Math.sqrt(1 - ECCENTRICITY_SQUARED * sine * sine);
	return {
		north: (-EQUATORIAL_RADIUS * ECCENTRICITY_SQUARED * sine * Math.cos(latitude)) / flattened,
		up: EQUATORIAL_RADIUS * flattened,
	};
}
