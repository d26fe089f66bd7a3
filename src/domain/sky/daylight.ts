import { times } from "../lists";
import { clamp } from "../numbers";
import type { Place } from "../place";
import { DEGREE } from "./angles";
import type { Crossings } from "./crossings";
import type { SkyDay } from "./skyDay";
import { spansAbove, totalLength, type Span } from "./spans";
import { DAY } from "./time";
import { heightAt, tracksOver } from "./track";

export type SkyEvent = { kind: "rise" | "set"; time: number };
export type CurvePoint = { time: number; altitude: number };

/** Where a body stays on a day when it neither rises nor sets. */
export function allDay({ rise, set, startsAbove }: Crossings): "up" | "down" | undefined {
	if (rise.length > 0 || set.length > 0) return undefined;
	return startsAbove ? "up" : "down";
}

/** Rises and sets as they happen, which often puts a moonset first. */
export function eventsInOrder(body: Crossings): SkyEvent[] {
	const events = (["rise", "set"] as const).flatMap((kind) => body[kind].map((time) => ({ kind, time })));
	return events.sort((a, b) => a.time - b.time);
}

/** Milliseconds of the day with the Sun up. */
export function dayLength(day: SkyDay): number {
	return totalLength(spansAbove(day.sun, day));
}

/** The Sun's unrefracted altitude in degrees, at even steps from the day's start to its end inclusive. */
export function sunCurve(place: Place, { start, end }: Span, steps = 96): CurvePoint[] {
	// A track's parallax is the horizon's, which is wrong overhead; the Sun's is too small to draw.
	const track = { ...tracksOver(place, start, end).sun, drop: 0, dropRate: 0 };
	return times(steps + 1, (step) => {
		const time = start + ((end - start) * step) / steps;
		const height = heightAt(track, (time - track.middle) / DAY);
		return { time, altitude: Math.asin(clamp(height, -1, 1)) / DEGREE };
	});
}
