import type { OrientationService } from "../../src/services/orientation";

export function memoryOrientation(): OrientationService {
	return {};
}
