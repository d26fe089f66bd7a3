export const LANGUAGES = ["en", "fr", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Bundled content in each language. */
export type Localized<T = string> = { en: T } & Partial<Record<Language, T>>;

export function inLanguage<T>(content: Localized<T>, language: Language): T {
	return content[language] || content.en;
}

/** The first of the device's language tags that the app speaks. */
export function preferredLanguage(tags: readonly string[]): Language {
	return tags.flatMap((tag) => LANGUAGES.filter((language) => language === tag.split("-")[0]))[0] ?? "en";
}
