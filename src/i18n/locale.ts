import { createContext, use } from "react";
import type { Language } from "../domain/language";
import type { UnitSystem } from "../domain/measures";
import type { Format } from "./format";

/** The camper's choices, with the device's own settings filling the gaps. */
export type Locale = {
	language: Language;
	/** The device's region code, such as "CA". */
	region?: string;
	units: UnitSystem;
	/** 0 for Sunday. */
	weekStart: number;
	format: Format;
};

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
	const locale = use(LocaleContext);
	if (!locale) throw new Error("useLocale needs a LocaleProvider");
	return locale;
}

export function useFormat(): Format {
	return useLocale().format;
}
