import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import { loadCatalogue, loadStarData } from "../../../src/content/stars";
import { LANGUAGES } from "../../../src/domain/language";
import { DEGREE } from "../../../src/domain/sky/angles";
import { separation, towards } from "../../../src/domain/sky/vectors";
import { nextCrossing } from "../../../src/domain/starMap/nextCrossing";
import { searchSky } from "../../../src/domain/starMap/searchSky";
import { objectsOf, positionIn } from "../../../src/domain/starMap/skyNow";
import { bodyOf, observerOf, places, referencePosition, times } from "../sky/reference";
import { CAMP, named, skyOn, WINTER } from "./fixtures";

const { table, starNames } = loadStarData();
// Sirius.
Astronomy.DefineStar(Astronomy.Body.Star1, 101.287155 / 15, -16.716116, 8.6);

describe("the bundled sky", () => {
	test("has the catalogue's 1,630 stars to magnitude 5, less the nova T CrB, brightest first", () => {
		expect(table.magnitude.filter((magnitude) => magnitude <= 500)).toHaveLength(1629);
		expect(table.hr).not.toContain(5958);
		expect(table.magnitude).toEqual([...table.magnitude].sort((a, b) => a - b));
	});

	test.each(LANGUAGES)("has 88 constellations with lines and different names in %s", (language) => {
		const { constellations } = loadCatalogue(language);
		expect(new Set(constellations.filter(({ lines }) => lines.length > 0).map(({ name }) => name)).size).toBe(88);
	});

	test("gives each proper name to one star, which lies in the constellation of its designation", () => {
		expect(WINTER.stars.filter((star) => star.proper)).toHaveLength(Object.keys(starNames).length);
		for (const designation of Object.keys(starNames)) {
			const row = table.designation.indexOf(designation);
			const { symbol } = Astronomy.Constellation(table.ra[row] / 15_000, table.dec[row] / 1000);
			expect(designation.slice(-3)).toBe(symbol);
		}
	});

	test("gives every object its own id and a readable name", () => {
		const objects = objectsOf(WINTER);
		expect(new Set(objects.map(({ id }) => id)).size).toBe(objects.length);
		const designation = /^(HR \d+|([A-Z][a-z]+[¹²³⁴-⁹]?|\d+) [A-Z][\p{L} ]+)$/u;
		expect(WINTER.stars.filter(({ proper, name }) => !proper && !designation.test(name))).toEqual([]);
		expect(named("Rigil Kentaurus").aliases).toEqual(["Alpha¹ Centauri"]);
	});
});

describe.each([
	["Sirius", "star1", 1, 60],
	["Moon", "moon", 1, 60],
	["Sun", "sun", 1, 60],
	["Mars", "mars", 5, 400],
])("%s against Astronomy Engine", (name, body, arcminutes, seconds) => {
	test("stands in the same place", () => {
		const agrees = fc.property(places(), times, (place, time) => {
			const sky = skyOn(time, place);
			const apart = separation(
				towards(positionIn(sky, named(name, sky))),
				towards(referencePosition(body, place, time)),
			);
			expect((apart / DEGREE) * 60).toBeLessThan(arcminutes);
		});
		fc.assert(agrees, { numRuns: 30 });
	});

	test("next rises or sets at the same time", () => {
		const agrees = fc.property(places(0, 55), times, (place, time) => {
			const sky = skyOn(time, place);
			const [rise, set] = [1, -1].map((way) =>
				Astronomy.SearchRiseSet(bodyOf(body), observerOf(place), way, new Date(time), 2).date.getTime(),
			);
			const crossing = nextCrossing(sky, named(name, sky));
			expect(crossing.up).toBe(set < rise);
			expect(Math.abs(crossing.time - Math.min(rise, set)) / 1000).toBeLessThan(seconds);
		});
		fc.assert(agrees, { numRuns: 30 });
	});
});

test.each([45, 90])("at %d° N, Polaris never sets and the Southern Cross never rises", (latitude) => {
	const sky = skyOn(WINTER.time, { latitude, longitude: 0 });
	expect(nextCrossing(sky, named("Polaris"))).toEqual({ up: true });
	expect(nextCrossing(sky, named("Crux"))).toEqual({ up: false });
});

test("the midnight sun has no next sunset", () => {
	const sky = skyOn("2027-06-21T23:00Z", { latitude: 78, longitude: 15 });
	expect([sky.light, nextCrossing(sky, sky.sun)]).toEqual(["day", { up: true }]);
});

describe("search", () => {
	test.each([
		["en", "  VEGA ", "Vega"],
		["en", "orion", "Orion"],
		["en", "leo", "Leo"],
		["en", "mars", "Mars"],
		["en", "the north star", "Polaris"],
		["en", "orion's belt", "Orion’s Belt"],
		["en", "orions belt", "Orion’s Belt"],
		["en", "bootes", "Boötes"],
		["en", "southern cross", "Crux"],
		["en", "alpha centauri", "Rigil Kentaurus"],
		["en", "tau ceti", "Tau Ceti"],
		["fr", "la grande ourse", "Grande Ourse"],
		["fr", "etoile du berger", "Vénus"],
		["fr", "Polaris", "Étoile Polaire"],
		["fr", "l’aigle", "Aigle"],
		["es", "las tres marias", "Cinturón de Orión"],
		["es", "sol", "Sol"],
	])("in %s, “%s” finds %s first", (language, query, name) => {
		expect(searchSky(skyOn(WINTER.time, CAMP, language), query)[0].name).toBe(name);
	});

	test("finds nothing for nonsense", () => {
		expect(searchSky(WINTER, "krypton [*")).toEqual([]);
	});

	test("with no query, offers what is up before what is not", () => {
		const up = searchSky(WINTER, "").map((object) => positionIn(WINTER, object).altitude >= 0);
		expect(up.indexOf(false)).toBe(up.lastIndexOf(true) + 1);
	});
});
