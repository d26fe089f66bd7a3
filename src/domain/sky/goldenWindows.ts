import type { Place } from "../place";
import { bodyPosition } from "./bodyPosition";
import { skyDay, type SkyDay } from "./skyDay";
import type { Span } from "./spans";
import { DAY } from "./time";

/**
 * `midday`: the Sun stays low, so morning runs into evening. `night`: it hardly sinks, so evening runs into morning.
 * `lasting`: the light holds for 24 hours or more, as it does near a pole.
 */
export type GoldenKind = "morning" | "evening" | "midday" | "night" | "lasting";

export type GoldenWindow = Span & {
	kind: GoldenKind;
	/** Whether the light began before the day did, and whether it outlasts the day. */
	cutAtStart: boolean;
	cutAtEnd: boolean;
	/** The window followed across midnight to its real ends. A `lasting` one has none. */
	whole?: Span;
};

function kindOf(place: Place, { start, end }: Span): GoldenKind {
	if (end - start >= DAY) return "lasting";
	const isHigh = (time: number) => bodyPosition("sun", place, time).altitude > 0;
	if (isHigh(start)) return isHigh(end) ? "night" : "evening";
	return isHigh(end) ? "morning" : "midday";
}

/** The day's golden light, each stretch named by the Sun's path and not by the clock, which may be another zone's. */
export function goldenWindows(place: Place, day: SkyDay): GoldenWindow[] {
	const goldenFrom = (start: number) => skyDay(place, start, start + DAY).golden;
	return day.golden.map((span) => {
		const cutAtStart = span.start === day.start;
		const cutAtEnd = span.end === day.end;
		const before = cutAtStart ? goldenFrom(day.start - DAY).find(({ end }) => end === day.start) : undefined;
		const after = cutAtEnd ? goldenFrom(day.end).find(({ start }) => start === day.end) : undefined;
		const whole = { start: (before ?? span).start, end: (after ?? span).end };
		const kind = kindOf(place, whole);
		return { ...span, kind, cutAtStart, cutAtEnd, whole: kind === "lasting" ? undefined : whole };
	});
}
