import type { CompassPoint } from "../compassPoints";
import { guideTo } from "../guide";
import { axesAt, isOnMap, lensOf, middleOfMap, project, turnLens, type Box, type Size, type View } from "../lens";
import { positionIn, type Sky } from "../skyNow";
import { isFigure, type SkyObject, type Star } from "../skyObject";
import { bodyDiscs, type BodyDisc } from "./bodies";
import { glowsOf, glowSources, type Glow, type GlowSource } from "./glows";
import { groundOf, type Disc, type Ground } from "./ground";
import { placeLabels, tagOf, tagsOf, type Label, type Tag } from "./labels";
import { polygon } from "./paths";
import { growthAt, radiusOf, STAR_CLASSES } from "./sizes";
import { skylinePaths } from "./skyline";
import { figuresPath, starPaths } from "./stars";

/** What stays the same from frame to frame. No label may lie across a `prominent` star. */
export type Chart = {
	sky: Sky;
	chosen?: SkyObject;
	tags: Tag[];
	glows: GlowSource[];
	prominent: Star[];
	/** All but the faintest class. */
	plain: Star[];
	textScale: number;
};

/** One picture of the sky. Its strings are path data in PATH_UNITS; all else is in points. */
export type Frame = Ground & {
	growth: number;
	hills: string;
	firs: string;
	glows: Glow[];
	stars: string[];
	lines: string;
	bodies: BodyDisc[];
	labels: Label[];
	chosenLines: string;
	/** Around the chosen object or, while that is out of sight, around the `arrow` that points to it. */
	ring?: Disc;
	arrow?: string;
};

const RING_GAP = 8;
const ARROW_RING = 34;

type Choices = { chosen?: SkyObject; pointNames: Record<CompassPoint, string>; textScale: number };

/** 0 for a figure, whose lines light up instead. */
function ringRadius(object: SkyObject): number {
	if (!isFigure(object)) return radiusOf(object) + RING_GAP;
	return object.lines.length > 0 ? 0 : 2 * RING_GAP;
}

export function chartOf(sky: Sky, { chosen, pointNames, textScale }: Choices): Chart {
	const tags = tagsOf(sky, pointNames, textScale).filter(({ id }) => id !== chosen?.id);
	if (chosen) {
		const tag = tagOf(sky, chosen, textScale);
		tags.unshift({ ...tag, magnitude: -Infinity, clearance: ringRadius(chosen) || tag.clearance });
	}
	const downTo = ({ brighterThan }: { brighterThan: number }): Star[] =>
		sky.stars.filter(({ magnitude }) => magnitude < brighterThan);
	const [prominent, plain] = [downTo(STAR_CLASSES[2]), downTo(STAR_CLASSES[4])];
	return { sky, chosen, tags, glows: glowSources(sky), prominent, plain, textScale };
}

function pointer(size: Size, bearing: number): Pick<Frame, "ring" | "arrow"> {
	const middle = middleOfMap(size);
	const place = axesAt(middle, bearing);
	const arrow = polygon([place(21, 0), place(-14, 14), place(-7, 0), place(-14, -14)]);
	return { ring: { ...middle, radius: ARROW_RING }, arrow };
}

/**
 * `covered` are the parts of the map that lie under controls. A `hasty` frame leaves out the glows, the faintest
 * stars and the lesser names, which cost most to draw and cannot be followed in a fast sweep.
 */
export function drawFrame(chart: Chart, view: View, size: Size, covered: readonly Box[], hasty = false): Frame {
	const { sky, chosen } = chart;
	const local = lensOf(view, size);
	const lens = turnLens(local, sky.fromHorizon);
	const growth = growthAt(view.field);
	const discsOf = (objects: readonly SkyObject[], radius: (object: SkyObject) => number): Disc[] =>
		objects
			.filter(({ direction }) => isOnMap(lens, project(lens, direction)))
			.map((object) => ({ ...project(lens, object.direction), radius: radius(object) * growth }));

	const guidance = chosen && guideTo(local, positionIn(sky, chosen), covered);
	const ringed = chosen && ringRadius(chosen) > 0 ? [chosen] : [];
	const mark = guidance ? pointer(size, guidance.bearing) : { ring: discsOf(ringed, ringRadius)[0] };
	const bodies = bodyDiscs(lens, sky, growth);
	const discs = [...bodies, ...discsOf(chart.prominent, radiusOf), ...(mark.ring ? [mark.ring] : [])];
	return {
		...groundOf(local),
		...skylinePaths(local),
		...mark,
		growth,
		glows: hasty ? [] : glowsOf(lens, chart.glows, growth),
		stars: starPaths(lens, hasty ? chart.plain : sky.stars),
		lines: figuresPath(lens, sky.constellations, growth),
		chosenLines: chosen && isFigure(chosen) ? figuresPath(lens, [chosen], growth) : "",
		bodies,
		labels: placeLabels(lens, chart.tags, { growth, covered, discs, hasty }),
	};
}
