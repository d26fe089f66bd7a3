import { clamp } from "../numbers";
import type { Place } from "../place";
import type { SkyPosition } from "../sky";
import { DEGREE } from "../sky/angles";
import { aimedAt, aimOf, type Attitude } from "./attitude";
import { lensOf, type Size, type View } from "./lens";
import { blend, inverse, product, turnBetween } from "./rotation";

/** The view, and the attitude that it is turning to: the phone's while `following`, or else where it was sent. */
export type Camera = { view: View; goal: Attitude; following: boolean; sensed?: Attitude };

/** A finger at height `y` on the map, which has moved by `dx` and `dy` points. */
type Drag = { y: number; dx: number; dy: number };

export const FIELD = { narrowest: 15, usual: 60, widest: 110 };

/** Straight up has no azimuth to drag from. */
const STEEPEST = 89.9;
/** Degrees from its goal at which the view rests. A hand's tremor and the sensors' noise fit in the first. */
const REST = { following: 0.2, gliding: 0.02 };
/** The share of the gap closed in a second. Following is slow for a small gap, which is noise, and quick for a turn. */
const PACE = { gliding: 7, perDegree: 3, fastest: 18 };

/** Facing the equator, where the Moon and planets pass, with the horizon in sight. */
export function firstCamera({ latitude }: Place): Camera {
	const attitude = aimedAt({ azimuth: latitude < 0 ? 0 : 180, altitude: 32 });
	return { view: { attitude, field: FIELD.usual }, goal: attitude, following: true };
}

/** The camera that many milliseconds later, or the very same one if it is at rest. */
export function advance(camera: Camera, elapsed: number): Camera {
	const { view, goal, following } = camera;
	const gap = turnBetween(view.attitude, goal) / DEGREE;
	if (gap < (following ? REST.following : REST.gliding)) return camera;
	const pace = following ? Math.min(PACE.fastest, gap * PACE.perDegree) : PACE.gliding;
	const attitude = blend(view.attitude, goal, 1 - Math.exp((-pace * elapsed) / 1000));
	return { ...camera, view: { ...view, attitude } };
}

export function sense(camera: Camera, attitude: Attitude): Camera {
	return { ...camera, sensed: attitude, goal: camera.following ? attitude : camera.goal };
}

export function follow(camera: Camera): Camera {
	return { ...camera, following: true, goal: camera.sensed ?? camera.goal };
}

export function glideTo(camera: Camera, { azimuth, altitude }: SkyPosition): Camera {
	return { ...camera, following: false, goal: aimedAt({ azimuth, altitude: clamp(altitude, -STEEPEST, STEEPEST) }) };
}

/** Ends a glide at once, for campers who ask for less motion. */
export function arrive(camera: Camera): Camera {
	return { ...camera, view: { ...camera.view, attitude: camera.goal } };
}

/** Stops where it is, and lets the horizon come level. */
export function hold(camera: Camera): Camera {
	return glideTo(camera, aimOf(camera.view.attitude));
}

/** Sends the camera gliding as far as that drag would move it. */
export function fling(camera: Camera, { y, dx, dy }: Drag, size: Size): Camera {
	const { scale } = lensOf(camera.view, size);
	const { azimuth, altitude } = aimOf(camera.goal);
	const above = (size.height / 2 - y) / scale;
	const degreesAPoint = 2 / (scale * (1 + above * above)) / DEGREE;
	// The sky turns about the zenith: faster under a finger close to it, and the other way under one beyond it.
	const lever = Math.cos(altitude * DEGREE + 2 * Math.atan(above));
	const turn = clamp((dx * degreesAPoint * lever) / Math.max(lever * lever, 0.1), -120, 120);
	return glideTo(camera, { azimuth: azimuth - turn, altitude: altitude + dy * degreesAPoint });
}

/** Moves the sky with the finger at once. What remains of the phone's roll goes on easing out. */
export function drag(camera: Camera, move: Drag, size: Size): Camera {
	const { goal } = fling(camera, move, size);
	const attitude = product(goal, inverse(camera.goal), camera.view.attitude);
	return { ...camera, view: { ...camera.view, attitude }, goal, following: false };
}

export function zoom(camera: Camera, factor: number): Camera {
	const field = clamp(camera.view.field / factor, FIELD.narrowest, FIELD.widest);
	return { ...camera, view: { ...camera.view, field } };
}
