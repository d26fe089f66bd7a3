import { act, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { AppState, StatusBar } from "react-native";
import { memoryOrientation } from "../standIns/memoryOrientation";
import { openApp, pass, tap, type } from "./openApp";

jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: jest.fn(async () => {}),
	deactivateKeepAwake: jest.fn(),
}));

async function openMap() {
	jest.clearAllMocks();
	const orientation = memoryOrientation();
	const lastKnown = async () => ({ latitude: 45, longitude: -75, time: Date.now() });
	await openApp({
		premium: true,
		orientation,
		location: { requestAccess: async () => true, lastKnown, watch: async () => () => {} },
	});
	await tap("Star Map");
	return orientation;
}

const hiddenBars = () =>
	[StatusBar, NavigationBar].filter((bar) => screen.UNSAFE_getAllByType(bar).some(({ props }) => props.hidden)).length;

test("the map points the way to Polaris, hides the system bars in red, and lets go of it all when left", async () => {
	const phone = await openMap();
	await tap("Find in the sky");
	await type("Star, planet or constellation", "north star");
	await tap(/^Polaris/);
	expect(screen.getByText(/^Turn (left|right)$/)).toBeOnTheScreen();
	act(() => phone.hold({ azimuth: 12.6, altitude: 45 }));
	await pass(1000);
	expect(screen.getByRole("img", { name: "The sky. North, 45° up" })).toBeOnTheScreen();
	expect(screen.getByText("In view")).toBeOnTheScreen();

	expect(hiddenBars()).toBe(0);
	await tap("Red night mode", "switch");
	expect([hiddenBars(), phone.isWatched()]).toEqual([2, true]);
	await tap("Back");
	expect([hiddenBars(), phone.isWatched()]).toEqual([0, false]);
	expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("a phone that is put down may sleep, and its sensors stop in the background", async () => {
	const phone = await openMap();
	for (let minute = 0; minute < 2; minute++) await act(async () => jest.advanceTimersByTime(60_000));
	expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
	act(() => phone.hold({ azimuth: 90 }));
	await pass();
	expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);

	for (const [state, watched] of [
		["background", false],
		["active", true],
	]) {
		const listeners = jest.mocked(AppState.addEventListener).mock.calls;
		await act(async () => listeners.forEach(([, listener]) => listener(state)));
		expect(phone.isWatched()).toBe(watched);
	}
});
