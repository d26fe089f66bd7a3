import { fireEvent, screen } from "@testing-library/react-native";
import { saveTrip } from "../../src/domain/trips/save";
import { tripValues } from "../helpers/store";
import { openApp, pass, tap, type } from "./openApp";

test("a meal is planned and copied, and its grocery list ticked and shared", async () => {
	const { system } = await openApp({
		seed: saveTrip({ id: "trip", values: tripValues({ departureDate: "2027-07-10" }) }),
	});
	await tap("Meals, None yet");
	await tap("Dinner, Friday, July 9: Plan a meal");
	await type("Title", "Curry");
	await type("Ingredient 1", "Lentils 2");
	await tap("Unit 1, No unit");
	await tap("cup", "radio");
	// A phone's field keeps the focus when Save is tapped.
	fireEvent.changeText(screen.getByLabelText("Ingredient 2"), "Rice 600 g");
	await tap("Copy to other days");
	await tap("Sat, Jul 10", "checkbox");
	await tap("Save");
	expect(screen.getAllByText("Curry")).toHaveLength(2);

	await tap("Grocery", "tab");
	await tap(/^rice 1.2 kg/, "checkbox");
	await tap("More actions");
	await tap("Share as text");
	await pass();
	expect(system.shareText).toHaveBeenCalledWith(
		"Grocery List: Canoe week\n\n- [ ] lentils 4 cups\n\n- [x] rice 1.2 kg",
	);
});
