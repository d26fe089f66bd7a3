import type { Point } from "../lens";

/** Path data counts in tenths of a point: whole numbers are far quicker to write and to parse than fractions. */
export const PATH_UNITS = 10;

function at({ x, y }: Point): string {
	return Math.round(x * PATH_UNITS) + " " + Math.round(y * PATH_UNITS);
}

/** A stroke so short that its round ends make a disc. */
export function dotAt(point: Point): string {
	return "M" + at(point) + "h1";
}

export function through(points: readonly Point[]): string {
	return "M" + points.map(at).join("L");
}

export function polygon(points: readonly Point[]): string {
	return through(points) + "Z";
}
