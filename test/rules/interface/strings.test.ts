import { preferredLanguage } from "../../../src/domain/language";
import { createI18n, resources } from "../../../src/i18n";
import { errorText } from "../../../src/i18n/errorText";

const flatten = (tree, prefix = "") =>
	Object.entries(tree).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
	);
const stringsOf = (tag) => flatten(resources[tag].translation);
// A singular may spell its number out.
const slots = (text) =>
	[...text.matchAll(/{{(\w+)/g)]
		.map(([, name]) => name)
		.filter((name) => name !== "count")
		.sort();
const shape = (tag) => Object.fromEntries(stringsOf(tag).map(([key, text]) => [key, text.trim() && slots(text)]));

test.each(["fr", "es"])("%s has every English string, with the same values to fill in", (tag) => {
	expect(shape(tag)).toEqual(shape("en"));
});

test.each(["fr", "fr-CA"])("%s never lets a line break at its punctuation", (tag) => {
	expect(stringsOf(tag).filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test("French counts zero as singular, and a missing text falls back to English", () => {
	const i18n = createI18n("fr-CA");
	expect(i18n.t("trips.nights", { count: 0 })).toBe("0 nuit");
	const fork = i18n.cloneInstance({ forkResourceStore: true });
	fork.addResource("en", "translation", "onlyEnglish", "Hello");
	expect(fork.t("onlyEnglish")).toBe("Hello");
});

test("a rule's message is worded with its limit", () => {
	expect(errorText(createI18n("en-US").t, "tooLong:5000")).toBe("Too long: use at most 5,000 characters.");
});

test.each([
	[["fr-CA", "en-CA"], "fr"],
	[["de-DE", "es-419"], "es"],
	[["ja"], "en"],
])("a device set to %j gets %s", (tags, language) => {
	expect(preferredLanguage(tags)).toBe(language);
});
