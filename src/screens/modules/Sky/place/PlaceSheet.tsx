import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Sheet from "../../../../components/overlays/Sheet";
import RowsCard from "../../../../components/RowsCard";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import ManualPlaceForm from "./ManualPlaceForm";
import PlaceRow from "./PlaceRow";
import TripPlacesCard from "./TripPlacesCard";
import TripPlacesList from "./TripPlacesList";
import { usePlaceForm } from "./usePlaceForm";
import type { SkyPlace } from "./useSkyPlace";

type Props = { skyPlace: SkyPlace; /** Opens on the whole list of trips. */ tripsOnly?: boolean; onClose(): void };

/** Chooses between GPS, a trip's campground and typed coordinates. */
export default function PlaceSheet({ skyPlace, tripsOnly = false, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const form = usePlaceForm(skyPlace.choice);
	const [browsing, setBrowsing] = useState(false);
	const onGps = skyPlace.choice.source === "gps";
	const choose = (choice: PlaceChoice): void => {
		skyPlace.choose(choice);
		onClose();
	};

	if (tripsOnly || browsing) {
		return (
			<Sheet title={t("sky.place.useTrip")} scroll={false} onClose={browsing ? () => setBrowsing(false) : onClose}>
				<TripPlacesList chosenId={skyPlace.trip?.id} onChoose={choose} />
			</Sheet>
		);
	}
	return (
		<Sheet
			title={t("location.label")}
			dirty={form.formState.isDirty}
			attempts={form.formState.submitCount}
			onClose={onClose}
		>
			<RowsCard>
				<PlaceRow
					icon="navigate-outline"
					label={t("sky.place.useGps")}
					detail={onGps ? skyPlace.label : t("sky.place.gpsOffline")}
					chosen={onGps}
					onPress={() => choose({ source: "gps" })}
				/>
			</RowsCard>
			<TripPlacesCard chosenId={skyPlace.trip?.id} onChoose={choose} onShowAll={() => setBrowsing(true)} />
			<ManualPlaceForm form={form} onChoose={choose} />
		</Sheet>
	);
}
