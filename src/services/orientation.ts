import type { Attitude } from "../domain/starMap/attitude";
import type { CompassState } from "../domain/starMap/compass";

export type OrientationListener = {
	/** The screen's attitude, from magnetic north, many times a second. */
	onAttitude(attitude: Attitude): void;
	/** Called when the state is first known, and when it changes. */
	onCompass(state: CompassState): void;
};

export type OrientationService = {
	/** Starts the sensors, and returns a function that stops them. It never asks for a permission. */
	watch(listener: OrientationListener): () => void;
};
