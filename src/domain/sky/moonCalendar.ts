import { sortBy } from "../lists";
import type { Place } from "../place";
import { moonPhase, type MoonPhase } from "./moonPhase";
import { middleOf, type Span } from "./spans";
import { DAY } from "./time";

export const PHASE_NAMES = [
	"new",
	"waxingCrescent",
	"firstQuarter",
	"waxingGibbous",
	"full",
	"waningGibbous",
	"lastQuarter",
	"waningCrescent",
] as const;
export type PhaseName = (typeof PHASE_NAMES)[number];

const PRINCIPAL_ANGLES = { new: 0, firstQuarter: 90, full: 180, lastQuarter: 270 } as const;
export type PrincipalPhase = keyof typeof PRINCIPAL_ANGLES;

/** The phase at the middle of a day. `exactAt` is the instant of a principal phase that falls on the day. */
export type DayPhase = MoonPhase & { name: PhaseName; exactAt?: number };

/** From the mean month of Meeus 49.1. */
const TIME_PER_DEGREE = (29.530588861 * DAY) / 360;

/**
 * When the phase next reaches `angle` (the definition in Meeus ch. 49). The Moon keeps within a fifth of its mean pace,
 * so each step at that pace cuts the error fivefold.
 */
function nextTimeAt(angle: number, from: number): number {
	const degreesToGo = (time: number) => (angle - moonPhase(time).angle + 360) % 360;
	let time = from + degreesToGo(from) * TIME_PER_DEGREE;
	for (let step = 0; step < 12; step++) time += (((degreesToGo(time) + 180) % 360) - 180) * TIME_PER_DEGREE;
	return Math.round(time);
}

export function nextPhase(phase: PrincipalPhase, from: number): number {
	return nextTimeAt(PRINCIPAL_ANGLES[phase], from);
}

/** The next of each principal phase, soonest first. */
export function comingPhases(from: number): Required<DayPhase>[] {
	const phases = (Object.keys(PRINCIPAL_ANGLES) as PrincipalPhase[]).map((name) => {
		const exactAt = nextPhase(name, from);
		return { ...moonPhase(exactAt), name, exactAt };
	});
	return sortBy(phases, ({ exactAt }) => exactAt);
}

/** As on a calendar, only the day on which a principal phase falls takes its name. */
export function dayPhase({ start, end }: Span): DayPhase {
	const quarterAt = (time: number) => Math.floor(moonPhase(time).angle / 90);
	const quarter = quarterAt(end);
	const phase = moonPhase(middleOf({ start, end }));
	if (quarter === quarterAt(start)) return { ...phase, name: PHASE_NAMES[2 * quarter + 1]! };
	return { ...phase, name: PHASE_NAMES[2 * quarter]!, exactAt: nextTimeAt(90 * quarter, start) };
}

/** A waxing Moon is lit on the right from the northern hemisphere, and on the left from the southern. */
export function litSide({ angle }: MoonPhase, { latitude }: Place): "left" | "right" {
	const waxing = angle < 180;
	const northern = latitude >= 0;
	return waxing === northern ? "right" : "left";
}
