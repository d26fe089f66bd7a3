import type { Point } from "../lens";

/** Path data counts in tenths of a point: whole numbers are far quicker to write and to parse than fractions. */
export const PATH_UNITS = 10;

function at(x: number, y: number): string {
	return ((x * PATH_UNITS) | 0) + " " + ((y * PATH_UNITS) | 0);
}

/** A slanting stroke so short that round ends make it a disc, and square ends a diamond. */
export function dotAt(x: number, y: number): string {
	return "M" + at(x, y) + "l1 1";
}

export function segment(x1: number, y1: number, x2: number, y2: number): string {
	return "M" + at(x1, y1) + "L" + at(x2, y2);
}

export function through(points: readonly Point[]): string {
	return "M" + points.map(({ x, y }) => at(x, y)).join("L");
}

export function polygon(points: readonly Point[]): string {
	return through(points) + "Z";
}
