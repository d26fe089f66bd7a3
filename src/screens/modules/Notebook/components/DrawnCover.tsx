import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import StarField from "../../../../components/scene/StarField";
import { useSvgId } from "../../../../components/scene/useSvgId";
import { COVER, coverDrawing, SHORE } from "../coverDrawing";

type Props = { seed: string };

/** Stands in for a photo, and fills its parent. */
export default memo(function DrawnCover({ seed }: Props): ReactNode {
	const sky = useSvgId();
	const { scenery, orb, ...drawing } = coverDrawing(seed);
	const [far, middle, near, ground] = scenery.ridges;
	const { width, height } = COVER;
	const lowland = `M0 ${SHORE}H${width}V${height}H0Z`;
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMidYMax slice">
				<Defs>
					<LinearGradient id={sky} x1={0} y1={0} x2={0} y2={1}>
						<Stop offset={0} stopColor={scenery.skyTop} />
						<Stop offset={0.6} stopColor={scenery.skyBottom} />
					</LinearGradient>
				</Defs>
				<Rect width={width} height={height} fill={`url(#${sky})`} />
				{scenery.starry && <StarField width={width} height={SHORE} />}
				<G transform={drawing.mirrored ? `translate(${width} 0) scale(-1 1)` : undefined}>
					<Circle {...orb} r={32} fill={scenery.orb} opacity={scenery.starry ? 0.1 : 0.3} />
					<Circle {...orb} r={20} fill={scenery.orb} />
					<Path d={drawing.peaks} fill={far} />
					<Path d={drawing.shade} fill={ground} opacity={0.11} />
					<Path d={drawing.hills} fill={middle} />
					<Path d={lowland} fill={middle} opacity={drawing.lake ? 0.28 : 1} />
					<Path d={drawing.farFirs} fill={near} />
					{drawing.lake ? (
						<Path
							d={`M${orb.cx - 26} 165h52m-42 8h36m-28 8h18M372 172h34M170 176h22`}
							stroke={scenery.orb}
							strokeWidth={2.5}
							strokeLinecap="round"
							opacity={0.7}
						/>
					) : (
						<Path d="M0 170q120-10 250 10t230-8V240H0Z" fill={near} />
					)}
					<Path d="M0 204q200-12 330 4t150 2V240H0Z" fill={ground} />
					<Path d={drawing.nearFirs} fill={ground} />
					<Path d={`M${drawing.tentX - 26} 212l26-42h32l27 42Z`} fill={scenery.tent} />
					<Path d={`M${drawing.tentX - 26} 212l26-42 26 42Z`} fill={ground} opacity={0.25} />
					<Path d={`M${drawing.tentX - 9} 212q7-12 9-29 2 17 9 29Z`} fill={scenery.orb} />
				</G>
			</Svg>
		</View>
	);
});
