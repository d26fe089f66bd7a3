import type { OrientationService } from "../services/orientation";

export const deviceOrientation: OrientationService = {};
