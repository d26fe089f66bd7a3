import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../../../components/useNow";
import { placeOf, type Place } from "../../../../domain/place";
import { campName, type Trip } from "../../../../domain/records/trip";
import type { PlaceChoice } from "../../../../domain/sky/placeChoice";
import { ageText } from "../../../../i18n/ageText";
import { useFormat } from "../../../../i18n/locale";
import { useAppDispatch, useAppSelector, useRecord } from "../../../../store/hooks";
import { placeChosen } from "../../../../store/skyPlace";
import { useGps, type Gps } from "./useGps";

export type SkyPlace = {
	/** The same object for as long as its coordinates are the same. */
	place: Place | undefined;
	/** "GPS, just now", "Last known position, 2 h ago", a campground or coordinates; else why there is no place. */
	label: string;
	searching: boolean;
	choice: PlaceChoice;
	trip: Trip | undefined;
	gps: Gps;
	/** Sets the place of both sky tools. */
	choose(choice: PlaceChoice): void;
	/** Calls GPS off, so that a late fix does not take away a field that the camper is typing in. */
	holdForTyping(): void;
};

const GPS: PlaceChoice = { source: "gps" };

/** Where the sky is seen from. With `tripId`, this screen alone starts at that trip's campground. */
export function useSkyPlace(tripId?: string): SkyPlace {
	const { t } = useTranslation();
	const format = useFormat();
	const now = useNow();
	const dispatch = useAppDispatch();
	const shared = useAppSelector((state) => state.skyPlace.choice);
	const [own, setOwn] = useState<PlaceChoice | undefined>(tripId ? { source: "trip", tripId } : undefined);
	const asked = own ?? shared;
	const record = useRecord("trips", asked.source === "trip" ? asked.tripId : undefined);
	// A chosen trip may since have been deleted, or have lost its coordinates.
	const trip = record && placeOf(record) && record;
	const choice = asked.source === "trip" && !trip ? GPS : asked;
	const gps = useGps(useIsFocused() && choice.source === "gps");
	const searching = gps.status === "starting" || gps.status === "searching";
	const { latitude, longitude } = (choice.source === "manual" ? choice.place : (trip ?? gps.fix)) ?? {};
	const place = useMemo(() => placeOf({ latitude, longitude }), [latitude, longitude]);

	const describe = (): string => {
		if (trip) return campName(trip);
		if (!place) return t(`sky.place.${searching ? "searching" : gps.status === "denied" ? "denied" : "none"}`);
		if (choice.source === "manual" || !gps.fix) return format.place(place, 2);
		return t(gps.status === "found" ? "sky.place.gps" : "sky.place.lastKnown", { age: ageText(t, gps.fix.time, now) });
	};

	return {
		place,
		label: describe(),
		searching,
		choice,
		trip,
		gps,
		choose(next) {
			if (next.source === "gps" && choice.source === "gps") gps.retry();
			setOwn(undefined);
			dispatch(placeChosen(next));
		},
		holdForTyping() {
			if (searching) setOwn({ source: "manual" });
		},
	};
}
