import type { Vector } from "../../sky";
import { DEGREE } from "../../sky/angles";
import { addScaled, dot, equatorial } from "../../sky/vectors";
import { mayShow, project, type Lens } from "../lens";
import type { Sky } from "../skyNow";
import type { Disc } from "./ground";
import { radiusOf } from "./sizes";

export type Tint = "cool" | "warm" | "haze";

/** A patch of soft light. It covers `spread` radians of sky, or is a halo of so many `points`. */
export type GlowSource = {
	id: string;
	tint: Tint;
	strength: number;
	direction: Vector;
	spread: number;
	points: number;
	/** A direction close by, towards which the patch is drawn out. */
	along?: Vector;
};

/** An oval has a long radius of `length`, at `angle` radians from the screen's right. */
export type Oval = Disc & { length?: number; angle?: number };
export type Glow = Oval & { source: GlowSource };

/** Galactic longitudes 0° and 90°. */
const GALACTIC_CENTRE = equatorial(266.405, -28.936);
const GALACTIC_AHEAD = equatorial(318.004, 48.33);
const PATCHES = 12;
/** Long enough for each patch to fade in as its neighbour fades out. */
const PATCH_LENGTH = 41 * DEGREE;
const HALO_MAGNITUDE = 1;
/** Beyond this share of its radius, a glow is too faint to be missed. */
const VISIBLE = 0.8;

function onGalacticEquator(longitude: number): Vector {
	return addScaled(addScaled([0, 0, 0], GALACTIC_CENTRE, Math.cos(longitude)), GALACTIC_AHEAD, Math.sin(longitude));
}

/** An impression of the Milky Way, widest and brightest towards Sagittarius. */
function milkyWay(): GlowSource[] {
	return Array.from({ length: PATCHES }, (_, index) => {
		const longitude = (2 * Math.PI * index) / PATCHES;
		const core = ((1 + Math.cos(longitude)) / 2) ** 2;
		return {
			id: `haze ${index}`,
			tint: "haze",
			strength: 0.11 + 0.12 * core,
			direction: onGalacticEquator(longitude),
			along: onGalacticEquator(longitude + DEGREE),
			spread: (16 + 4 * core) * DEGREE,
			points: 0,
		};
	});
}

export function glowSources({ stars, bodies, sun, light, moonFraction }: Sky): GlowSource[] {
	const brightest = stars.filter(({ magnitude }) => magnitude < HALO_MAGNITUDE);
	const halos = [...brightest, ...bodies].map((object): GlowSource => {
		const warm = object.kind === "star" ? object.warm : object.kind !== "moon";
		const strength = object.kind === "moon" ? 0.5 * moonFraction : 0.55;
		const { id, direction } = object;
		return { id, tint: warm ? "warm" : "cool", strength, direction, spread: 0, points: 4 * radiusOf(object) };
	});
	if (light === "night") return [...milkyWay(), ...halos];
	const { direction } = sun;
	const strength = light === "day" ? 0.18 : 0.3;
	return [{ id: "daylight", tint: "warm", strength, direction, spread: 45 * DEGREE, points: 0 }, ...halos];
}

function glowOf(lens: Lens, source: GlowSource, growth: number): Glow {
	const { x, y } = project(lens, source.direction);
	const pointsARadian = lens.scale / Math.max(0.5, 1 + dot(source.direction, lens.forward));
	const radius = source.points * growth + source.spread * pointsARadian;
	if (!source.along) return { source, x, y, radius };
	const next = project(lens, source.along);
	return { source, x, y, radius, length: PATCH_LENGTH * pointsARadian, angle: Math.atan2(next.y - y, next.x - x) };
}

function reachesMap({ width, height }: Lens, { x, y, radius, length = radius, angle = 0 }: Glow): boolean {
	const across = VISIBLE * Math.hypot(length * Math.cos(angle), radius * Math.sin(angle));
	const down = VISIBLE * Math.hypot(length * Math.sin(angle), radius * Math.cos(angle));
	return x > -across && x < width + across && y > -down && y < height + down;
}

export function glowsOf(lens: Lens, sources: readonly GlowSource[], growth: number): Glow[] {
	return sources
		.filter(({ direction, spread, along }) => mayShow(lens, direction, VISIBLE * (along ? PATCH_LENGTH : spread)))
		.map((source) => glowOf(lens, source, growth))
		.filter((glow) => reachesMap(lens, glow));
}
