import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { amountsOf, manualAmounts, type GroceryLine } from "../../../domain/grocery/lines";
import {
	addManualItems,
	deleteManualItem,
	markBought,
	markNotBought,
	resetBought,
} from "../../../domain/grocery/plans";
import { readLine } from "../../../domain/meals/form";
import type { PastedItem } from "../../../domain/meals/pasted";
import type { Plan } from "../../../domain/records/change";
import { lineText } from "../../../i18n/groceryText";
import { useLocale } from "../../../i18n/locale";
import { commit } from "../../../store/commit";
import { useAppDispatch } from "../../../store/hooks";

export type GroceryActions = {
	toggle(line: GroceryLine): void;
	/** Gives a rule's message if the text cannot be added. */
	add(text: string): string | undefined;
	/** Resolves to whether they were added. */
	addAll(items: PastedItem[]): Promise<boolean>;
	deleteManual(line: GroceryLine): void;
	reset(): void;
};

export function useGroceryActions(tripId: string): GroceryActions {
	const { t } = useTranslation();
	const locale = useLocale();
	const dispatch = useAppDispatch();
	return useMemo(() => {
		const run = (plan: Plan, undoable?: string): void => void dispatch(commit(plan, { undoable }));
		return {
			toggle(line) {
				if (line.bought) return run(markNotBought(tripId, line.key));
				// Unticking would not bring back how much had been bought before, so Undo does.
				const undoable = line.more ? t("grocery.confirmed", { item: lineText(t, locale, line) }) : undefined;
				run(markBought(tripId, line), undoable);
			},
			add(text) {
				const read = readLine(text);
				if (typeof read === "string") return read;
				const item = lineText(t, locale, { name: read.name, amounts: amountsOf([read]), uses: [] });
				run(addManualItems(tripId, [read], locale.units), t("grocery.added", { item }));
				return undefined;
			},
			async addAll(items) {
				const undoable = t("grocery.pasted", { count: items.length });
				return !!(await dispatch(commit(addManualItems(tripId, items, locale.units), { undoable })));
			},
			deleteManual(line) {
				const item = lineText(t, locale, { name: line.name, amounts: manualAmounts(line.state), uses: [] });
				run(deleteManualItem(tripId, line), t("grocery.deleted", { item }));
			},
			reset: () => run(resetBought(tripId), t("grocery.wasReset")),
		};
	}, [dispatch, locale, t, tripId]);
}
