import { combine, type Plan } from "../../src/domain/records/change";
import { SLOTS } from "../../src/domain/records/meal";
import { sampleList, sampleTrip, type SampleItem, type SampleMeal } from "./sample";

const WORDS = "Expédition Kouchibouguac with grandparents, Mackenzie Mountains, Desembocadura ";
const words = (length: number): string => `${WORDS.repeat(Math.ceil(length / WORDS.length)).slice(0, length - 1)}W`;
const code = (length: number): string => "WM8".repeat(length).slice(0, length);

const items: SampleItem[] = [
	[words(30), words(80), 99],
	[words(30), code(80), 99, true],
	[code(30), words(79)],
];
const meals = SLOTS.map((slot): SampleMeal => [
	1,
	slot,
	slot === "snack" ? code(60) : words(60),
	[[words(60), 9999.75, "g"], [code(60), 128, "floz"], [words(59)]],
]);
const fields = {
	campground: words(80),
	siteNumber: code(20),
	confirmation: code(60),
	notes: words(5000),
	latitude: -45.123456,
	longitude: -178.123456,
	nights: 59,
};

/** Every field at its limit, both as words and as one unbroken run. */
export const longest: Plan = (context) =>
	combine(
		sampleTrip(context, { ...fields, name: words(60), startsIn: -1, items, meals }),
		sampleTrip(context, { ...fields, name: code(60), startsIn: -80 }),
		sampleTrip(context, { ...fields, name: words(59), startsIn: 180 }),
		sampleTrip(context, {
			...fields,
			name: words(58),
			startsIn: -200,
			rating: 5,
			entry: { notes: words(20_000), wantReturn: true, photos: 10 },
		}),
		sampleList(context, code(40), items),
	);
