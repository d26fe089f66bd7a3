import type { OrientationService } from "../../src/services/orientation";

export function browserOrientation(_query: URLSearchParams): OrientationService {
	return {};
}
