import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Location from "expo-location";
import { Linking, Platform, Share, Text, View } from "react-native";
import { validate } from "uuid";
import DevicePager from "../../../src/device/DevicePager";
import { newId } from "../../../src/device/ids";
import { deviceLocation } from "../../../src/device/location";
import { deviceStorage } from "../../../src/device/storage";
import { deviceSystem } from "../../../src/device/system";
import { saveTrip } from "../../../src/domain/trips/save";
import { everything, launch, run, tripValues } from "../../helpers/store";

jest.mock("expo-crypto", () => ({
	getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-location", () => ({
	...jest.requireActual("expo-location"),
	requestForegroundPermissionsAsync: jest.fn(),
	getLastKnownPositionAsync: jest.fn(),
	watchPositionAsync: jest.fn(),
}));

test("records round-trip through AsyncStorage, each value long enough for iOS to give it a file", async () => {
	const id = newId();
	await run(await launch(deviceStorage), saveTrip({ id, values: tripValues() }));
	expect(validate(id)).toBe(true);
	expect((await everything(await launch(deviceStorage))).trips).toMatchObject([{ id, name: "Canoe week" }]);
	expect((await AsyncStorage.getItem("campluna:trips")).length).toBeGreaterThan(1024);
});

test("location asks for GPS and never for network location", async () => {
	const remove = jest.fn();
	Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
	Location.getLastKnownPositionAsync.mockResolvedValue(null);
	Location.watchPositionAsync.mockResolvedValue({ remove });
	expect([await deviceLocation.requestAccess(), await deviceLocation.lastKnown()]).toEqual([false, undefined]);

	const onFix = jest.fn();
	const stop = await deviceLocation.watch(onFix);
	const [options, report] = Location.watchPositionAsync.mock.calls[0];
	const time = Date.now();
	report({ coords: { latitude: 45, longitude: -75, accuracy: 5 }, timestamp: time });
	stop();
	expect(options).toEqual({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false });
	expect(onFix).toHaveBeenCalledWith({ latitude: 45, longitude: -75, time });
	expect(remove).toHaveBeenCalled();
});

test("the old position with which iOS opens a watch is not taken for a fix", async () => {
	Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
	const onFix = jest.fn();
	await deviceLocation.watch(onFix);
	const [, report] = Location.watchPositionAsync.mock.lastCall;
	report({ coords: { latitude: 45, longitude: -75 }, timestamp: Date.now() - 3_600_000 });
	expect(onFix).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
});

test("text and numbers are handed to the phone's own apps", async () => {
	jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
	await Promise.all([deviceSystem.shareText("Plan"), deviceSystem.copyText("007B"), deviceSystem.dial("911")]);
	expect(Share.share).toHaveBeenCalledWith({ message: "Plan" });
	expect(Clipboard.setStringAsync).toHaveBeenCalledWith("007B");
	expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
});

test("the pager reports the page that was swiped to", () => {
	const onPageChange = jest.fn();
	render(
		<DevicePager style={{ flex: 1 }} onPageChange={onPageChange}>
			{["One", "Two"].map((page) => (
				<View key={page}>
					<Text>{page}</Text>
				</View>
			))}
		</DevicePager>,
	);
	fireEvent(screen.getByText("One"), "pageSelected", { nativeEvent: { position: 1 } });
	expect(onPageChange).toHaveBeenCalledWith(1);
});
