import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { usePalette, type Tone } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 22, tone = "text", color }: Props): ReactNode {
	const palette = usePalette();
	return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
