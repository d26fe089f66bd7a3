import * as Location from "expo-location";
import type { Fix, LocationService } from "../services/location";

function toFix({ coords: { latitude, longitude }, timestamp }: Location.LocationObject): Fix {
	return { latitude, longitude, time: timestamp };
}

export const deviceLocation: LocationService = {
	requestAccess: async () => (await Location.requestForegroundPermissionsAsync()).granted,
	async lastKnown() {
		const position = await Location.getLastKnownPositionAsync();
		return position ? toFix(position) : undefined;
	},
	async watch(onFix) {
		// Lower accuracies do not use GPS, and Android's dialog asks for network location, which camps do not have.
		const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
		const subscription = await Location.watchPositionAsync(options, (position) => onFix(toFix(position)));
		return () => subscription.remove();
	},
};
