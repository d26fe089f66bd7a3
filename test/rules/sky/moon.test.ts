import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import { dayPhase, litSide, moonPhase, nextPhase, PHASE_NAMES } from "../../../src/domain/sky";
import { DAY } from "../../../src/domain/sky/time";
import { dayFrom, expectErrors, times } from "./reference";

const PRINCIPAL = ["new", "firstQuarter", "full", "lastQuarter"];

test("the lit percentage agrees with Astronomy Engine", () => {
	const reference = (time) => Astronomy.Illumination(Astronomy.Body.Moon, new Date(time)).phase_fraction;
	const errors = fc.sample(times, 500).map((time) => 100 * (moonPhase(time).fraction - reference(time)));
	expectErrors(errors, { mean: 0.01, worst: 0.05 });
});

test("the next principal phase agrees with Astronomy Engine", () => {
	// Its own phase search leaves out the Sun's aberration, which the almanac includes and which is worth 40 s.
	const lead = (time) => Astronomy.EclipticGeoMoon(time).lon - Astronomy.SunPosition(time).elon;
	const errors = fc.sample(fc.tuple(times, fc.nat(3)), 300).map(([from, quarter]) => {
		const near = Astronomy.SearchMoonPhase(90 * quarter, new Date(from), 31);
		const past = (time) => ((lead(time) - 90 * quarter + 900) % 360) - 180;
		const exact = Astronomy.Search(past, near.AddDays(-0.1), near.AddDays(0.1));
		return (nextPhase(PRINCIPAL[quarter], from) - exact.date.getTime()) / 1000;
	});
	expectErrors(errors, { mean: 8, worst: 40 });
});

test("a phase that has just passed comes next in a month", () => {
	fc.assert(
		fc.property(times, fc.constantFrom(...PRINCIPAL), (from, phase) => {
			const time = nextPhase(phase, from);
			expect(Math.abs(nextPhase(phase, time - 1000) - time)).toBeLessThan(10);
			expect(Math.abs((nextPhase(phase, time + 1000) - time) / DAY - 29.53)).toBeLessThan(0.5);
		}),
	);
});

test("a month takes the eight names in order, each principal one for the day that holds it", () => {
	fc.assert(
		fc.property(times, fc.integer({ min: 1000, max: DAY - 1000 }), (from, timeOfDay) => {
			const first = nextPhase("new", from) - timeOfDay;
			const month = Array.from({ length: 28 }, (_, i) =>
				dayPhase({ start: first + i * DAY, end: first + (i + 1) * DAY }),
			);
			const names = month.map(({ name }) => name);
			expect(names.filter((name, i) => name !== names[i - 1])).toEqual(PHASE_NAMES);
			expect(names.filter((name) => PRINCIPAL.includes(name))).toEqual(PRINCIPAL);
			expect(names.filter((_, i) => Math.floor((month[i].exactAt - first) / DAY) === i)).toEqual(PRINCIPAL);
		}),
	);
});

test("the new Moon of 2 August 2027, 10:05 UTC, falls on 1 August in Pago Pago", () => {
	expect(dayPhase(dayFrom("2027-08-02T00:00Z")).name).toBe("new");
	expect(dayPhase(dayFrom("2027-08-01T00:00-11:00")).name).toBe("new");
	expect(dayPhase(dayFrom("2027-08-02T00:00-11:00")).name).toBe("waxingCrescent");
});

test.each([
	[60, 45, "right"],
	[300, 45, "left"],
	[60, -35, "left"],
	[300, -35, "right"],
])("at phase %d° and latitude %d° the %s side is lit", (angle, latitude, side) => {
	expect(litSide({ angle, fraction: 0.25 }, { latitude, longitude: 0 })).toBe(side);
});
