import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { PAPER, PICTURE_SIZE } from "../../../../domain/fieldGuide/pictures";
import type { Feature } from "../../../../domain/fieldGuide/species";
import { fonts } from "../../../../theme";

const INK = "#1F2620";

type Props = { features: Feature[] };

/** The features' numbers over a plate. A paper edge keeps each line and dot visible on a dark body. */
export default function Pointers({ features }: Props): ReactNode {
	const lines = features.map(({ badge, at }) => `M${badge.join(" ")}L${at.join(" ")}`).join("");
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`0 0 ${PICTURE_SIZE.width} ${PICTURE_SIZE.height}`}
			style={StyleSheet.absoluteFill}
		>
			<Path d={lines} stroke={PAPER} strokeWidth={6} strokeOpacity={0.85} />
			<Path d={lines} stroke={INK} strokeWidth={2.2} />
			{features.map(({ badge: [x, y], at }, index) => (
				<G key={index}>
					<Circle cx={at[0]} cy={at[1]} r={5} fill={INK} stroke={PAPER} strokeWidth={2.2} />
					<Circle cx={x} cy={y} r={24} fill={INK} />
					<Text x={x} y={y + 10.5} fill={PAPER} fontFamily={fonts.strong} fontSize={30} textAnchor="middle">
						{index + 1}
					</Text>
				</G>
			))}
		</Svg>
	);
}
