import { createI18n } from "../../src/i18n";
import { createFormat } from "../../src/i18n/format";
import { journalWriter } from "../../src/screens/modules/Settings/components/journal/journalHtml";
import { palettes } from "../../src/theme/palettes";

export function journalIn(tag: string) {
	const today = "2027-07-01";
	return journalWriter({
		t: createI18n(tag).t,
		tag,
		format: createFormat({ tag, today }),
		palette: palettes.basecamp,
		today,
	});
}
