import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { premiumColors } from "../../theme";
import { scatter } from "./shapes";

type Props = { width: number; height: number };

/** Faint and bright stars, for use inside an Svg. */
export default function StarField({ width, height }: Props): ReactNode {
	const count = Math.round((width * height) / 1100);
	return (
		<G stroke={premiumColors.star} strokeLinecap="round">
			<Path d={scatter(count, width, height)} strokeWidth={1.2} opacity={0.45} />
			<Path d={scatter(Math.round(count / 4), width, height, count)} strokeWidth={2} opacity={0.75} />
		</G>
	);
}
