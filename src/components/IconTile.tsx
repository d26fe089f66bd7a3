import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, usePalette } from "../theme";
import Icon, { type IconName } from "./Icon";

type Props = { name: IconName; tone?: "accent" | "highlight" | "danger"; size?: number };

/** An icon on a rounded square of its own tint. */
export default function IconTile({ name, tone = "accent", size = 44 }: Props): ReactNode {
	const backgroundColor = usePalette()[`${tone}Tint`];
	return (
		<View style={[layout.center, { width: size, height: size, borderRadius: radius.field, backgroundColor }]}>
			<Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
		</View>
	);
}
