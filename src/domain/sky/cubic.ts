/** c0 + c1·x + c2·x² + c3·x³, where x is days from a chosen instant. */
export type Cubic = { c0: number; c1: number; c2: number; c3: number };

export function valueAt(cubic: Cubic, x: number): number {
	return cubic.c0 + x * (cubic.c1 + x * (cubic.c2 + x * cubic.c3));
}

export function slopeAt(cubic: Cubic, x: number): number {
	return cubic.c1 + x * (2 * cubic.c2 + 3 * x * cubic.c3);
}

/** The cubic through four values that lie `step` apart, evenly about x = 0 (Meeus ch. 3). */
export function cubicThrough(first: number, second: number, third: number, fourth: number, step: number): Cubic {
	const secondDifference = (first - second - third + fourth) / 2;
	const thirdDifference = fourth - first - 3 * (third - second);
	return {
		c0: (second + third) / 2 - secondDifference / 8,
		c1: (third - second - thirdDifference / 24) / step,
		c2: secondDifference / (2 * step * step),
		c3: thirdDifference / (6 * step * step * step),
	};
}
