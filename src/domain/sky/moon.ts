import { DEGREE } from "./angles";
import { DISTANCE_ROWS, LATITUDE_ROWS, LONGITUDE_ROWS, type MoonRow } from "./moonTables";
import { series, type Motion, type Term, type Theory } from "./series";
import { DAYS_PER_CENTURY } from "./time";

const MICRODEGREE = DEGREE / 1e6;

/** From the book's degrees and centuries. */
function motion(start: number, rate = 0, acceleration = 0): Motion {
	return {
		start: start * DEGREE,
		rate: (rate * DEGREE) / DAYS_PER_CENTURY,
		acceleration: (acceleration * DEGREE) / DAYS_PER_CENTURY ** 2,
	};
}

// Meeus 47.1 to 47.5. Their higher powers stay under 0.1″ within a century of J2000.
const MEAN_LONGITUDE = motion(218.3164477, 481267.88123421, -0.0015786);
const ELONGATION = motion(297.8501921, 445267.1114034, -0.0018819);
const SUN_ANOMALY = motion(357.5291092, 35999.0502909, -0.0001536);
const MOON_ANOMALY = motion(134.9633964, 477198.8675055, 0.0087414);
const FROM_NODE = motion(93.272095, 483202.0175233, -0.0036539);
const A1 = motion(119.75, 131.849);
const A2 = motion(53.09, 479264.29);
const A3 = motion(313.45, 481266.484);

/** The Earth's orbit grows rounder, and each wave in the Sun's anomaly fades with it (Meeus 47.6). */
const FADING = -0.002516 / DAYS_PER_CENTURY;

type Multiple = readonly [times: number, of: Motion];

function wave(amplitude: number, ...multiples: Multiple[]): Term {
	const total = (part: keyof Motion) => multiples.reduce((sum, [times, of]) => sum + times * of[part], 0);
	const solar = Math.abs(multiples.find(([, of]) => of === SUN_ANOMALY)?.[0] ?? 0);
	return {
		amplitude,
		growth: amplitude * solar * FADING,
		start: total("start"),
		rate: total("rate"),
		acceleration: total("acceleration"),
	};
}

function waves(rows: readonly MoonRow[], unit: number, shift = motion(0)): Term[] {
	return rows.map(([d, m, mPrime, f, amplitude]) =>
		wave(amplitude * unit, [d, ELONGATION], [m, SUN_ANOMALY], [mPrime, MOON_ANOMALY], [f, FROM_NODE], [1, shift]),
	);
}

/** Meeus ch. 47, light time included. The waves after each table come from Venus, Jupiter and the Earth's bulge. */
export const MOON: Theory = {
	longitude: series(MEAN_LONGITUDE, [
		...waves(LONGITUDE_ROWS, MICRODEGREE),
		wave(3958 * MICRODEGREE, [1, A1]),
		wave(1962 * MICRODEGREE, [1, MEAN_LONGITUDE], [-1, FROM_NODE]),
		wave(318 * MICRODEGREE, [1, A2]),
	]),
	latitude: series(motion(0), [
		...waves(LATITUDE_ROWS, MICRODEGREE),
		wave(-2235 * MICRODEGREE, [1, MEAN_LONGITUDE]),
		wave(382 * MICRODEGREE, [1, A3]),
		wave(175 * MICRODEGREE, [1, A1], [-1, FROM_NODE]),
		wave(175 * MICRODEGREE, [1, A1], [1, FROM_NODE]),
		wave(127 * MICRODEGREE, [1, MEAN_LONGITUDE], [-1, MOON_ANOMALY]),
		wave(-115 * MICRODEGREE, [1, MEAN_LONGITUDE], [1, MOON_ANOMALY]),
	]),
	distance: series({ start: 385_000.56, rate: 0, acceleration: 0 }, waves(DISTANCE_ROWS, 0.001, motion(90))),
};
