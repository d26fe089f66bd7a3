import { digitsOf, EMERGENCY_REGIONS, emergencyNumbers } from "../../../src/domain/firstAid/emergencyNumbers";

test.each([
	["911", "US CA MX PR AR CR"],
	["112", "AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE CH IS IN ZA"],
	["999", "GB"],
	["000", "AU"],
	["111", "NZ"],
	["113", "NO"],
	["119", "JP KR"],
	["131", "CL"],
	["192", "BR"],
])("%s is the number in %s", (emergency, regions) => {
	for (const region of regions.split(" ")) expect(emergencyNumbers(region)).toMatchObject({ emergency, isLocal: true });
});

test("case and spaces in a region code do not matter", () => {
	expect(emergencyNumbers(" ca ")).toEqual(emergencyNumbers("CA"));
});

test.each([null, undefined, "", "AQ", "419", "constructor"])("%j gets 112, marked as not local", (region) => {
	expect(emergencyNumbers(region)).toEqual({ emergency: "112", isLocal: false, poisonLines: [] });
});

test("every listed region is a real one", () => {
	const names = new Intl.DisplayNames("en", { type: "region", fallback: "none" });
	expect(EMERGENCY_REGIONS.filter((region) => !names.of(region))).toEqual([]);
	expect(EMERGENCY_REGIONS.length).toBeGreaterThan(190);
});

test("Québec has a poison line of its own", () => {
	expect(emergencyNumbers("CA").poisonLines).toEqual([
		{ number: "1-844-764-7669" },
		{ number: "1-800-463-5060", area: "CA-QC" },
	]);
});

test("the dialler gets the digits alone, leading zeros too", () => {
	expect(["000", "01 45 42 59 59", "1-800-222-1222"].map(digitsOf)).toEqual(["000", "0145425959", "18002221222"]);
});
