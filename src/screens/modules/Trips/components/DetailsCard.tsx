import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import FactRow from "../../../../components/FactRow";
import RowsCard from "../../../../components/RowsCard";
import { placeOf } from "../../../../domain/place";
import { useFormat } from "../../../../i18n/locale";
import { useRecord } from "../../../../store/hooks";
import type { TripTabProps } from "../../../../types/navigation";

/** The header may cut a name longer than this. */
const FITS_HEADER = 30;

export default function DetailsCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const list = useRecord("checklists", trip.checklistId);
	const place = placeOf(trip);
	return (
		<RowsCard>
			{trip.name.length > FITS_HEADER && (
				<FactRow icon="trail-sign-outline" label={t("tripEditor.name")} value={trip.name} />
			)}
			<FactRow icon="enter-outline" label={t("trips.arrival")} value={format.day(trip.arrivalDate, "full")} />
			<FactRow icon="exit-outline" label={t("trips.departure")} value={format.day(trip.departureDate, "full")} />
			{place && <FactRow icon="location-outline" label={t("location.label")} value={format.place(place)} />}
			{list && <FactRow icon="checkbox-outline" label={t("trips.checklist")} value={list.name} />}
			{!!trip.notes && <FactRow icon="document-text-outline" label={t("trips.notes")} value={trip.notes} />}
		</RowsCard>
	);
}
