export type Vector = readonly [number, number, number];

/** Row-major. */
export type Matrix = readonly [number, number, number, number, number, number, number, number, number];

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
