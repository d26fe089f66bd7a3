import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "./openApp";

test("a topic leads to Call for help, which says so when the phone cannot dial", async () => {
	const { system } = await openApp();
	await tap("First Aid");
	await tap("Choking");
	expect(screen.getByText("When to seek help")).toBeOnTheScreen();
	expect(screen.getByLabelText(/^A baby lies face down/)).toBeOnTheScreen();

	await tap("Call for help");
	await tap(/Change country$/);
	await type("Search countries", "new zealand");
	await tap(/^New Zealand/, "radio");
	system.dial.mockRejectedValueOnce(new Error("No dialler"));
	await tap("Call 111");
	expect(system.dial).toHaveBeenCalledWith("111");
	expect(screen.getByText("This device could not start the call")).toBeOnTheScreen();
	expect(screen.getByText("Dial 111 yourself, on this or another phone.")).toBeOnTheScreen();
});
