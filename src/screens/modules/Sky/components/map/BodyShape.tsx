import type { ReactNode } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";
import type { BodyDisc } from "../../../../../domain/starMap/drawing/bodies";
import { PATH_UNITS } from "../../../../../domain/starMap/drawing/paths";
import type { Inks } from "./inks";

type Props = { body: BodyDisc; inks: Inks };

export default function BodyShape({ body: { id, x, y, radius, lit }, inks }: Props): ReactNode {
	const centre = { cx: x * PATH_UNITS, cy: y * PATH_UNITS };
	const r = radius * PATH_UNITS;
	const color = inks.bodies[id] ?? inks.star;
	return (
		<>
			<Circle {...centre} r={r} fill={lit === undefined ? color : inks.moonShade} />
			{lit !== undefined && <Path d={lit} fill={color} />}
			{id === "saturn" && <Ellipse {...centre} rx={2 * r} ry={0.55 * r} stroke={color} strokeWidth={r / 4} />}
		</>
	);
}
