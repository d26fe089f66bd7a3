import { createI18n } from "../../../src/i18n";
import { ageText } from "../../../src/i18n/ageText";
import { createFormat } from "../../../src/i18n/format";

const format = (tag, uses24hourClock?) => createFormat({ tag, today: "2027-07-01", uses24hourClock });

test.each([
	["en-US", "2027-07-09", "2027-07-09", "Jul 9"],
	["en-US", "2027-07-09", "2027-07-15", "Jul 9 – 15"],
	["en-GB", "2027-07-09", "2027-07-15", "9 – 15 Jul"],
	["en-US", "2026-09-04", "2026-09-20", "Sep 4 – 20, 2026"],
	["en-US", "2026-07-30", "2026-08-02", "Jul 30 – Aug 2, 2026"],
	["en-US", "2026-12-30", "2027-01-02", "Dec 30, 2026 – Jan 2, 2027"],
	["fr-FR", "2027-08-09", "2027-08-15", "9 – 15 août"],
	["es-ES", "2026-08-09", "2026-08-15", "9 – 15 ago 2026"],
])("%s writes %s to %s as %j", (tag, from, to, text) => {
	expect(format(tag).dayRange(from, to)).toBe(text);
});

test("numbers follow the language and the region, and times the phone's clock setting", () => {
	expect(["en-CA", "fr-CA", "es-MX", "es-ES"].map((tag) => format(tag).number(1.5))).toEqual([
		"1.5",
		"1,5",
		"1.5",
		"1,5",
	]);
	const evening = new Date(2027, 6, 1, 20, 43, 40).getTime();
	expect(format("en-US", true).time(evening)).toBe("20:44");
	expect(format("en-US", false).time(evening)).toMatch(/^8:44\sPM$/);
});

test.each([
	[0.5, "just now"],
	[59, "59 min ago"],
	[125, "2 h ago"],
	[4400, "3 days ago"],
])("a position %d minutes old is %j", (minutes, text) => {
	expect(ageText(createI18n("en").t, 0, minutes * 60_000)).toBe(text);
});

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
	"a day is unchanged when only Intl has moved to %s",
	(timeZone) => {
		const { DateTimeFormat } = Intl;
		const moved = jest.spyOn(Intl, "DateTimeFormat");
		moved.mockImplementation((tag, options) => new DateTimeFormat(tag, { timeZone, ...options }));
		const text = format("en-US").dayRange("2027-07-30", "2027-08-02");
		moved.mockRestore();
		expect(text).toBe("Jul 30 – Aug 2");
	},
);
