import { expect, test } from "./fixtures";
import { openSkyTimes, placeBar, timeRows } from "./skySteps";
import { createTrip, pickDay } from "./steps";

const FIELD = "Latitude and longitude";
const JULY_15 = "2027-07-15T10:00-04:00";

test("Acceptance check 8: Manual location", async ({ app }) => {
	await openSkyTimes(app, "location=denied", JULY_15);
	await expect(app.role("heading", "Location is not allowed")).toBeVisible();
	await app.type(FIELD, "45.0, −75.0");
	await app.tap("Use these coordinates");
	await expect(placeBar(app)).toContainText("45.00° N, 75.00° W");
	const [sunrise, sunset] = await timeRows(app);
	expect(sunrise).toContain("Sunrise | 5:28 AM");
	expect(sunset).toContain("Sunset | 8:44 PM");
});

test("bad coordinates are refused with their cause, and stay in the field", async ({ app }) => {
	await openSkyTimes(app, "location=denied");
	for (const [typed, message] of Object.entries({
		"": /^Enter a latitude and a longitude/,
		"90.5, 10": /^Latitude must be between/,
		"45, -180.1": /^Longitude must be between/,
	})) {
		await app.type(FIELD, typed);
		await app.field(FIELD).press("Enter");
		await expect(app.text(message)).toBeVisible();
		await expect(app.field(FIELD)).toHaveValue(typed);
	}
});

test("with location denied, a trip's campground is one tap away, and so is its arrival", async ({ app }) => {
	await openSkyTimes(app, "location=denied&seed=demo");
	await app.role("radio", /^Mont-Mégantic/).click();
	await expect(placeBar(app)).toContainText("45.46° N, 71.15° W");
	await app.tap("Go to arrival, Aug 11");
	await expect(app.button("Date, Wednesday, August 11")).toBeVisible();
});

test("the last known position shows at once with its age, and stays when GPS times out", async ({ app, page }) => {
	await openSkyTimes(app, "location=timeout");
	await expect(placeBar(app)).toHaveAccessibleName(/Last known position, 2 h ago.*Looking for GPS/);
	await expect(app.text("Sunrise")).toBeVisible();
	await page.clock.fastForward(30_000);
	await expect(app.text("No GPS fix")).toBeVisible();
	await page.clock.fastForward("01:00:00");
	await expect(app.text("Last known position, 3 h ago")).toBeVisible();
	await app.tap("Try again");
	await expect(placeBar(app)).toHaveAccessibleName(/Looking for GPS/);
});

test("with no position at all, coordinates and trips are on offer during the search and after it", async ({
	app,
	page,
}) => {
	await openSkyTimes(app, "location=none&seed=demo");
	for (const status of ["Looking for GPS…", "No GPS fix"]) {
		await expect(app.role("heading", status)).toBeVisible();
		await expect(app.field(FIELD)).toBeVisible();
		await expect(app.role("radio")).toHaveCount(3);
		await page.clock.fastForward(30_000);
	}
	await app.tap("Try GPS again");
	await expect(app.role("heading", "Looking for GPS…")).toBeVisible();
	await app.type(FIELD, "48,5 N 68,25 O");
	await app.tap("Use these coordinates");
	await expect(placeBar(app)).toContainText("48.50° N, 68.25° W");
});

test("a typed place replaces GPS until GPS is chosen again", async ({ app }) => {
	await openSkyTimes(app, "location=45,-75");
	await placeBar(app).click();
	await app.type(FIELD, "50 -80");
	await app.tap("Close");
	await app.tap("Keep editing");
	await app.tap("Use these coordinates");
	await app.tap("Back");
	await app.button("Sky Times").first().click();
	await expect(placeBar(app)).toHaveAccessibleName(/Entered manually, 50.00° N/);
	await placeBar(app).click();
	await app.role("radio", /^Use GPS/).click();
	await expect(placeBar(app)).toHaveAccessibleName(/GPS, just now, 45.00° N/);
});

test("any of many trips can be found and used", async ({ app }) => {
	await openSkyTimes(app, "location=45,-75&seed=year");
	await app.tap("Use trip campground");
	await app.type("Search trips", "atlantis");
	await expect(app.text(/^No trip with coordinates matches/)).toBeVisible();
	await app.type("Search trips", "rio frio");
	await app.role("radio").first().click();
	await expect(placeBar(app)).toContainText("Río Frío");
});

test("the arrows, the calendar and a coming phase change the day, and today follows midnight", async ({
	app,
	page,
}) => {
	await openSkyTimes(app, "location=45,-75");
	await expect(app.text(/^Sunset in 10\sh/)).toBeVisible();
	await expect(app.role("heading", "Dark, moonless hours tonight")).toBeVisible();
	await expect(app.text("11:23 PM – 12:49 AM")).toBeVisible();
	await app.tap("Next day");
	await expect.poll(() => timeRows(app)).toContain("Moonrise | 12:49 AM");
	await expect(app.text(/^Sunset in/)).toBeHidden();
	await pickDay(app, "Date", "2027-07-16");
	await app.tap("Previous day");
	await expect(app.text("8:44 PM")).toBeVisible();
	await app.tap("Jul 18 Full moon");
	await expect(app.role("heading", "Full moon")).toBeVisible();
	await app.tap("Today");
	await page.clock.fastForward("15:00:00");
	await expect(app.button("Date, Monday, June 28")).toBeVisible();
});

test("days stop at the end of the supported years", async ({ app }) => {
	await openSkyTimes(app, "location=45,-75", "2100-12-30T10:00-05:00");
	await pickDay(app, "Date", "2101-01-05");
	await expect(app.text("Sky Times covers the years 1900 to 2100.")).toBeVisible();
	await expect(app.button("Date, Friday, December 31")).toBeVisible();
	await expect(app.button("Next day")).toBeDisabled();
});

test("a trip's Overview shows its sunset and moon, and opens Sky Times there for one visit", async ({ app }) => {
	await app.open("premium=1&location=50,-80");
	await createTrip(app, "River", "2027-07-15", "2027-07-17", { Location: "45 -75" });
	await app.tap(/Sunset 8:44\sPM Waxing gibbous 92% lit/);
	await expect(app.button("Date, Thursday, July 15")).toBeVisible();
	await expect(placeBar(app)).toHaveAccessibleName(/River, 45.00° N, 75.00° W/);
	await app.tap("Back");
	await app.tap("Back");
	await app.button("Sky Times").first().click();
	await expect(placeBar(app)).toContainText("50.00° N");
	await app.tap("Use trip campground");
	await expect(placeBar(app)).toContainText("River");
});

for (const [lacking, query, trip] of [
	["Premium", "seed=demo", /Canoe week/],
	["coordinates", "seed=demo&premium=1", /Fall colours/],
] as const) {
	test(`an Overview has no sky card without ${lacking}`, async ({ app }) => {
		await app.open(query);
		await app.tab("Trips");
		await app.tap(trip);
		await expect(app.text("Arrival")).toBeVisible();
		await expect(app.button(/Sunset/)).toHaveCount(0);
	});
}

test("the Star Map opens at the place that Sky Times shows", async ({ app }) => {
	await app.open("premium=1&seed=demo&location=denied");
	await app.tab("Trips");
	await app.tap(/Perseids/);
	await app.tap(/Sunset/);
	await app.tap("Open Star Map");
	await expect(app.button("Next day")).toBeHidden();
	await expect(app.text(/Mont-Mégantic/)).toBeVisible();
	await expect(app.field(FIELD)).toBeHidden();
});
