import type { TFunction } from "i18next";
import { daysBetween, type Day } from "../domain/calendar";
import { placeOf } from "../domain/place";
import type { Trip } from "../domain/records/trip";
import { phaseOn, tripDays, tripNights, type TripDates } from "../domain/trips/status";
import type { Format } from "./format";
import { mapText } from "./placeText";

/** "In 12 days", "Day 2 of 7", "Ended" or "Completed". */
export function phaseText(t: TFunction, trip: Trip, today: Day): string {
	const phase = phaseOn(trip, today);
	const daysToGo = daysBetween(today, trip.arrivalDate);
	if (phase === "upcoming") return t("trips.daysToGo", { count: daysToGo });
	if (phase === "atCamp") return t("trips.dayOf", { day: 1 - daysToGo, days: tripDays(trip) });
	return t(`trips.${phase}`);
}

/** "3 days, 2 nights". */
export function lengthText(t: TFunction, dates: TripDates): string {
	const nights = tripNights(dates);
	const days = t("trips.days", { count: nights + 1 });
	return nights > 0 ? `${days}, ${t("trips.nights", { count: nights })}` : days;
}

/** The plan to leave with someone at home. It holds neither the booking confirmation nor the private notes. */
export function planText(t: TFunction, format: Format, trip: Trip): string {
	const place = placeOf(trip);
	const lines = [
		t("trips.plan.title", { name: trip.name }),
		trip.campground && t("trips.plan.where", { campground: trip.campground }),
		trip.siteNumber && t("trips.plan.site", { site: trip.siteNumber }),
		place && t("trips.plan.coordinates", { place: mapText(place) }),
		t("trips.plan.arrival", { date: format.day(trip.arrivalDate, "full") }),
		t("trips.plan.return", { date: format.day(trip.departureDate, "full") }),
		t("trips.plan.overdue"),
	];
	return lines.filter(Boolean).join("\n");
}
