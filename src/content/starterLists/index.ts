import { inLanguage, type Language, type Localized } from "../../domain/language";
import type { ItemDraft } from "../../domain/packing/forms";

export const STARTERS = ["car", "backpacking", "canoe", "winter"] as const;
export type Starter = (typeof STARTERS)[number];

/**
 * One catalogue serves all four lists, so an item has the same name and category in each, and two lists loaded into
 * one trip do not repeat it. `lists` gives its quantity for one camper in each list that has it.
 */
type Catalogue = { category: Localized; items: { label: Localized; lists: Partial<Record<Starter, number>> }[] }[];

export function starterItems(starter: Starter, language: Language): ItemDraft[] {
	const catalogue: Catalogue = require("./gear.json");
	return catalogue.flatMap((group) => {
		const category = inLanguage(group.category, language);
		return group.items.flatMap(({ label, lists: { [starter]: quantity } }) =>
			quantity ? { label: inLanguage(label, language), category, quantity, packed: false } : [],
		);
	});
}
