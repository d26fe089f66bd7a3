import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { phaseOn } from "../../domain/trips/status";
import { phaseText } from "../../i18n/tripText";
import { useToday } from "../../store/hooks";
import type { TripTabProps } from "../../types/navigation";
import Badge from "../Badge";

/** Where a trip stands today. An ended trip stands out, because it waits for its rating. */
export default function PhaseBadge({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const today = useToday();
	return <Badge label={phaseText(t, trip, today)} tone={phaseOn(trip, today) === "ended" ? "highlight" : "accent"} />;
}
