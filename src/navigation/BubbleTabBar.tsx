import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { layout, radius, space, themedStyles } from "../theme";
import BubbleTab, { BUBBLE_RISE, type TabName } from "./BubbleTab";

function useKeyboardIsUp(): boolean {
	const [up, setUp] = useState(false);
	useEffect(() => {
		// Only iOS sends the first of each pair.
		const events = ["keyboardWillShow", "keyboardDidShow", "keyboardWillHide", "keyboardDidHide"] as const;
		const listeners = events.map((event) => Keyboard.addListener(event, () => setUp(event.endsWith("Show"))));
		return () => listeners.forEach((listener) => listener.remove());
	}, []);
	return up;
}

export default function BubbleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	if (useKeyboardIsUp()) return null;
	return (
		<View style={styles.clearance}>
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
