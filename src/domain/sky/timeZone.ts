import type { Place } from "../place";

/** Hours by which standard time leads the Sun inside real zones: from eastern India and China to western Alaska. */
const USUAL_LEAD = { least: -1.5, most: 2.5 };

/** The zones from Newfoundland to Central Time keep closer to the Sun, so the Rockies count as far from New York. */
const NARROW_ZONES = { from: -6, to: -3.5, most: 1.5 };

/** Hours by which the device's zone is ahead of UTC in that year, summer time aside. */
export function standardOffset(time: number): number {
	const year = new Date(time).getFullYear();
	const offsetIn = (month: number) => -new Date(year, month, 1).getTimezoneOffset() / 60;
	return Math.min(offsetIn(0), offsetIn(6));
}

/** Judged by longitude alone. Whole days do not count, so Kiritimati, at 157° W, is at home in UTC+14. */
export function isFarFromZone(place: Place, standardOffsetHours: number): boolean {
	const difference = standardOffsetHours - place.longitude / 15;
	const lead = difference - 24 * Math.round(difference / 24);
	const narrow = standardOffsetHours >= NARROW_ZONES.from && standardOffsetHours <= NARROW_ZONES.to;
	return lead < USUAL_LEAD.least || lead > (narrow ? NARROW_ZONES : USUAL_LEAD).most;
}
