import { DEGREE } from "./angles";
import type { Leg } from "./legs";
import { DAY } from "./time";
import { heightAt, type Track } from "./track";

/** Half a second, in days. */
const PRECISION = 6e-6;

/** When a body climbs and sinks through one altitude, in order, and which side it starts on. */
export type Crossings = { rise: number[]; set: number[]; startsAbove: boolean };

/** The secant method (Meeus ch. 5), halving the bracket whenever a step would leave it. */
function solve(track: Track, leg: Leg, height: number): number {
	let early = leg.from;
	let late = leg.to;
	const startsAbove = leg.fromHeight > height;
	const climb = leg.toHeight - leg.fromHeight;
	// The first guess takes the leg for half a cosine wave.
	const angle = Math.acos(1 - (2 * (height - leg.fromHeight)) / climb);
	let x = early + ((late - early) * angle) / Math.PI;
	let slope = (Math.PI * climb * Math.sin(angle)) / (2 * (late - early));
	let miss = heightAt(track, x) - height;
	for (let step = 0; step < 50 && Math.abs(miss) > 1e-12; step++) {
		if (miss > 0 === startsAbove) early = x;
		else late = x;
		let next = x - miss / slope;
		if (!(next >= early && next <= late)) next = (early + late) / 2;
		if (step > 0 && Math.abs(next - x) < PRECISION) return next;
		const nextMiss = heightAt(track, next) - height;
		slope = (nextMiss - miss) / (next - x);
		x = next;
		miss = nextMiss;
	}
	return x;
}

export function crossings(track: Track, legs: readonly Leg[], degrees: number): Crossings {
	const height = Math.sin(degrees * DEGREE);
	const found: Crossings = { rise: [], set: [], startsAbove: legs[0]!.fromHeight > height };
	for (let i = 0; i < legs.length; i++) {
		const leg = legs[i]!;
		const above = leg.fromHeight > height;
		if (above === leg.toHeight > height) continue;
		const time = Math.round(track.middle + solve(track, leg, height) * DAY);
		(above ? found.set : found.rise).push(Math.min(time, track.end - 1));
	}
	return found;
}
