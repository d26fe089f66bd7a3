import type { PhotoService } from "../../src/services/photos";

export function memoryPhotos(): PhotoService {
	return {};
}
