import type { TFunction } from "i18next";
import type { Added } from "../../domain/packing/addItems";

/** "3 added", or "1 added, 1 already there". */
export function addedText(t: TFunction, { added, alreadyThere }: Added): string {
	const text = t("checklists.added", { count: added });
	return alreadyThere > 0 ? `${text}, ${t("checklists.alreadyThere", { count: alreadyThere })}` : text;
}
