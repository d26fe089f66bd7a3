import { act, fireEvent, screen } from "@testing-library/react-native";
import {
	AccessibilityInfo,
	DeviceEventEmitter,
	Keyboard,
	Modal,
	Platform,
	ScrollView,
	StyleSheet,
	TextInput,
	View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { openApp, pass, tap, type } from "./openApp";

const ios = Platform.OS === "ios";
const HOME_BAR = 34;

const keyboard = (change) =>
	act(async () => {
		const event = { endCoordinates: { screenX: 0, screenY: 340, width: 320, height: 300 } };
		if (ios) DeviceEventEmitter.emit(`keyboardWill${change}`, event);
		DeviceEventEmitter.emit(`keyboardDid${change}`, event);
	});

const homeBarGaps = () =>
	screen.root.findAll(
		({ type, props }) => type === "View" && StyleSheet.flatten(props.style)?.paddingBottom === HOME_BAR,
	).length;

async function openNameSheet() {
	await openApp();
	await tap("Checklists", "tab");
	await tap("New checklist");
	await tap(/Empty list/);
}

beforeEach(() => {
	jest.clearAllMocks();
	useSafeAreaInsets.mockReturnValue({ top: 47, bottom: HOME_BAR, left: 0, right: 0 });
});
afterEach(() => keyboard("Hide"));

test("no room is kept for the home bar above the keyboard, and a new sheet sends the keyboard away", async () => {
	await openNameSheet();
	expect(homeBarGaps()).toBe(1);
	await keyboard("Show");
	expect(homeBarGaps()).toBe(0);
	await type("Name", "Winter");
	await tap("Save");
	await keyboard("Hide");
	expect(homeBarGaps()).toBe(1);

	await type("Add an item", "Mitts");
	await keyboard("Show");
	expect(homeBarGaps()).toBe(0);
	await tap("Add");
	const dismiss = jest.spyOn(Keyboard, "dismiss");
	await tap("Edit Mitts");
	expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a sheet's field takes the focus at once on iOS, and on Android once the sheet's window is up", async () => {
	await openNameSheet();
	const { props, instance } = screen.UNSAFE_getByType(TextInput);
	expect(props.autoFocus).toBe(ios);
	expect(instance.focus).not.toHaveBeenCalled();
	await act(async () => screen.UNSAFE_getByType(Modal).props.onShow());
	await pass();
	expect(instance.focus).toHaveBeenCalledTimes(ios ? 0 : 1);
});

test("notes that grow under the keyboard are scrolled back into sight", async () => {
	await openApp({ premium: true });
	await tap("Notebook");
	await tap("Write an entry");
	const form = screen.UNSAFE_getAllByType(ScrollView).at(-1);
	await act(async () => form.props.onLayout({ nativeEvent: { layout: { height: 400 } } }));
	fireEvent(screen.getByLabelText("Notes"), "focus");

	View.prototype.measureLayout.mockImplementationOnce((_, report) => report(0, 250, 288, 180));
	fireEvent(screen.getByLabelText("Notes"), "layout");
	await pass();
	expect(form.instance.scrollTo).toHaveBeenCalledWith({ y: 46 });
});

test("VoiceOver, which has no live regions, is told of a field's error", async () => {
	await openNameSheet();
	await tap("Save");
	const told = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
	expect(told).toHaveLength(ios ? 1 : 0);
	for (const text of told) expect(screen.getByRole("alert", { name: text })).toBeOnTheScreen();
});
