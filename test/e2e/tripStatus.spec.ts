import { expect, test } from "./fixtures";
import { completeTrip, createTrip, stored } from "./steps";

// Each trip has three days. `eve` and `last` are half an hour before its first and its last midnight.
const TRIPS = [
	{
		title: "the spring clock change",
		zone: "America/Toronto",
		from: "2027-03-13",
		to: "2027-03-15",
		eve: "2027-03-12T23:30-05:00",
		last: "2027-03-15T23:30-04:00",
	},
	{
		title: "the autumn clock change",
		zone: "America/Toronto",
		from: "2027-11-06",
		to: "2027-11-08",
		eve: "2027-11-05T23:30-04:00",
		last: "2027-11-08T23:30-05:00",
	},
	{
		title: "a day with no midnight",
		zone: "America/Santiago",
		from: "2027-09-05",
		to: "2027-09-07",
		eve: "2027-09-04T23:30-04:00",
		last: "2027-09-07T23:30-03:00",
	},
	{
		title: "Honolulu",
		zone: "Pacific/Honolulu",
		from: "2027-07-09",
		to: "2027-07-11",
		eve: "2027-07-08T23:30-10:00",
		last: "2027-07-11T23:30-10:00",
	},
	{
		title: "Auckland",
		zone: "Pacific/Auckland",
		from: "2027-12-31",
		to: "2028-01-02",
		eve: "2027-12-30T23:30+13:00",
		last: "2028-01-02T23:30+13:00",
	},
];

for (const { title, zone, from, to, eve, last } of TRIPS) {
	test.describe(title, () => {
		test.use({ timezoneId: zone });
		test("status turns at local midnight with the app open", async ({ app, page }) => {
			await app.open("", eve);
			await createTrip(app, "Weekend", from, to);
			await expect(app.text(/3 days, 2 nights$/)).toBeVisible();
			await app.tap("Back");
			await expect(app.text("Tomorrow")).toBeVisible();

			await page.clock.fastForward("30:00");
			await expect(app.text("Day 1 of 3")).toBeVisible();
			await page.clock.fastForward(Date.parse(last) - (await page.evaluate(() => Date.now())));
			await expect(app.text("Day 3 of 3")).toBeVisible();
			await expect(app.button("Mark completed")).toBeHidden();
			await page.clock.fastForward("30:00");
			await expect(app.text("How was Weekend?")).toBeVisible();
			expect(await stored(app, "trips")).toMatchObject([{ arrivalDate: from, departureDate: to }]);
			expect(await stored(app, "entries")).toEqual([]);
		});
	});
}

test("at camp, Home shows each active trip, and the confirmation can be copied", async ({ app, page, context }) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await app.open("seed=camp");
	await createTrip(app, "Side trip", "2027-06-27", "2027-06-28");
	await expect(app.button("Mark completed")).toBeVisible();
	await app.tap("Back");
	for (const words of ["Day 1 of 2", "Day 2 of 7", "007B"]) await expect(app.text(words)).toBeVisible();
	await app.tap("Copy confirmation");
	await expect(app.role("status")).toHaveText("Confirmation copied");
	expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("ON-48213-77");
});

test("a free camper completes and reopens a past trip", async ({ app }) => {
	await app.open();
	await createTrip(app, "Spring", "2027-05-21", "2027-05-24");
	await app.tap("Mark completed");
	await expect(app.button("Complete trip")).toBeDisabled();
	await app.role("radio", "2 stars").click();
	await app.tap("Close");
	await expect(app.text("Ended")).toBeVisible();
	expect(await stored(app, "entries")).toEqual([]);

	await completeTrip(app);
	await expect(app.role("img", "4 stars")).toBeVisible();
	await expect(app.button(/^Go again/)).toBeInViewport();
	await expect(app.button(/^(Share trip plan|Packed)/)).toHaveCount(0);
	await app.tap(/^Saved to your notebook/);
	await expect(app.text("1 entry is waiting for you")).toBeVisible();

	await app.restart();
	await expect(app.text("So far: 1 trip, 3 nights outdoors.")).toBeVisible();
	await app.tap(/^Spring/);
	await app.tap("Reopen trip");
	await expect(app.button("Mark completed")).toBeVisible();
	expect(await stored(app, "entries")).toMatchObject([{ siteName: "Spring", rating: 4 }]);
});

test("a long list is virtualised and searched without case or accents", async ({ app }) => {
	await app.open("seed=decade");
	await app.tab("Trips");
	await expect(app.text("199 trips · 796 nights")).toBeVisible();
	expect(await app.button(/^Trip \d/).count()).toBeLessThan(50);
	await app.type("Search trips", "RIO frio 2018");
	await expect(app.button(/^Trip \d/)).toHaveText([/Río Frío/, /Río Frío/]);
});
