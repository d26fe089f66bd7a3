import type { Body } from "../../sky";
import { FIELD } from "../camera";
import { isFigure, type SkyObject } from "../skyObject";

/** Stars are drawn in a path for each of these classes. A radius is in points, at the usual zoom. */
export const STAR_CLASSES = [
	{ brighterThan: 0.6, radius: 3.9, opacity: 1, cap: "round" },
	{ brighterThan: 1.6, radius: 3.2, opacity: 1, cap: "round" },
	{ brighterThan: 2.5, radius: 2.5, opacity: 1, cap: "round" },
	{ brighterThan: 3.3, radius: 1.9, opacity: 0.95, cap: "round" },
	{ brighterThan: 4.2, radius: 1.35, opacity: 0.85, cap: "round" },
	// Most stars are this faint, and a diamond is much quicker to paint than a disc.
	{ brighterThan: Infinity, radius: 0.8, opacity: 0.7, cap: "square" },
] as const;

/** Far larger than life, as on any chart: the real Moon would be three points wide. */
const BODY_RADII: Record<Body, number> = {
	sun: 15,
	moon: 14,
	mercury: 3.4,
	venus: 5.6,
	mars: 4.2,
	jupiter: 5.2,
	saturn: 4.2,
};

/** How much larger than usual everything is drawn at that zoom. */
export function growthAt(field: number): number {
	return (FIELD.usual / field) ** 0.35;
}

export function radiusOf(object: SkyObject): number {
	if (isFigure(object)) return 0;
	if (object.kind !== "star") return BODY_RADII[object.id];
	return STAR_CLASSES.find(({ brighterThan }) => object.magnitude < brighterThan)!.radius;
}
