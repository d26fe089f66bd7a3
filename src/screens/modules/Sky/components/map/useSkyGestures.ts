import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { drag, fling, hold, zoom } from "../../../../../domain/starMap/camera";
import type { Point, Size } from "../../../../../domain/starMap/lens";
import type { CameraRig } from "./cameraRig";

/** Points that a finger may slip and still be tapping. */
const SLIP = 10;
/** A released drag coasts as far as it would have gone in this time. */
const COAST_SECONDS = 0.14;

export function useSkyGestures(rig: CameraRig, size: Size, onTap: (point: Point) => void): ComposedGesture {
	const still = useReducedMotion();
	return useMemo(() => {
		// One finger only, so that a pinch leaves the map following the phone.
		const pan = Gesture.Pan()
			.runOnJS(true)
			.maxPointers(1)
			.minDistance(SLIP)
			.onStart(() => rig.change(hold))
			.onChange(({ y, changeX, changeY }) =>
				rig.change((camera) => drag(camera, { y, dx: changeX, dy: changeY }, size)),
			)
			.onEnd(({ y, velocityX, velocityY }, released) => {
				const coast = { y, dx: velocityX * COAST_SECONDS, dy: velocityY * COAST_SECONDS };
				if (released && !still) rig.change((camera) => fling(camera, coast, size));
			});
		const pinch = Gesture.Pinch()
			.runOnJS(true)
			.onChange(({ scaleChange }) => rig.change((camera) => zoom(camera, scaleChange)));
		const tap = Gesture.Tap()
			.runOnJS(true)
			.maxDistance(SLIP)
			.onStart(({ x, y }) => onTap({ x, y }));
		return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
	}, [rig, size, still, onTap]);
}
