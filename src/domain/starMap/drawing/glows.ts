import type { Vector } from "../../sky";
import { DEGREE } from "../../sky/angles";
import { isOnMap, mayShow, project, type Lens } from "../lens";
import type { Sky } from "../skyNow";
import { addScaled, dot, equatorial } from "../vectors";
import type { Disc } from "./ground";
import { radiusOf, STAR_CLASSES } from "./sizes";

export type Tint = "cool" | "warm" | "haze";

type Shine = { id: string; tint: Tint; strength: number };

/** A patch of soft light. It covers `spread` radians of sky, or is a halo of so many `points`. */
export type GlowSource = Shine & { direction: Vector; spread: number; points: number };
export type Glow = Shine & Disc;

/** Galactic longitudes 0° and 90°. */
const GALACTIC_CENTRE = equatorial(266.405, -28.936);
const GALACTIC_AHEAD = equatorial(318.004, 48.33);
const PATCHES = 30;

/** An impression of the Milky Way along the galactic equator, widest and brightest towards Sagittarius. */
function milkyWay(): GlowSource[] {
	return Array.from({ length: PATCHES }, (_, index) => {
		const longitude = (2 * Math.PI * index) / PATCHES;
		const inward = addScaled([0, 0, 0], GALACTIC_CENTRE, Math.cos(longitude));
		const core = ((1 + Math.cos(longitude)) / 2) ** 2;
		return {
			id: `haze ${index}`,
			tint: "haze",
			strength: 0.1 + 0.09 * core,
			direction: addScaled(inward, GALACTIC_AHEAD, Math.sin(longitude)),
			spread: (17 + 3 * core) * DEGREE,
			points: 0,
		};
	});
}

export function glowSources({ stars, bodies, sun, light, moonFraction }: Sky): GlowSource[] {
	const brightest = stars.filter((star) => star.proper && star.magnitude < STAR_CLASSES[1].brighterThan);
	const halos = [...brightest, ...bodies].map((object): GlowSource => {
		const warm = object.kind === "star" ? object.warm : object.kind !== "moon";
		const strength = object.kind === "moon" ? 0.5 * moonFraction : 0.55;
		const { id, direction } = object;
		return { id, tint: warm ? "warm" : "cool", strength, direction, spread: 0, points: 4 * radiusOf(object) };
	});
	if (light === "night") return [...milkyWay(), ...halos];
	const { direction } = sun;
	return [
		{ id: "daylight", tint: "warm", strength: light === "day" ? 0.18 : 0.3, direction, spread: 45 * DEGREE, points: 0 },
		...halos,
	];
}

export function glowsOf(lens: Lens, sources: readonly GlowSource[], growth: number): Glow[] {
	return sources
		.filter(({ direction, spread }) => mayShow(lens, direction, spread))
		.map(({ id, tint, strength, direction, spread, points }) => {
			const { x, y } = project(lens, direction);
			const radius = points * growth + (spread * lens.scale) / Math.max(1, 1 + dot(direction, lens.forward));
			return { id, tint, strength, x, y, radius };
		})
		.filter((glow) => isOnMap(lens, glow, glow.radius));
}
