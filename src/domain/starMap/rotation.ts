import type { Vector } from "../sky";

/** A unit quaternion. Unlike angles, it has no seam at north and no pole overhead. */
export type Rotation = { w: number; x: number; y: number; z: number };

/** Anticlockwise, seen from the axis's tip. */
export function about(axis: "x" | "y" | "z", radians: number): Rotation {
	return { w: Math.cos(radians / 2), x: 0, y: 0, z: 0, [axis]: Math.sin(radians / 2) };
}

/** In the order of a matrix product: the last acts first. */
export function product(...rotations: Rotation[]): Rotation {
	return rotations.reduce((a, b) => ({
		w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
		x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
		y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
		z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
	}));
}

export function inverse({ w, x, y, z }: Rotation): Rotation {
	return { w, x: -x, y: -y, z: -z };
}

export function rotate(rotation: Rotation, vector: Vector): Vector {
	const { x, y, z } = product(rotation, { w: 0, x: vector[0], y: vector[1], z: vector[2] }, inverse(rotation));
	return [x, y, z];
}

function agreement(a: Rotation, b: Rotation): number {
	return a.w * b.w + a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Radians in the shortest turn from one to the other. */
export function turnBetween(a: Rotation, b: Rotation): number {
	return 2 * Math.acos(Math.min(1, Math.abs(agreement(a, b))));
}

/** About that share of the shortest turn. */
export function blend(from: Rotation, to: Rotation, share: number): Rotation {
	const pull = agreement(from, to) < 0 ? -share : share;
	const mix = (part: keyof Rotation): number => from[part] * (1 - share) + to[part] * pull;
	const length = Math.hypot(mix("w"), mix("x"), mix("y"), mix("z"));
	return { w: mix("w") / length, x: mix("x") / length, y: mix("y") / length, z: mix("z") / length };
}
