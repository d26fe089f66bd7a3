import type { Cubic } from "./cubic";

const { sin, cos } = Math;

/** start + rate·t + acceleration·t², where t is dynamical days since J2000. */
export type Motion = { start: number; rate: number; acceleration: number };

/** (amplitude + growth·t) · sin(motion). */
export type Term = Motion & { amplitude: number; growth: number };

/**
 * A steady motion with waves on top: the form of the theories of the Sun and the Moon (Meeus ch. 32 and 47). Most waves
 * are ripples, so small that their growth, acceleration and third derivative can be skipped.
 */
export type Series = { mean: Motion; terms: readonly Term[]; ripples: readonly Term[] };

/** A body's place as seen from the Earth's centre, on the ecliptic and mean equinox of date; radians and kilometres. */
export type Theory = { longitude: Series; latitude: Series; distance: Series };

/** About 40″. */
const LARGEST_RIPPLE = 2e-4;

export function series(mean: Motion, waves: readonly Term[]): Series {
	const isRipple = ({ amplitude }: Term) => amplitude !== 0 && Math.abs(amplitude) < LARGEST_RIPPLE;
	return { mean, terms: waves.filter((wave) => !isRipple(wave)), ripples: waves.filter(isRipple) };
}

export function sumSeries({ mean, terms, ripples }: Series, t: number): number {
	let sum = mean.start + t * (mean.rate + t * mean.acceleration);
	for (let i = 0; i < terms.length; i++) {
		const term = terms[i]!;
		sum += (term.amplitude + term.growth * t) * sin(term.start + t * (term.rate + t * term.acceleration));
	}
	for (let i = 0; i < ripples.length; i++) {
		const ripple = ripples[i]!;
		sum += ripple.amplitude * sin(ripple.start + t * ripple.rate);
	}
	return sum;
}

/**
 * The series' Taylor cubic about `t`. A wave's derivatives are its own sine and cosine again, so one pass over the
 * terms serves a whole day.
 */
export function expandSeries({ mean, terms, ripples }: Series, t: number): Cubic {
	let value = mean.start + t * (mean.rate + t * mean.acceleration);
	let first = mean.rate + 2 * t * mean.acceleration;
	let second = 0;
	let third = 0;
	for (let i = 0; i < terms.length; i++) {
		const term = terms[i]!;
		const rate = term.rate;
		const angle = term.start + t * (rate + t * term.acceleration);
		const amplitude = term.amplitude + term.growth * t;
		const wave = amplitude * sin(angle);
		const slope = amplitude * rate * cos(angle);
		const rateSquared = rate * rate;
		value += wave;
		first += slope;
		second -= rateSquared * wave;
		third -= rateSquared * slope;
	}
	for (let i = 0; i < ripples.length; i++) {
		const { amplitude, start, rate } = ripples[i]!;
		const angle = start + t * rate;
		const wave = amplitude * sin(angle);
		value += wave;
		first += amplitude * rate * cos(angle);
		second -= rate * rate * wave;
	}
	return { c0: value, c1: first, c2: second / 2, c3: third / 6 };
}
