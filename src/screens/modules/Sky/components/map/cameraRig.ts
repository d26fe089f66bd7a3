import { advance, type Camera } from "../../../../../domain/starMap/camera";

/** The camera lives outside React's state, so that a frame redraws only the parts that subscribe to it. */
export type CameraRig = {
	/** The camera as it was last drawn. */
	current(): Camera;
	/** Takes effect on the next frame, however many changes come before it. */
	change(update: (camera: Camera) => Camera): void;
	subscribe(listener: () => void): () => void;
};

const FRAME_MS = 16;

export function createCameraRig(first: Camera): CameraRig {
	const listeners = new Set<() => void>();
	let shown = first;
	let next = first;
	let scheduled = false;
	let lastTime: number | undefined;

	const schedule = (): void => {
		if (!scheduled) requestAnimationFrame(step);
		scheduled = true;
	};
	const step = (time: number): void => {
		const before = next;
		shown = next = advance(next, lastTime === undefined ? FRAME_MS : Math.max(0, time - lastTime));
		const moving = shown !== before && listeners.size > 0;
		scheduled = false;
		lastTime = moving ? time : undefined;
		if (moving) schedule();
		for (const listener of listeners) listener();
	};

	return {
		current: () => shown,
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
