import type { Place } from "./place";

type CoordinateProblem = "coordinatesUnreadable" | "coordinatesAmbiguous" | "latitudeRange" | "longitudeRange";

const LONGEST = 500;
const MAP_LINK = /(?:geo:|\/@|[?&#](?:q|ll|query|coordinate)=)(-?\d+(?:\.\d+)?)(?:,|%2c)\+?(-?\d+(?:\.\d+)?)/;
const AXIS_LABEL = /\b(?:gps|lat(?:itude?)?|lng|lon(?:g(?:itude?)?)?)(?![a-z])\.?/g;
const LONGITUDE_FIRST = /^\W*(?:gps\W*)?(?:lon|lng)/;
const ELEVATION = /\([\d\s.,]+(?:ft|m|pi)\)\s*$/;
const COMPASS_WORD = /(?<![a-z])(?:north|norte|nord|south|sud|sur|east|este|est|west|ouest|oeste)(?![a-z])/g;

const isLetter = (token: string): boolean => /^[nsewo]$/.test(token);

function inOneNotation(text: string): string {
	const lower = text
		.replace(/[º˚]/g, "°")
		.replace(/[′’‘´`″“”"]/g, "'")
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[−–—‐]/g, "-")
		.replace(/[\u200b-\u200f\u202a-\u202e]/g, "");
	const link = MAP_LINK.exec(lower);
	return link ? `${link[1]} ${link[2]}` : lower.replace(COMPASS_WORD, (word) => word.charAt(0));
}

/** Where the second angle starts: by compass letters, else by degree signs, else halfway through the numbers. */
function splitPoint(tokens: string[]): number | undefined {
	const where = (test: (token: string) => boolean): number[] => tokens.flatMap((token, at) => (test(token) ? at : []));
	const [firstLetter = 0, secondLetter] = where(isLetter);
	if (secondLetter !== undefined) return firstLetter === 0 ? secondLetter : firstLetter + 1;
	const numbers = where((token) => !isLetter(token));
	const split = where((token) => token.endsWith("°"))[1] ?? numbers[numbers.length / 2];
	// In "45.5 W 75.2" the lone letter leads the longitude.
	return split !== undefined && /^[ewo]$/.test(tokens[split - 1] ?? "") ? split - 1 : split;
}

/** Reads degrees with optional minutes, seconds and compass letter. "O" is west, as in French and Spanish. */
function readAngle(tokens: string[]): { degrees: number; isLongitude?: boolean } | undefined {
	const [letter, extraLetter] = tokens.filter(isLetter);
	const parts = tokens.filter((token) => !isLetter(token)).map((token) => token.replace(",", "."));
	const values = parts.map((part) => Math.abs(parseFloat(part)));
	const [degrees, minutes = 0, seconds = 0] = values;
	const minus = parts[0]?.startsWith("-");
	const wellFormed =
		parts.length <= 3 &&
		!parts[0]?.endsWith("'") &&
		parts.slice(1).every((part) => !/[-+°]/.test(part)) &&
		values.slice(0, -1).every(Number.isInteger) &&
		minutes < 60 &&
		seconds < 60;
	const positive = letter === "n" || letter === "e";
	if (degrees === undefined || extraLetter || !wellFormed || (minus && positive)) return undefined;
	const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
	return {
		degrees: minus || (letter && !positive) ? 0 - size : size,
		isLongitude: letter ? letter !== "n" && letter !== "s" : undefined,
	};
}

/** Reads a latitude and a longitude as people type or paste them. */
export function parseCoordinates(text: string): Place | CoordinateProblem {
	if (text.length > LONGEST) return "coordinatesUnreadable";
	const labelled = inOneNotation(text);
	const plain = labelled.replace(AXIS_LABEL, " ").replace(ELEVATION, "");
	if (/^\D*\d+,\d+(,\d+)?\D*$/.test(plain)) return "coordinatesAmbiguous";

	const decimalMark = /\d\.\d/.test(plain) ? "\\." : ",";
	const token = new RegExp(`[nsewo]|[-+]?\\d+(?:${decimalMark}\\d+)?(?:\\s*(?:°|'+))?`, "g");
	const tokens = plain.match(token) ?? [];
	const separatorsOnly = /^[\s:=()[\]]*[,;/]?[\s:=()[\]]*$/.test(plain.replace(/\.\s*$/, "").replace(token, ""));
	const split = splitPoint(tokens);
	if (!separatorsOnly || split === undefined) return "coordinatesUnreadable";

	const first = readAngle(tokens.slice(0, split));
	const second = readAngle(tokens.slice(split));
	if (!first || !second) return "coordinatesUnreadable";
	if (first.isLongitude !== undefined && first.isLongitude === second.isLongitude) return "coordinatesUnreadable";

	const swapped = first.isLongitude ?? (second.isLongitude === false || LONGITUDE_FIRST.test(labelled));
	const [latitude, longitude] = swapped ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
	if (Math.abs(latitude) > 90) return "latitudeRange";
	if (Math.abs(longitude) > 180) return "longitudeRange";
	return { latitude, longitude };
}
