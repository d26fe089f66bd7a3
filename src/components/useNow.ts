import { useSyncExternalStore } from "react";

const STEP_MS = 15_000;

function subscribe(onStep: () => void): () => void {
	const timer = setInterval(onStep, STEP_MS);
	return () => clearInterval(timer);
}

/** The time, in steps of a quarter of a minute. It rounds up, so nothing that has happened lies in its future. */
export function useNow(): number {
	return useSyncExternalStore(subscribe, () => Math.ceil(Date.now() / STEP_MS) * STEP_MS);
}
