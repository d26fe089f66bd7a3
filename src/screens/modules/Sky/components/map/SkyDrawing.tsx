import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { Frame } from "../../../../../domain/starMap/drawing/frame";
import { PATH_UNITS } from "../../../../../domain/starMap/drawing/paths";
import { STAR_CLASSES } from "../../../../../domain/starMap/drawing/sizes";
import { OVERSCAN, type Size } from "../../../../../domain/starMap/lens";
import BodyShape from "./BodyShape";
import type { Inks } from "./inks";

type Props = { frame: Frame; size: Size; inks: Inks };

export default function SkyDrawing({ frame, size, inks }: Props): ReactNode {
	const width = size.width + 2 * OVERSCAN;
	const height = size.height + 2 * OVERSCAN;
	const { ring, arrow, growth } = frame;
	return (
		<Svg
			width={width}
			height={height}
			viewBox={[-OVERSCAN, -OVERSCAN, width, height].map((points) => points * PATH_UNITS).join(" ")}
			fill="none"
			style={styles.drawing}
		>
			<Path d={frame.lines} stroke={inks.line} strokeWidth={PATH_UNITS} />
			{frame.chosenLines !== "" && <Path d={frame.chosenLines} stroke={inks.chosen} strokeWidth={2 * PATH_UNITS} />}
			{STAR_CLASSES.map(({ radius, opacity, cap }, index) => (
				<Path
					key={radius}
					d={frame.stars[index]}
					stroke={inks.star}
					strokeOpacity={opacity}
					strokeWidth={2 * radius * growth * PATH_UNITS}
					strokeLinecap={cap}
				/>
			))}
			{frame.bodies.map((body) => (
				<BodyShape key={body.id} body={body} inks={inks} />
			))}
			<Path d={frame.hills} fill={inks.hills} fillOpacity={0.75} />
			<Path d={frame.firs} fill={inks.firs} fillOpacity={0.88} />
			<Path d={frame.land} fill={inks.land} fillOpacity={0.75} />
			<Path d={frame.horizon} stroke={inks.horizon} strokeWidth={PATH_UNITS} />
			{ring && (
				<Circle
					cx={ring.x * PATH_UNITS}
					cy={ring.y * PATH_UNITS}
					r={ring.radius * PATH_UNITS}
					fill={arrow === undefined ? "none" : inks.land}
					fillOpacity={0.7}
					stroke={inks.chosen}
					strokeWidth={1.5 * PATH_UNITS}
				/>
			)}
			{arrow !== undefined && <Path d={arrow} fill={inks.chosen} />}
		</Svg>
	);
}

const styles = StyleSheet.create({ drawing: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN } });
