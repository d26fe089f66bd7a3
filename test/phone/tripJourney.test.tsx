import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { openApp, pass, tap, type } from "./openApp";

async function returnOn(moment) {
	jest.setSystemTime(new Date(moment));
	const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === "change");
	await act(async () => listeners.forEach(([, listener]) => listener("active")));
}

test("a trip goes from an empty Home to a rated notebook entry, across restarts", async () => {
	const { storage } = await openApp();
	const restart = async () => {
		screen.unmount();
		await openApp({ storage });
	};
	expect(screen.getByText("No trips yet")).toBeOnTheScreen();

	await tap("Create trip");
	await type("Trip name", "Canoe week");
	await type("Campground name", "Lake of Two Rivers");
	await type("Site number", "007B");
	await tap(/^Arrival date/);
	await tap("Tuesday, June 29, 2027");
	await tap(/^Departure date/);
	await tap("Wednesday, June 30, 2027");
	expect(screen.getByText("2 days, 1 night")).toBeOnTheScreen();
	await tap("Save");
	await restart();
	expect(screen.getByText("In 2 days")).toBeOnTheScreen();

	await returnOn("2027-06-28T23:59:30");
	expect(screen.getByText("Tomorrow")).toBeOnTheScreen();
	await pass(31_000);
	expect(screen.getByText("Day 1 of 2")).toBeOnTheScreen();
	expect(screen.getByText("007B")).toBeOnTheScreen();

	await returnOn("2027-07-01T08:00");
	await tap("Mark completed");
	await tap("4 stars", "radio");
	await tap("Complete trip");
	expect(screen.getByText("Saved to your notebook")).toBeOnTheScreen();

	await restart();
	await tap("Notebook, locked");
	expect(screen.getByText("1 entry is waiting for you")).toBeOnTheScreen();
	await tap("Buy");
	const entry = screen.getByRole("button", { name: /^Lake of Two Rivers/ });
	expect(entry).toContainElement(screen.getByLabelText("4 stars"));
});
