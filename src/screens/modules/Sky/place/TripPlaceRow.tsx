import type { ReactNode } from "react";
import { campName, type Trip } from "../../../../domain/records/trip";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import { useFormat } from "../../../../i18n/locale";
import PlaceRow from "./PlaceRow";

type Props = { trip: Trip; chosen: boolean; onChoose(choice: PlaceChoice): void };

export default function TripPlaceRow({ trip, chosen, onChoose }: Props): ReactNode {
	const dates = useFormat().dayRange(trip.arrivalDate, trip.departureDate);
	return (
		<PlaceRow
			icon="bonfire-outline"
			label={campName(trip)}
			detail={trip.campground ? `${dates} · ${trip.name}` : dates}
			chosen={chosen}
			onPress={() => onChoose({ source: "trip", tripId: trip.id })}
		/>
	);
}
