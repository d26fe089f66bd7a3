const OPENING = { characters: 450, lines: 10 };
/** Folding away less than this would save no room. */
const WORTH_FOLDING = 150;

/** The start of long notes, cut between words. Short notes come back whole. */
export function opening(notes: string): string {
	const start = notes.slice(0, OPENING.characters).split("\n", OPENING.lines).join("\n");
	if (notes.length - start.length < WORTH_FOLDING) return notes;
	const lastGap = notes.slice(0, start.length + 1).search(/\s+\S*$/);
	// Text with no gap is cut anywhere but inside an emoji.
	return `${lastGap > 0 ? start.slice(0, lastGap) : start.replace(/[\ud800-\udbff]$/, "")}…`;
}
