/** Throws that look random and are the same for the same text, so that a drawing keeps its looks. */
export type Dice = {
	between(low: number, high: number): number;
	oneOf<T>(options: readonly T[]): T;
};

export function diceFor(text: string): Dice {
	let state = [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 999_983, 7) * 1009;
	const between = (low: number, high: number): number => low + (high - low) * (Math.abs(Math.sin(++state) * 1e5) % 1);
	return { between, oneOf: <T>(options: readonly T[]) => options[Math.floor(between(0, options.length))] as T };
}
