import { isOnMap, mayShow, OVERSCAN, project, type Lens } from "../lens";
import type { Figure, Line, Star } from "../skyObject";
import { dotAt, segment } from "./paths";
import { STAR_CLASSES } from "./sizes";

/** A path for each of STAR_CLASSES, from stars that come brightest first. */
export function starPaths(lens: Lens, stars: readonly Star[]): string[] {
	const nearest = Math.cos(lens.reach);
	const [x, y, z] = lens.forward;
	let next = 0;
	return STAR_CLASSES.map(({ brighterThan }) => {
		let path = "";
		for (let star = stars[next]; star && star.magnitude < brighterThan; star = stars[++next]) {
			// Written out, since without a JIT a call for every star would be much of the frame.
			const { direction } = star;
			if (direction[0] * x + direction[1] * y + direction[2] * z < nearest) continue;
			const point = project(lens, direction);
			if (isOnMap(lens, point, OVERSCAN)) path += dotAt(point.x, point.y);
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
	if (Math.max(start.x, end.x) < -OVERSCAN || Math.min(start.x, end.x) > lens.width + OVERSCAN) return "";
	if (Math.max(start.y, end.y) < -OVERSCAN || Math.min(start.y, end.y) > lens.height + OVERSCAN) return "";
	const dx = end.x - start.x;
	const dy = end.y - start.y;
	const length = Math.sqrt(dx * dx + dy * dy);
	// A line that passes behind the viewer has its ends far off opposite sides of the map.
	if (length > lens.scale) return "";
	const first = (gapAround(from) * growth) / length;
	const last = 1 - (gapAround(to) * growth) / length;
	if (first >= last) return "";
	return segment(start.x + dx * first, start.y + dy * first, start.x + dx * last, start.y + dy * last);
}

export function figuresPath(lens: Lens, figures: readonly Figure[], growth: number): string {
	return figures
		.filter(({ direction, spread }) => mayShow(lens, direction, spread))
		.map(({ lines }) => lines.map((line) => linePath(lens, line, growth)).join(""))
		.join("");
}
