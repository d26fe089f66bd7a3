import { expect, test } from "./fixtures";
import { createTrip, draftTrip, pickDay, stored } from "./steps";

test("Acceptance check 1: Empty start", async ({ app, page }) => {
	await app.open();
	await expect(app.text("No trips yet")).toBeVisible();
	await expect(app.button("Create trip")).toBeVisible();
	expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("Acceptance check 2: Date validation", async ({ app }) => {
	await app.open();
	await draftTrip(app, "Canoe week", "2027-07-09", "2027-07-08");
	await app.tap("Save");
	await expect(app.role("alert")).toContainText("Departure must be on or after arrival.");
	await expect(app.role("heading", "New trip")).toBeVisible();
	await app.restart();
	await expect(app.text("No trips yet")).toBeVisible();
});

test("a trip with a name and both dates takes six taps from Home", async ({ app, page }) => {
	await app.open();
	await app.tap("Create trip");
	await expect(app.field("Trip name")).toBeFocused();
	await page.keyboard.type("Short one");
	for (const name of [/^Arrival date/, "Monday, June 28, 2027", /^Departure date/, "Wednesday, June 30, 2027"])
		await app.tap(name);
	await expect(app.text("3 days, 2 nights")).toBeVisible();
	await app.tap("Save");
	await expect
		.poll(() => stored(app, "trips"))
		.toMatchObject([{ name: "Short one", arrivalDate: "2027-06-28", departureDate: "2027-06-30", status: "planned" }]);
});

test("sixty days counts both ends", async ({ app }) => {
	await app.open();
	await draftTrip(app, "Summer", "2027-07-01", "2027-08-30");
	await app.tap("Save");
	await expect(app.text("A trip can last at most 60 days.")).toBeVisible();
	await pickDay(app, "Departure date", "2027-08-29");
	await app.tap("Save");
	await expect(app.text("Jul 1 – Aug 29 · 60 days, 59 nights")).toBeVisible();
});

test("the first error is scrolled into view, and long text is refused whole", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 480 });
	await app.open();
	await draftTrip(app, "x".repeat(61), "2027-07-01", undefined, { Location: "91, 10" });
	await app.field("Notes").click();
	await app.tap("Save");
	await expect(app.text("Too long: use at most 60 characters.")).toBeInViewport();
	await expect(app.field("Trip name")).toHaveValue("x".repeat(61));

	await app.type("Trip name", "Fine");
	await app.tap("Save");
	await expect(app.text("Latitude must be between −90 and 90.")).toBeInViewport();
	expect(await stored(app, "trips")).toEqual([]);
});

test("the overview shows every field, and the shared plan leaves out the booking", async ({ app }) => {
	await app.open();
	await createTrip(app, "Canoe week", "2027-07-09", "2027-07-15", {
		"Campground name": "Lake of Two Rivers",
		"Site number": "007B",
		"Booking confirmation": "ON-48213",
		Location: "45°34′44″N 78°30′22″W",
		Notes: "Gate code 1234",
	});
	for (const words of [
		"Lake of Two Rivers",
		"007B",
		"ON-48213",
		"Friday, July 9, 2027",
		"Thursday, July 15, 2027",
		"45.5789° N, 78.5061° W",
		"Gate code 1234",
		"In 12 days",
	])
		await expect(app.text(words)).toBeVisible();
	await expect(app.button("Mark completed")).toBeHidden();

	await app.tap(/^Share trip plan/);
	const plan = await app.text(/^Trip plan/).innerText();
	expect(plan).toContain(
		"Where: Lake of Two Rivers\nSite: 007B\nCoordinates: 45.57889, -78.50611\nArrival: Friday, July 9, 2027\nExpected return: Thursday, July 15, 2027",
	);
	expect(plan).not.toMatch(/48213|1234/);
});

test("leaving with unsaved changes asks first", async ({ app }) => {
	await app.open();
	await app.tap("Create trip");
	await app.tap("Close");
	await draftTrip(app, "Half done", "2027-07-09");
	await app.tap("Close");
	await app.tap("Keep editing");
	await expect(app.field("Trip name")).toHaveValue("Half done");
	await app.tap("Close");
	await app.tap("Discard");
	await expect(app.text("No trips yet")).toBeVisible();
});

