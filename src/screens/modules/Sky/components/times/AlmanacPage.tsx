import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../../../components/Button";
import Chip from "../../../../../components/Chip";
import ScrollPage from "../../../../../components/frame/ScrollPage";
import { useNow } from "../../../../../components/useNow";
import { useRootNavigation } from "../../../../../components/useRootNavigation";
import type { Day } from "../../../../../domain/calendar";
import type { Place } from "../../../../../domain/place";
import { almanac, daySpan, middleOf } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { zoneText } from "../../../../../i18n/skyText";
import { useToday } from "../../../../../store/hooks";
import { space } from "../../../../../theme";
import type { SkyPlace } from "../../place/useSkyPlace";
import ClockNotes from "./ClockNotes";
import DarkHoursCard from "./DarkHoursCard";
import MoonCard from "./MoonCard";
import NoteCard from "./NoteCard";
import PlaceBar from "./PlaceBar";
import SunCard from "./SunCard";

type Props = {
	skyPlace: SkyPlace;
	place: Place;
	day: Day;
	onPick(day: Day): void;
	onChangePlace(): void;
	/** Absent when there is no other trip to turn to. */
	onUseTrip?(): void;
};

export default function AlmanacPage({ skyPlace, place, day, onPick, onChangePlace, onUseTrip }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const navigation = useRootNavigation();
	const isToday = day === useToday();
	const clock = useNow();
	const now = isToday ? clock : undefined;
	// The span is found afresh each time, since it moves when the phone changes time zone.
	const { start, end } = daySpan(day);
	const sky = useMemo(() => almanac(place, { start, end }), [place, start, end]);
	const zone = zoneText(format, middleOf(sky));
	const { trip, gps, choice, choose } = skyPlace;

	const openMap = (): void => {
		if (trip) choose(choice);
		navigation.navigate("StarMap");
	};

	return (
		<ScrollPage contentContainerStyle={styles.page}>
			<PlaceBar skyPlace={skyPlace} place={place} zone={zone} onPress={onChangePlace} />
			{trip && day < trip.arrivalDate && (
				<Chip
					icon="arrow-forward"
					label={t("sky.goToArrival", { date: format.day(trip.arrivalDate, "short") })}
					onPress={() => onPick(trip.arrivalDate)}
					style={styles.arrival}
				/>
			)}
			{gps.status === "unavailable" && (
				<NoteCard icon="radio-outline" text={t("sky.place.none")}>
					<Button compact kind="plain" label={t("common.tryAgain")} onPress={gps.retry} />
				</NoteCard>
			)}
			<ClockNotes sky={sky} zone={zone} />
			<SunCard sky={sky} now={now} />
			<MoonCard sky={sky} isToday={isToday} onPick={onPick} />
			<DarkHoursCard sky={sky} now={now} onOpenMap={openMap} />
			{onUseTrip && <Button kind="tinted" icon="bonfire-outline" label={t("sky.place.useTrip")} onPress={onUseTrip} />}
		</ScrollPage>
	);
}

const styles = StyleSheet.create({
	page: { paddingTop: 0 },
	arrival: { alignSelf: "center", marginVertical: -space.sm },
});
