import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { openApp, pass, tap, type } from "./openApp";

const HOUR = 3_600_000;

/** Opens Sky Times on a GPS that reports only when told to. */
async function openSkyTimes({ allowed = true, lastKnown = undefined } = {}) {
	const stop = jest.fn();
	const location = {
		requestAccess: jest.fn(async () => allowed),
		lastKnown: async () => lastKnown,
		watch: jest.fn(async (_onFix) => stop),
	};
	jest.mocked(AppState.addEventListener).mockClear();
	const { system } = await openApp({ premium: true, location });
	await tap("Sky Times");
	const report = (latitude, longitude) =>
		act(async () => location.watch.mock.lastCall[0]({ latitude, longitude, time: Date.now() }));
	return { location, system, stop, report };
}

async function returnToApp() {
	const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === "change");
	await act(async () => listeners.forEach(([, listener]) => listener("active")));
}

test("a fix replaces the last known position and stops GPS, and is renewed after time away", async () => {
	const { location, stop, report } = await openSkyTimes({
		lastKnown: { latitude: 50, longitude: -80, time: Date.now() - 3 * HOUR },
	});
	expect(screen.getByText("Last known position, 3 h ago")).toBeOnTheScreen();
	await report(45, -75);
	expect(screen.getByText("GPS, just now")).toBeOnTheScreen();
	expect(screen.getByText(/^45.00° N, 75.00° W/)).toBeOnTheScreen();
	expect(screen.getByText("Day length")).toBeOnTheScreen();
	expect(stop).toHaveBeenCalled();

	await returnToApp();
	expect(location.watch).toHaveBeenCalledTimes(1);
	jest.setSystemTime(Date.now() + HOUR);
	await returnToApp();
	await report(46, -76);
	expect(screen.getByText(/^46.00° N, 76.00° W/)).toBeOnTheScreen();
});

test("a late fix does not take away the coordinates being typed", async () => {
	const { report } = await openSkyTimes();
	await type("Latitude and longitude", "48 -70");
	await report(45, -75);
	await tap("Use these coordinates");
	expect(screen.getByText(/^48.00° N, 70.00° W/)).toBeOnTheScreen();
});

test("after a refusal, location is asked for again only on return from system settings", async () => {
	const { location, system, report } = await openSkyTimes({ allowed: false });
	await returnToApp();
	expect(location.requestAccess).toHaveBeenCalledTimes(1);

	await tap("Open system settings");
	expect(system.openSettings).toHaveBeenCalled();
	location.requestAccess.mockResolvedValue(true);
	await returnToApp();
	await report(45, -75);
	await pass();
	expect(screen.getByText("GPS, just now")).toBeOnTheScreen();
});
