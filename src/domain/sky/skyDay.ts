import type { Place } from "../place";
import { crossings, type Crossings } from "./crossings";
import { legsOf } from "./legs";
import { overlaps, spansAbove, spansBelow, type Span } from "./spans";
import { tracksOver } from "./track";

/** Unrefracted degrees. Rise and set allow for 34′ of refraction and the Sun's 16′ radius (Meeus ch. 15). */
export const ALTITUDES = {
	sunrise: -50 / 60,
	moonrise: -34 / 60,
	goldenLow: -4,
	goldenHigh: 6,
	civil: -6,
	dark: -18,
} as const;

export type SkyDay = Span & { sun: Crossings; moon: Crossings; golden: Span[] };

/** Every rise, set and stretch of golden light with `start` ≤ time < `end`. A day may hold two of a kind. */
export function skyDay(place: Place, start: number, end: number): SkyDay {
	const day = { start, end };
	const { sun, moon } = tracksOver(place, start, end);
	const sunLegs = legsOf(sun);
	return {
		start,
		end,
		sun: crossings(sun, sunLegs, ALTITUDES.sunrise),
		moon: crossings(moon, legsOf(moon), ALTITUDES.moonrise),
		golden: overlaps(
			spansAbove(crossings(sun, sunLegs, ALTITUDES.goldenLow), day),
			spansBelow(crossings(sun, sunLegs, ALTITUDES.goldenHigh), day),
		),
	};
}
