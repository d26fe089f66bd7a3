import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fontFiles = {
	Fraunces_700Bold,
	Figtree_600SemiBold,
	Figtree_400Regular,
	Figtree_400Regular_Italic,
	...Ionicons.font,
};
