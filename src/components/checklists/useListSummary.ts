import { useTranslation } from "react-i18next";
import type { Checklist, ChecklistItem } from "../../domain/records/checklist";
import { useFormat } from "../../i18n/locale";
import { useGroup, useRecord } from "../../store/hooks";
import type { IconName } from "../Icon";

type ListSummary = {
	list?: Checklist;
	items?: readonly ChecklistItem[];
	icon: IconName;
	size: string;
	/** Its trip's dates, which tell one year's "Canoe week" from the next. */
	dates?: string;
};

export function useListSummary(listId: string): ListSummary {
	const { t } = useTranslation();
	const format = useFormat();
	const list = useRecord("checklists", listId);
	const trip = useRecord("trips", list?.tripId);
	const items = useGroup("items", listId);
	return {
		list,
		items,
		icon: trip ? "trail-sign-outline" : "bookmark-outline",
		size: items ? t("checklists.items", { count: items.length }) : "…",
		dates: trip && format.dayRange(trip.arrivalDate, trip.departureDate),
	};
}
