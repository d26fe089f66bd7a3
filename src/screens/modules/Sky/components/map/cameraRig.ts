import { advance, type Camera } from "../../../../../domain/starMap/camera";
import type { View } from "../../../../../domain/starMap/lens";

/** The camera lives outside React's state, so that a frame redraws only the parts that subscribe to it. */
export type CameraRig = {
	/** The camera in the latest frame. */
	current(): Camera;
	/** The view one frame before that. A movement always ends with a frame in which the two are the same. */
	viewBefore(): View;
	/** Takes effect on the next frame, however many changes come before it. */
	change(update: (camera: Camera) => Camera): void;
	subscribe(listener: () => void): () => void;
};

const FRAME_MS = 16;

export function createCameraRig(first: Camera): CameraRig {
	const listeners = new Set<() => void>();
	let shown = first;
	let next = first;
	let before = first.view;
	let scheduled = false;
	let lastTime: number | undefined;

	const schedule = (): void => {
		if (!scheduled) requestAnimationFrame(step);
		scheduled = true;
	};
	const step = (time: number): void => {
		before = shown.view;
		shown = next = advance(next, lastTime === undefined ? FRAME_MS : Math.max(0, time - lastTime));
		const moving = shown.view !== before && listeners.size > 0;
		scheduled = false;
		lastTime = moving ? time : undefined;
		if (moving) schedule();
		for (const listener of listeners) listener();
	};

	return {
		current: () => shown,
		viewBefore: () => before,
		change(update) {
			next = update(next);
			if (next !== shown) schedule();
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
