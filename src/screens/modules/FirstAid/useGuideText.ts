import { inLanguage, type Localized } from "../../../domain/language";
import { inUnits } from "../../../domain/measures";
import { useLocale } from "../../../i18n/locale";

/** Gives the guide's text in the camper's language and units. */
export function useGuideText(): (text: Localized) => string {
	const { language, units } = useLocale();
	return (text) => inUnits(inLanguage(text, language), units);
}
