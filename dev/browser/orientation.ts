import type { OrientationService } from "../../src/services/orientation";
import { memoryOrientation } from "../../test/standIns/memoryOrientation";

/** A steady compass. In the console, `phone.hold({ azimuth: 0, altitude: 45 })` aims it. */
export function browserOrientation(query: URLSearchParams): OrientationService {
	const script = query.get("compass");
	const phone = memoryOrientation(script === "none" || script === "low" ? script : "good");
	Object.assign(window, { phone });
	return phone;
}
