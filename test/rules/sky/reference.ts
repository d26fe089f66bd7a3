import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import { DEGREE } from "../../../src/domain/sky/angles";
import { SKY_YEARS } from "../../../src/domain/sky";
import { deltaT, HOUR } from "../../../src/domain/sky/time";

// Nobody knows the Earth's future rotation, so both sides use one forecast. time.test.ts checks it against the past.
Astronomy.SetDeltaTFunction(deltaT);

export const bodyOf = (name) => Astronomy.Body[name[0].toUpperCase() + name.slice(1)];
export const observerOf = ({ latitude, longitude }) => new Astronomy.Observer(latitude, longitude, 0);
export const evenly = (least, most) => fc.noBias(fc.nat(1e9)).map((n) => least + ((most - least) * n) / 1e9);

export const times = evenly(Date.UTC(SKY_YEARS.first, 0), Date.UTC(SKY_YEARS.last + 1, 0)).map(Math.round);

/** In both hemispheres. */
export const places = (lowest = 0, highest = 90) =>
	fc.record({
		latitude: fc.oneof(evenly(lowest, highest), evenly(-highest, -lowest)),
		longitude: fc.oneof({ weight: 9, arbitrary: evenly(-180, 180) }, fc.constantFrom(-180, 0, 180)),
	});

export const days = fc
	.tuple(times, fc.constantFrom(23, 24, 25))
	.map(([start, hours]) => ({ start, end: start + hours * HOUR }));

export const dayFrom = (text) => ({ start: Date.parse(text), end: Date.parse(text) + 24 * HOUR });

export function referencePosition(body, place, time) {
	const date = new Date(time);
	const { ra, dec, dist } = Astronomy.Equator(bodyOf(body), date, observerOf(place), true, true);
	const { azimuth, altitude } = Astronomy.Horizon(date, observerOf(place), ra, dec);
	return { azimuth, altitude, kilometres: dist * Astronomy.KM_PER_AU };
}

/** Of the Sun's centre or the Moon's upper limb. */
export function referenceAltitude(body, place, time) {
	const { altitude, kilometres } = referencePosition(body, place, time);
	return body === "moon" ? altitude + 1737.4 / kilometres / DEGREE : altitude;
}

export function expectErrors(errors, limits) {
	const sizes = errors.map(Math.abs);
	const mean = sizes.reduce((sum, size) => sum + size) / sizes.length;
	expect(mean).toBeLessThan(limits.mean);
	expect(Math.max(...sizes)).toBeLessThan(limits.worst);
}
