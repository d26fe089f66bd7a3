import type { Body } from "../../sky";
import { DEGREE } from "../../sky/angles";
import { addScaled, unit } from "../../sky/vectors";
import { axesAt, mayShow, project, type Lens } from "../lens";
import type { Sky } from "../skyNow";
import type { SolarBody } from "../skyObject";
import type { Disc } from "./ground";
import { polygon } from "./paths";
import { radiusOf } from "./sizes";

/** The Moon also has the path of its `lit` part. */
export type BodyDisc = Disc & { id: Body; lit?: string };

const HALF_CIRCLE = Array.from({ length: 17 }, (_, step) => (step * Math.PI) / 16);

/** The bright limb faces the Sun along the sky, which makes it right for any hemisphere, hour and roll. */
function litPart(lens: Lens, sky: Sky, moon: SolarBody, { x, y, radius }: Disc): string {
	const sunward = project(lens, unit(addScaled(moon.direction, sky.sun.direction, 0.01)));
	const place = axesAt({ x, y }, Math.atan2(sunward.y - y, sunward.x - x));
	const edge = (bulge: number) =>
		HALF_CIRCLE.map((angle) => place(bulge * radius * Math.sin(angle), radius * Math.cos(angle)));
	return polygon([...edge(1), ...edge(1 - 2 * sky.moonFraction).reverse()]);
}

/** In the order of drawing, with the Moon in front. */
export function bodyDiscs(lens: Lens, sky: Sky, growth: number): BodyDisc[] {
	return sky.bodies
		.filter(({ direction }) => mayShow(lens, direction, 3 * DEGREE))
		.map((body) => {
			const disc = { id: body.id, ...project(lens, body.direction), radius: radiusOf(body) * growth };
			return body.kind === "moon" ? { ...disc, lit: litPart(lens, sky, body, disc) } : disc;
		})
		.reverse();
}
