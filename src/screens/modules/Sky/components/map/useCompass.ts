import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../../../../../components/providers/useServices";
import type { Place } from "../../../../../domain/place";
import { sense } from "../../../../../domain/starMap/camera";
import type { CompassState } from "../../../../../domain/starMap/compass";
import { declination, toTrueNorth } from "../../../../../domain/starMap/trueNorth";
import type { CameraRig } from "./cameraRig";

/** Feeds the phone's attitude to the camera for as long as the map is in front. Undefined until the sensors answer. */
export function useCompass(rig: CameraRig, { latitude, longitude }: Place): CompassState | undefined {
	const { orientation } = useServices();
	const focused = useIsFocused();
	const [away, setAway] = useState(false);
	const [compass, setCompass] = useState<CompassState>();

	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) => setAway(state === "background"));
		return () => subscription.remove();
	}, []);

	useEffect(() => {
		if (!focused || away) return;
		const degreesEast = declination({ latitude, longitude }, Date.now());
		return orientation.watch({
			onAttitude: (magnetic) => rig.change((camera) => sense(camera, toTrueNorth(magnetic, degreesEast))),
			onCompass: setCompass,
		});
	}, [orientation, rig, focused, away, latitude, longitude]);

	return compass;
}
