import { LONGEST_LINE } from "./readItem";

/** What a line's own marks say that it is. A "bare" line has none, and a "rule" has nothing else. */
export type Marked = { kind: "heading" | "box" | "bullet" | "bare" | "rule"; body: string; packed?: boolean };

const RULE = /^[-=_*~#–—─ ]+$/;
// The two private-use characters are Word's bullets. A dash before a digit is a sign, as in "-10 °C bag".
const BULLET = /^(?:[•◦‣⁃∙·▪▫■●○◆◇►▶➤→\uf0a7\uf0b7]\ufe0f?|[-–—+>](?!\d)|-(?=\d+ ?[x×] )|\*(?!\*)) ?/;
const NUMBERING = /^(?:\(?\d{1,4}(?:\.-|\)|\.(?!\d)) ?|[a-z]\) )/i;
const BOX = /^(?:\[ ?\]|[☐□▢◻⬜❏]|🔲|(\[ ?[x✓✔] ?\]|[☑☒✅✓✔]))\ufe0f? ?/i;
const EMPHASIS = /^(\*{1,3}|_{1,2})([^*_ ].*?)\1$/;
const QUOTED_HEADING = /^“(.+)”:$/;
const FRAMED_HEADINGS = [/^#+(?!\d) ?(.+?)(?: #+)?$/, /^[-=–—]{2,} ?(.+?) ?[-=–—]{2,}$/, /^\[([^[\]]+)\]$/];

const plain = (text: string): string => text.replace(EMPHASIS, "$2");
const withoutColon = (text: string): string => text.replace(/ ?[:：]$/, "");

function heading(text: string): Marked {
	return { kind: "heading", body: withoutColon(plain(withoutColon(text))).trim() };
}

/** Takes the marks off one tidy line of a pasted list. */
export function readLine(text: string): Marked {
	if (text.length > LONGEST_LINE) return { kind: "box", body: text };
	if (RULE.test(text)) return { kind: "rule", body: "" };
	const quoted = QUOTED_HEADING.exec(text)?.[1];
	if (quoted) return { kind: "heading", body: quoted.trim() };

	const body = text.replace(BULLET.test(text) ? BULLET : NUMBERING, "");
	const box = BOX.exec(body);
	if (box) return { kind: "box", body: plain(body.slice(box[0].length)), packed: box[1] !== undefined };

	const framed = FRAMED_HEADINGS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
	if (framed) return heading(framed);
	if (EMPHASIS.test(withoutColon(text))) return heading(text);
	if (withoutColon(body) !== body) return heading(body);
	return { kind: body === text ? "bare" : "bullet", body: plain(body) };
}
