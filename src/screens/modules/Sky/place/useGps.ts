import { useCallback, useEffect, useRef } from "react";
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

/** A camper who comes back to the app after this long may be somewhere else. */
const FRESH_MS = 600_000;

/** Searches while it is wanted. Until a fix comes, it gives the latest that the phone or either sky tool has seen. */
export function useGps(wanted: boolean): Gps {
	const dispatch = useAppDispatch();
	const { system } = useServices();
	const { status, fix: reported, locate, cancel } = useLocator();
	const seen = useAppSelector((state) => state.skyPlace.fix);
	const latest = reported && reported.time > (seen?.time ?? -Infinity) ? reported : seen;
	const fix = status === "denied" ? undefined : status === "found" ? reported : latest;
	// Android leaves the app for every permission request, so searching again on each return would never end.
	const searchOnReturnFrom = useRef(Infinity);

	const search = useCallback(async () => {
		searchOnReturnFrom.current = Infinity;
		if (await locate()) searchOnReturnFrom.current = Date.now() + FRESH_MS;
	}, [locate]);

	useEffect(() => {
		if (!wanted) return;
		void search();
		const listener = AppState.addEventListener("change", (state) => {
			if (state === "active" && Date.now() >= searchOnReturnFrom.current) void search();
		});
		return () => {
			listener.remove();
			cancel();
		};
	}, [wanted, search, cancel]);

	useEffect(() => {
		if (status === "found" || status === "denied") dispatch(fixChanged(reported));
	}, [dispatch, status, reported]);

	return {
		status: wanted && status === "idle" ? "starting" : status,
		fix,
		retry: () => void search(),
		openSettings() {
			searchOnReturnFrom.current = 0;
			void system.openSettings();
		},
	};
}
