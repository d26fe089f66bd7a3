/** Text on one line, without the doubled spaces and invisible marks that come along when it is copied. */
export function tidy(text: string): string {
	return text
		.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\ufffc]/g, "")
		.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, " ")
		.trim()
		.normalize("NFC");
}
