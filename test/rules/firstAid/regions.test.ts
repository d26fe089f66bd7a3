import { loadRegions } from "../../../src/content/firstAid/regions";
import { EMERGENCY_REGIONS } from "../../../src/domain/firstAid/emergencyNumbers";
import { searchRegions } from "../../../src/domain/firstAid/regions";
import { inLanguage } from "../../../src/domain/language";

const names = (query, language) =>
	searchRegions(loadRegions(), query, language).map(({ name }) => inLanguage(name, language));

test("every region with a number has a name", () => {
	expect(loadRegions().map(({ code }) => code)).toEqual(EMERGENCY_REGIONS);
});

test("regions are in the reader's alphabetical order, whatever their accents", () => {
	const wanted = ["Danemark", "Égypte", "Espagne", "États-Unis", "France"];
	expect(names("", "fr").filter((name) => wanted.includes(name))).toEqual(wanted);
});

test.each([
	["us", "en", "United States"],
	["USA ", "fr", "États-Unis"],
	["etats unis", "fr", "États-Unis"],
	["uk", "en", "United Kingdom"],
	["Scotland", "en", "United Kingdom"],
	["mexico", "es", "México"],
	["espana", "en", "Spain"],
	["can", "fr", "Canada"],
])("%j in %s finds %s first", (query, language, name) => {
	expect(names(query, language)[0]).toBe(name);
});
