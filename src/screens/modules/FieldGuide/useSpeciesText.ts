import { inLanguage, type Localized } from "../../../domain/language";
import { inUnits } from "../../../domain/measures";
import { useLocale } from "../../../i18n/locale";

/** Words the guide's text in the reader's language and units. */
export function useSpeciesText(): (text: Localized) => string {
	const { language, units } = useLocale();
	return (text) => inUnits(inLanguage(text, language), units);
}
