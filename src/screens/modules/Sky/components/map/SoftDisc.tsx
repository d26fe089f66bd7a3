import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { useSvgId } from "../../../../../components/scene/useSvgId";
import type { Oval } from "../../../../../domain/starMap/drawing/glows";

/** The `radius` at which each is painted, and its opacity at even steps from the middle to the edge. */
const FADES = {
	glow: { radius: 32, steps: [1, 0.86, 0.56, 0.29, 0.12, 0.035, 0] },
	dome: { radius: 128, steps: [1, 1, 1, 1, 1, 0.99, 0.97, 0.93, 0.86, 0.75, 0.58, 0.32, 0] },
};

type Props = { disc: Oval; color: string; fade: keyof typeof FADES; opacity?: number };

/** A gradient that is painted once and then only moved and scaled, which a phone leaves to its graphics chip. */
export default function SoftDisc({ disc, color, fade, opacity = 1 }: Props): ReactNode {
	const id = useSvgId();
	const { radius, steps } = FADES[fade];
	const picture = useMemo(
		() => (
			<Svg width={2 * radius} height={2 * radius}>
				<Defs>
					<RadialGradient id={id}>
						{steps.map((step, index) => (
							<Stop key={index} offset={index / (steps.length - 1)} stopColor={color} stopOpacity={step * opacity} />
						))}
					</RadialGradient>
				</Defs>
				<Circle cx={radius} cy={radius} r={radius} fill={`url(#${id})`} />
			</Svg>
		),
		[id, radius, steps, color, opacity],
	);
	const transform = [
		{ translateX: disc.x - radius },
		{ translateY: disc.y - radius },
		{ rotate: `${(disc.angle ?? 0).toFixed(3)}rad` },
		{ scaleX: (disc.length ?? disc.radius) / radius },
		{ scaleY: disc.radius / radius },
	];
	return <View style={[styles.disc, { transform }]}>{picture}</View>;
}

const styles = StyleSheet.create({ disc: { position: "absolute", left: 0, top: 0 } });
