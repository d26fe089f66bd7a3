import type { Crossings } from "./crossings";

/** Epoch milliseconds, with `start` ≤ time < `end`. */
export type Span = { start: number; end: number };

function paired(starts: number[], ends: number[], lastEnd: number): Span[] {
	return starts.map((start, i) => ({ start, end: ends[i] ?? lastEnd }));
}

export function spansAbove({ rise, set, startsAbove }: Crossings, { start, end }: Span): Span[] {
	return paired(startsAbove ? [start, ...rise] : rise, set, end);
}

export function spansBelow({ rise, set, startsAbove }: Crossings, { start, end }: Span): Span[] {
	return paired(startsAbove ? set : [start, ...set], rise, end);
}

/** The time that two ordered lists share. */
export function overlaps(these: readonly Span[], those: readonly Span[]): Span[] {
	const shared: Span[] = [];
	for (const one of these) {
		for (const other of those) {
			const start = Math.max(one.start, other.start);
			const end = Math.min(one.end, other.end);
			if (start < end) shared.push({ start, end });
		}
	}
	return shared;
}

export function totalLength(spans: readonly Span[]): number {
	return spans.reduce((sum, { start, end }) => sum + (end - start), 0);
}
