import { watchHeadingAsync } from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Dimensions, Platform } from "react-native";
import { loadCatalogue } from "../../../src/content/stars";
import { deviceOrientation } from "../../../src/device/orientation";
import { distance, lensOf, project, turnLens } from "../../../src/domain/starMap/lens";
import { rotate } from "../../../src/domain/starMap/rotation";
import { skyAt } from "../../../src/domain/starMap/skyNow";
import { declination, toTrueNorth } from "../../../src/domain/starMap/trueNorth";

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn() }));
// These have no permission methods, so an adapter that asked for one would fail.
jest.mock("expo-sensors", () => {
	const sensor = (listeners = new Set()) => ({
		listeners,
		isAvailableAsync: jest.fn(),
		setUpdateInterval: jest.fn(),
		addListener: (listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) },
		emit: (event) => listeners.forEach((listener) => listener(event)),
	});
	return { Accelerometer: sensor(), DeviceMotion: sensor(), Magnetometer: sensor() };
});

const IOS = Platform.OS === "ios";
const PLACE = { latitude: 45, longitude: -75 };
const TIME = Date.UTC(2027, 6, 10, 3);
/** True north on a compass there. */
const TRUE_NORTH = 12.6;

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);

/** The phone's axes as (magnetic east, magnetic north, up), when its back is aimed so and it is rolled anticlockwise. */
function pose(heading, altitude, roll = 0) {
	const right = [cos(heading), -sin(heading), 0];
	const top = [-sin(heading) * sin(altitude), -cos(heading) * sin(altitude), cos(altitude)];
	return {
		x: right.map((part, index) => part * cos(roll) + top[index] * sin(roll)),
		y: top.map((part, index) => part * cos(roll) - right[index] * sin(roll)),
		z: [-sin(heading) * cos(altitude), -cos(heading) * cos(altitude), -sin(altitude)],
	};
}

/** DeviceMotionModule.kt sends SensorManager.getOrientation's angles, with the first two negated. */
function androidRotation({ x, y, z }) {
	const [azimuth, pitch, roll] = [Math.atan2(y[0], y[1]), Math.asin(-y[2]), Math.atan2(-x[2], z[2])];
	return { alpha: -Math.fround(azimuth), beta: -Math.fround(pitch), gamma: Math.fround(roll) };
}

/** DeviceMotionModule.swift sends CMAttitude's yaw, pitch and roll, in a frame with X to magnetic north and Y to the west. */
function iosRotation({ x, y: [east, north, up], z }) {
	const [topX, topY] = [north, -east];
	return { alpha: Math.atan2(-topX, topY), beta: Math.asin(up), gamma: Math.atan2(-x[2], z[2]) };
}

const report = (axes, orientation = 0) =>
	DeviceMotion.emit({ rotation: (IOS ? iosRotation : androidRotation)(axes), orientation });
const felt = (axes, vector) =>
	Object.fromEntries(
		Object.entries(axes).map(([name, axis]) => [
			name,
			axis.reduce((sum, part, index) => sum + part * vector[index], 0),
		]),
	);
const listening = () =>
	[Accelerometer, DeviceMotion, Magnetometer].reduce((sum, { listeners }) => sum + listeners.size, 0);
const turnScreen = (width, height) => Dimensions.set({ screen: { width, height }, window: { width, height } });

let listener, stop, stopHeading;

async function start() {
	stop = deviceOrientation.watch(listener);
	await jest.advanceTimersByTimeAsync(0);
}

function expectScreenAxes({ x, y }) {
	const [attitude] = listener.onAttitude.mock.lastCall;
	const axes = [...rotate(attitude, [1, 0, 0]), ...rotate(attitude, [0, 1, 0])];
	expect(axes).toEqual([...x, ...y].map((part) => expect.closeTo(part, 3)));
}

function expectPolarisInTheMiddle() {
	const sky = skyAt(loadCatalogue("en"), PLACE, TIME);
	const attitude = toTrueNorth(listener.onAttitude.mock.lastCall[0], declination(PLACE, TIME));
	const lens = turnLens(lensOf({ attitude, field: 60 }, { width: 390, height: 844 }), sky.fromHorizon);
	// 5 points are 0.8°, and Polaris is 0.6° from the pole.
	const central = sky.stars.filter(({ direction }) => distance(project(lens, direction), { x: 195, y: 422 }) < 5);
	expect(central.map(({ name }) => name)).toEqual(["Polaris"]);
}

function holdFor(seconds, field) {
	for (let step = 0; step < seconds * 4; step++) {
		jest.advanceTimersByTime(250);
		Magnetometer.emit({ x: 0, y: 0, z: field });
		report(pose(0, 30));
	}
}

