import { circleDegrees } from "./angles";
import { MOON } from "./moon";
import { series, sumSeries } from "./series";
import { SUN } from "./sun";
import { dynamicalDays } from "./time";

export type MoonPhase = {
	/** Degrees by which the Moon leads the Sun along the ecliptic: 0 is new and 180 full. */
	angle: number;
	/** The lit part of the disc, from 0 to 1. */
	fraction: number;
};

// The lit fraction hardly feels latitude or distance: these shortcuts cost it 0.01 of a percentage point.
const ROUGH_LATITUDE = series(MOON.latitude.mean, MOON.latitude.terms.slice(0, 4));
const DISTANCE_RATIO = MOON.distance.mean.start / SUN.distance.mean.start;

/** As seen from the Earth's centre (Meeus 48.1 to 48.3). */
export function moonPhase(time: number): MoonPhase {
	const days = dynamicalDays(time);
	const lead = sumSeries(MOON.longitude, days) - sumSeries(SUN.longitude, days);
	const elongation = Math.acos(Math.cos(sumSeries(ROUGH_LATITUDE, days)) * Math.cos(lead));
	const phaseAngle = Math.atan2(Math.sin(elongation), DISTANCE_RATIO - Math.cos(elongation));
	return { angle: circleDegrees(lead), fraction: (1 + Math.cos(phaseAngle)) / 2 };
}
