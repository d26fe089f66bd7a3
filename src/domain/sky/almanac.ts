import type { Place } from "../place";
import { crossings } from "./crossings";
import { dayLength, eventsInOrder, type SkyEvent } from "./daylight";
import { shownLength } from "./days";
import { goldenWindows, type GoldenWindow } from "./goldenWindows";
import { legsOf } from "./legs";
import { dayPhase, type DayPhase } from "./moonCalendar";
import { ALTITUDES, skyDay, type SkyDay } from "./skyDay";
import { spansAbove, type Span } from "./spans";
import { DAY } from "./time";
import { tracksOver } from "./track";

export type Almanac = SkyDay & {
	place: Place;
	windows: GoldenWindow[];
	phase: DayPhase;
	daylight: number;
	/** Daylight gained since the day before. Only where both days run from one sunrise to one sunset. */
	gain?: number;
	/** Civil dawn before the sunrise and civil dusk after the sunset, where the day holds them. */
	light: Partial<Record<SkyEvent["kind"], number>>;
	/** The first sunrise or sunset after the day. */
	sunAfter: SkyEvent;
};

function isOrdinary({ sun }: SkyDay): boolean {
	return !sun.startsAbove && sun.rise.length === 1 && sun.set.length === 1;
}

/** The longest wait is half a year, at a pole. */
function nextSunEvent(place: Place, from: number): SkyEvent {
	for (let start = from; ; start += 2 * DAY) {
		const [first] = eventsInOrder(skyDay(place, start, start + 2 * DAY).sun);
		if (first) return first;
	}
}

function usableLight(place: Place, day: SkyDay): Almanac["light"] {
	const { sun } = tracksOver(place, day.start, day.end);
	const { rise, set } = crossings(sun, legsOf(sun), ALTITUDES.civil);
	return { rise: rise.find((time) => time < day.sun.rise[0]!), set: set.find((time) => time > day.sun.set[0]!) };
}

/** All that Sky Times says of one day at one place. */
export function almanac(place: Place, { start, end }: Span): Almanac {
	const day = skyDay(place, start, end);
	const before = skyDay(place, start - DAY, start);
	return {
		...day,
		place,
		windows: goldenWindows(place, day),
		phase: dayPhase(day),
		daylight: shownLength(spansAbove(day.sun, day)),
		gain: isOrdinary(day) && isOrdinary(before) ? dayLength(day) - dayLength(before) : undefined,
		light: isOrdinary(day) ? usableLight(place, day) : {},
		sunAfter: nextSunEvent(place, end),
	};
}

/** How long until the Sun next rises or sets, if that is within a day. */
export function sunCountdown(sky: Almanac, now: number): { kind: SkyEvent["kind"]; wait: number } | undefined {
	const next = [...eventsInOrder(sky.sun), sky.sunAfter].find(({ time }) => time > now);
	return next && next.time - now < DAY ? { kind: next.kind, wait: next.time - now } : undefined;
}
