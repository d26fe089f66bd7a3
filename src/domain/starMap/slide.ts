import { axesAt, distance, lensOf, middleOfMap, OVERSCAN, project, unproject, type Size, type View } from "./lens";

/** A shift in points, and a turn in radians and a scaling about the middle of the map. */
type Slide = { x: number; y: number; angle: number; scale: number };

/** Points that a corner of the map may be out at rest, or else as a multiple of its movement in the last frame. */
const TOLERANCE = { atRest: 1, moving: 3, rushing: 7 };
/** Points a frame at which a corner is a blur. */
const RUSH = 8;
/** A slide also tilts and swells the names, which counts as the error that it makes over this many points. */
const NAME_LENGTH = 150;

/** Moves a picture drawn for one view so that it stands in for another. It is exact in the middle of the map. */
export function slideBetween(drawn: View, view: View, size: Size): Slide {
	const from = lensOf(drawn, size);
	const to = lensOf(view, size);
	const middle = middleOfMap(size);
	const { x, y } = project(to, from.forward);
	const beside = project(to, unproject(from, { x: middle.x + 1, y: middle.y }));
	const angle = Math.atan2(beside.y - y, beside.x - x);
	return { x: x - middle.x, y: y - middle.y, angle, scale: distance(beside, { x, y }) };
}

/** Whether sliding the drawn picture would show. `before` is the view one frame ago: speed hides small errors. */
export function needsRedraw(drawn: View, before: View, view: View, size: Size): boolean {
	if (drawn === view) return false;
	const { x, y, angle, scale } = slideBetween(drawn, view, size);
	const middle = middleOfMap(size);
	const slid = axesAt({ x: middle.x + x, y: middle.y + y }, angle);
	const lenses = { drawn: lensOf(drawn, size), before: lensOf(before, size), now: lensOf(view, size) };
	let error = NAME_LENGTH * Math.hypot(angle, scale - 1);
	let speed = 0;

	for (const corner of [0, size.width].flatMap((side) => [0, size.height].map((end) => ({ x: side, y: end })))) {
		const direction = unproject(lenses.now, corner);
		const inPicture = project(lenses.drawn, direction);
		const shown = slid((inPicture.x - middle.x) * scale, (inPicture.y - middle.y) * scale);
		// The picture's edge would come into sight.
		if (Math.max(Math.abs(shown.x - inPicture.x), Math.abs(shown.y - inPicture.y)) > 0.9 * OVERSCAN) return true;
		error = Math.max(error, distance(shown, corner));
		speed = Math.max(speed, distance(project(lenses.before, direction), corner));
	}
	const frames = speed > RUSH ? TOLERANCE.rushing : TOLERANCE.moving;
	return error > Math.max(TOLERANCE.atRest, Math.min(frames * speed, OVERSCAN));
}

/** Points a frame at which a sweep begins and ends. The gap keeps a movement near either from flickering. */
const SWEEP = { begins: 5, ends: 1 };

export function isSweeping(before: View, view: View, size: Size, wasSweeping: boolean): boolean {
	const { x, y } = slideBetween(before, view, size);
	return Math.hypot(x, y) > (wasSweeping ? SWEEP.ends : SWEEP.begins);
}
