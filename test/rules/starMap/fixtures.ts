import fc from "fast-check";
import { loadCatalogue } from "../../../src/content/stars";
import { aimedAt, fromAngles } from "../../../src/domain/starMap/attitude";
import { FIELD } from "../../../src/domain/starMap/camera";
import { chartOf } from "../../../src/domain/starMap/drawing/frame";
import { PATH_UNITS } from "../../../src/domain/starMap/drawing/paths";
import { lensOf, project, turnLens } from "../../../src/domain/starMap/lens";
import { objectsOf, positionIn, skyAt } from "../../../src/domain/starMap/skyNow";
import { starMap } from "../../../src/i18n/strings/starMap";
import { evenly } from "../sky/reference";

export const PHONE = { width: 390, height: 844 };
export const CAMP = { latitude: 45, longitude: -75 };

export const skyOn = (moment, place = CAMP, language = "en") =>
	skyAt(loadCatalogue(language), place, new Date(moment).getTime());
export const WINTER = skyOn("2028-02-02T20:30-05:00");

export const named = (name, sky = WINTER) => objectsOf(sky).find((object) => object.name === name);
export const facing = (azimuth, altitude, field = FIELD.usual) => ({ attitude: aimedAt({ azimuth, altitude }), field });
export const lookingAt = (name, sky = WINTER) => ({
	attitude: aimedAt(positionIn(sky, named(name, sky))),
	field: FIELD.usual,
});
export const spotOf = (name, view, sky = WINTER) =>
	project(turnLens(lensOf(view, PHONE), sky.fromHorizon), named(name, sky).direction);
export const chart = (sky, choices = {}) => chartOf(sky, { pointNames: starMap.en.points, textScale: 1, ...choices });

export const pointsOf = (path) =>
	[...path.matchAll(/[ML](-?\d+) (-?\d+)/g)].map(([, x, y]) => ({ x: x / PATH_UNITS, y: y / PATH_UNITS }));

/** Quarter turns give the awkward cases: exactly level, overhead, underfoot and upside down. */
const angles = fc.oneof(evenly(-Math.PI, Math.PI), fc.constantFrom(0, Math.PI / 2, -Math.PI / 2, Math.PI));
export const attitudes = fc.tuple(angles, angles, angles).map((turns) => fromAngles(...turns));
export const views = fc.record({
	attitude: attitudes,
	field: fc.oneof(evenly(FIELD.narrowest, FIELD.widest), fc.constant(FIELD.widest)),
});
export const sizes = fc.constantFrom(
	PHONE,
	{ width: 320, height: 568 },
	{ width: 844, height: 390 },
	{ width: 320, height: 1366 },
);
