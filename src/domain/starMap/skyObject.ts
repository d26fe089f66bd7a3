import type { Body, Vector } from "../sky";
import type { LandmarkKind } from "./starData";

export type Named = {
	name: string;
	/** What else it is called in the camper's language. */
	aliases: readonly string[];
	/** Its names in every language, for the search. */
	searchNames: readonly string[];
};

/** `direction` is a J2000 equatorial unit vector. */
type Located = Named & { id: string; direction: Vector };

export type Star = Located & {
	kind: "star";
	magnitude: number;
	/** Whether it has a name of its own, and not only a designation. */
	proper: boolean;
	warm: boolean;
	constellation?: string;
};

export type Line = { from: Star; to: Star };

export type Figure = Located & {
	kind: "constellation" | LandmarkKind;
	lines: readonly Line[];
	/** A bare patch of sky for its name. */
	nameSpot?: Vector;
	/** Radians from its middle to its furthest star. */
	spread: number;
	/** Of its brightest star. */
	magnitude: number;
};

export type SolarBody = Located & { kind: "sun" | "moon" | "planet"; id: Body };

export type SkyObject = Star | Figure | SolarBody;

export function isFigure(object: SkyObject): object is Figure {
	return "lines" in object;
}
