import { expect, test } from "./fixtures";
import { openSkyTimes, timeRows } from "./skySteps";

const ONTARIO = { place: "45,-75", zone: "America/Toronto" };
const TROMSO = { place: "69.6492,18.9553", zone: "Europe/Oslo" };
const REYKJAVIK = { place: "64.1466,-21.9426", zone: "Atlantic/Reykjavik" };
const NORTH_POLE = { place: "90,0", zone: "UTC" };
const FAR = /^This place is far from your phone’s time zone/;

/** The times are Astronomy Engine's, to the minute. Each of `rows` starts a row on the screen, in that order. */
const DAYS = [
	{
		name: "an ordinary day, whose moonset comes first",
		...ONTARIO,
		date: "2027-07-15",
		rows: [
			"Sunrise | 5:28 AM",
			"Sunset | 8:44 PM",
			"Morning golden hour | 5:06 – 6:12 AM",
			"Evening golden hour | 8:00 – 9:06 PM",
			"Day length | 15 h 16 min",
			"Moonset | 2:19 AM",
			"Moonrise | 7:02 PM",
		],
		words: ["Waxing gibbous", "92% lit", /times in EDT$/],
		litSide: "right",
	},
	{
		name: "a day of 23 hours",
		...ONTARIO,
		date: "2027-03-14",
		rows: ["Sunrise | 7:15 AM", "Sunset | 7:05 PM", "Moonset | 12:36 AM EST", "Moonrise | 10:00 AM"],
		words: ["The clocks go forward, so this day lasts 23 h.", /times in EDT$/],
	},
	{
		name: "a day of 25 hours",
		...ONTARIO,
		date: "2027-11-07",
		rows: ["Sunset | 4:40 PM", "Moonset | 12:48 AM EDT", "Moonrise | 1:39 PM"],
		words: ["The clocks go back, so this day lasts 25 h.", /times in EST$/],
	},
	{
		name: "the midnight sun",
		...TROMSO,
		date: "2027-06-21",
		rows: [
			"Morning golden hour | Until 2:57 AM | Joined to the evening before",
			"Evening golden hour | From 10:35 PM | Joined to the next morning",
			"Day length | 24 h",
			"Moon does not rise",
		],
		words: ["Sun does not set", "Next sunset: Jul 27, 12:17 AM", "The sun is up all night."],
	},
	{
		name: "the polar night, which still has golden light",
		...TROMSO,
		date: "2027-12-21",
		rows: [
			"Midday golden hour | 10:29 AM – 12:55 PM",
			"Day length | 0 min",
			"Moonrise | 1:25 AM",
			"Moonset | 10:36 AM",
		],
		words: ["Sun does not rise", /^Next sunrise: Jan\s15,\s2028/],
	},
	{
		name: "a sunset before the sunrise",
		...REYKJAVIK,
		date: "2027-06-21",
		rows: ["Sunrise | 2:55 AM", "Sunset | 12:04 AM | Next sunset: Jun 22"],
		words: ["Twilight lasts all night."],
	},
	{
		name: "no sunset, without a midnight sun",
		...REYKJAVIK,
		date: "2027-06-16",
		rows: ["Sunrise | 2:57 AM", "Sunset | No sunset today | Next sunset: Jun 17"],
	},
	{
		name: "two sunsets",
		...REYKJAVIK,
		date: "2027-06-29",
		rows: ["Sunrise | 3:02 AM", "Two sunsets | 12:00 AM | 11:59 PM"],
	},
	{
		name: "the pole in June",
		...NORTH_POLE,
		date: "2027-06-21",
		rows: ["No golden hour | The sun stays too high."],
		words: ["Sun does not set"],
	},
	{
		name: "the pole's one sunrise",
		...NORTH_POLE,
		date: "2027-03-18",
		rows: [
			"Sunrise | 5:5",
			"Sunset | No sunset today | Next sunset: Sep 25",
			"Golden light | All day",
			"Moon does not set",
		],
	},
	{
		name: "no moonrise",
		...ONTARIO,
		date: "2027-08-26",
		rows: ["Moonset | 4:24 PM", "No moonrise today"],
		words: ["Waning crescent", "33% lit"],
		litSide: "left",
	},
	{ name: "no moonset", ...ONTARIO, date: "2027-08-10", rows: ["Moonrise | 3:59 PM", "No moonset today"] },
	{
		name: "a western longitude that is at home in UTC+14",
		place: "1.8721,-157.4278",
		zone: "Pacific/Kiritimati",
		date: "2027-01-01",
		rows: ["Sunrise | 6:32 AM", "Sunset | 6:33 PM"],
		words: [/times in GMT\+14$/],
	},
	{
		name: "a southern summer, whose waning moon is lit on the right",
		place: "-54.8019,-68.303",
		zone: "America/Argentina/Ushuaia",
		date: "2027-12-21",
		rows: ["Sunrise | 4:51 AM", "Sunset | 10:11 PM"],
		words: ["Waning crescent"],
		litSide: "right",
	},
	{
		name: "Yosemite on Paris time",
		place: "37.7456,-119.5936",
		zone: "Europe/Paris",
		date: "2027-08-10",
		rows: [
			"Sunrise | 3:10 PM",
			"Sunset | 4:58 AM",
			"Evening golden hour | 4:22 – 5:16 AM",
			"Morning golden hour | 2:52 – 3:46 PM",
		],
		words: [/times in GMT\+2$/],
		isFar: true,
	},
];

for (const { name, place, zone, date, rows, words = [], litSide, isFar } of DAYS) {
	test.describe(() => {
		test.use({ timezoneId: zone });
		test(`Sky Times words ${name}`, async ({ app }) => {
			await openSkyTimes(app, `location=${place}`, `${date}T09:00Z`);
			await expect
				.poll(async () => (await timeRows(app)).flatMap((shown) => rows.filter((row) => shown.startsWith(row))))
				.toEqual(rows);
			for (const text of words) await expect(app.text(text)).toBeVisible();
			await expect(app.text(FAR)).toHaveCount(isFar ? 1 : 0);
			if (litSide) await expect(app.role("img", `The moon, lit on the ${litSide}`)).toBeVisible();
		});
	});
}
