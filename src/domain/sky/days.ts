import { dayOf, shiftDay, startOf, type Day } from "../calendar";
import type { TripDates } from "../trips/status";
import { totalLength, type Span } from "./spans";
import { MINUTE, SKY_YEARS } from "./time";

const FIRST_DAY = `${SKY_YEARS.first}-01-01`;
const LAST_DAY = `${SKY_YEARS.last}-12-31`;

/** A day on the device's clock. It lasts 23 or 25 hours when the clocks change. */
export function daySpan(day: Day): Span {
	return { start: startOf(day).getTime(), end: startOf(shiftDay(day, 1)).getTime() };
}

/** The day itself, unless it lies outside the supported years. */
export function nearestSkyDay(day: Day): Day {
	return day < FIRST_DAY ? FIRST_DAY : day > LAST_DAY ? LAST_DAY : day;
}

/** Today while the trip lasts, and otherwise its first evening. */
export function tripSkyDay({ arrivalDate, departureDate }: TripDates, today: Day): Day {
	return today >= arrivalDate && today <= departureDate ? today : arrivalDate;
}

/** Rounds within the time's own day: as 00:00, an event at 23:59:40 would seem a whole day early. */
export function nearestMinute(time: number): number {
	const rounded = Math.round(time / MINUTE) * MINUTE;
	return dayOf(rounded) > dayOf(time) ? rounded - MINUTE : rounded;
}

/** The time between the ends as they are shown, so that a camper's own subtraction agrees. */
export function shownLength(spans: readonly Span[]): number {
	return totalLength(spans.map(({ start, end }) => ({ start: nearestMinute(start), end: nearestMinute(end) })));
}
