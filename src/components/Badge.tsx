import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, radius, space, usePalette } from "../theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type Props = { label: string; icon?: IconName; tone?: "accent" | "highlight" | "danger" };

export default function Badge({ label, icon, tone = "accent" }: Props): ReactNode {
	const backgroundColor = usePalette()[`${tone}Tint`];
	return (
		<View style={[styles.badge, { backgroundColor }]}>
			{icon && <Icon name={icon} tone={tone} size={14} />}
			<AppText variant="captionStrong" tone={tone} style={layout.shrink}>
				{label}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		...layout.row,
		flexShrink: 1,
		gap: space.xs,
		borderRadius: radius.card,
		paddingHorizontal: 10,
		paddingVertical: space.xs,
	},
});
