import type { Vector } from "../../sky";
import { dot, towards, transform } from "../../sky/vectors";
import { COMPASS_POINTS, type CompassPoint } from "../compassPoints";
import { boxAround, isOnMap, overlap, project, type Box, type Lens } from "../lens";
import type { Sky } from "../skyNow";
import { isFigure, type SkyObject } from "../skyObject";
import type { Disc } from "./ground";
import { measureLabel, type LabelStyle } from "./labelType";
import { radiusOf } from "./sizes";

/** A name that may go on the map. */
export type Tag = {
	id: string;
	text: string;
	style: LabelStyle;
	width: number;
	height: number;
	direction: Vector;
	belowHorizon: boolean;
	/** Points to keep clear around the thing named. With 0, the name may lie across it. */
	clearance: number;
	/** It shows once the map is zoomed in far enough for this magnitude. */
	magnitude: number;
};

export type Label = Box & { tag: Tag };

const ALWAYS = -Infinity;
const MOST_LABELS = { usual: 24, hasty: 8 };
const FIRST_MAGNITUDE = 1.6;
const POLARIS = "HR 424";
/** A constellation is named as early as a star this much brighter than its own brightest. */
const FIGURE_BONUS = 1.9;
/** Under the ground, only the brightest are named. */
const SET_PENALTY = 1.2;
/** The closest zoom of the smallest phone reaches this magnitude, and names everything. */
const LAST_NAMED = 3.6;

export function tagOf(sky: Sky, object: SkyObject, textScale: number): Tag {
	const { id, kind, name } = object;
	const direction = (isFigure(object) && object.nameSpot) || object.direction;
	const style = kind === "constellation" ? "constellation" : "magnitude" in object ? "star" : "body";
	const magnitude = "magnitude" in object && id !== POLARIS ? object.magnitude : ALWAYS;
	const belowHorizon = transform(sky.toHorizon, direction)[2] < 0;
	return {
		id,
		text: name,
		style,
		...measureLabel(name, style, textScale),
		direction,
		belowHorizon,
		clearance: kind === "constellation" ? 0 : radiusOf(object) || 8,
		magnitude: Math.min(
			LAST_NAMED,
			magnitude - (isFigure(object) ? FIGURE_BONUS : 0) + (belowHorizon ? SET_PENALTY : 0),
		),
	};
}

/** Every name, in the order of their claims to room. */
export function tagsOf(sky: Sky, pointNames: Record<CompassPoint, string>, textScale: number): Tag[] {
	const points = COMPASS_POINTS.map((id, index): Tag => {
		const style = index % 2 ? "minorPoint" : "point";
		const direction = transform(sky.fromHorizon, towards({ azimuth: index * 45, altitude: 0 }));
		const size = measureLabel(pointNames[id], style, textScale);
		return {
			id,
			text: pointNames[id],
			style,
			...size,
			direction,
			belowHorizon: false,
			clearance: 3,
			magnitude: ALWAYS,
		};
	});
	const tags = (objects: readonly SkyObject[]): Tag[] => objects.map((object) => tagOf(sky, object, textScale));
	const stars = tags(sky.stars.filter((star) => star.proper));
	return [
		...points,
		...tags(sky.bodies),
		...stars.filter((star) => star.magnitude < FIRST_MAGNITUDE),
		...tags(sky.constellations),
		...tags(sky.landmarks.filter(({ kind }) => kind === "cluster")),
		...stars.filter((star) => star.magnitude >= FIRST_MAGNITUDE),
	];
}

type Room = { growth: number; covered: readonly Box[]; discs: readonly Disc[]; hasty: boolean };

/** Gives each name in turn the first free spot by its object, and leaves out those that find none. */
export function placeLabels(lens: Lens, tags: readonly Tag[], { growth, covered, discs, hasty }: Room): Label[] {
	// Magnitude 2 on a phone at the usual zoom, and one more each time that the scale doubles.
	const faintest = 2 + Math.log2(lens.scale / 730);
	const nearest = Math.cos(lens.reach);
	const taken = [...covered, ...discs.map((disc) => boxAround(disc, disc.radius))];
	const labels: Label[] = [];

	for (const tag of tags) {
		if (tag.magnitude > faintest || dot(tag.direction, lens.forward) < nearest) continue;
		const point = project(lens, tag.direction);
		if (!isOnMap(lens, point)) continue;
		const { width, height } = tag;
		const gap = tag.clearance * growth + 2;
		const spot = (x: number, y: number): Label | undefined => {
			const label = { x: point.x + x, y: point.y + y, width, height, tag };
			const fits = label.x >= 0 && label.y >= 0 && label.x + width <= lens.width && label.y + height <= lens.height;
			return fits && !taken.some((box) => overlap(box, label)) ? label : undefined;
		};
		const label =
			(tag.clearance === 0 ? spot(-width / 2, -height / 2) : undefined) ??
			spot(-width / 2, gap) ??
			spot(-width / 2, -gap - height) ??
			spot(gap, -height / 2) ??
			spot(-gap - width, -height / 2) ??
			spot(0, -gap - height) ??
			spot(-width, -gap - height) ??
			spot(0, gap) ??
			spot(-width, gap);
		if (!label) continue;
		taken.push(label);
		if (labels.push(label) === MOST_LABELS[hasty ? "hasty" : "usual"]) break;
	}
	return labels;
}
