import { screen } from "@testing-library/react-native";
import { demo } from "../../dev/seeds/demo";
import { openApp, tap } from "./openApp";

jest.mock("../../src/screens/modules/Settings/components/ThemePicker", () => () => {
	throw new Error("A fault in a screen");
});

test("a crash in a screen shows the recovery page, and the data is intact", async () => {
	jest.spyOn(console, "error").mockImplementation(() => undefined);
	const { storage } = await openApp({ seed: demo(12) });
	const before = new Map(storage.values);
	await tap("Settings");
	expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
	await tap("Back to Home");
	expect(screen.getByText("Canoe week")).toBeOnTheScreen();
	expect(storage.values).toEqual(before);
});
