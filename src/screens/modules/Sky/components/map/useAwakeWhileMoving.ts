import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import type { CameraRig } from "./cameraRig";

const TAG = "starMap";
const CHECK_MS = 60_000;

/** Aiming takes no touches, and a lock screen would dazzle. A phone that has been put down may sleep as usual. */
export function useAwakeWhileMoving(rig: CameraRig): void {
	const [moving, setMoving] = useState(true);

	useEffect(() => {
		let { view } = rig.current();
		const timer = setInterval(() => {
			setMoving(rig.current().view !== view);
			view = rig.current().view;
		}, CHECK_MS);
		const unsubscribe = rig.subscribe(() => !moving && rig.current().view !== view && setMoving(true));
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}, [rig, moving]);

	useEffect(() => {
		if (!moving) return;
		// The system may refuse, and the map works all the same.
		const asked = activateKeepAwakeAsync(TAG).catch(() => undefined);
		return () => void asked.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
	}, [moving]);
}
