import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import type { Scenery } from "../../theme";
import { fir } from "./shapes";
import StarField from "./StarField";
import { useSvgId } from "./useSvgId";

type Props = {
	scenery: Scenery;
	/** The part of the 1200 by 300 drawing to show. The tent stands at 680, 250. */
	viewBox: string;
};

const firs = (trees: [x: number, y: number, height: number][]): string => trees.map((tree) => fir(...tree)).join("");

const PEAKS =
	"M0 196 52 168l44 22 70-44 62 46 48-24 58 32 60-10 44-18 34 20 62-46 52 48 34-20 42 28 74-50 52 42 46-22 50 26 72-48 58 44 44-18 56 26 86-34V300H0Z";
const PEAK_SHADE =
	"M166 146l62 46-34 22-22-32 6-12ZM534 146l52 48-30 22-18-34 5-12ZM736 152l52 42-32 22-16-30 5-12ZM956 150l58 44-36 20-18-30 6-12ZM438 172l34 20-22 18ZM620 174l42 28-28 12Z";
const FAR_FIRS = firs([
	[548, 232, 20],
	[561, 234, 26],
	[574, 235, 18],
	[738, 234, 22],
	[250, 232, 24],
	[266, 232, 18],
	[930, 232, 24],
	[946, 233, 19],
]);
const NEAR_FIRS = firs([
	[60, 256, 84],
	[104, 256, 60],
	[352, 258, 58],
	[390, 258, 70],
	[424, 257, 84],
	[457, 255, 60],
	[482, 254, 42],
	[757, 254, 54],
	[786, 256, 80],
	[826, 256, 62],
	[1080, 256, 64],
	[1124, 256, 88],
]);

/** The app's landscape: a tent under the sun or the moon. It fills its parent, keeping to the bottom edge. */
export default function CampScene({ scenery, viewBox }: Props): ReactNode {
	const id = useSvgId();
	const [far, middle, near, ground] = scenery.ridges;
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax slice">
				<Defs>
					<LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0.15} stopColor={scenery.skyTop} />
						<Stop offset={0.72} stopColor={scenery.skyBottom} />
					</LinearGradient>
					<RadialGradient id={`${id}glow`}>
						<Stop offset={0.2} stopColor={scenery.orb} stopOpacity={scenery.starry ? 0.28 : 0.7} />
						<Stop offset={1} stopColor={scenery.orb} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width={1200} height={300} fill={`url(#${id}sky)`} />
				{scenery.starry && <StarField width={1200} height={190} />}
				<Circle cx={668} cy={158} r={64} fill={`url(#${id}glow)`} />
				<Circle cx={668} cy={158} r={23} fill={scenery.orb} />
				{scenery.starry ? (
					<Path
						d="M660 151h.01M676 163h1M663 169h.01"
						stroke={far}
						strokeWidth={7}
						strokeLinecap="round"
						opacity={0.13}
					/>
				) : (
					<Path
						d="M588 150q5-4 8 1 3-5 8-1M606 140q4-3 6 1 2-4 6-1"
						stroke={near}
						strokeWidth={1.3}
						strokeLinecap="round"
						fill="none"
						opacity={0.6}
					/>
				)}
				<Path d={PEAKS} fill={far} />
				<Path d={PEAK_SHADE} fill={ground} opacity={0.1} />
				<Path d="M0 214q90-24 190-4t210 2q70-22 150-4t140-2q70-14 150 4t180-4 180 6V300H0Z" fill={middle} />
				<Path d="M0 236q130-18 260-6t230-2q60 2 130 10t170-8q110-4 200 4t210-4V300H0Z" fill={near} />
				<Path d={FAR_FIRS} fill={near} />
				<Path d="M0 252q200-8 400 4 200-14 400-2 200-8 400 0V300H0Z" fill={ground} />
				<Path d={NEAR_FIRS} fill={ground} />
				{scenery.starry && <Ellipse cx={664} cy={252} rx={56} ry={10} fill={`url(#${id}glow)`} />}
				<G>
					<Path d="M638 251l25-40h31l26 40Z" fill={scenery.tent} />
					<Path d="M638 251l25-40 25 40Z" fill="#000000" opacity={0.2} />
					<Path d="M654 251q7-12 9-28 2 16 9 28Z" fill={scenery.orb} />
					<Path d="M663 211v-4m31 4v-4m0 4 38 40M663 211l-36 41" stroke={scenery.orb} strokeWidth={0.7} opacity={0.6} />
				</G>
			</Svg>
		</View>
	);
}
