import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import { placeOf } from "../../../../domain/place";
import type { Trip } from "../../../../domain/records/trip";
import { useFormat } from "../../../../i18n/locale";
import { layout } from "../../../../theme";
import ReadOutRow from "./ReadOutRow";

type Props = { trip: Trip };

export default function CampCard({ trip }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { campground, siteNumber } = trip;
	const place = placeOf(trip);
	if (!campground && !siteNumber && !place) return null;
	return (
		<Card style={layout.stack}>
			{!!campground && <ReadOutRow variant="subtitle" label={t("firstAid.call.campground")} value={campground} />}
			{!!siteNumber && <ReadOutRow variant="subtitle" label={t("trips.site")} value={siteNumber} />}
			{place && (
				<AppText selectable variant="small" tone="muted">
					{t("firstAid.call.savedPlace", { place: format.place(place) })}
				</AppText>
			)}
		</Card>
	);
}
