import type { Place } from "../domain/place";
import type { Format } from "./format";

/** Signs and decimal points in every language, since that is what a map's search box reads. */
export function mapText({ latitude, longitude }: Place): string {
	return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** What a coordinates field opens with. It has every stored decimal, so saving the form does not move the place. */
export function placeFieldText(format: Format, place: Place | undefined): string {
	return place ? format.place(place, 6) : "";
}
