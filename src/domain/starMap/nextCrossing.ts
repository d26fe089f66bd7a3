import { eventsInOrder, skyDay } from "../sky";
import { circleDegrees, DEGREE } from "../sky/angles";
import { DAY } from "../sky/time";
import { transform, turnAboutX } from "../sky/vectors";
import { positionIn, type Sky } from "./skyNow";
import type { SkyObject } from "./skyObject";

/** Whether an object is up, and when that next changes. There is no `time` if it does not within a day. */
export type NextCrossing = { up: boolean; time?: number };

const SIDEREAL_DAY = 0.99726957 * DAY;
const REFRACTED_HORIZON = Math.sin((-34 / 60) * DEGREE);

/** For something that keeps its place among the stars (Meeus 15.1), as a planet nearly does for a day. */
function fixedCrossing({ place, time, toHorizon }: Sky, { direction }: SkyObject): NextCrossing {
	const latitude = place.latitude * DEGREE;
	const local = transform(toHorizon, direction);
	const up = local[2] > REFRACTED_HORIZON;
	const [east, underPole, alongPole] = turnAboutX(local, Math.PI / 2 - latitude);
	const cosine =
		(REFRACTED_HORIZON - Math.sin(latitude) * alongPole) / (Math.cos(latitude) * Math.hypot(east, underPole));
	if (!(Math.abs(cosine) < 1)) return { up };
	const toTurn = Math.acos(cosine) * (up ? 1 : -1) - Math.atan2(-east, -underPole);
	return { up, time: time + (circleDegrees(toTurn) / 360) * SIDEREAL_DAY };
}

export function nextCrossing(sky: Sky, object: SkyObject): NextCrossing {
	if (object.kind !== "sun" && object.kind !== "moon") return fixedCrossing(sky, object);
	const [event] = eventsInOrder(skyDay(sky.place, sky.time, sky.time + DAY)[object.kind]);
	return event ? { up: event.kind === "set", time: event.time } : { up: positionIn(sky, object).altitude > -1 };
}
