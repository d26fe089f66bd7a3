import { useCallback, useEffect, useRef, useState } from "react";
import type { Fix, LocationService } from "../../services/location";
import { useServices } from "../providers/useServices";

const GPS_TIMEOUT_MS = 30_000;

/** While "searching", and when GPS is "unavailable", `fix` is the last known position, if there is one. */
type Search = { status: "idle" | "searching" | "found" | "denied" | "unavailable"; fix?: Fix };

export type Locator = Search & {
	/** Resolves to the best position at the end of the search, or to undefined if there is none or it is cancelled. */
	locate(): Promise<Fix | undefined>;
	cancel(): void;
};

/** The first GPS fix, unless the time runs out, location is off or the search is called off. GPS then stops. */
function firstFix(location: LocationService, signal: AbortSignal): Promise<Fix | undefined> {
	return new Promise((resolve) => {
		const finish = (fix?: Fix): void => {
			clearTimeout(timer);
			void watching.then((stop) => stop?.());
			resolve(fix);
		};
		const timer = setTimeout(() => finish(), GPS_TIMEOUT_MS);
		const watching = Promise.resolve()
			.then(() => location.watch(finish))
			.catch(() => finish());
		signal.addEventListener("abort", () => finish());
	});
}

/** Finds where the phone is, giving GPS 30 seconds. Leaving the screen ends the search. */
export function useLocator(): Locator {
	const { location } = useServices();
	const [search, setSearch] = useState<Search>({ status: "idle" });
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	const cancel = useCallback(() => {
		running.current?.abort();
		setSearch({ status: "idle" });
	}, []);

	const locate = useCallback(async () => {
		running.current?.abort();
		const { signal } = (running.current = new AbortController());
		const report = (next: Search): Fix | undefined => {
			if (signal.aborted) return undefined;
			setSearch(next);
			return next.fix;
		};
		if (!(await location.requestAccess().catch(() => false))) return report({ status: "denied" });
		const last = report({ status: "searching", fix: await location.lastKnown().catch(() => undefined) });
		const fix = signal.aborted ? undefined : await firstFix(location, signal);
		return report(fix ? { status: "found", fix } : { status: "unavailable", fix: last });
	}, [location]);

	return { ...search, locate, cancel };
}
