export { almanac, sunCountdown, type Almanac } from "./almanac";
export { bodyPosition, type Body } from "./bodyPosition";
export type { Crossings } from "./crossings";
export { darkHours, type DarkHours, type NoDarkReason } from "./darkHours";
export { allDay, dayLength, eventsInOrder, sunCurve, type CurvePoint, type SkyEvent } from "./daylight";
export { daySpan, nearestMinute, nearestSkyDay, shownLength, tripSkyDay } from "./days";
export { goldenWindows, type GoldenKind, type GoldenWindow } from "./goldenWindows";
export { horizonMatrix } from "./horizon";
export {
	comingPhases,
	dayPhase,
	litSide,
	nextPhase,
	PHASE_NAMES,
	type DayPhase,
	type PhaseName,
	type PrincipalPhase,
} from "./moonCalendar";
export { moonPhase, type MoonPhase } from "./moonPhase";
export { PLANETS, type Planet } from "./planets";
export { ALTITUDES, skyDay, type SkyDay } from "./skyDay";
export { middleOf, totalLength, type Span } from "./spans";
export { SKY_YEARS } from "./time";
export { isFarFromZone, standardOffset } from "./timeZone";
export type { Matrix, SkyPosition, Vector } from "./vectors";
