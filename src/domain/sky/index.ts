export { bodyPosition, type Body, type SkyPosition } from "./bodyPosition";
export type { Crossings } from "./crossings";
export { horizonMatrix } from "./horizon";
export { moonPhase, type MoonPhase } from "./moonPhase";
export { PLANETS, type Planet } from "./planets";
export { ALTITUDES, skyDay, type SkyDay } from "./skyDay";
export { totalLength, type Span } from "./spans";
export { SKY_YEARS } from "./time";
export type { Matrix, Vector } from "./vectors";
