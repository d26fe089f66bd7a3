import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

type Props = { icon: IconName; label: string; value: string };

/** A labelled value in a RowsCard. */
export default function FactRow({ icon, label, value }: Props): ReactNode {
	return (
		<View style={styles.row}>
			<View style={styles.icon}>
				<Icon name={icon} tone="muted" />
			</View>
			<View style={layout.fill}>
				<AppText variant="caption" tone="muted">
					{label}
				</AppText>
				<AppText selectable>{value}</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.row, paddingVertical: 10 },
	icon: { paddingTop: 9 },
});
