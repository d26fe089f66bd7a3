import type { SkyPosition } from "../../src/domain/sky";
import { aimedAt } from "../../src/domain/starMap/attitude";
import type { CompassState } from "../../src/domain/starMap/compass";
import type { OrientationListener, OrientationService } from "../../src/services/orientation";

/** The azimuth is from magnetic north. */
type Holding = SkyPosition & { compass: CompassState };

type MemoryOrientation = OrientationService & { hold(change: Partial<Holding>): void; isWatched(): boolean };

/** A phone that is held perfectly still until it is told to move. */
export function memoryOrientation(compass: CompassState = "good"): MemoryOrientation {
	const listeners = new Set<OrientationListener>();
	const holding: Holding = { azimuth: 190, altitude: 32, compass };
	const report = (listener: OrientationListener): void => {
		listener.onCompass(holding.compass);
		if (holding.compass !== "none") listener.onAttitude(aimedAt(holding));
	};
	return {
		watch(listener) {
			listeners.add(listener);
			report(listener);
			return () => void listeners.delete(listener);
		},
		hold(change) {
			Object.assign(holding, change);
			listeners.forEach(report);
		},
		isWatched: () => listeners.size > 0,
	};
}
