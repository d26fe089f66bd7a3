import { isOnMap, mayShow, project, type Lens } from "../lens";
import type { Figure, Line, Star } from "../skyObject";
import { dot } from "../vectors";
import { dotAt, through } from "./paths";
import { STAR_CLASSES } from "./sizes";

const MARGIN = 6;

/** A path for each of STAR_CLASSES, from stars that come brightest first. */
export function starPaths(lens: Lens, stars: readonly Star[]): string[] {
	const nearest = Math.cos(lens.reach);
	let next = 0;
	return STAR_CLASSES.map(({ brighterThan }) => {
		let path = "";
		for (let star = stars[next]; star && star.magnitude < brighterThan; star = stars[++next]) {
			if (dot(star.direction, lens.forward) < nearest) continue;
			const point = project(lens, star.direction);
			if (isOnMap(lens, point, MARGIN)) path += dotAt(point);
		}
		return path;
	});
}

/** Points left bare between a star's middle and its lines, as on an engraved chart. */
function gapAround({ magnitude }: Star): number {
	return 7.5 - 0.9 * magnitude;
}

function linePath(lens: Lens, { from, to }: Line, growth: number): string {
	const start = project(lens, from.direction);
	const end = project(lens, to.direction);
	const dx = end.x - start.x;
	const dy = end.y - start.y;
	const length = Math.sqrt(dx * dx + dy * dy);
	// A line that passes behind the viewer has its ends far off opposite sides of the map.
	if (length > lens.scale || !isOnMap(lens, start, length) || !isOnMap(lens, end, length)) return "";
	const first = (gapAround(from) * growth) / length;
	const last = 1 - (gapAround(to) * growth) / length;
	if (first >= last) return "";
	return through([
		{ x: start.x + dx * first, y: start.y + dy * first },
		{ x: start.x + dx * last, y: start.y + dy * last },
	]);
}

export function figuresPath(lens: Lens, figures: readonly Figure[], growth: number): string {
	return figures
		.filter(({ direction, spread }) => mayShow(lens, direction, spread))
		.map(({ lines }) => lines.map((line) => linePath(lens, line, growth)).join(""))
		.join("");
}
