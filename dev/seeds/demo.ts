import { shiftDay } from "../../src/domain/calendar";
import { combine, type Plan } from "../../src/domain/records/change";
import {
	sampleEntry,
	sampleList,
	sampleTrip,
	type SampleIngredient,
	type SampleItem,
	type SampleMeal,
	type SampleTrip,
} from "./sample";

export const GEAR: SampleItem[] = [
	["Shelter", "Tent", 1, true],
	["Shelter", "Tarp and cord"],
	["Shelter", "Sleeping bag", 4, true],
	["Shelter", "Sleeping pad", 4, true],
	["Paddling", "Life jacket", 4, true],
	["Paddling", "Paddle", 5],
	["Paddling", "Bailer", 2],
	["Paddling", "Throw rope"],
	["Paddling", "Dry bag", 3],
	["Kitchen", "Stove and fuel", 1, true],
	["Kitchen", "Pot set", 1, true],
	["Kitchen", "Water filter"],
	["Kitchen", "Food barrel"],
	["Kitchen", "Mug", 4],
	["Clothing", "Rain jacket", 4],
	["Clothing", "Wool socks", 8, true],
	["Clothing", "Sun hat", 4],
	["Safety", "First-aid kit", 1, true],
	["Safety", "Map and compass"],
	["Safety", "Headlamp", 4],
];

const OATMEAL: SampleIngredient[] = [["Oats", 300, "g"], ["Maple syrup", 60, "ml"], ["Salt"]];

export const MENU: SampleMeal[] = [
	[
		0,
		"lunch",
		"Bagels",
		[
			["Bagels", 4, "pcs"],
			["Cheddar", 200, "g"],
		],
	],
	[0, "dinner", "Steak and corn", [["Steak", 800, "g"], ["Corn", 4, "pcs"], ["Salt"]]],
	[0, "snack", "Apples", [["Apples", 4, "pcs"]]],
	[1, "breakfast", "Oatmeal", OATMEAL],
	[
		1,
		"lunch",
		"Tuna wraps",
		[
			["Tortillas", 8, "pcs"],
			["Tuna", 340, "g"],
		],
	],
	[
		1,
		"dinner",
		"Lentil curry",
		[
			["Red lentils", 400, "g"],
			["Rice", 500, "g"],
			["Coconut milk", 400, "ml"],
			["Curry powder", 2, "tbsp"],
		],
	],
	[1, "snack", "Trail mix", [["Trail mix", 250, "g"]]],
	[2, "breakfast", "Oatmeal", OATMEAL],
	[
		2,
		"lunch",
		"Cheese and pita",
		[
			["Pita", 4, "pcs"],
			["Cheddar", 250, "g"],
		],
	],
	[
		2,
		"dinner",
		"Pesto pasta",
		[
			["Pasta", 500, "g"],
			["Pesto", 0.5, "cup"],
		],
	],
	[
		3,
		"breakfast",
		"Pancakes",
		[
			["Pancake mix", 2, "cup"],
			["Maple syrup", 120, "ml"],
		],
	],
	[
		3,
		"dinner",
		"Rice and beans",
		[
			["Rice", 700, "g"],
			["Black beans", 400, "g"],
		],
	],
	[3, "snack", "Trail mix", [["Trail mix", 250, "g"]]],
	[4, "breakfast", "Oatmeal", OATMEAL],
	[
		5,
		"dinner",
		"Chili",
		[
			["Black beans", 400, "g"],
			["Tomato paste", 150, "ml"],
		],
	],
];

export const PANTRY = MENU.flatMap(([, , , ingredients]) => ingredients);

const TWO_RIVERS = { campground: "Lake of Two Rivers", latitude: 45.579, longitude: -78.506 };

/** Days count from the canoe trip's arrival. */
const TRIPS: SampleTrip[] = [
	{
		name: "Canoe week",
		...TWO_RIVERS,
		startsIn: 0,
		nights: 6,
		siteNumber: "007B",
		confirmation: "ON-48213-77",
		notes: "Permit office closes at 6. Pick up the second canoe on the way.",
		items: GEAR,
		meals: MENU,
	},
	{ name: "Perseids", campground: "Mont-Mégantic", latitude: 45.4557, longitude: -71.1522, startsIn: 33, nights: 2 },
	{ name: "Fall colours", campground: "Killarney", startsIn: 85, nights: 2 },
	{ name: "Beach weekend", campground: "Sandbanks", siteNumber: "212", startsIn: -21, nights: 3 },
	{
		name: "Hot tent",
		campground: "Mew Lake",
		startsIn: -147,
		nights: 2,
		rating: 4,
		entry: { notes: "Minus 22 overnight. Bring twice the firewood.", photos: 2 },
	},
	{ name: "Labour Day", campground: "Bon Echo", startsIn: -308, nights: 2, rating: 3, entry: {} },
	{
		name: "First paddle",
		...TWO_RIVERS,
		siteNumber: "42",
		startsIn: -330,
		nights: 4,
		rating: 5,
		entry: {
			notes: "Loons all night, and a flat rock for breakfast. Site 42 gets the morning sun.",
			wantReturn: true,
			photos: 4,
		},
	},
];

/** A season of trips, with the canoe trip that many days away. */
export function demo(canoeTripIn: number): Plan {
	return (context) =>
		combine(
			...TRIPS.map((trip) => sampleTrip(context, { ...trip, startsIn: trip.startsIn + canoeTripIn })),
			sampleList(context, "Paddling basics", GEAR),
			sampleEntry(context, {
				siteName: "Lac Monroe",
				date: shiftDay(context.today, -400),
				rating: 4,
				wantReturn: true,
			}),
		);
}
