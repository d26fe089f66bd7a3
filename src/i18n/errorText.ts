import type { TFunction } from "i18next";

/**
 * Words a rule's message. A message is a translation key with an optional limit, as in "tooLong:60". A key with no
 * dot is one of the common errors.
 */
export function errorText(t: TFunction, message: string): string {
	const [key = "", limit] = message.split(":");
	return t(key.includes(".") ? key : `errors.${key}`, { limit: Number(limit), defaultValue: t("errors.invalid") });
}
