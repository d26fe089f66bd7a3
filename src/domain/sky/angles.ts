/** One degree in radians. Angles are radians inside this folder and degrees at its edge. */
export const DEGREE = Math.PI / 180;
export const ARCSECOND = DEGREE / 3600;
const TURN = 2 * Math.PI;

/** The same direction, within half a turn of zero. */
export function signedAngle(radians: number): number {
	return radians - TURN * Math.round(radians / TURN);
}

/** The same direction in degrees, from 0 up to but not including 360. */
export function circleDegrees(radians: number): number {
	return (((radians / DEGREE) % 360) + 360) % 360;
}
