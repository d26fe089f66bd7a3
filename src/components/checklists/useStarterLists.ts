import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { starterItems, STARTERS, type Starter } from "../../content/starterLists";
import type { ItemDraft } from "../../domain/packing/forms";
import { useLocale } from "../../i18n/locale";
import type { IconName } from "../Icon";

const ICONS: Record<Starter, IconName> = {
	car: "car-outline",
	backpacking: "footsteps-outline",
	canoe: "water-outline",
	winter: "snow-outline",
};

export type StarterList = { name: string; hint: string; icon: IconName; items: ItemDraft[] };

export function useStarterLists(): StarterList[] {
	const { t } = useTranslation();
	const { language } = useLocale();
	return useMemo(
		() =>
			STARTERS.map((starter) => ({
				name: t(`checklists.starters.${starter}.name`),
				hint: t(`checklists.starters.${starter}.hint`),
				icon: ICONS[starter],
				items: starterItems(starter, language),
			})),
		[t, language],
	);
}
