import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";

/** How long ago a position was taken. */
export function ageText(t: TFunction, time: number, now: number): string {
	const minutes = differenceInMinutes(now, time);
	const hours = differenceInHours(now, time);
	if (minutes < 1) return t("location.age.now");
	if (hours < 1) return t("location.age.minutes", { count: minutes });
	return hours < 48
		? t("location.age.hours", { count: hours })
		: t("location.age.days", { count: Math.floor(hours / 24) });
}
