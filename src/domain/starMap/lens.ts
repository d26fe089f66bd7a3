import type { Matrix, Vector } from "../sky";
import { DEGREE } from "../sky/angles";
import type { Attitude } from "./attitude";
import { rotate } from "./rotation";
import { dot, transform } from "./vectors";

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
	/** Radians from the middle of the map to a corner. */
	reach: number;
};

/** However narrow the window, its corners stay well short of the point behind the viewer, which has no image. */
const FURTHEST_CORNER = Math.tan((110 * DEGREE) / 2);

/** A lens on directions given as (east, north, up). */
export function lensOf({ attitude, field }: View, { width, height }: Size): Lens {
	const corner = Math.hypot(width, height) / 2;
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

export function project(lens: Lens, direction: Vector): Point {
	const stretch = lens.scale / Math.max(1 + dot(direction, lens.forward), 1e-9);
	return {
		x: lens.width / 2 + dot(direction, lens.right) * stretch,
		y: lens.height / 2 - dot(direction, lens.up) * stretch,
	};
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
