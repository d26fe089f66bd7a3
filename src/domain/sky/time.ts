import { clamp } from "../numbers";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const DAYS_PER_CENTURY = 36_525;

/** The years, inclusive, over which the stated accuracy is tested. It fades slowly outside them. */
export const SKY_YEARS = { first: 1900, last: 2100 } as const;

const J2000 = Date.UTC(2000, 0, 1, 12);

/** Observed ΔT in seconds, every ten years from 1900 to 2020 (Meeus ch. 10, and the IERS since). */
const OBSERVED_DELTA_T = [-2.8, 10.4, 21.1, 24.0, 24.3, 29.1, 33.1, 40.2, 50.5, 56.9, 63.8, 66.1, 69.4];

/** Seconds by which the Earth's rotation lags uniform time (Meeus ch. 10). */
export function deltaT(universalDays: number): number {
	const decade = 10 + (10 * universalDays) / DAYS_PER_CENTURY;
	const observed = clamp(decade, 0, OBSERVED_DELTA_T.length - 1);
	const before = OBSERVED_DELTA_T[Math.floor(observed)]!;
	const after = OBSERVED_DELTA_T[Math.ceil(observed)]!;
	// Beyond the table only the tides can be forecast: 32 s per century squared.
	return before + (after - before) * (observed % 1) + 0.32 * (decade - observed) ** 2;
}

/** Days since J2000 in Universal Time, which the Earth's rotation follows (Meeus ch. 7). */
export function universalDays(time: number): number {
	return (time - J2000) / DAY;
}

/** Days since J2000 in Dynamical Time, which orbits follow (Meeus ch. 10). */
export function dynamicalDays(time: number): number {
	const days = universalDays(time);
	return days + deltaT(days) / 86_400;
}
