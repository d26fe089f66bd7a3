import { memo, type ReactNode } from "react";
import { ClipPath, Defs, Ellipse, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { fir } from "../../../../../components/scene/shapes";
import StarField from "../../../../../components/scene/StarField";
import { useSvgId } from "../../../../../components/scene/useSvgId";
import { ALTITUDES } from "../../../../../domain/sky";
import { usePalette } from "../../../../../theme";
import { CHART, type SunChartShapes } from "./sunChartShapes";

type Props = { shapes: SunChartShapes };

const { width, height, horizon } = CHART;
const COLORS = {
	night: "#11163A",
	zenith: "#16357A",
	day: "#9BD0F2",
	dimDay: "#3F6FA3",
	glow: "#FFC46B",
	ember: "#FF8F66",
	gold: "#FFD166",
	path: "#FFF6DE",
};
const GLOW_SPREAD = 46;
const TREES = [
	[10, 17],
	[21, 23],
	[31, 14],
	[164, 11],
	[173, 16],
	[203, 13],
	[338, 15],
	[350, 22],
] as const;
const FIRS = TREES.map(([x, tall]) => fir(x, horizon + 1, tall)).join("");
const HILLS = `M104 ${horizon}l30-13 14 6 26-15 26 14 18-8 40 16Z`;
const TENT = `M180 ${horizon}l8-11 8 11h-6l-2-5-2 5Z`;

/** The day from midnight to midnight as one landscape, with the sun's path across it. For use inside an Svg. */
function SunChartScene({ shapes: { y, path, daylight, glows } }: Props): ReactNode {
	const id = useSvgId();
	const { dark, scene } = usePalette();
	const ground = scene.ridges[3];
	const goldenTop = y(ALTITUDES.goldenHigh);
	return (
		<>
			<Defs>
				<LinearGradient id={`${id}day`} x1={0} y1={0} x2={1} y2={0}>
					{daylight.map(({ offset, opacity }) => (
						<Stop key={offset} offset={offset} stopColor={dark ? COLORS.dimDay : COLORS.day} stopOpacity={opacity} />
					))}
				</LinearGradient>
				<LinearGradient id={`${id}depth`} x1={0} y1={0} x2={0} y2={1}>
					<Stop offset={0} stopColor={COLORS.zenith} stopOpacity={0.45} />
					<Stop offset={1} stopColor={COLORS.zenith} stopOpacity={0} />
				</LinearGradient>
				<RadialGradient id={`${id}glow`}>
					<Stop offset={0} stopColor={COLORS.glow} stopOpacity={0.95} />
					<Stop offset={0.4} stopColor={COLORS.ember} stopOpacity={0.5} />
					<Stop offset={1} stopColor={COLORS.ember} stopOpacity={0} />
				</RadialGradient>
				<ClipPath id={`${id}sky`}>
					<Rect width={width} height={horizon} />
				</ClipPath>
				<ClipPath id={`${id}golden`}>
					<Rect y={goldenTop} width={width} height={y(ALTITUDES.goldenLow) - goldenTop} />
				</ClipPath>
			</Defs>
			<Rect width={width} height={height} fill={COLORS.night} />
			<StarField width={width} height={height} />
			<Rect width={width} height={height} fill={`url(#${id}day)`} />
			<Rect width={width} height={horizon} fill={`url(#${id}depth)`} />
			{glows.map(({ x, reach }, index) => (
				<Ellipse key={index} cx={x} cy={horizon} rx={reach + GLOW_SPREAD} ry={64} fill={`url(#${id}glow)`} />
			))}
			<Path d={HILLS} fill={COLORS.night} opacity={0.2} />
			<Rect y={horizon} width={width} height={height - horizon} fill={ground} />
			<Path d={FIRS} fill={ground} />
			<Path d={TENT} fill={scene.tent} />
			<Path
				d={path}
				fill="none"
				stroke={COLORS.path}
				strokeOpacity={0.5}
				strokeWidth={1.5}
				strokeDasharray="0.1 5"
				strokeLinecap="round"
			/>
			<Path d={path} fill="none" stroke={COLORS.path} strokeWidth={2} clipPath={`url(#${id}sky)`} />
			<Path d={path} fill="none" stroke={COLORS.gold} strokeWidth={4} clipPath={`url(#${id}golden)`} />
		</>
	);
}

export default memo(SunChartScene);
