import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, premiumColors, radius } from "../theme";
import Icon from "./Icon";
import type { PremiumTool } from "./tools";

type Props = { tool: PremiumTool; size: number };

/** A Premium tool's icon on a glowing disc. */
export default function ToolOrb({ tool, size }: Props): ReactNode {
	return (
		<View style={[styles.round, { backgroundColor: `${tool.color}4D`, padding: size / 8 }]}>
			<View style={[styles.round, { backgroundColor: tool.color, width: size, height: size }]}>
				<Icon name={tool.icon} color={premiumColors.star} size={size / 2} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ round: { ...layout.center, borderRadius: radius.round } });
