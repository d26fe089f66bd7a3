import { inLanguage, type Localized } from "../domain/language";
import { inUnits } from "../domain/measures";
import { useLocale } from "./locale";

/** Unseen, it keeps a range such as 5–8 on one line. */
const WORD_JOINER = "\u2060";

/** Words a guide's bundled text in the reader's language and units. */
export function useGuideText(): (text: Localized) => string {
	const { language, units } = useLocale();
	return (text) => inUnits(inLanguage(text, language), units).replace(/(\d–)(?=\d)/g, `$1${WORD_JOINER}`);
}
