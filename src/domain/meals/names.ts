import { tidy } from "../text";

/** A name as the grocery list compares it. Accents count, since pâte is not pâté. */
export function nameKey(name: string): string {
	return tidy(name.replace(/[’‘ʼ`´′]/g, "'").normalize("NFKC"))
		.toLowerCase()
		.replaceAll("œ", "oe")
		.replaceAll("æ", "ae")
		.replace(/[‐–—]/g, "-");
}
