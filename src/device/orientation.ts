import { watchHeadingAsync } from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from "expo-sensors";
import { Dimensions, Platform } from "react-native";
import type { Vector } from "../domain/sky";
import { addScaled } from "../domain/sky/vectors";
import { fromAngles, fromUpAndField, type Attitude } from "../domain/starMap/attitude";
import { compassJudge, type CompassState } from "../domain/starMap/compass";
import { inferScreenTurn, ofScreen } from "../domain/starMap/screenTurn";
import type { OrientationListener, OrientationService } from "../services/orientation";

const FRAME_MS = 15;
const STRENGTH_CHECK_MS = 250;
const SILENCE_MS = 3000;
/** Android's grade is 0 until the compass has been graded. */
const UNGRADED_MS = 1000;
/** Raw readings shake by a degree or two, so each is added to this much of those before it. */
const MEMORY = 0.88;

type Subscription = { remove(): void };
type Keep = (subscription: Subscription) => void;
type Reading = { x: number; y: number; z: number };

/** Android leaves the rotation out of its first events, and can give NaN for a phone held exactly upright. */
function fusedAttitude({ rotation }: Partial<DeviceMotionMeasurement>): Attitude | undefined {
	if (!rotation || !Number.isFinite(rotation.alpha + rotation.beta + rotation.gamma)) return undefined;
	// At zero, an Android phone has its top to the north, and an iPhone its right side.
	return fromAngles(rotation.alpha + (Platform.OS === "ios" ? Math.PI / 2 : 0), rotation.beta, rotation.gamma);
}

function screenTurn(device: Attitude, reported: number, last: number | undefined): number {
	if (Platform.OS !== "ios") return reported;
	const { width, height } = Dimensions.get("screen");
	const possible = width > height ? [90, -90] : Platform.isPad ? [0, 180] : [0];
	return inferScreenTurn({ device, possible, held: reported === 180 ? 180 : -reported, last });
}

function steadied(sum: Vector | undefined, { x, y, z }: Reading): Vector {
	return addScaled([x, y, z], sum ?? [0, 0, 0], MEMORY);
}

async function start(listener: OrientationListener, keep: Keep): Promise<void> {
	const [hasCompass, fused] = await Promise.all([Magnetometer.isAvailableAsync(), DeviceMotion.isAvailableAsync()]);
	if (!hasCompass) return listener.onCompass("none");

	const judge = compassJudge();
	const started = Date.now();
	let state: CompassState = "good";
	let up: Vector | undefined;
	let field: Vector | undefined;
	let grade: number | undefined;
	let turn: number | undefined;

	const silence = setTimeout(() => listener.onCompass("none"), SILENCE_MS);
	keep({ remove: () => clearTimeout(silence) });

	Magnetometer.setUpdateInterval(fused ? STRENGTH_CHECK_MS : FRAME_MS);
	keep(
		Magnetometer.addListener((reading) => {
			field = steadied(field, reading);
			state = judge({ strength: Math.hypot(reading.x, reading.y, reading.z), grade }, Date.now());
		}),
	);

	if (!fused) {
		Accelerometer.setUpdateInterval(FRAME_MS);
		keep(Accelerometer.addListener((reading) => (up = steadied(up, reading))));
	}

	// On an Android phone with no gyroscope, DeviceMotion is "unavailable" but still tells how the screen is turned.
	DeviceMotion.setUpdateInterval(FRAME_MS);
	keep(
		DeviceMotion.addListener((motion) => {
			const device = fused ? fusedAttitude(motion) : up && field && fromUpAndField(up, field);
			if (!device) return;
			clearTimeout(silence);
			turn = screenTurn(device, motion.orientation, turn);
			listener.onCompass(state);
			listener.onAttitude(ofScreen(device, turn));
		}),
	);

	// Without access to location this fails, and the field's strength is the only sign left.
	await watchHeadingAsync(({ accuracy }) => {
		if (accuracy > 0 || Date.now() - started > UNGRADED_MS) grade = accuracy;
	}).then(keep, () => undefined);
}

export const deviceOrientation: OrientationService = {
	watch({ onAttitude, onCompass }) {
		const subscriptions: Subscription[] = [];
		let stopped = false;
		let told: CompassState | undefined;
		const tell = (state: CompassState): void => {
			if (!stopped && state !== told) onCompass(state);
			told = state;
		};
		const keep: Keep = (subscription) => (stopped ? subscription.remove() : subscriptions.push(subscription));
		start({ onAttitude, onCompass: tell }, keep).catch(() => tell("none"));
		return () => {
			stopped = true;
			for (const subscription of subscriptions.splice(0)) subscription.remove();
		};
	},
};
