import type { Plan } from "../records/change";
import { campName } from "../records/trip";
import { statusOn } from "./status";

/** Completes a trip that has begun. It ends with one notebook entry: a new one, or its earlier one rated anew. */
export function completeTrip(tripId: string, rating: number): Plan {
	return ({ records, now, today, newId }) => {
		const trip = records.get("trips", tripId);
		if (!trip || statusOn(trip, today) === "planned") return {};
		const entry = records.all("entries").find((each) => each.tripId === tripId) ?? {
			id: newId(),
			tripId,
			siteName: campName(trip),
			date: trip.arrivalDate,
			latitude: trip.latitude,
			longitude: trip.longitude,
			wantReturn: false,
			createdAt: now,
		};
		return { put: { trips: [{ ...trip, status: "completed", rating }], entries: [{ ...entry, rating }] } };
	};
}

export function reopenTrip(tripId: string): Plan {
	return ({ records, today }) => {
		const trip = records.get("trips", tripId);
		return trip ? { put: { trips: [{ ...trip, status: statusOn({ ...trip, status: undefined }, today) }] } } : {};
	};
}
