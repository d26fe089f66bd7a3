import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import ChecklistDetailScreen from "../screens/modules/Checklists/screens/ChecklistDetailScreen";
import FieldGuideScreen from "../screens/modules/FieldGuide/screens/FieldGuideScreen";
import SpeciesDetailScreen from "../screens/modules/FieldGuide/screens/SpeciesDetailScreen";
import CallForHelpScreen from "../screens/modules/FirstAid/screens/CallForHelpScreen";
import FirstAidTopicScreen from "../screens/modules/FirstAid/screens/FirstAidTopicScreen";
import DraftResumer from "../screens/modules/Notebook/components/DraftResumer";
import NotebookEditorScreen from "../screens/modules/Notebook/screens/NotebookEditorScreen";
import NotebookEntryScreen from "../screens/modules/Notebook/screens/NotebookEntryScreen";
import NotebookScreen from "../screens/modules/Notebook/screens/NotebookScreen";
import PremiumScreen from "../screens/modules/Premium/screens/PremiumScreen";
import SettingsScreen from "../screens/modules/Settings/screens/SettingsScreen";
import SkyTimesScreen from "../screens/modules/Sky/screens/SkyTimesScreen";
import StarMapScreen from "../screens/modules/Sky/screens/StarMapScreen";
import TripEditorScreen from "../screens/modules/Trips/screens/TripEditorScreen";
import { layout, usePalette } from "../theme";
import type { RootRoutes } from "../types/navigation";
import MainTabs from "./MainTabs";
import PremiumGate from "./PremiumGate";
import TripTabs from "./TripTabs";

const Stack = createNativeStackNavigator<RootRoutes>();

export default function RootStack(): ReactNode {
	const { dark, page } = usePalette();
	const still = useReducedMotion();
	const theme = useMemo(
		() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
		[dark, page],
	);
	// Forms rise as modals do but stay in this stack, where the keyboard is avoided and dialogs can cover them on iOS.
	const form = {
		animation: still ? "fade" : "slide_from_bottom",
		animationDuration: 300,
		gestureEnabled: false,
	} as const;

	return (
		<KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: page }]}>
			<NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
				<Stack.Navigator
					screenOptions={{ headerShown: false, animation: still ? "fade" : "slide_from_right" }}
					screenLayout={({ route, children }) => <PremiumGate route={route.name}>{children}</PremiumGate>}
				>
					<Stack.Screen name="Main" component={MainTabs} />
					<Stack.Screen name="Trip" component={TripTabs} />
					<Stack.Screen name="TripEditor" component={TripEditorScreen} options={form} />
					<Stack.Screen name="ChecklistDetail" component={ChecklistDetailScreen} />
					<Stack.Screen name="FirstAidTopic" component={FirstAidTopicScreen} />
					<Stack.Screen name="CallForHelp" component={CallForHelpScreen} />
					<Stack.Screen name="Settings" component={SettingsScreen} />
					<Stack.Screen name="Premium" component={PremiumScreen} />
					<Stack.Screen name="FieldGuide" component={FieldGuideScreen} />
					<Stack.Screen name="SpeciesDetail" component={SpeciesDetailScreen} />
					<Stack.Screen name="SkyTimes" component={SkyTimesScreen} />
					<Stack.Screen name="StarMap" component={StarMapScreen} options={{ gestureEnabled: false }} />
					<Stack.Screen name="Notebook" component={NotebookScreen} />
					<Stack.Screen name="NotebookEntry" component={NotebookEntryScreen} />
					<Stack.Screen name="NotebookEditor" component={NotebookEditorScreen} options={form} />
				</Stack.Navigator>
				<DraftResumer />
			</NavigationContainer>
		</KeyboardAvoidingView>
	);
}
