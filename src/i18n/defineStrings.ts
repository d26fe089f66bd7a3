import type { Language } from "../domain/language";

type Tree = { [key: string]: string | Tree };
type Some<T> = { [K in keyof T]?: T[K] extends string ? string : Some<T[K]> };

type Strings<T> = Record<Language, T> & { "fr-CA"?: Some<T> };

/** One feature's text. The compiler holds French and Spanish to the English keys; Canadian French may replace some. */
export function defineStrings<T extends Tree>(strings: { en: T } & Strings<NoInfer<T>>): Strings<T> {
	return strings;
}
