import fc from "fast-check";
import { allDay, darkHours, dayLength, eventsInOrder, goldenWindows, skyDay, sunCurve } from "../../../src/domain/sky";
import { DAY, HOUR } from "../../../src/domain/sky/time";
import { dayFrom, days, places, referenceAltitude } from "./reference";

const PLACES = {
	Ottawa: { latitude: 45.42, longitude: -75.7 },
	Reykjavík: { latitude: 64.15, longitude: -21.94 },
	Tromsø: { latitude: 69.65, longitude: 18.96 },
	"the North Pole": { latitude: 90, longitude: 0 },
};

function skyOn(name, midnight) {
	const { start, end } = dayFrom(midnight);
	return skyDay(PLACES[name], start, end);
}

describe("daylight", () => {
	test.each([
		["2027-06-21T00:00+02:00", "up", DAY],
		["2027-12-21T00:00+01:00", "down", 0],
	])("from %s the Sun stays %s at Tromsø", (midnight, side, length) => {
		const day = skyOn("Tromsø", midnight);
		expect([allDay(day.sun), dayLength(day)]).toEqual([side, length]);
	});

	test("an ordinary day lasts from sunrise to sunset", () => {
		const day = skyOn("Ottawa", "2027-07-15T00:00-04:00");
		expect(allDay(day.sun)).toBeUndefined();
		expect(dayLength(day)).toBe(day.sun.set[0] - day.sun.rise[0]);
	});

	test("a sunset after midnight comes first, and the minutes before it count", () => {
		const day = skyOn("Reykjavík", "2027-06-21T00:00Z");
		expect(eventsInOrder(day.sun).map(({ kind }) => kind)).toEqual(["set", "rise"]);
		expect(dayLength(day)).toBe(DAY - (day.sun.rise[0] - day.sun.set[0]));
	});

	test("the curve spans the day and follows the Sun", () => {
		fc.assert(
			fc.property(places(), days, (place, day) => {
				const curve = sunCurve(place, day, 24);
				expect([curve.length, curve[0].time, curve[24].time]).toEqual([25, day.start, day.end]);
				for (const { time, altitude } of curve) expect(altitude).toBeCloseTo(referenceAltitude("sun", place, time), 2);
			}),
		);
	});
});

describe("golden windows", () => {
	const sketch = ({ kind, cutAtStart, cutAtEnd }) => `${cutAtStart ? "…" : ""}${kind}${cutAtEnd ? "…" : ""}`;
	const windowsOn = (name, midnight) => goldenWindows(PLACES[name], skyOn(name, midnight));

	test.each([
		["Ottawa", "2027-07-15T00:00-04:00", ["morning", "evening"]],
		["Ottawa", "2027-07-15T00:00+09:00", ["evening", "morning"]],
		["Ottawa", "2027-07-15T00:00-00:30", ["…evening", "morning", "evening…"]],
		["Tromsø", "2027-06-21T00:00+02:00", ["…night", "night…"]],
		["Tromsø", "2027-12-21T00:00+01:00", ["midday"]],
		["the North Pole", "2027-03-20T00:00Z", ["…lasting…"]],
		["the North Pole", "2027-03-10T00:00Z", ["lasting…"]],
		["the North Pole", "2027-06-21T00:00Z", []],
	])("%s from %s has %j", (name, midnight, expected) => {
		expect(windowsOn(name, midnight).map(sketch)).toEqual(expected);
	});

	test("both halves of a cut window know the whole of it", () => {
		const evening = windowsOn("Tromsø", "2027-06-21T00:00+02:00").at(-1);
		const [morning] = windowsOn("Tromsø", "2027-06-22T00:00+02:00");
		expect(evening.whole).toEqual({ start: evening.start, end: morning.end });
		expect(morning.whole).toEqual(evening.whole);
	});
});

describe("dark hours", () => {
	test("are when the Sun is 18° down and the Moon has set", () => {
		fc.assert(
			fc.property(places(), days, (place, day) => {
				const { night, moonless, reason } = darkHours(place, day);
				expect(reason === undefined).toBe(moonless.length > 0);
				for (let time = night.start; time < night.end; time += HOUR) {
					const sun = referenceAltitude("sun", place, time) + 18;
					const moon = referenceAltitude("moon", place, time) + 34 / 60;
					const isListed = moonless.some(({ start, end }) => start <= time && time < end);
					expect(Math.max(sun, moon) * (isListed ? 1 : -1)).toBeLessThan(0.01);
				}
			}),
		);
	});

	test.each([
		["Tromsø", "2027-06-21T00:00+02:00", "sunUp"],
		["Reykjavík", "2027-06-21T00:00Z", "twilight"],
		["Ottawa", "2027-01-22T00:00-05:00", "moonUp"],
	])("%s has none from %s: %s", (name, midnight, reason) => {
		expect(darkHours(PLACES[name], dayFrom(midnight))).toMatchObject({ moonless: [], reason });
	});

	test("run through the coming midnight, or the one just past until dawn", () => {
		const day = dayFrom("2027-08-02T00:00-04:00");
		const midnightWithin = (now) => {
			const [{ start, end }] = darkHours(PLACES.Ottawa, day, now).moonless;
			return [day.start, day.end].find((midnight) => start < midnight && midnight < end);
		};
		expect(midnightWithin(day.start + HOUR)).toBe(day.start);
		for (const now of [undefined, day.start - HOUR, day.start + 8 * HOUR]) expect(midnightWithin(now)).toBe(day.end);
	});
});
