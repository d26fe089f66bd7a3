import type { Place } from "../place";
import { bodyPosition, horizonMatrix, moonPhase, type Matrix, type SkyPosition } from "../sky";
import { positionOf, towards, transform, transpose } from "../sky/vectors";
import type { Catalogue } from "./catalogue";
import type { SkyObject, SolarBody } from "./skyObject";

export type Light = "day" | "twilight" | "night";

/** The sky over a place at a moment. */
export type Sky = Omit<Catalogue, "bodies"> & {
	place: Place;
	time: number;
	toHorizon: Matrix;
	fromHorizon: Matrix;
	bodies: readonly SolarBody[];
	sun: SolarBody;
	/** The lit part of the Moon's disc. */
	moonFraction: number;
	light: Light;
};

const NAUTICAL_DUSK = -12;

export function skyAt(catalogue: Catalogue, place: Place, time: number): Sky {
	const toHorizon = horizonMatrix(place, time);
	const fromHorizon = transpose(toHorizon);
	const bodies = catalogue.bodies.map((body): SolarBody => {
		const direction = transform(fromHorizon, towards(bodyPosition(body.id, place, time)));
		return { ...body, kind: body.id === "sun" || body.id === "moon" ? body.id : "planet", direction };
	});
	const sun = bodies.find(({ kind }) => kind === "sun")!;
	const { altitude } = positionIn({ toHorizon }, sun);
	const light = altitude > 0 ? "day" : altitude > NAUTICAL_DUSK ? "twilight" : "night";
	const moonFraction = moonPhase(time).fraction;
	return { ...catalogue, place, time, toHorizon, fromHorizon, bodies, sun, moonFraction, light };
}

export function positionIn({ toHorizon }: Pick<Sky, "toHorizon">, object: SkyObject): SkyPosition {
	return positionOf(transform(toHorizon, object.direction));
}

/** What campers look for most comes first. */
export function objectsOf({ bodies, landmarks, constellations, stars }: Sky): SkyObject[] {
	return [bodies, landmarks, constellations, stars].flat();
}
