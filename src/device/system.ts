import { setStringAsync } from "expo-clipboard";
import { Linking, Share } from "react-native";
import type { SystemService } from "../services/system";

export const deviceSystem: SystemService = {
	shareText: async (message) => void (await Share.share({ message })),
	copyText: async (text) => void (await setStringAsync(text)),
	openSettings: () => Linking.openSettings(),
	dial: async (number) => void (await Linking.openURL(`tel:${number}`)),
};
