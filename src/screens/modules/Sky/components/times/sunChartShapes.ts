import { clamp } from "../../../../../domain/numbers";
import { ALTITUDES, middleOf, sunCurve, type Almanac, type CurvePoint } from "../../../../../domain/sky";

export const CHART = { width: 360, height: 150, horizon: 104 };
const HEADROOM = 20;
const DEPTH = 31;
const BLEND_STEPS = 10;
/** A sun that peaks lower than this is drawn lower, so that winter looks like winter. */
const FULL_HEIGHT_DEGREES = 45;

export type SunChartShapes = {
	x(time: number): number;
	y(altitude: number): number;
	/** Degrees. */
	peak: number;
	path: string;
	/** How much of the daytime sky shows, across the chart. */
	daylight: { offset: number; opacity: number }[];
	/** The middle and half the width of each golden window. */
	glows: { x: number; reach: number }[];
};

/** From 0 by night to 1 by day, blended with the hours on either side so that dawn has no edge. */
function brightness(curve: CurvePoint[], step: number): number {
	let sum = 0;
	for (let away = 1 - BLEND_STEPS; away < BLEND_STEPS; away++) {
		const { altitude } = curve[clamp(step + away, 0, curve.length - 1)]!;
		sum += (BLEND_STEPS - Math.abs(away)) * clamp(1 - altitude / ALTITUDES.dark, 0, 1) ** 2;
	}
	return sum / BLEND_STEPS ** 2;
}

export function sunChartShapes(sky: Almanac): SunChartShapes {
	const curve = sunCurve(sky.place, sky);
	const peak = Math.max(...curve.map(({ altitude }) => altitude));
	const scale = (CHART.horizon - HEADROOM) / Math.max(peak, FULL_HEIGHT_DEGREES);
	const x = (time: number): number => (CHART.width * (time - sky.start)) / (sky.end - sky.start);
	// The night is squeezed into the ground, with no kink at the horizon.
	const y = (altitude: number): number =>
		CHART.horizon - (altitude > 0 ? altitude * scale : DEPTH * Math.tanh((altitude * scale) / DEPTH));

	return {
		x,
		y,
		peak,
		path: `M${curve.map(({ time, altitude }) => `${x(time).toFixed(1)} ${y(altitude).toFixed(2)}`).join("L")}`,
		daylight: curve
			.flatMap(({ time }, step) =>
				step % 2 ? [] : { offset: x(time) / CHART.width, opacity: brightness(curve, step) },
			)
			.filter(({ opacity }, at, all) => opacity !== all[at - 1]?.opacity || opacity !== all[at + 1]?.opacity),
		glows: sky.windows.map(({ whole, ...cut }) => {
			const span = whole ?? cut;
			return { x: x(middleOf(span)), reach: (x(span.end) - x(span.start)) / 2 };
		}),
	};
}
