import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import FieldNote from "../../../../components/forms/FieldNote";
import { mealsFitting } from "../../../../domain/trips/save";
import type { TripDates } from "../../../../domain/trips/status";
import { useGroup } from "../../../../store/hooks";

type Props = { repeatedId: string; dates: TripDates };

/** What the new dates keep of the earlier trip's meals. */
export default function RepeatedMealsNote({ repeatedId, dates }: Props): ReactNode {
	const { t } = useTranslation();
	const meals = useGroup("meals", repeatedId);
	if (!meals?.length) return null;
	const leftOut = meals.length - mealsFitting(meals, dates).length;
	return leftOut > 0 ? (
		<FieldNote icon="restaurant-outline" tone="highlight" text={t("tripEditor.mealsLeftOut", { count: leftOut })} />
	) : (
		<FieldNote icon="restaurant-outline" text={t("tripEditor.mealsCopied", { count: meals.length })} />
	);
}
