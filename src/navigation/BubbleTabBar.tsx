import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardIsUp } from "../components/frame/useKeyboardIsUp";
import { layout, radius, space, themedStyles } from "../theme";
import BubbleTab, { BUBBLE_RISE, type TabName } from "./BubbleTab";

export default function BubbleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	if (useKeyboardIsUp()) return null;
	return (
		<View style={[styles.clearance, { paddingLeft: insets.left, paddingRight: insets.right }]}>
			<View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
				{state.routes.map(({ key, name }, index) => (
					<BubbleTab
						key={key}
						name={name as TabName}
						selected={index === state.index}
						onPress={() => navigation.navigate(name)}
					/>
				))}
			</View>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	// The bubble rises into this strip, so it never covers the screen above.
	clearance: { backgroundColor: palette.page, paddingTop: BUBBLE_RISE },
	bar: {
		...layout.column,
		flexDirection: "row",
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		borderWidth: 1,
		borderBottomWidth: 0,
		paddingHorizontal: space.xs,
	},
}));
