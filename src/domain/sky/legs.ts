import { clamp } from "../numbers";
import { slopeAt, valueAt } from "./cubic";
import { DAY } from "./time";
import { heightAt, type Track } from "./track";

const { PI, asin, ceil, floor, tan } = Math;

/** A part of a track that only climbs or only sinks, so that it crosses any altitude once at most. */
export type Leg = { from: number; to: number; fromHeight: number; toHeight: number };

/**
 * When the body is highest or lowest around the transit at hour angle `transit`·π. Setting the derivative of Meeus 13.6
 * to zero gives sin H = δ′/H′ · (tan φ − tan δ cos H): near a pole that is hours from the meridian. Nearer still it has
 * no solution, and the point returned only cuts a leg in two. (There the altitude also turns when the declination does,
 * but that happens 18° or more from the horizon for the Moon and 23° for the Sun, clear of every event.)
 */
function turningPoint(track: Track, transit: number): number {
	const { hourAngle, declination } = track;
	const side = transit % 2 === 0 ? 1 : -1;
	const lean = ((side * track.sinLatitude) / track.cosLatitude - tan(declination.c0)) / hourAngle.c1;
	let x = (transit * PI - hourAngle.c0) / hourAngle.c1;
	for (let step = 0; step < 6; step++) {
		const pastMeridian = asin(clamp(lean * slopeAt(declination, x), -1, 1));
		const correction = (transit * PI + pastMeridian - valueAt(hourAngle, x)) / hourAngle.c1;
		x += correction;
		if (correction > -0.005 && correction < 0.005) break;
	}
	return x;
}

/** Cutting at the turning points, not at fixed steps, is what finds a rise and a set that lie minutes apart. */
export function legsOf(track: Track): Leg[] {
	const reach = (track.end - track.middle) / DAY;
	const firstTransit = ceil(valueAt(track.hourAngle, -reach) / PI - 0.5);
	const lastTransit = floor(valueAt(track.hourAngle, reach) / PI + 0.5);
	const legs: Leg[] = [];
	let from = -reach;
	let fromHeight = heightAt(track, from);
	for (let transit = firstTransit; transit <= lastTransit; transit++) {
		const to = turningPoint(track, transit);
		if (to <= from || to >= reach) continue;
		const toHeight = heightAt(track, to);
		legs.push({ from, to, fromHeight, toHeight });
		from = to;
		fromHeight = toHeight;
	}
	legs.push({ from, to: reach, fromHeight, toHeight: heightAt(track, reach) });
	return legs;
}
