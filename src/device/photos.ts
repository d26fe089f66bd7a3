import type { PhotoService } from "../services/photos";

export const devicePhotos: PhotoService = {};
