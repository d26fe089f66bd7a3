import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { screensEnabled } from "react-native-screens";
import { layout } from "../theme";
import BubbleTabBar from "./BubbleTabBar";

type SceneProps = {
	navigation: { getState(): { index: number; routes: { key: string }[] } };
	route: { key: string };
	children: ReactNode;
};

/**
 * Keeps a tab that is out of sight out of the reach of a keyboard's Tab key too. Native screens do so by themselves,
 * and on iOS `display: none` would destroy the tab's views and build them again at each visit.
 */
function Scene({ navigation, route, children }: SceneProps): ReactNode {
	const { index, routes } = navigation.getState();
	const shown = useIsFocused() || routes[index]?.key === route.key;
	return <View style={[layout.fill, !shown && !screensEnabled() && { display: "none" }]}>{children}</View>;
}

/** What the main tabs and a trip's tabs have in common. */
export const bubbleTabs = {
	tabBar: (props: BottomTabBarProps): ReactNode => <BubbleTabBar {...props} />,
	screenLayout: (props: SceneProps): ReactElement => <Scene {...props} />,
	screenOptions: { headerShown: false },
};
