import type { PhotoService } from "../../src/services/photos";

export async function browserPhotos(_query: URLSearchParams): Promise<PhotoService> {
	return {};
}
