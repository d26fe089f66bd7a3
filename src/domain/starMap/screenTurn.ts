import { sortBy } from "../lists";
import { DEGREE } from "../sky/angles";
import { aimOf, type Attitude } from "./attitude";
import { about, product, rotate } from "./rotation";

/** Aimed further than this from the horizon, a device may count as lying flat. */
const FLAT = 45;

/** The attitude of a picture that is upright when the device is turned `turn` degrees anticlockwise. */
export function ofScreen(device: Attitude, turn: number): Attitude {
	return product(device, about("z", -turn * DEGREE));
}

type Clues = {
	device: Attitude;
	/** The turns that fit the screen's shape. */
	possible: readonly number[];
	/** How the device is held, which is also 0 when it lies flat or points overhead. */
	held: number;
	last: number | undefined;
};

/** The screen's turn on iOS, which reports how the device is held and not how its screen is drawn. */
export function inferScreenTurn({ device, possible, held, last }: Clues): number {
	const trusted = held !== 0 || Math.abs(aimOf(device).altitude) < FLAT;
	if (trusted && possible.includes(held)) return held;
	if (last !== undefined && possible.includes(last)) return last;
	return sortBy(possible, (turn) => -rotate(ofScreen(device, turn), [0, 1, 0])[2])[0] ?? 0;
}
