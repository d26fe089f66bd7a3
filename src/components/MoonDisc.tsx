import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import type { Place } from "../domain/place";
import { litSide, type MoonPhase } from "../domain/sky";

type Props = { phase: MoonPhase; place: Place; size: number; /** Without one it is decoration. */ label?: string };

const RADIUS = 42;
const COLORS = { sky: "#10162E", highlands: "#F4EBD0", seas: "#DAD0B2", craters: "#FFFBEE", shadow: "#1D2547" };

// As seen from the north: Procellarum with Imbrium and Nubium; Serenitatis down to Nectaris; Crisium; Frigoris.
const SEAS =
	"M-13-28c7-1 11 4 10 10s-6 6-7 10 4 5 3 10-2 5 0 9 1 10-4 10-6-4-8-2-3 5-7 3-2-7-3-10-6-5-7-12 1-13 5-18 6-2 9-5 4-4 9-5Z" +
	"M8-25c6-2 11 2 11 7 0 4 5 4 7 8s1 6 4 8 5 9 2 12-6-1-7-4-4-2-3 2 2 8-2 8-4-5-4-9-5-5-6-9 0-6-3-8-5-11 1-15Z" +
	"M29-19c3-1 6 3 6 7s-3 4-5 2-4-8-1-9Z" +
	"M-15-34c8-4 20-4 28 1 1 2-2 3-6 1s-12-1-19 0c-3 0-4-1-3-2Z";
// Tycho and Copernicus.
const CRATERS = "M-4 30h.01M-15-6h.01";

/** The unlit part of a moon that is lit on the right: the left limb, then back up the terminator's half ellipse. */
function shadowPath(fraction: number): string {
	const bulge = (RADIUS * Math.abs(1 - 2 * fraction)).toFixed(2);
	return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 0 0 ${RADIUS}A${bulge} ${RADIUS} 0 0 ${fraction > 0.5 ? 1 : 0} 0 ${-RADIUS}Z`;
}

/** The moon in a round of night sky, as it looks from the place's hemisphere. */
export default function MoonDisc({ phase, place, size, label }: Props): ReactNode {
	const access = label ? ({ accessible: true, role: "img", "aria-label": label } as const) : { "aria-hidden": true };
	return (
		<View {...access}>
			<Svg width={size} height={size} viewBox="-50 -50 100 100">
				<Circle r={50} fill={COLORS.sky} />
				<Circle r={RADIUS - 0.4} fill={COLORS.highlands} />
				<G transform={`rotate(${place.latitude < 0 ? 180 : 0})`}>
					<Path d={SEAS} fill={COLORS.seas} />
					<Path d={CRATERS} stroke={COLORS.craters} strokeWidth={3.5} strokeLinecap="round" />
				</G>
				<Path
					d={shadowPath(phase.fraction)}
					transform={`rotate(${litSide(phase, place) === "left" ? 180 : 0})`}
					fill={COLORS.shadow}
					opacity={0.9}
				/>
			</Svg>
		</View>
	);
}
