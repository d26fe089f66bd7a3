import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "../../../components/Icon";
import { layout, premiumColors, radius } from "../../../theme";

/** Sits on the top right corner of its parent. */
export default function LockBadge(): ReactNode {
	return (
		<View style={styles.badge}>
			<Icon name="lock-closed" size={11} color={premiumColors.onLock} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		...layout.center,
		position: "absolute",
		top: -3,
		right: -5,
		width: 21,
		height: 21,
		backgroundColor: premiumColors.lock,
		borderRadius: radius.round,
	},
});
