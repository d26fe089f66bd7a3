import type { Place } from "../domain/place";

/** A position, and when it was taken in epoch milliseconds. */
export type Fix = Place & { time: number };

export type LocationService = {
	/** Asks the camper if need be. Resolves to whether location may be used. */
	requestAccess(): Promise<boolean>;
	lastKnown(): Promise<Fix | undefined>;
	/** Reports GPS fixes, with no time limit. Resolves to a function that stops it; rejects if location is off. */
	watch(onFix: (fix: Fix) => void): Promise<() => void>;
};
