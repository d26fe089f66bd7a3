import { sortBy } from "../lists";
import { clamp } from "../numbers";
import type { Label } from "./drawing/labels";
import { radiusOf } from "./drawing/sizes";
import {
	boxAround,
	distance,
	lensOf,
	mayShow,
	overlap,
	project,
	turnLens,
	type Point,
	type Size,
	type View,
} from "./lens";
import { objectsOf, type Sky } from "./skyNow";
import type { SkyObject } from "./skyObject";

/** Half a thumb, in points. */
const REACH = 22;
/** Points of a miss that are forgiven for each point of an object's radius: people aim at what is bright. */
const PULL = 5;
const STRONGEST_PULL = 28;

function distanceToLine(point: Point, start: Point, end: Point): number {
	const dx = end.x - start.x;
	const dy = end.y - start.y;
	const along = clamp(((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
	return Math.hypot(start.x + along * dx - point.x, start.y + along * dy - point.y);
}

/** What a tap means: the star or body, the name or the constellation's line that it comes closest to. */
export function pick(sky: Sky, view: View, size: Size, labels: readonly Label[], tap: Point): SkyObject | undefined {
	const lens = turnLens(lensOf(view, size), sky.fromHorizon);
	const at = (object: SkyObject): Point => project(lens, object.direction);

	const points = [...sky.bodies, ...sky.stars]
		.filter(({ direction }) => mayShow(lens, direction))
		.map((object) => {
			const pull = Math.min(PULL * radiusOf(object), STRONGEST_PULL);
			return { object, miss: distance(at(object), tap), pull };
		});
	const lines = sky.constellations
		.filter(({ direction, spread }) => mayShow(lens, direction, spread))
		.flatMap((object) =>
			object.lines.map(({ from, to }) => ({ object, miss: distanceToLine(tap, at(from), at(to)), pull: -4 })),
		);
	const label = labels.find((box) => overlap(box, boxAround(tap, 1)));
	const names = objectsOf(sky)
		.filter(({ id }) => id === label?.tag.id)
		.map((object) => ({ object, miss: 0, pull: 10 }));

	const near = [...points, ...names, ...lines].filter(({ miss }) => miss <= REACH);
	return sortBy(near, ({ miss, pull }) => miss - pull)[0]?.object;
}
