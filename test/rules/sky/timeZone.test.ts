import { execFileSync } from "node:child_process";
import { isFarFromZone } from "../../../src/domain/sky";
import { HOUR } from "../../../src/domain/sky/time";

/** Jest cannot change its own time zone, so another process answers. */
function inZone(zone, day, time) {
	const file = require.resolve("../../../src/domain/sky");
	const script = `
		const { daySpan, standardOffset } = require(${JSON.stringify(file)});
		console.log(JSON.stringify({ ...daySpan("${day}"), offset: standardOffset(${time}) }));`;
	const options = { env: { ...process.env, TZ: zone }, encoding: "utf8" };
	return JSON.parse(execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], options));
}

test.each([
	["America/Toronto", "2027-03-14T00:00-05:00", 23, -5],
	["America/Toronto", "2027-11-07T00:00-04:00", 25, -5],
	["America/Santiago", "2024-09-08T01:00-03:00", 23, -4],
	["Australia/Adelaide", "2027-01-15T00:00+10:30", 24, 9.5],
])("in %s the day from %s lasts %d hours, and standard time is UTC %d", (zone, first, hours, offset) => {
	const start = Date.parse(first);
	expect(inZone(zone, first.slice(0, 10), start + 12 * HOUR)).toEqual({ start, end: start + hours * HOUR, offset });
});

test.each([
	["Ottawa", -75.7, -5, false],
	["Galicia", -9.2, 1, false],
	["Nome", -165.4, -9, false],
	["Assam", 95, 5.5, false],
	["Kiritimati", -157.4, 14, false],
	["the Chatham Islands", -176.5, 12.75, false],
	["Cypress Hills, Saskatchewan", -109.9, -6, false],
	["Isle Royale", -89.2, -5, false],
	["Rocky Mountain National Park", -105.7, -5, true],
	["Yosemite", -119.6, -6, true],
	["Yosemite", -119.6, -5, true],
	["Maine", -68.3, -8, true],
	["Sydney", 151.2, 1, true],
])("%s, at %d°, is far from UTC %d: %s", (_, longitude, offset, isFar) => {
	expect(isFarFromZone({ latitude: 0, longitude }, offset)).toBe(isFar);
});
