import type { Place } from "../place";
import { DEGREE, signedAngle } from "./angles";
import { cubicThrough, valueAt, type Cubic } from "./cubic";
import { earthAttitude, observerOffset } from "./earth";
import { MOON } from "./moon";
import { expandSeries, type Theory } from "./series";
import { SUN } from "./sun";
import { DAY, dynamicalDays } from "./time";

const { sin, cos, asin, atan2 } = Math;

const MOON_RADIUS = 1737.4;
const SIDEREAL_RATE = 360.98564736629 * DEGREE;

/** A body's path over one place for about a day. Its cubics take days from `middle`. */
export type Track = {
	start: number;
	middle: number;
	end: number;
	sinLatitude: number;
	cosLatitude: number;
	hourAngle: Cubic;
	declination: Cubic;
	/** How much lower the followed point stands than the centre would from the Earth's centre, and its daily change. */
	drop: number;
	dropRate: number;
};

/** The tracks of the Sun's centre and the Moon's upper limb. Each series is summed once, for the middle of the span. */
export function tracksOver(place: Place, start: number, end: number): { sun: Track; moon: Track } {
	if (!(end >= start && end - start <= 2 * DAY)) throw new RangeError("A day lasts from 0 to 48 hours.");
	if (!(Math.abs(place.latitude) <= 90 && Number.isFinite(place.longitude))) {
		throw new RangeError("A place needs a latitude from −90 to 90 and a longitude.");
	}
	const middle = (start + end) / 2;
	const days = dynamicalDays(middle);
	const step = 0.3 * Math.max(1, (end - start) / DAY);
	const { nutation, obliquity, siderealTime } = earthAttitude(middle);
	const sinObliquity = sin(obliquity);
	const cosObliquity = cos(obliquity);
	const meridian = siderealTime + place.longitude * DEGREE;
	const sinLatitude = sin(place.latitude * DEGREE);
	const cosLatitude = cos(place.latitude * DEGREE);
	const { up } = observerOffset(place.latitude * DEGREE);

	function follow(theory: Theory, kilometresAboveCentre: number): Track {
		const longitudes = expandSeries(theory.longitude, days);
		const latitudes = expandSeries(theory.latitude, days);
		const distances = expandSeries(theory.distance, days);

		/** Meeus 13.3 and 13.4. */
		function sample(x: number) {
			const longitude = valueAt(longitudes, x) + nutation;
			const latitude = valueAt(latitudes, x);
			const across = cos(latitude);
			const y = across * sin(longitude);
			const z = sin(latitude);
			const rightAscension = atan2(y * cosObliquity - z * sinObliquity, across * cos(longitude));
			// Measured from the longitude, right ascension never jumps by a turn between samples.
			const unwrapped = longitude + signedAngle(rightAscension - longitude);
			return {
				hourAngle: meridian + SIDEREAL_RATE * x - unwrapped,
				declination: asin(y * sinObliquity + z * cosObliquity),
			};
		}

		const a = sample(-1.5 * step);
		const b = sample(-0.5 * step);
		const c = sample(0.5 * step);
		const d = sample(1.5 * step);
		// Parallax, less the apparent radius for a limb (Meeus ch. 15).
		const drop = (up - kilometresAboveCentre) / distances.c0;
		return {
			start,
			middle,
			end,
			sinLatitude,
			cosLatitude,
			hourAngle: cubicThrough(a.hourAngle, b.hourAngle, c.hourAngle, d.hourAngle, step),
			declination: cubicThrough(a.declination, b.declination, c.declination, d.declination, step),
			drop,
			dropRate: (-drop * distances.c1) / distances.c0,
		};
	}

	return { sun: follow(SUN, 0), moon: follow(MOON, MOON_RADIUS) };
}

/** The sine of the unrefracted altitude (Meeus 13.6). Parallax is taken at its value on the horizon. */
export function heightAt(track: Track, x: number): number {
	const declination = valueAt(track.declination, x);
	const swing = track.cosLatitude * cos(declination) * cos(valueAt(track.hourAngle, x));
	return track.sinLatitude * sin(declination) + swing - track.drop - track.dropRate * x;
}
