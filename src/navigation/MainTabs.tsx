import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import HomeScreen from "../screens/home/HomeScreen";
import ChecklistsScreen from "../screens/modules/Checklists/screens/ChecklistsScreen";
import FirstAidScreen from "../screens/modules/FirstAid/screens/FirstAidScreen";
import TripsScreen from "../screens/modules/Trips/screens/TripsScreen";
import type { MainRoutes } from "../types/navigation";
import { bubbleTabs } from "./bubbleTabs";

const Tabs = createBottomTabNavigator<MainRoutes>();

export default function MainTabs(): ReactNode {
	return (
		<Tabs.Navigator {...bubbleTabs}>
			<Tabs.Screen name="Home" component={HomeScreen} />
			<Tabs.Screen name="Trips" component={TripsScreen} />
			<Tabs.Screen name="Checklists" component={ChecklistsScreen} />
			<Tabs.Screen name="FirstAid" component={FirstAidScreen} />
		</Tabs.Navigator>
	);
}
