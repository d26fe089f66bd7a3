import { dayOfMonth, yearOf, type Day } from "../domain/calendar";
import type { Place } from "../domain/place";

const DAY_STYLES = {
	/** Friday, July 9, 2027 */
	full: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
	/** Friday, July 9 */
	long: { weekday: "long", month: "long", day: "numeric" },
	/** Fri, Jul 9 */
	medium: { weekday: "short", month: "short", day: "numeric" },
	/** Jul 9 */
	short: { month: "short", day: "numeric" },
	/** Jul 9, 2027 */
	dated: { month: "short", day: "numeric", year: "numeric" },
	monthYear: { month: "long", year: "numeric" },
	month: { month: "short" },
	weekday: { weekday: "short" },
	weekdayLetter: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DayStyle = keyof typeof DAY_STYLES;

const WITH_YEAR: Partial<Record<DayStyle, DayStyle>> = { long: "full", medium: "dated", short: "dated" };

export type Format = {
	/** A day outside this year always shows its year. */
	day(day: Day, style: DayStyle): string;
	dayRange(from: Day, to: Day): string;
	/** A moment on the device's clock, to the nearest minute. */
	time(time: number, options?: Intl.DateTimeFormatOptions): string;
	number(value: number, options?: Intl.NumberFormatOptions): string;
	/** With `decimals` of 6, reading the text back gives the same place. */
	place(place: Place, decimals?: number): string;
};

type Conventions = { tag: string; today: Day; zone?: string; uses24hourClock?: boolean | null };

/** Making an Intl formatter is slow, so each is made once. */
function cached<O, F>(make: (options: O) => F): (options: O, variant?: unknown) => F {
	const made = new Map<string, F>();
	return (options, variant) => {
		const key = JSON.stringify([options, variant]);
		const formatter = made.get(key) ?? make(options);
		made.set(key, formatter);
		return formatter;
	};
}

export function createFormat({ tag, today, zone, uses24hourClock }: Conventions): Format {
	const dates = cached((options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(tag, options));
	const numbers = cached((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options));
	// A formatter keeps the time zone that it was made in, and campers drive across zones.
	const moment = (date: Date, options: Intl.DateTimeFormatOptions): string =>
		dates(options, [zone, date.getTimezoneOffset()]).format(date);
	// After a change of zone, Hermes's Date keeps the old one and its Intl takes the new, so a day is written in neither.
	const calendarDay = (day: Day, style: DayStyle): string =>
		dates({ ...DAY_STYLES[style], timeZone: "UTC" }).format(new Date(`${day}T12:00:00Z`));
	const hourCycle = typeof uses24hourClock === "boolean" ? (uses24hourClock ? "h23" : "h12") : undefined;
	const west = tag.startsWith("en") ? "W" : "O";

	const format: Format = {
		day: (day, style) => calendarDay(day, (yearOf(day) !== yearOf(today) && WITH_YEAR[style]) || style),
		dayRange(from, to) {
			const last = format.day(to, yearOf(from) === yearOf(to) ? "short" : "dated");
			if (from === to) return last;
			// Hermes has no formatRange. In one month, the range takes the place of the day's number.
			if (from.slice(0, 7) === to.slice(0, 7)) return last.replace(/\b\d\d?\b/, `${dayOfMonth(from)} – $&`);
			return `${calendarDay(from, yearOf(from) === yearOf(to) ? "short" : "dated")} – ${last}`;
		},
		time: (time, options = { hour: "numeric", minute: "2-digit" }) =>
			moment(new Date(Math.round(time / 60_000) * 60_000), { ...options, ...(hourCycle && { hourCycle }) }),
		number: (value, options = {}) => numbers(options).format(value),
		place({ latitude, longitude }, decimals = 4) {
			const digits = { minimumFractionDigits: Math.min(decimals, 4), maximumFractionDigits: decimals };
			const angle = (degrees: number): string => `${format.number(Math.abs(degrees), digits)}°`;
			return `${angle(latitude)} ${latitude < 0 ? "S" : "N"}, ${angle(longitude)} ${longitude < 0 ? west : "E"}`;
		},
	};
	return format;
}
