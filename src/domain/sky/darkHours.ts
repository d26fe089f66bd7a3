import type { Place } from "../place";
import { crossings } from "./crossings";
import { legsOf } from "./legs";
import { ALTITUDES } from "./skyDay";
import { middleOf, overlaps, spansBelow, type Span } from "./spans";
import { DAY } from "./time";
import { tracksOver, type Track } from "./track";

/** The Sun does not set; it sets but twilight lasts all night; the Moon is up whenever it is dark. */
export type NoDarkReason = "sunUp" | "twilight" | "moonUp";

export type DarkHours = {
	/** From noon to noon by the place's own Sun. */
	night: Span;
	/** The Sun is more than 18° down. */
	dark: Span[];
	/** It is dark and the Moon has set. */
	moonless: Span[];
	/** Why `moonless` is empty, when it is. */
	reason?: NoDarkReason;
};

function meanNoonNearest(place: Place, time: number): number {
	const timeOfDay = (0.5 - place.longitude / 360) * DAY;
	return Math.round(timeOfDay) + DAY * Math.round((time - timeOfDay) / DAY);
}

function nightFrom(place: Place, noon: number): DarkHours {
	const night = { start: noon, end: noon + DAY };
	const { sun, moon } = tracksOver(place, night.start, night.end);
	const below = (track: Track, degrees: number) => spansBelow(crossings(track, legsOf(track), degrees), night);
	const dark = below(sun, ALTITUDES.dark);
	const moonless = overlaps(dark, below(moon, ALTITUDES.moonrise));
	if (moonless.length > 0) return { night, dark, moonless };
	if (dark.length > 0) return { night, dark, moonless, reason: "moonUp" };
	return { night, dark, moonless, reason: below(sun, ALTITUDES.sunrise).length > 0 ? "twilight" : "sunUp" };
}

/** The night that follows the day's noon. If `now` lies in the day's small hours, tonight is the night under way. */
export function darkHours(place: Place, day: Span, now?: number): DarkHours {
	const noon = meanNoonNearest(place, middleOf(day));
	if (now !== undefined && now >= day.start && now < noon) {
		const underWay = nightFrom(place, noon - DAY);
		if (underWay.dark.some(({ end }) => end > now)) return underWay;
	}
	return nightFrom(place, noon);
}
