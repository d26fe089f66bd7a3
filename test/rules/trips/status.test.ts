import fc from "fast-check";
import { daysBetween, monthGrid, monthOf, shiftDay } from "../../../src/domain/calendar";
import { lastNotes, pastStays } from "../../../src/domain/trips/pastStays";
import { tripSections } from "../../../src/domain/trips/sections";
import { overlapping, phaseOn, statusOn, tripsByPhase } from "../../../src/domain/trips/status";

const july = (day) => `2027-07-${String(day).padStart(2, "0")}`;
const trip = (from, to, fields = {}) => ({
	name: `${from}-${to}`,
	campground: "",
	status: "planned",
	createdAt: "",
	arrivalDate: july(from),
	departureDate: july(to),
	...fields,
});

test.each([
	[8, "planned", "upcoming"],
	[9, "active", "atCamp"],
	[15, "active", "atCamp"],
	[16, "active", "ended"],
])("on July %d a trip of July 9 to 15 is %s (%s)", (day, status, phase) => {
	expect([statusOn(trip(9, 15), july(day)), phaseOn(trip(9, 15), july(day))]).toEqual([status, phase]);
});

test("no date completes or un-completes a trip", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: -999, max: 999 }),
			fc.constantFrom("planned", "active", "completed"),
			(offset, status) =>
				(statusOn(trip(9, 15, { status }), shiftDay(july(9), offset)) === "completed") === (status === "completed"),
		),
	);
});

test("ended trips head Active, and the search ignores case and accents", () => {
	const trips = [
		trip(28, 29),
		trip(9, 15),
		trip(20, 21, { campground: "Mont-Mégantic" }),
		trip(5, 6),
		trip(1, 2, { status: "completed" }),
		trip(3, 4, { status: "completed" }),
	];
	const names = (query) =>
		Object.fromEntries(
			tripSections(tripsByPhase(trips, july(10)), query).map(({ key, data }) => [key, data.map(({ name }) => name)]),
		);
	expect(names("")).toEqual({ active: ["5-6", "9-15"], upcoming: ["20-21", "28-29"], completed: ["3-4", "1-2"] });
	expect(names(" MEGANTIC mont")).toEqual({ upcoming: ["20-21"] });
});

test.each([
	[1, 8, false],
	[1, 9, false],
	[15, 20, false],
	[1, 10, true],
	[9, 9, true],
	[11, 11, true],
	[1, 30, true],
])("July %d to %d overlaps July 9 to 15: %s", (from, to, overlaps) => {
	expect(overlapping([trip(9, 15)], trip(from, to)).length > 0).toBe(overlaps);
});

test("a campground is offered once, with its last site and what earlier stays knew", () => {
	const trips = [
		trip(1, 2, { campground: "lac émeraude", siteNumber: "1", rating: 5, latitude: 46, longitude: -74 }),
		trip(5, 6, { campground: "Lac Émeraude", siteNumber: "42" }),
		trip(20, 21, { campground: "Lac Émeraude", siteNumber: "not yet" }),
	];
	expect(pastStays(trips, "emer", july(10))).toMatchObject([
		{ campground: "Lac Émeraude", date: july(5), siteNumber: "42", rating: 5, place: { latitude: 46, longitude: -74 } },
	]);
	expect(pastStays(trips, "e", july(10))).toEqual([]);
});

test("a campground's last notes come from the latest trip there that was written up", () => {
	const trips = ["Pinery", "PINERY", "Pinery", "Bon Echo"].map((campground, day) =>
		trip(day + 1, day + 2, { id: `trip ${day}`, campground }),
	);
	const entries = ["Noisy", "Book 216", undefined, "Elsewhere"].map((notes, day) => ({
		tripId: `trip ${day}`,
		date: july(day + 1),
		notes,
	}));
	const [stay] = pastStays(trips, "pinery", july(10));
	expect(lastNotes(entries.reverse(), stay)).toBe("Book 216");
	expect(lastNotes([], stay)).toBeUndefined();
});

test("a month's grid holds each day once, under its weekday", () => {
	fc.assert(
		fc.property(fc.integer({ min: -300, max: 300 }), fc.nat(6), (offset, weekStart) => {
			const month = monthOf(july(31), offset);
			const cells = monthGrid(month, weekStart).flat();
			const length = daysBetween(month, monthOf(month, 1));
			expect(cells.filter(Boolean)).toEqual(Array.from({ length }, (_, day) => shiftDay(month, day)));
			expect((cells.indexOf(month) + weekStart) % 7).toBe(new Date(month).getUTCDay());
		}),
	);
});
