import { remove as removeAccents } from "remove-accents";
import { memoized } from "./memoized";

/** Text as a search compares it: lower case, with no accents, ligatures or punctuation. */
export function fold(text: string): string {
	return removeAccents(text.normalize("NFC"))
		.toLowerCase()
		.replace(/[\s'’‘`´\-‐–—.,;:!?¡¿()«»"“”/]+/g, " ")
		.trim();
}

/** A test that passes folded text holding every word of the query. An empty query passes all text. */
export function matcher(query: string): (folded: string) => boolean {
	const words = fold(query).split(" ");
	return (folded) => words.every((word) => folded.includes(word));
}

/** Makes a search over records. Each record's text is folded once, the first time that it is searched. */
export function searchBy<T extends object>(
	textOf: (record: T) => string,
): (records: readonly T[], query: string) => readonly T[] {
	const folded = memoized((record: T) => fold(textOf(record)));
	return (records, query) => {
		if (!query.trim()) return records;
		const matches = matcher(query);
		return records.filter((record) => matches(folded(record)));
	};
}
