import { yearOf } from "../calendar";
import { byId, groupBy } from "../lists";
import { newestFirst } from "../notebook/browse";
import { inOrder } from "../notebook/photos";
import type { NotebookEntry, Photo } from "../records/notebook";
import type { Trip } from "../records/trip";
import { totalNights } from "../trips/status";
import type { Snapshot } from "./snapshot";

export type JournalPage = { entry: NotebookEntry; trip?: Trip; /** The cover first. */ photos: Photo[] };

/** The notebook as journal.html shows it, latest first. */
export type Journal = {
	years: [year: number, pages: JournalPage[]][];
	/** The latest entry for each site that the camper wants to return to. */
	favourites: NotebookEntry[];
	totals: { entries: number; nights: number; photos: number };
};

/** Gives the page in pieces, about one to an entry. */
export type JournalWriter = (journal: Journal) => Iterable<string>;

export function journalOf({ entries, trips, photos }: Snapshot): Journal {
	const tripsById = byId(trips);
	const albums = groupBy(inOrder(photos), ({ entryId }) => entryId);
	const latestFirst = newestFirst(entries);
	const pages = latestFirst.map((entry) => ({
		entry,
		trip: tripsById.get(entry.tripId),
		photos: albums.get(entry.id) ?? [],
	}));
	const wanted = groupBy(
		latestFirst.filter(({ wantReturn }) => wantReturn),
		({ siteName }) => siteName.toLowerCase(),
	);
	return {
		years: [...groupBy(pages, ({ entry }) => yearOf(entry.date))],
		favourites: [...wanted.values()].flatMap((visits) => visits.slice(0, 1)),
		totals: {
			entries: entries.length,
			nights: totalNights(pages.flatMap(({ trip }) => trip ?? [])),
			photos: photos.length,
		},
	};
}
