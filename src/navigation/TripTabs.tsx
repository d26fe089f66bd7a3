import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import PackingScreen from "../screens/modules/Checklists/screens/PackingScreen";
import GroceryScreen from "../screens/modules/Grocery/screens/GroceryScreen";
import MealPlanScreen from "../screens/modules/Meals/screens/MealPlanScreen";
import OverviewScreen from "../screens/modules/Trips/screens/OverviewScreen";
import { useRecord } from "../store/hooks";
import type { ScreenProps, TripRoutes } from "../types/navigation";
import { bubbleTabs } from "./bubbleTabs";

const Tabs = createBottomTabNavigator<TripRoutes>();

export default function TripTabs({ route: { params } }: ScreenProps<"Trip">): ReactNode {
	const trip = useRecord("trips", params.tripId);
	if (!trip) return null;
	return (
		<Tabs.Navigator {...bubbleTabs} initialRouteName={params.tab} backBehavior="none">
			<Tabs.Screen name="Overview">{() => <OverviewScreen trip={trip} />}</Tabs.Screen>
			<Tabs.Screen name="Packing">{() => <PackingScreen trip={trip} />}</Tabs.Screen>
			<Tabs.Screen name="Meals">{() => <MealPlanScreen trip={trip} />}</Tabs.Screen>
			<Tabs.Screen name="Grocery">{() => <GroceryScreen trip={trip} />}</Tabs.Screen>
		</Tabs.Navigator>
	);
}
