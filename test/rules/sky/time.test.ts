import { DeltaT_EspenakMeeus } from "astronomy-engine";
import { deltaT, universalDays } from "../../../src/domain/sky/time";

const newYear = (year) => universalDays(Date.UTC(year, 0));

test("ΔT follows the published record", () => {
	for (let year = 1900; year <= 2015; year++) {
		expect(Math.abs(deltaT(newYear(year)) - DeltaT_EspenakMeeus(newYear(year)))).toBeLessThan(2);
	}
});

test("its forecast leaves the record without a jump", () => {
	for (let year = 2015; year < 2100; year++) {
		expect(Math.abs(deltaT(newYear(year + 1)) - deltaT(newYear(year)))).toBeLessThan(1);
	}
});
