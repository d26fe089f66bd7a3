import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import { ALTITUDES, eventsInOrder, skyDay } from "../../../src/domain/sky";
import { DAY, HOUR, MINUTE } from "../../../src/domain/sky/time";
import { bodyOf, days, expectErrors, observerOf, places, referenceAltitude, times } from "./reference";

const HORIZON = { sun: ALTITUDES.sunrise, moon: ALTITUDES.moonrise };
/** Degrees within which the two theories may disagree about up and down. */
const DOUBT = 20 / 3600;

const aboveHorizon = (body, place, time) => referenceAltitude(body, place, time) - HORIZON[body];

function referenceEvents(body, place, { start, end }, direction) {
	const search = [bodyOf(body), observerOf(place), direction, new Date(start), (end - start) / DAY];
	const found = body === "sun" ? Astronomy.SearchAltitude(...search, -50 / 60) : Astronomy.SearchRiseSet(...search);
	if (!found) return [];
	const time = found.date.getTime();
	return [time, ...(time + HOUR < end ? referenceEvents(body, place, { start: time + HOUR, end }, direction) : [])];
}

test.each([
	["sun", 0, 60, 0.15, 1],
	["moon", 0, 60, 0.3, 5],
	["sun", 60, 72, 0.3, 20],
	["moon", 60, 72, 0.8, 40],
])("%s events from %d° to %d° are within %d s on average and %d s at worst", (body, lowest, highest, mean, worst) => {
	const errors = fc.sample(fc.tuple(places(lowest, highest), days), 300).flatMap(([place, day]) => {
		const own = skyDay(place, day.start, day.end)[body];
		return Object.entries({ rise: 1, set: -1 }).flatMap(([kind, direction]) => {
			const expected = referenceEvents(body, place, day, direction);
			expect(own[kind]).toHaveLength(expected.length);
			return expected.map((time, i) => (own[kind][i] - time) / 1000);
		});
	});
	expectErrors(errors, { mean, worst });
});

describe.each([
	["sun", { mean: 1, worst: 4 }],
	["moon", { mean: 3, worst: 15 }],
])("the %s", (body, arcseconds) => {
	// Here a body climbs so slowly that an error is better stated as an angle than as a time.
	test("rises and sets on the horizon from 72° to the poles, and at no other time", () => {
		const polar = fc.oneof(places(72, 88), places(88, 90), places(90));
		const errors = fc.sample(fc.tuple(polar, days), 450).flatMap(([place, { start, end }]) => {
			const own = skyDay(place, start, end)[body];
			const events = eventsInOrder(own);
			const mistaken = [];
			for (let time = start; time < end; time += HOUR) {
				const last = events.findLast((event) => event.time <= time);
				const isUp = last ? last.kind === "rise" : own.startsAbove;
				if (aboveHorizon(body, place, time) * (isUp ? 1 : -1) < -DOUBT) mistaken.push({ place, time });
			}
			expect(mistaken).toEqual([]);
			return events.map(({ time }) => aboveHorizon(body, place, time) * 3600);
		});
		expectErrors(errors, arcseconds);
	});

	test.each([
		["peeps over", 0, 1, ["rise", "set"]],
		["dips under", 12, -1, ["set", "rise"]],
	])("is caught when it barely %s the horizon", (_, hourAngle, side, kinds) => {
		const grazing = fc.property(times, (near) => {
			const equator = { latitude: 0, longitude: 0 };
			const transit = Astronomy.SearchHourAngle(bodyOf(body), observerOf(equator), hourAngle, new Date(near));
			fc.pre(Math.abs(transit.hor.dec) > 4);
			const time = transit.time.date.getTime();
			const pole = -side * Math.sign(transit.hor.dec);
			const place = { latitude: pole * (90 - Math.abs(transit.hor.dec)), longitude: 0 };
			for (let i = 0; i < 3; i++) place.latitude += pole * (side * aboveHorizon(body, place, time) - DOUBT);

			const events = eventsInOrder(skyDay(place, time - 7 * HOUR, time + 17 * HOUR)[body]);
			expect(events.slice(0, 2).map(({ kind }) => kind)).toEqual(kinds);
			expect(events[0].time).toBeLessThan(time);
			expect(events[1].time).toBeGreaterThan(time);
		});
		fc.assert(grazing);
	});
});

test("golden light is all the time, and only the time, that the Sun spends between −4° and 6°", () => {
	fc.assert(
		fc.property(places(), days, (place, { start, end }) => {
			const { golden } = skyDay(place, start, end);
			const outside = (time) => Math.abs(referenceAltitude("sun", place, time) - 1) - 5;
			for (let time = start; time < end; time += 30 * MINUTE) {
				const isGolden = golden.some((span) => span.start <= time && time < span.end);
				expect(outside(time) * (isGolden ? 1 : -1)).toBeLessThan(DOUBT);
			}
			for (const edge of golden.flatMap((span) => [span.start, span.end])) {
				if (edge !== start && edge !== end) expect(Math.abs(outside(edge))).toBeLessThan(DOUBT);
			}
		}),
	);
});

test("an event two seconds from midnight falls on its own day only", () => {
	const kinds = fc.tuple(fc.constantFrom("sun", "moon"), fc.constantFrom("rise", "set"));
	fc.assert(
		fc.property(places(0, 55), times, kinds, fc.constantFrom(-2000, 2000), (place, near, [body, kind], gap) => {
			const [event] = skyDay(place, near, near + 26 * HOUR)[body][kind];
			const holds = (start) => skyDay(place, start, start + DAY)[body][kind].some((t) => Math.abs(t - event) < 1000);
			expect([holds(event + gap - DAY), holds(event + gap)]).toEqual([gap > 0, gap < 0]);
		}),
	);
});

test.each([90, -90])("the Sun rises once and sets once a year at latitude %d°", (latitude) => {
	const year = Array.from({ length: 365 }, (_, i) => Date.UTC(2027, 0, 1 + i));
	const events = year.flatMap((start) => eventsInOrder(skyDay({ latitude, longitude: 0 }, start, start + DAY).sun));
	expect(events.map(({ kind }) => kind)).toEqual(latitude > 0 ? ["rise", "set"] : ["set", "rise"]);
});

test.each([
	[91, 0, DAY],
	[NaN, 0, DAY],
	[0, NaN, DAY],
	[0, 0, -1],
	[0, 0, NaN],
	[0, 0, 3 * DAY],
])("latitude %d, longitude %d and a day of %d ms are refused", (latitude, longitude, end) => {
	expect(() => skyDay({ latitude, longitude }, 0, end)).toThrow(RangeError);
});
