import type { Matrix, Vector } from "../sky";
import { DEGREE } from "../sky/angles";
import { addScaled, dot, transform, unit } from "../sky/vectors";
import type { Attitude } from "./attitude";
import { rotate } from "./rotation";

/** Points from the map's top left corner. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Box = Point & Size;

/** `field` is the degrees of sky across the map's shorter side. */
export type View = { attitude: Attitude; field: number };

/** A stereographic projection, which keeps the constellations' shapes right out to the corners. */
export type Lens = Size & {
	right: Vector;
	up: Vector;
	forward: Vector;
	/** Points from the middle of the map to what lies 90° off it. */
	scale: number;
	/** Radians from the middle of the map to a corner of what is drawn. */
	reach: number;
};

/** Points drawn beyond each edge of the map, so that a picture can be slid a little before it is drawn again. */
export const OVERSCAN = 100;

/** However narrow the window, its corners stay well short of the point behind the viewer, which has no image. */
const FURTHEST_CORNER = Math.tan((118 * DEGREE) / 2);

/** Points from the middle of the map to a corner of what is drawn. */
export function cornerOf({ width, height }: Size): number {
	return Math.hypot(width / 2 + OVERSCAN, height / 2 + OVERSCAN);
}

/** A lens on directions given as (east, north, up). */
export function lensOf({ attitude, field }: View, { width, height }: Size): Lens {
	const corner = cornerOf({ width, height });
	const scale = Math.max(Math.min(width, height) / 2 / Math.tan((field * DEGREE) / 4), corner / FURTHEST_CORNER);
	return {
		width,
		height,
		right: rotate(attitude, [1, 0, 0]),
		up: rotate(attitude, [0, 1, 0]),
		forward: rotate(attitude, [0, 0, -1]),
		scale,
		reach: 2 * Math.atan(corner / scale),
	};
}

/** The same lens in other axes. Turning the lens saves turning every star. */
export function turnLens(lens: Lens, matrix: Matrix): Lens {
	const { right, up, forward } = lens;
	return { ...lens, right: transform(matrix, right), up: transform(matrix, up), forward: transform(matrix, forward) };
}

export function project({ right, up, forward, scale, width, height }: Lens, direction: Vector): Point {
	const { 0: x, 1: y, 2: z } = direction;
	const stretch = scale / (1 + x * forward[0] + y * forward[1] + z * forward[2] + 1e-12);
	return {
		x: width / 2 + (x * right[0] + y * right[1] + z * right[2]) * stretch,
		y: height / 2 - (x * up[0] + y * up[1] + z * up[2]) * stretch,
	};
}

export function unproject({ right, up, forward, scale, width, height }: Lens, point: Point): Vector {
	const x = (point.x - width / 2) / scale;
	const y = (height / 2 - point.y) / scale;
	return unit(addScaled(addScaled(addScaled(forward, forward, -x * x - y * y), right, 2 * x), up, 2 * y));
}

export function distance(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Whether anything within `spread` radians of the direction can be on the map. */
export function mayShow(lens: Lens, direction: Vector, spread = 0): boolean {
	return dot(direction, lens.forward) > Math.cos(Math.min(Math.PI, lens.reach + spread));
}

/** Whether the point is on the map, or no further off it than `margin`. */
export function isOnMap({ width, height }: Size, { x, y }: Point, margin = 0): boolean {
	return x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;
}

export function overlap(a: Box, b: Box): boolean {
	return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function boxAround({ x, y }: Point, radius: number): Box {
	return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** Turns (along, across) into points on the map, for axes at `origin` whose first points at `angle`. */
export function axesAt(origin: Point, angle: number): (along: number, across: number) => Point {
	const cosine = Math.cos(angle);
	const sine = Math.sin(angle);
	return (along, across) => ({
		x: origin.x + along * cosine - across * sine,
		y: origin.y + along * sine + across * cosine,
	});
}

export function middleOfMap({ width, height }: Size): Point {
	return { x: width / 2, y: height / 2 };
}

/** The way to a direction from the middle of the map, in radians clockwise from the right. */
export function bearingOn(lens: Lens, direction: Vector): number {
	return Math.atan2(-dot(direction, lens.up), dot(direction, lens.right));
}
