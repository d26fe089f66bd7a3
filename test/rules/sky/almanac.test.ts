import fc from "fast-check";
import { almanac, comingPhases, nearestSkyDay, sunCountdown, tripSkyDay } from "../../../src/domain/sky";
import { DAY, HOUR, MINUTE } from "../../../src/domain/sky/time";
import { dayFrom, days, places, referenceAltitude } from "./reference";

const ONTARIO = { latitude: 45, longitude: -75 };
const JULY = dayFrom("2027-07-15T00:00-04:00");

test("the Sun's next event comes within half a year, on the horizon, and turns it the other way", () => {
	fc.assert(
		fc.property(places(0, 90), days, (place, day) => {
			const { sun, sunAfter } = almanac(place, day);
			const endsAbove = Number(sun.startsAbove) + sun.rise.length - sun.set.length === 1;
			expect(sunAfter.kind).toBe(endsAbove ? "set" : "rise");
			expect(sunAfter.time).toBeGreaterThanOrEqual(day.end);
			expect(sunAfter.time).toBeLessThan(day.end + 192 * DAY);
			expect(referenceAltitude("sun", place, sunAfter.time)).toBeCloseTo(-50 / 60, 2);
		}),
	);
});

test("first and last light have the Sun 6° down", () => {
	const { light } = almanac(ONTARIO, JULY);
	expect(light.rise).toBeLessThan(light.set);
	for (const time of [light.rise, light.set]) expect(referenceAltitude("sun", ONTARIO, time)).toBeCloseTo(-6, 2);
});

test("a dusk after midnight is not the last light of the evening that follows", () => {
	const { light } = almanac({ latitude: 59.91, longitude: 10.75 }, dayFrom("2027-06-21T00:00+02:00"));
	expect(light).toEqual({ rise: expect.any(Number), set: undefined });
});

test("the day's length is the time between its sunrise and sunset as they are shown", () => {
	// 5:55:40 to 20:14:19 shows as 5:56 to 20:14.
	expect(almanac(ONTARIO, dayFrom("2027-08-10T00:00-04:00")).daylight).toBe(14 * HOUR + 18 * MINUTE);
});

test("a July day is shorter than the one before", () => {
	expect(almanac(ONTARIO, JULY).gain / MINUTE).toBeCloseTo(-1.6, 0);
});

test("the countdown runs to sunrise, to sunset and then to the next day's sunrise", () => {
	const sky = almanac(ONTARIO, JULY);
	const countdowns = [2, 12, 23].map((hour) => sunCountdown(sky, JULY.start + hour * HOUR));
	expect(countdowns.map(({ kind, wait }) => `${kind} ${Math.floor(wait / HOUR)}`)).toEqual([
		"rise 3",
		"set 8",
		"rise 6",
	]);
	expect(sunCountdown(almanac({ latitude: 80, longitude: -75 }, JULY), JULY.start)).toBeUndefined();
});

test("coming phases are in order", () => {
	expect(comingPhases(JULY.end).map(({ name }) => name)).toEqual(["full", "lastQuarter", "new", "firstQuarter"]);
});

test("a trip's day is today while it lasts, and otherwise its arrival", () => {
	const trip = { arrivalDate: "2027-07-09", departureDate: "2027-07-15" };
	const shown = ["08", "09", "12", "15", "16"].map((day) => tripSkyDay(trip, `2027-07-${day}`).slice(8));
	expect(shown).toEqual(["09", "09", "12", "15", "09"]);
});

test("days are kept within the supported years", () => {
	expect(["1899-12-31", "2027-07-15", "2101-01-01"].map(nearestSkyDay)).toEqual([
		"1900-01-01",
		"2027-07-15",
		"2100-12-31",
	]);
});
