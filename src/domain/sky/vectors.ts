import { clamp } from "../numbers";
import { circleDegrees, DEGREE } from "./angles";

export type Vector = readonly [number, number, number];

/** Row-major. */
export type Matrix = readonly [number, number, number, number, number, number, number, number, number];

/** Degrees. Azimuth runs from north through east. */
export type SkyPosition = { azimuth: number; altitude: number };

export function fromSpherical(longitude: number, latitude: number, length: number): Vector {
	const across = length * Math.cos(latitude);
	return [across * Math.cos(longitude), across * Math.sin(longitude), length * Math.sin(latitude)];
}

/** Turns the vector from y towards z. */
export function turnAboutX([x, y, z]: Vector, angle: number): Vector {
	const [turnedY, turnedZ] = turnAboutZ([y, z, x], angle);
	return [x, turnedY, turnedZ];
}

/** Turns the vector from x towards y. */
export function turnAboutZ([x, y, z]: Vector, angle: number): Vector {
	const sine = Math.sin(angle);
	const cosine = Math.cos(angle);
	return [x * cosine - y * sine, x * sine + y * cosine, z];
}

export function subtract(a: Vector, b: Vector): Vector {
	return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function dot(a: Vector, b: Vector): number {
	return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** Radians between two unit vectors. */
export function separation(a: Vector, b: Vector): number {
	return Math.acos(clamp(dot(a, b), -1, 1));
}

export function addScaled(a: Vector, b: Vector, scale: number): Vector {
	return [a[0] + b[0] * scale, a[1] + b[1] * scale, a[2] + b[2] * scale];
}

export function unit(vector: Vector): Vector {
	return addScaled([0, 0, 0], vector, 1 / Math.sqrt(dot(vector, vector)));
}

export function middleOf(directions: readonly Vector[]): Vector {
	return unit(directions.reduce((sum, direction) => addScaled(sum, direction, 1)));
}

export function transform(m: Matrix, [x, y, z]: Vector): Vector {
	return [m[0] * x + m[1] * y + m[2] * z, m[3] * x + m[4] * y + m[5] * z, m[6] * x + m[7] * y + m[8] * z];
}

/** For a rotation, this is its inverse. */
export function transpose(m: Matrix): Matrix {
	return [m[0], m[3], m[6], m[1], m[4], m[7], m[2], m[5], m[8]];
}

/** From degrees of right ascension and declination. */
export function equatorial(ra: number, dec: number): Vector {
	return fromSpherical(ra * DEGREE, dec * DEGREE, 1);
}

/** As (east, north, up). */
export function towards({ azimuth, altitude }: SkyPosition): Vector {
	return fromSpherical((90 - azimuth) * DEGREE, altitude * DEGREE, 1);
}

export function positionOf([east, north, up]: Vector): SkyPosition {
	const altitude = Math.atan2(up, Math.hypot(east, north)) / DEGREE;
	return { azimuth: circleDegrees(Math.atan2(east, north)), altitude };
}
