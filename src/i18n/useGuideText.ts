import { inLanguage, type Localized } from "../domain/language";
import { inUnits } from "../domain/measures";
import { useLocale } from "./locale";

/** Words a guide's bundled text in the reader's language and units. */
export function useGuideText(): (text: Localized) => string {
	const { language, units } = useLocale();
	return (text) => inUnits(inLanguage(text, language), units);
}
