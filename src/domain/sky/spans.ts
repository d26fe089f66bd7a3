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
	for (let i = 0; i < these.length; i++) {
		for (let j = 0; j < those.length; j++) {
			const start = Math.max(these[i]!.start, those[j]!.start);
			const end = Math.min(these[i]!.end, those[j]!.end);
			if (start < end) shared.push({ start, end });
		}
	}
	return shared;
}

export function middleOf({ start, end }: Span): number {
	return (start + end) / 2;
}

export function totalLength(spans: readonly Span[]): number {
	return spans.reduce((sum, { start, end }) => sum + (end - start), 0);
}
