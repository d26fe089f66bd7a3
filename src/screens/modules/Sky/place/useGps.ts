import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useLocator, type Locator } from "../../../../components/location/useLocator";
import { useServices } from "../../../../components/providers/useServices";
import type { Fix } from "../../../../services/location";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { fixChanged } from "../../../../store/skyPlace";

export type Gps = {
	/** "starting" lasts until the phone has answered on permission and on its last known position. */
	status: Locator["status"] | "starting";
	fix: Fix | undefined;
	retry(): void;
	/** Tries again when the camper comes back. */
	openSettings(): void;
};

/** Searches while it is wanted. Until a fix comes, it gives the latest that the phone or either sky tool has seen. */
export function useGps(wanted: boolean): Gps {
	const dispatch = useAppDispatch();
	const { system } = useServices();
	const { status, fix: reported, locate, cancel } = useLocator();
	const seen = useAppSelector((state) => state.skyPlace.fix);
	const latest = reported && reported.time > (seen?.time ?? -Infinity) ? reported : seen;
	const fix = status === "denied" ? undefined : status === "found" ? reported : latest;
	const inSettings = useRef(false);

	useEffect(() => {
		if (!wanted) return;
		void locate();
		// Android leaves the app for every permission request, so trying again on each return would never end.
		const listener = AppState.addEventListener("change", (state) => {
			if (state !== "active" || !inSettings.current) return;
			inSettings.current = false;
			void locate();
		});
		return () => {
			listener.remove();
			cancel();
		};
	}, [wanted, locate, cancel]);

	useEffect(() => {
		if (status === "found" || status === "denied") dispatch(fixChanged(reported));
	}, [dispatch, status, reported]);

	return {
		status: wanted && status === "idle" ? "starting" : status,
		fix,
		retry: () => void locate(),
		openSettings() {
			inSettings.current = true;
			void system.openSettings();
		},
	};
}
