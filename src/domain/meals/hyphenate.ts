const VOWEL = "[aeiouyà-æè-ïò-öù-üœ]";
/** A consonant before a vowel, or a pair that English, French and Spanish keep together. */
const SYLLABLE_START = new RegExp(`(?:[bcdfgpt]r|[bcfgp]l|[cpst]h|gn|[b-df-hj-np-tv-xzçñ])(?=${VOWEL})`, "gi");
const SHORTEST_PART = 3;

/** Puts a soft hyphen near the middle of each word of more than `letters`, which iOS would cut anywhere, unmarked. */
export function hyphenate(title: string, letters: number): string {
	return title.replace(/[^\s-]+/g, (word) => {
		if (word.length <= letters) return word;
		const offMiddle = (index: number): number => Math.abs(index - word.length / 2);
		const [at] = [...word.matchAll(SYLLABLE_START)]
			.map(({ index }) => index)
			.filter((index) => index >= SHORTEST_PART && index < word.length - SHORTEST_PART)
			.sort((a, b) => offMiddle(a) - offMiddle(b));
		return at ? `${word.slice(0, at)}\u00ad${word.slice(at)}` : word;
	});
}
