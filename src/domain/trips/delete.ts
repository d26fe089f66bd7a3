import type { Plan } from "../records/change";

/** Removes a trip with its packing list, meals and groceries. Its notebook entry stays, unlinked. */
export function deleteTrip(tripId: string): Plan {
	return ({ records }) => {
		const trip = records.get("trips", tripId);
		if (!trip) return {};
		const checklists = records.all("checklists").filter((list) => list.tripId === tripId);
		const entries = records.all("entries").filter((entry) => entry.tripId === tripId);
		return {
			put: { entries: entries.map((entry) => ({ ...entry, tripId: undefined })) },
			remove: {
				trips: [trip],
				checklists,
				items: checklists.flatMap((list) => records.of("items", list.id)),
				meals: records.of("meals", tripId),
				ingredients: records.of("ingredients", tripId),
				grocery: records.of("grocery", tripId),
			},
		};
	};
}