beforeEach(() => {
	jest.useFakeTimers();
	listener = { onAttitude: jest.fn(), onCompass: jest.fn() };
	stopHeading = jest.fn();
	watchHeadingAsync.mockResolvedValue({ remove: stopHeading });
	DeviceMotion.isAvailableAsync.mockResolvedValue(true);
	Magnetometer.isAvailableAsync.mockResolvedValue(true);
	turnScreen(390, 844);
});
afterEach(() => {
	stop();
	jest.useRealTimers();
});

test.each([0, 35, -120])(
	"at 45° N, aimed at true north and 45° up and rolled %d°, Polaris is in the middle",
	async (roll) => {
		await start();
		report(pose(TRUE_NORTH, 45, roll));
		expectPolarisInTheMiddle();
	},
);

test("all angles at zero mean face up, with the top to the west on iOS and to the north on Android", async () => {
	await start();
	DeviceMotion.emit({ rotation: { alpha: 0, beta: 0, gamma: 0 }, orientation: 0 });
	expectScreenAxes(pose(IOS ? 270 : 0, -90));
});

test("heading, tilt and roll all come through", async () => {
	await start();
	for (const heading of [0, 95, 180, 359])
		for (const altitude of [-60, -1, 1, 50, 90])
			for (const roll of [0, 30, -170]) {
				report(pose(heading, altitude, roll));
				expectScreenAxes(pose(heading, altitude, roll));
			}
});

test.each([90, -90])("a screen turned %d° keeps the horizon level, also when aimed overhead", async (turn) => {
	turnScreen(844, 390);
	await start();
	// iOS counts the other way round, and reports 0 for a phone that faces down.
	for (const [altitude, onIos] of [
		[80, 0],
		[20, -turn],
		[100, 0],
	]) {
		report(pose(70, altitude, turn), IOS ? onIos : turn);
		expectScreenAxes(pose(70, altitude));
	}
});

if (IOS) {
	test("an iPhone that is held sideways while its screen stays upright shows the roll", async () => {
		await start();
		report(pose(70, 20, 90), -90);
		expectScreenAxes(pose(70, 20, 90));
	});
} else {
	test("with no gyroscope, gravity and the compass find Polaris", async () => {
		DeviceMotion.isAvailableAsync.mockResolvedValue(false);
		await start();
		const axes = pose(TRUE_NORTH, 45, 20);
		Accelerometer.emit(felt(axes, [0, 0, 1]));
		Magnetometer.emit(felt(axes, [0, 18, -50]));
		DeviceMotion.emit({ orientation: 0 });
		expectPolarisInTheMiddle();
	});
}

test("events with no usable rotation are skipped, and silence means no compass until one comes", async () => {
	await start();
	DeviceMotion.emit({ orientation: 0 });
	DeviceMotion.emit({ rotation: { alpha: 0, beta: NaN, gamma: 0 }, orientation: 0 });
	jest.advanceTimersByTime(3000);
	expect(listener.onAttitude).not.toHaveBeenCalled();
	report(pose(0, 30));
	expect(listener.onCompass.mock.calls).toEqual([["none"], ["good"]]);
});

test.each([
	["is missing", async () => false],
	["fails", () => Promise.reject(new Error("No sensor service"))],
])("a magnetometer that %s means no compass", async (_, answer) => {
	Magnetometer.isAvailableAsync.mockImplementation(answer);
	await start();
	expect([listener.onCompass.mock.calls, listening()]).toEqual([[["none"]], 0]);
});

test("a magnet makes accuracy low until it goes, even without access to location", async () => {
	watchHeadingAsync.mockRejectedValue(new Error("Not authorized"));
	await start();
	for (const field of [53, 180, 53]) holdFor(2, field);
	expect(listener.onCompass.mock.calls).toEqual([["good"], ["low"], ["good"]]);
});

test("the system's low grade counts, but not the zero that it starts with", async () => {
	await start();
	const [onHeading] = watchHeadingAsync.mock.lastCall;
	onHeading({ accuracy: 0 });
	holdFor(3, 53);
	expect(listener.onCompass).toHaveBeenLastCalledWith("good");
	onHeading({ accuracy: 1 });
	holdFor(3, 53);
	expect(listener.onCompass).toHaveBeenLastCalledWith("low");
});

test.each([true, false])("stopping ends every subscription (had started: %s)", async (started) => {
	const starting = start();
	if (started) await starting;
	stop();
	await starting;
	jest.advanceTimersByTime(5000);
	expect([listening(), stopHeading.mock.calls.length, listener.onCompass.mock.calls]).toEqual([0, 1, []]);
});
