import { yearOf } from "../calendar";
import { groupBy, sortBy } from "../lists";
import type { NotebookEntry } from "../records/notebook";
import { searchBy } from "../search";

/** The fewest and the most stars that each choice lets through. An unrated entry has 0. */
const STAR_RANGES = {
	any: [0, 5],
	five: [5, 5],
	fourUp: [4, 5],
	threeUp: [3, 5],
	low: [1, 2],
	unrated: [0, 0],
} as const;
export type RatingFilter = keyof typeof STAR_RANGES;
export const RATING_FILTERS = Object.keys(STAR_RANGES) as RatingFilter[];

export type Filters = { query: string; wantReturn: boolean; rating: RatingFilter };
export const NO_FILTERS: Filters = { query: "", wantReturn: false, rating: "any" };

const search = searchBy<NotebookEntry>(({ siteName, notes = "" }) => `${siteName} ${notes}`);

export function newestFirst(entries: readonly NotebookEntry[]): NotebookEntry[] {
	return sortBy(entries, ({ date, createdAt, id }) => date + createdAt + id).reverse();
}

export function filterEntries(
	entries: readonly NotebookEntry[],
	{ query, wantReturn, rating }: Filters,
): readonly NotebookEntry[] {
	const [fewest, most] = STAR_RANGES[rating];
	const passes = ({ rating: stars = 0, wantReturn: flagged }: NotebookEntry): boolean =>
		stars >= fewest && stars <= most && (flagged || !wantReturn);
	return search(entries.filter(passes), query);
}

type EntryLine = { key: string; entries: NotebookEntry[] };
type YearSection = { key: string; count: number; data: EntryLine[] };

/** Sorted entries under their years, `columns` to a line. */
export function yearSections(entries: readonly NotebookEntry[], columns: number): YearSection[] {
	return [...groupBy(entries, ({ date }) => yearOf(date))].map(([year, ofYear]) => ({
		key: String(year),
		count: ofYear.length,
		data: ofYear.flatMap(({ id }, at) => (at % columns ? [] : { key: id, entries: ofYear.slice(at, at + columns) })),
	}));
}
