import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from "magvar";
import { clamp } from "../numbers";
import type { Place } from "../place";
import { DEGREE } from "../sky/angles";
import { DAY } from "../sky/time";
import type { Attitude } from "./attitude";
import { about, product } from "./rotation";

/** Degrees by which a compass points east of true north. Outside the model's years, its nearest one serves. */
export function declination({ latitude, longitude }: Place, time: number): number {
	const year = 1970 + time / (365.2425 * DAY);
	return magvar(latitude, longitude, 0, clamp(year, MODEL_EPOCH, MODEL_VALID_UNTIL - 0.001));
}

export function toTrueNorth(magnetic: Attitude, degreesEast: number): Attitude {
	return product(about("z", -degreesEast * DEGREE), magnetic);
}
