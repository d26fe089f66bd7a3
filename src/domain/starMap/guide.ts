import { clamp } from "../numbers";
import { DEGREE, signedAngle } from "../sky/angles";
import type { SkyPosition } from "../sky";
import { positionOf, separation, towards } from "../sky/vectors";
import { bearingOn, boxAround, isOnMap, mayShow, overlap, project, type Box, type Lens } from "./lens";

const WAYS = ["right", "down", "left", "up"] as const;
type Way = (typeof WAYS)[number];

/** `bearing` is in radians, clockwise from the screen's right. */
type Guidance = { bearing: number; way: Way };

const EDGE = 12;
const AIMED = 3 * DEGREE;
const NEAR = 50 * DEGREE;
const LONGEST_LEG = 70;

/** The way to move the phone to bring a position into the clear, or undefined when it is there. */
export function guideTo(lens: Lens, target: SkyPosition, covered: readonly Box[]): Guidance | undefined {
	const direction = towards(target);
	const away = separation(direction, lens.forward);
	const point = project(lens, direction);
	const hidden = covered.some((box) => overlap(box, boxAround(point, EDGE)));
	if (away < AIMED || (mayShow(lens, direction) && isOnMap(lens, point, -EDGE) && !hidden)) return undefined;

	// The shortest way to something behind you is over your head, but people would rather turn round.
	const { azimuth } = positionOf(lens.forward);
	const turn = clamp(signedAngle((target.azimuth - azimuth) * DEGREE) / DEGREE, -LONGEST_LEG, LONGEST_LEG);
	const bearing = bearingOn(lens, away < NEAR ? direction : towards({ ...target, azimuth: azimuth + turn }));
	return { bearing, way: WAYS.at(Math.round(bearing / (Math.PI / 2)))! };
}
