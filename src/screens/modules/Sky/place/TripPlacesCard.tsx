import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ActionRow from "../../../../components/ActionRow";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import RowsCard from "../../../../components/RowsCard";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import { useAppSelector } from "../../../../store/hooks";
import { selectTripsWithPlaces } from "../../../../store/skyPlace";
import TripPlaceRow from "./TripPlaceRow";

const ROWS = 3;

type Props = { chosenId?: string; onChoose(choice: PlaceChoice): void; onShowAll(): void };

/** The likeliest few trips, and a way to the rest. */
export default function TripPlacesCard({ chosenId, onChoose, onShowAll }: Props): ReactNode {
	const { t } = useTranslation();
	const trips = useAppSelector(selectTripsWithPlaces);
	const shown = trips.length > ROWS ? trips.slice(0, ROWS - 1) : trips;
	return (
		<Field label={t("sky.place.useTrip")}>
			{trips.length === 0 ? (
				<FieldNote icon="bonfire-outline" text={t("sky.place.noTrips")} />
			) : (
				<RowsCard>
					{shown.map((trip) => (
						<TripPlaceRow key={trip.id} trip={trip} chosen={trip.id === chosenId} onChoose={onChoose} />
					))}
					{shown !== trips && <ActionRow icon="list-outline" label={t("sky.place.allTrips")} onPress={onShowAll} />}
				</RowsCard>
			)}
		</Field>
	);
}
