export const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function nearestPoint(azimuth: number): CompassPoint {
	return COMPASS_POINTS[Math.round(azimuth / 45) % COMPASS_POINTS.length]!;
}
