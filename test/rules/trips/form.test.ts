import * as v from "valibot";
import { tripFormSchema } from "../../../src/domain/trips/form";
import { TRIP_FORM, tripValues } from "../../helpers/store";

function errors(typed) {
	const { issues = [] } = v.safeParse(tripFormSchema, { ...TRIP_FORM, ...typed });
	return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

test.each(["", "   ", "\u00a0\u200b"])("%j is no name", (name) => {
	expect(errors({ name })).toEqual({ name: "nameRequired" });
});

test.each(Object.entries({ name: 60, campground: 80, siteNumber: 20, confirmation: 60, notes: 5000 }))(
	"%s takes %d characters and no more",
	(field, limit) => {
		expect(errors({ [field]: ` ${"é".repeat(limit - 1)}⛺ ` })).toEqual({});
		expect(errors({ [field]: "🌲".repeat(limit) })).toEqual({});
		expect(errors({ [field]: "x".repeat(limit + 1) })).toEqual({ [field]: `tooLong:${limit}` });
	},
);

test.each([
	["2027-07-01", "2027-07-01", {}],
	["2027-07-01", "2027-08-29", {}],
	["2027-07-01", "2027-08-30", { departureDate: "tripTooLong:60" }],
	["2027-07-09", "2027-07-08", { departureDate: "departureBeforeArrival" }],
	["2019-12-30", "2020-01-02", {}],
	["", "2027-07-08", { arrivalDate: "arrivalRequired" }],
	["2027-02-29", "", { arrivalDate: "arrivalRequired" }],
])("from %j to %j gives %j", (arrivalDate, departureDate, expected) => {
	expect(errors({ arrivalDate, departureDate })).toEqual(expected);
});

test("every error shows at once", () => {
	expect(errors({ name: "", departureDate: "2027-01-01", place: "91 10" })).toEqual({
		name: "nameRequired",
		departureDate: "departureBeforeArrival",
		place: "latitudeRange",
	});
});

test("a blank departure is the arrival day, codes stay text, and blanks are left out", () => {
	expect(tripValues({ name: " Lake ", departureDate: "", siteNumber: "007B" })).toMatchObject({
		name: "Lake",
		departureDate: "2027-07-09",
		siteNumber: "007B",
		confirmation: undefined,
		place: undefined,
	});
});
