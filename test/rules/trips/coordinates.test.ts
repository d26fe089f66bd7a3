import fc from "fast-check";
import { parseCoordinates } from "../../../src/domain/coordinates";
import { createFormat } from "../../../src/i18n/format";

test.each([
	["45.0, −75.0", 45, -75],
	["45.0,-75.0", 45, -75],
	["45,-75", 45, -75],
	["45, 75", 45, 75],
	["45.5,75.25", 45.5, 75.25],
	["(45.5; –75.25).", 45.5, -75.25],
	["45.5\r\n-75.25\n", 45.5, -75.25],
	["45,5 -75,25", 45.5, -75.25],
	["45,5, -75,25", 45.5, -75.25],
	["45,579 N 78,506 O", 45.579, -78.506],
	["45.579n 78.506w", 45.579, -78.506],
	["45.579 78.506 W", 45.579, -78.506],
	["33.9 S 151.2", -33.9, 151.2],
	["78.506° W, 45.579° N", 45.579, -78.506],
	["-45.5 S -75.25 W", -45.5, -75.25],
	["45°34′44″N 78°30′22″W", 45.578889, -78.506111],
	["45º 34’ 44” Norte, 78º 30’ 22” Oeste", 45.578889, -78.506111],
	["45° 34′ 44″ nord, 78° 30′ 22″ ouest", 45.578889, -78.506111],
	[`45°34'44.4''N 78°30'21.6''W`, 45.579, -78.506],
	["N 45° 34.740 W 078° 30.360", 45.579, -78.506],
	["45 34 44 N 78 30 22 W", 45.578889, -78.506111],
	["-0° 30' 36° 15'", -0.5, 36.25],
	["Latitude: 45.5, Longitude: -75.25", 45.5, -75.25],
	["lon -75.25 lat 45.5", 45.5, -75.25],
	["geo:45.5,-75.25?z=12", 45.5, -75.25],
	["https://maps.example/maps/@45.5,-75.25,14z", 45.5, -75.25],
	["https://topo.example/map.html#ll=44.16,-71.64&z=14", 44.16, -71.64],
	["GPS: 44.16, -71.64 (5,249 ft)", 44.16, -71.64],
	["90 N 180 W", 90, -180],
	["0 S 0 W", 0, 0],
])("%j is %d, %d", (text, latitude, longitude) => {
	expect(parseCoordinates(text)).toEqual({ latitude, longitude });
});

test.each([
	["91, 10", "latitudeRange"],
	["90° 0' 1\" N 10° E", "latitudeRange"],
	["45, -180.5", "longitudeRange"],
	["45,75", "coordinatesAmbiguous"],
	["45,5,75", "coordinatesAmbiguous"],
	["45.5", "coordinatesUnreadable"],
	["45.5 - 75.25", "coordinatesUnreadable"],
	["45, 5, 75, 2", "coordinatesUnreadable"],
	["45 N 46 N", "coordinatesUnreadable"],
	["-45 N 75 W", "coordinatesUnreadable"],
	["45° 61' N 75° W", "coordinatesUnreadable"],
	["45° 34'", "coordinatesUnreadable"],
	["45.5, -75.25, 300", "coordinatesUnreadable"],
	["17T 694600 5050300", "coordinatesUnreadable"],
	["by the lake", "coordinatesUnreadable"],
])("%j is refused as %s", (text, problem) => {
	expect(parseCoordinates(text)).toBe(problem);
});

test("a place reads back from the way each language writes it", () => {
	const formats = ["en-US", "fr-CA", "es-ES", "es-MX"].map((tag) => createFormat({ tag, today: "2027-07-01" }));
	const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
	fc.assert(
		fc.property(fc.constantFrom(...formats), degrees(90), degrees(180), (format, latitude, longitude) => {
			expect(parseCoordinates(format.place({ latitude, longitude }, 6))).toEqual({ latitude, longitude });
		}),
	);
});

test("any text gives a place on Earth or a named problem", () => {
	fc.assert(
		fc.property(fc.stringOf(fc.constantFrom(..."0149 ,.-°'NSEW")), (text) => {
			const place = parseCoordinates(text);
			return typeof place === "string" || (Math.abs(place.latitude) <= 90 && Math.abs(place.longitude) <= 180);
		}),
		{ numRuns: 3000 },
	);
});