test("a double tap on Save makes one trip and goes no further", async ({ app }) => {
	await app.open();
	await draftTrip(app, "Once", "2027-07-09");
	await app.button("Save").dblclick({ delay: 60 });
	await expect(app.text("Jul 9 · 1 day")).toBeVisible();
	await app.tap("Back");
	await expect(app.text("Next trip")).toBeVisible();
	expect(await stored(app, "trips")).toHaveLength(1);
});

test("a campground visited before is offered, and an overlap is mentioned", async ({ app }) => {
	await app.open("seed=demo");
	await draftTrip(app, "Again", "2027-07-10", "2027-07-11", { "Campground name": "two riv" });
	await expect(app.text("Overlaps with Canoe week (Jul 9 – 15)")).toBeVisible();
	await app.tap(/^Lake of Two Rivers 5 stars Last stay: site 42, August 2026/);
	await expect(app.field("Campground name")).toHaveValue("Lake of Two Rivers");
	await expect(app.field("Site number")).toHaveValue("42");
	await expect(app.field("Location")).toHaveValue("45.5790° N, 78.5060° W");
});

test("Go again keeps the place and blanks the dates and the booking", async ({ app }) => {
	await app.open("seed=demo");
	await app.tap(/Canoe week/);
	await app.tap(/^Go again/);
	await expect(app.field("Campground name")).toHaveValue("Lake of Two Rivers");
	await expect(app.field("Booking confirmation")).toHaveValue("");
	await expect(app.button(/^Arrival date/)).toContainText("Choose");
	await pickDay(app, "Arrival date", "2027-09-03");
	await expect(app.text("15 meals come along")).toBeVisible();
	await app.tap("Save");
	await expect(app.text("Sep 3 – 9 · 7 days, 6 nights")).toBeVisible();
	await expect(app.button("Meals, 15 planned")).toBeVisible();
});

test("Go again keeps a chosen departure, and says how many meals it leaves out", async ({ app }) => {
	await app.open("seed=demo");
	for (const name of [/Canoe week/, /^Go again/]) await app.tap(name);
	await pickDay(app, "Departure date", "2027-07-20");
	await pickDay(app, "Arrival date", "2027-07-19");
	await expect(app.text("2 days, 1 night")).toBeVisible();
	await expect(app.text("Shorter than last time: 8 meals are left out")).toBeVisible();
});

for (const [who, query, count] of [
	["with", "&premium=1", 1],
	["not without", "", 0],
] as const) {
	test(`last time's notebook notes show in the editor ${who} Premium`, async ({ app }) => {
		await app.open(`seed=demo${query}`);
		for (const name of [/Canoe week/, "Edit trip"]) await app.tap(name);
		await expect(app.text(/^Last stay/)).toBeVisible();
		await expect(app.text("From your notebook")).toHaveCount(count);
	});
}

test("a trip put off for a year offers departures from its new arrival", async ({ app }) => {
	await app.open("seed=demo");
	for (const name of [/Canoe week/, "Edit trip", /^Arrival date/, "Next year, 2028", "Friday, July 7, 2028"])
		await app.tap(name);
	await app.tap(/^Departure date/);
	await expect(app.role("heading", "July 2028")).toBeVisible();
});

test("deleting says what goes, and the notebook entry stays unlinked", async ({ app }) => {
	await app.open("seed=demo");
	await app.tab("Trips");
	for (const name of [/^Hot tent/, "Edit trip", "Delete trip"]) await app.tap(name);
	await expect(app.text(/packing list, meals and grocery list go with it/)).toBeVisible();
	await app.tap("Delete");
	await expect(app.role("heading", "Trips")).toBeVisible();
	await expect(app.button(/^Hot tent/)).toBeHidden();
	expect((await stored(app, "entries")).find(({ siteName }) => siteName === "Mew Lake")).not.toHaveProperty("tripId");
});

for (const [location, value, note] of [
	["44.5,-76.25", "44.5000° N, 76.2500° W", undefined],
	["timeout", "45.5790° N, 78.5060° W", /last known position \(2 h ago\)/],
	["none", "", /^No GPS fix\. Check/],
	["denied", "", /^Location is not allowed/],
] as const) {
	test(`Use my location, with location=${location}`, async ({ app, page }) => {
		await app.open(`location=${location}`);
		await app.tap("Create trip");
		await app.tap("Use my location");
		await page.clock.fastForward(31_000);
		if (note) await expect(app.text(note)).toBeVisible();
		await expect(app.field("Location")).toHaveValue(value);
	});
}
