import type { SkyPosition, Vector } from "../sky";
import { DEGREE } from "../sky/angles";
import { positionOf } from "../sky/vectors";
import { about, product, rotate, type Rotation } from "./rotation";

/** Takes the screen's axes (right, up, towards the viewer) to (east, north, up). */
export type Attitude = Rotation;

/** Radians, as the W3C defines them for a device: all zero when it lies face up with its top to the north. */
export function fromAngles(alpha: number, beta: number, gamma: number): Attitude {
	return product(about("z", alpha), about("x", beta), about("y", gamma));
}

/** From the way up and the magnetic field, both in the device's axes and in any units. */
export function fromUpAndField([x, y, z]: Vector, field: Vector): Attitude {
	const tilt = fromAngles(0, Math.atan2(y, Math.hypot(x, z)), Math.atan2(-x, z));
	const [across, along] = rotate(tilt, field);
	return product(about("z", Math.atan2(across, along)), tilt);
}

/** Where the back of the phone points. */
export function aimOf(attitude: Attitude): SkyPosition {
	return positionOf(rotate(attitude, [0, 0, -1]));
}

/** Aimed there with the horizon level. */
export function aimedAt({ azimuth, altitude }: SkyPosition): Attitude {
	return fromAngles(-azimuth * DEGREE, (90 + altitude) * DEGREE, 0);
}
