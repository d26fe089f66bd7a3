import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import type { Day } from "../../../../domain/calendar";
import { nearestSkyDay, SKY_YEARS, tripSkyDay } from "../../../../domain/sky";
import { useAppDispatch, useAppSelector, useRecord, useToday } from "../../../../store/hooks";
import { noticeShown } from "../../../../store/notice";
import { selectTripsWithPlaces } from "../../../../store/skyPlace";
import type { ScreenProps } from "../../../../types/navigation";
import AlmanacPage from "../components/times/AlmanacPage";
import DayBar from "../components/times/DayBar";
import NoPlaceState from "../place/NoPlaceState";
import PlaceSheet from "../place/PlaceSheet";
import { useSkyPlace } from "../place/useSkyPlace";

export default function SkyTimesScreen({ route: { params } }: ScreenProps<"SkyTimes">): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const today = useToday();
	const trips = useAppSelector(selectTripsWithPlaces);
	const openedFrom = useRecord("trips", params?.tripId);
	const skyPlace = useSkyPlace(params?.tripId);
	const [sheet, setSheet] = useState<"place" | "trips">();
	// Today is held as no pick at all, so that the screen turns over at midnight.
	const unlessToday = (day: Day): Day | undefined => (day === today ? undefined : day);
	const [picked, setPicked] = useState(() => openedFrom && unlessToday(tripSkyDay(openedFrom, today)));
	const day = nearestSkyDay(picked ?? today);
	const { place, trip, choice, choose } = skyPlace;
	const otherTrip = trips.find(({ id }) => id !== trip?.id);

	const pick = (wanted: Day): void => {
		if (nearestSkyDay(wanted) !== wanted) dispatch(noticeShown({ text: t("sky.outOfRange", SKY_YEARS) }));
		setPicked(unlessToday(wanted));
	};
	const backToToday = place && day !== today && (
		<Button compact kind="plain" label={t("common.today")} onPress={() => pick(today)} />
	);

	return (
		<Screen header={<Header title={t("screens.SkyTimes")} right={backToToday} />}>
			{place ? (
				<>
					<DayBar day={day} trip={trip} onPick={pick} />
					<AlmanacPage
						// A new choice starts at the top, where the place is named.
						key={trip?.id ?? choice.source}
						skyPlace={skyPlace}
						place={place}
						day={day}
						onPick={pick}
						onChangePlace={() => setSheet("place")}
						onUseTrip={
							otherTrip &&
							(() => (trips.length > 1 ? setSheet("trips") : choose({ source: "trip", tripId: otherTrip.id })))
						}
					/>
				</>
			) : (
				<NoPlaceState skyPlace={skyPlace} />
			)}
			{sheet && <PlaceSheet skyPlace={skyPlace} tripsOnly={sheet === "trips"} onClose={() => setSheet(undefined)} />}
		</Screen>
	);
}
