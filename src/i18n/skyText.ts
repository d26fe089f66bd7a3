import type { TFunction } from "i18next";
import { dayOf } from "../domain/calendar";
import { middleOf, nearestMinute, type GoldenWindow, type MoonPhase, type SkyEvent, type Span } from "../domain/sky";
import { MINUTE } from "../domain/sky/time";
import type { Format } from "./format";

const CUT_AT_START = { inside: "end", outside: "start", half: "morning" } as const;
const CUT_AT_END = { inside: "start", outside: "end", half: "evening" } as const;

const offsetAt = (time: number): number => new Date(time).getTimezoneOffset();
const unbroken = (text: string): string => text.replace(/\s/g, "\u00a0");

/** "EDT" or "GMT+2": the device's zone at that time. It ends the formatted time in all three languages. */
export function zoneText(format: Format, time: number): string {
	const text = format.time(time, { hour: "numeric", minute: "2-digit", timeZoneName: "short" });
	// A line may break at a hyphen, but not at a minus sign.
	return text.replace(/^.*\s|[()]/g, "").replace("-", "−");
}

/** A time shown among a day's. On the far side of a clock change from the day's noon, it names its own zone. */
export function clockText(format: Format, time: number, day: Span): string {
	const minute = nearestMinute(time);
	const text = unbroken(format.time(minute));
	return offsetAt(minute) === offsetAt(middleOf(day)) ? text : `${text} ${zoneText(format, minute)}`;
}

/** "5:06 – 6:12 AM" or "10:35 PM – 2:57 AM". */
export function spanText(format: Format, { start, end }: Span, day: Span): string {
	const from = clockText(format, start, day);
	const to = clockText(format, end, day);
	const digits = from.replace(/\D+$/, "");
	const shared = dayOf(start) === dayOf(end) && from.slice(digits.length) === /\D*$/.exec(to)?.[0];
	return `${shared ? digits : from} – ${to}`;
}

/** "15 h 16 min", "24 h" or "40 min". Only no time at all is "0 min". */
export function durationText(t: TFunction, milliseconds: number): string {
	const total = milliseconds > 0 ? Math.max(1, Math.round(milliseconds / MINUTE)) : 0;
	const hours = t("sky.hours", { hours: Math.floor(total / 60) });
	const minutes = t("sky.minutes", { minutes: total % 60 });
	if (total < 60) return minutes;
	return total % 60 === 0 ? hours : `${hours} ${minutes}`;
}

/** "2 min more than the day before", or nothing around a solstice. */
export function gainText(t: TFunction, gain = 0): string | undefined {
	if (Math.abs(gain) < MINUTE / 2) return undefined;
	return t(gain > 0 ? "sky.sun.longer" : "sky.sun.shorter", { length: durationText(t, Math.abs(gain)) });
}

export function nextSunText(t: TFunction, format: Format, { kind, time }: SkyEvent): string {
	const when = [format.day(dayOf(time), "short"), format.time(nearestMinute(time))].map(unbroken).join(", ");
	return t(`sky.sun.next.${kind}`, { when });
}

export function litText(t: TFunction, format: Format, { fraction }: Pick<MoonPhase, "fraction">): string {
	return t("sky.moon.lit", { percent: format.number(fraction, { style: "percent", maximumFractionDigits: 0 }) });
}

/** A window that midnight cuts shows the end that lies in this day, and its other end beneath. */
export function goldenText(
	t: TFunction,
	format: Format,
	window: GoldenWindow,
	day: Span,
): { label: string; value: string; detail?: string } {
	const { kind, whole, cutAtStart, cutAtEnd } = window;
	if (cutAtStart && cutAtEnd) return { label: t("sky.golden.lasting"), value: t("sky.golden.allDay") };
	if (!cutAtStart && !cutAtEnd) {
		const detail = kind === "midday" || kind === "night" ? t(`sky.golden.joined.${kind}`) : undefined;
		return { label: t(`sky.golden.${kind}`), value: spanText(format, window, day), detail };
	}
	const { inside, outside, half } = cutAtStart ? CUT_AT_START : CUT_AT_END;
	const joined = kind === "night";
	return {
		label: t(`sky.golden.${joined ? half : kind}`),
		value: t(`sky.golden.thisDay.${inside}`, { time: clockText(format, window[inside], day) }),
		detail:
			whole &&
			t(`sky.golden.${joined ? "joined" : "otherDay"}.${outside}`, { time: clockText(format, whole[outside], day) }),
	};
}
