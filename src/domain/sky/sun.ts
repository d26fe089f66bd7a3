import { ARCSECOND } from "./angles";
import { series, type Term, type Theory } from "./series";
import { DAYS_PER_CENTURY } from "./time";

export const KILOMETRES_PER_AU = 149_597_870.7;
const MILLENNIUM = 10 * DAYS_PER_CENTURY;

/** A·cos(B + C·τ), with A in hundred-millionths and τ in millennia: VSOP87's Earth (Meeus ch. 32, appendix III). */
type Row = readonly [number, number, number];

// prettier-ignore
const LONGITUDE_ROWS: readonly Row[] = [
	[3341656, 4.6692568, 6283.07585], [34894, 4.6261, 12566.1517], [3497, 2.7441, 5753.3849], [3418, 2.8289, 3.5231],
	[3136, 3.6277, 77713.7715], [2676, 4.4181, 7860.4194], [2343, 6.1352, 3930.2097], [1324, 0.7425, 11506.7698],
	[1273, 2.0371, 529.691], [1199, 1.1096, 1577.3435], [990, 5.233, 5884.927], [902, 2.045, 26.298],
	[857, 3.508, 398.149], [780, 1.179, 5223.694], [753, 2.533, 5507.553], [505, 4.583, 18849.228],
	[492, 4.205, 775.523], [357, 2.92, 0.067], [317, 5.849, 11790.629], [284, 1.899, 796.298],
	[271, 0.315, 10977.079], [243, 0.345, 5486.778],
];

/** These are multiplied by τ. */
const GROWING_LONGITUDE_ROWS: readonly Row[] = [
	[206059, 2.678235, 6283.07585],
	[4303, 2.6351, 12566.1517],
];

const DISTANCE_ROW: Row = [1670700, 3.0984635, 6283.07585];

/** At one astronomical unit; it shrinks as the distance grows (Meeus 25.10). */
const ABERRATION = 20.4898 * ARCSECOND;

function wave([a, b, c]: Row, unit = 1): Term {
	return { amplitude: (a * unit) / 1e8, growth: 0, start: b + Math.PI / 2, rate: c / MILLENNIUM, acceleration: 0 };
}

function growingWave(row: Row): Term {
	const { amplitude, start, rate, acceleration } = wave(row);
	return { amplitude: 0, growth: amplitude / MILLENNIUM, start, rate, acceleration };
}

/** The Sun lies opposite the Earth's heliocentric place (Meeus ch. 25). Its latitude, about 1″ at most, is left out. */
export const SUN: Theory = {
	longitude: series(
		{
			start: 1.75347046 + Math.PI - ABERRATION,
			rate: 6283.31966747 / MILLENNIUM,
			acceleration: 0.00052919 / MILLENNIUM ** 2,
		},
		[
			...LONGITUDE_ROWS.map((row) => wave(row)),
			...GROWING_LONGITUDE_ROWS.map(growingWave),
			wave(DISTANCE_ROW, ABERRATION),
		],
	),
	latitude: series({ start: 0, rate: 0, acceleration: 0 }, []),
	distance: series({ start: 1.00013989 * KILOMETRES_PER_AU, rate: 0, acceleration: 0 }, [
		wave(DISTANCE_ROW, KILOMETRES_PER_AU),
	]),
};
