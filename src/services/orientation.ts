export type OrientationService = object;
