/** Degrees, north and east positive. */
export type Place = { latitude: number; longitude: number };

/** The place of a record whose coordinates are optional. */
export function placeOf({ latitude, longitude }: Partial<Place>): Place | undefined {
	return latitude === undefined || longitude === undefined ? undefined : { latitude, longitude };
}
