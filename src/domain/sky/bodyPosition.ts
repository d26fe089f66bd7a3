import type { Place } from "../place";
import { DEGREE } from "./angles";
import { earthAttitude, observerOffset } from "./earth";
import { precess, toHorizon } from "./horizon";
import { MOON } from "./moon";
import { planetVector, type Planet } from "./planets";
import { sumSeries } from "./series";
import { SUN } from "./sun";
import { dynamicalDays } from "./time";
import { fromSpherical, positionOf, subtract, type SkyPosition, type Vector } from "./vectors";

export type Body = "sun" | "moon" | Planet;

function eclipticVector(body: Body, time: number): Vector {
	const days = dynamicalDays(time);
	if (body !== "sun" && body !== "moon") return precess(planetVector(body, days), time);
	const { longitude, latitude, distance } = body === "sun" ? SUN : MOON;
	return fromSpherical(sumSeries(longitude, days), sumSeries(latitude, days), sumSeries(distance, days));
}

/** The body's centre as seen from the place, with parallax (Meeus ch. 40) but no refraction. */
export function bodyPosition(body: Body, place: Place, time: number): SkyPosition {
	const fromCentre = toHorizon(eclipticVector(body, time), place, earthAttitude(time));
	const observer = observerOffset(place.latitude * DEGREE);
	return positionOf(subtract(fromCentre, [0, observer.north, observer.up]));
}
