import fc from "fast-check";
import { almanac, daySpan } from "../../../src/domain/sky";
import { createI18n } from "../../../src/i18n";
import { createFormat } from "../../../src/i18n/format";
import { clockText, durationText, goldenText, spanText, zoneText } from "../../../src/i18n/skyText";
import { days, places } from "./reference";

const TAGS = ["en-US", "en-CA", "en-GB", "fr-FR", "fr-CA", "es-ES", "es-MX"];
const today = "2027-07-15";
const day = daySpan(today);
const formatFor = (tag) => createFormat({ tag, today });
const at = (time, date = today) => new Date(`${date}T${time}`).getTime();
const plain = (text) => text.replace(/\s/g, " ");

test.each([
	["05:27:29", "5:27 AM"],
	["05:27:30", "5:28 AM"],
	["11:59:40", "12:00 PM"],
	["23:59:40", "11:59 PM"],
	["00:00:10", "12:00 AM"],
])("%s shows as %s", (time, text) => {
	expect(plain(clockText(formatFor("en-US"), at(time), day))).toBe(text);
});

test.each([
	["en-US", "5:06 – 6:12 AM", at("05:06"), at("06:12")],
	["en-US", "10:29 AM – 12:55 PM", at("10:29"), at("12:55")],
	["en-US", "1:00 PM – 12:30 PM", at("13:00"), at("12:30", "2027-07-16")],
	["fr-CA", "20 h 00 – 21 h 06", at("20:00"), at("21:06")],
	["es-ES", "20:00 – 21:06", at("20:00"), at("21:06")],
])("in %s a span reads %s", (tag, text, start, end) => {
	expect(plain(spanText(formatFor(tag), { start, end }, day))).toBe(text);
});

test.each([
	[0, "0 min"],
	[10, "1 min"],
	[3590, "1 h"],
	[54_983, "15 h 16 min"],
])("%d seconds are %s", (seconds, text) => {
	expect(plain(durationText(createI18n("en").t, seconds * 1000))).toBe(text);
});

test.each(TAGS)("in %s the zone is named as Intl names it", (tag) => {
	const parts = new Intl.DateTimeFormat(tag, { timeZoneName: "short" }).formatToParts(day.start);
	expect(zoneText(formatFor(tag), day.start).replace("−", "-")).toBe(
		parts.find(({ type }) => type === "timeZoneName").value,
	);
});

test.each(["en", "fr", "es"])("in %s every golden window is worded in full", (tag) => {
	const { t } = createI18n(tag);
	const format = formatFor(tag);
	fc.assert(
		fc.property(places(55, 90), days, (place, span) => {
			const words = almanac(place, span).windows.flatMap((window) =>
				Object.values(goldenText(t, format, window, span)),
			);
			expect(words.join(" ")).not.toMatch(/sky\.|[{}]|NaN/);
		}),
	);
});
