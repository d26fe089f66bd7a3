import { useSyncExternalStore } from "react";
import type { Camera } from "../../../../../domain/starMap/camera";
import type { CameraRig } from "./cameraRig";

/** Redraws the component only when what it selects has changed. */
export function useCamera<T>(rig: CameraRig, select: (camera: Camera) => T): T {
	return useSyncExternalStore(rig.subscribe, () => select(rig.current()));
}
