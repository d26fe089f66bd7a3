import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { times } from "./lists";

/** A calendar day, YYYY-MM-DD. It has no time zone, and days compare as text. */
export type Day = string;

/** The day on the device's calendar at that moment. */
export function dayOf(moment: Date | number): Day {
	return lightFormat(moment, "yyyy-MM-dd");
}

/** The first moment of the day on the device's clock. */
export function startOf(day: Day): Date {
	return parseISO(day);
}

export function isDay(text: string): boolean {
	return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function shiftDay(day: Day, days: number): Day {
	return dayOf(addDays(startOf(day), days));
}

export function daysBetween(from: Day, to: Day): number {
	// A bare date is read as midnight UTC, where every day is as long as the next.
	return differenceInMilliseconds(to, from) / millisecondsInDay;
}

export function dayOfMonth(day: Day): number {
	return Number(day.slice(8));
}

export function yearOf(day: Day): number {
	return Number(day.slice(0, 4));
}

/** The first day of the month that lies `offset` months from the given day's. */
export function monthOf(day: Day, offset = 0): Day {
	return dayOf(addMonths(startOfMonth(startOf(day)), offset));
}

/** A month as six rows of seven cells, blank outside the month. `weekStart` is 0 for Sunday. */
export function monthGrid(month: Day, weekStart: number): (Day | undefined)[][] {
	const first = startOf(month);
	const blanks = (first.getDay() - weekStart + 7) % 7;
	return times(6, (row) =>
		times(7, (column) => {
			const offset = row * 7 + column - blanks;
			return offset >= 0 && offset < getDaysInMonth(first) ? shiftDay(month, offset) : undefined;
		}),
	);
}

export function msUntilTomorrow(now: number): number {
	return startOf(shiftDay(dayOf(now), 1)).getTime() - now;
}
