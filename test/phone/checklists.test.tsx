import { screen } from "@testing-library/react-native";
import { demo } from "../../dev/seeds/demo";
import { openApp, tap, type } from "./openApp";

test("a pasted list is edited, loaded into a trip, ticked and shared", async () => {
	const { system } = await openApp({ seed: demo(12) });
	await tap("Checklists", "tab");
	await tap("New checklist");
	await tap(/Paste a list/);
	await type("Your list", "# Night sky\n## Optics\n- Telescope\n- 2x Eyepiece");
	await tap("Add 2 items");

	await type("Add an item", "Red torch");
	await tap("Optics", "checkbox");
	await tap("Add");
	await tap("Edit Eyepiece");
	await tap("One more");
	await tap("Save");

	await tap("Load template into trip");
	await tap(/Perseids/);
	expect(screen.getByText("3 added")).toBeOnTheScreen();
	await tap(/Telescope/, "checkbox");
	await tap("More actions");
	await tap(/Share as text/);
	expect(system.shareText).toHaveBeenCalledWith(
		"Perseids\n==========\n\nOptics:\n[x] Telescope\n[ ] Eyepiece (×3)\n[ ] Red torch",
	);
});
