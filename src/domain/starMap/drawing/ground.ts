import { clamp } from "../../numbers";
import type { Vector } from "../../sky";
import { axesAt, bearingOn, cornerOf, middleOfMap, type Lens, type Point } from "../lens";
import { through } from "./paths";

export type Disc = Point & { radius: number };

export type Ground = {
	horizon: string;
	/** Everything below the horizon. */
	land: string;
	/** The dark of the sky, which pales towards this disc's edge. */
	dome: Disc;
};

const ZENITH: Vector = [0, 0, 1];
const STEPS = 32;
/** A straight horizon would need a dome of endless size. */
const FLATTEST_DOME = 0.4;

/**
 * The horizon's image is a circle, which becomes a line when the phone is level. So it is traced by its curvature,
 * from its nearest point to well off the map, in axes whose first points to the zenith.
 */
export function groundOf(lens: Lens): Ground {
	const rise = clamp(lens.forward[2], -1, 1) || 1e-9;
	const curvature = rise / lens.scale;
	const nearest = -lens.scale * Math.tan(Math.asin(rise) / 2);
	const corner = cornerOf(lens);
	const place = axesAt(middleOfMap(lens), bearingOn(lens, ZENITH));

	const radius = lens.scale / Math.max(rise, FLATTEST_DOME);
	const dome = { ...place(nearest + radius, 0), radius };
	if (nearest < -corner) return { horizon: "", land: "", dome };

	const sweep = Math.PI * clamp(corner * curvature, -1, 1);
	const across = (angle: number): number => Math.sin(angle) / curvature;
	const curve = Array.from({ length: 2 * STEPS + 1 }, (_, step) => {
		const angle = sweep * (step / STEPS - 1);
		return place(nearest + (1 - Math.cos(angle)) / curvature, across(angle));
	});

	// Looking up, the land lies outside the curve. Looking down, it lies inside.
	const far = Math.abs(nearest) + 4 * corner;
	const wayRound = (side: number): Point[] => {
		const end = side * across(sweep);
		return rise > 0 ? [place(far, end), place(far, side * far), place(-far, side * far)] : [place(-far, end)];
	};
	const horizon = through(curve);
	const closing = through([...wayRound(1), ...wayRound(-1).reverse()]);
	return { horizon, land: `${horizon}L${closing.slice(1)}Z`, dome };
}
