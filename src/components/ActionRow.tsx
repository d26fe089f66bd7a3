import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Tap from "./Tap";

export type Action = { label: string; detail?: string; icon: IconName; destructive?: boolean; onPress(): unknown };

export default function ActionRow({ label, detail, icon, destructive, onPress }: Action): ReactNode {
	return (
		<Tap onPress={() => onPress()} style={styles.row}>
			<Icon name={icon} tone={destructive ? "danger" : "accent"} />
			<View style={layout.fill}>
				<AppText tone={destructive ? "danger" : "text"}>{label}</AppText>
				{detail !== undefined && (
					<AppText variant="caption" tone="muted">
						{detail}
					</AppText>
				)}
			</View>
		</Tap>
	);
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.row, minHeight: 54, paddingVertical: 10 } });
