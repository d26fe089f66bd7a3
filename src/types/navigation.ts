import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Draft } from "../domain/notebook/draft";
import type { Trip } from "../domain/records/trip";

export type MainRoutes = { Home: undefined; Trips: undefined; Checklists: undefined; FirstAid: undefined };

export type TripRoutes = { Overview: undefined; Packing: undefined; Meals: undefined; Grocery: undefined };

export type RootRoutes = {
	Main: NavigatorScreenParams<MainRoutes> | undefined;
	Trip: { tripId: string; tab?: keyof TripRoutes };
	/** A new trip can repeat another, or start with a template chosen. */
	TripEditor: { tripId?: string; repeats?: string; checklistId?: string } | undefined;
	ChecklistDetail: { checklistId: string };
	FirstAidTopic: { topicId: string };
	CallForHelp: undefined;
	Settings: undefined;
	Premium: undefined;
	FieldGuide: undefined;
	SpeciesDetail: { speciesId: string };
	SkyTimes: { tripId?: string } | undefined;
	StarMap: undefined;
	Notebook: undefined;
	/** `draft` is what was under way when the app was last killed. */
	NotebookEntry: { entryId: string; draft?: Draft };
	NotebookEditor: { entryId?: string; draft?: Draft } | undefined;
};

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>;
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type TripTabProps = { trip: Trip };
