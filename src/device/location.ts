import * as Location from "expo-location";
import { Platform } from "react-native";
import type { Fix, LocationService } from "../services/location";

const FRESH_MS = 15_000;

function toFix({ coords: { latitude, longitude }, timestamp }: Location.LocationObject): Fix {
	return { latitude, longitude, time: timestamp };
}

/** iOS can open a watch with the position that it has kept, however old. Android's times may be on the GPS's clock. */
const isFresh = ({ time }: Fix): boolean => Platform.OS !== "ios" || Date.now() - time < FRESH_MS;

export const deviceLocation: LocationService = {
	requestAccess: async () => (await Location.requestForegroundPermissionsAsync()).granted,
	async lastKnown() {
		const position = await Location.getLastKnownPositionAsync();
		return position ? toFix(position) : undefined;
	},
	async watch(onFix) {
		// Lower accuracies do not use GPS, and Android's dialog asks for network location, which camps do not have.
		const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
		const subscription = await Location.watchPositionAsync(options, (position) => {
			const fix = toFix(position);
			if (isFresh(fix)) onFix(fix);
		});
		return () => subscription.remove();
	},
};
