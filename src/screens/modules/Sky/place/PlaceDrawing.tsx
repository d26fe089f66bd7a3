import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { fir } from "../../../../components/scene/shapes";
import { usePalette } from "../../../../theme";

const FIRS = fir(34, 88, 30) + fir(50, 88, 22) + fir(150, 88, 24) + fir(167, 88, 33);
const PIN = "M100 86c-9-12-15-19-15-28a15 15 0 0 1 30 0c0 9-6 16-15 28Z";

/** A map pin under the sun's path. It uses the interface's colours only, so it turns red with the Star Map. */
export default function PlaceDrawing(): ReactNode {
	const { accent, border, chip, highlight, highlightTint, muted, page } = usePalette();
	return (
		<View aria-hidden>
			<Svg width={200} height={92}>
				<Path d="M16 88a84 82 0 0 1 168 0Z" fill={chip} />
				<Path
					d="M16 88a84 82 0 0 1 168 0"
					fill="none"
					stroke={highlight}
					strokeWidth={2}
					strokeDasharray="0.1 7"
					strokeLinecap="round"
				/>
				<Circle cx={152} cy={24} r={15} fill={highlightTint} />
				<Circle cx={152} cy={24} r={9} fill={highlight} />
				<Path d="M16 88 62 52 92 76 128 56 184 88Z" fill={border} />
				<Path d={FIRS} fill={muted} />
				<Path d="M4 89H196" stroke={muted} strokeWidth={2} strokeLinecap="round" />
				<Path d={PIN} fill={accent} />
				<Circle cx={100} cy={58} r={5.5} fill={page} />
			</Svg>
		</View>
	);
}
