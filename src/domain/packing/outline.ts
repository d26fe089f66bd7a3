import { tidy } from "../text";
import { readLine, type Marked } from "./readLine";

type Line = Marked & {
	/** Counted from 1, blank lines included. */
	number: number;
	text: string;
	indent: number;
	opensParagraph: boolean;
};

const LINE_END = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;
const TAB = "    ";

/** Two marks are known by the tab beside them: Word's "o" bullet, and a table's column of quantities. */
function withoutTabs(raw: string): string {
	return raw
		.trim()
		.replace(/^o\t/, "• ")
		.replace(/([^\s.)\]]{2})\t(\d+)$/, "$1 (×$2)");
}

/** The lines that hold something, or undefined if there are more than `limit`. */
export function linesOf(pasted: string, limit: number): Line[] | undefined {
	const lines: Line[] = [];
	for (const [index, raw] of pasted.split(LINE_END).entries()) {
		const text = raw && tidy(raw);
		if (!text) continue;
		if (lines.length === limit) return undefined;
		const above = lines.at(-1);
		lines.push({
			...readLine(raw.includes("\t") ? tidy(withoutTabs(raw)) : text),
			number: index + 1,
			text,
			indent: (/^[ \t\u00a0]*/.exec(raw)?.[0] ?? "").replaceAll("\t", TAB).length,
			opensParagraph: above?.number !== index || above.kind === "rule",
		});
	}
	return lines;
}

const isListed = (line?: Line): boolean => line?.kind === "bullet" || line?.kind === "box";
const isDoubleRule = (line?: Line): boolean => /^={3,}$/.test(line?.text ?? "");

/** Short words in capitals are more often things, such as a GPS. */
function isInCapitals({ kind, body }: Line): boolean {
	return kind === "bare" && /^\D{4,}$/.test(body) && body === body.toUpperCase() && body !== body.toLowerCase();
}

/** Finds the headings that carry no mark of their own, from how they stand out among the other lines. */
function withHeadings(lines: Line[], mostlyListed: boolean): Line[] {
	const marksHeadings = lines.some(({ kind }, index) => kind === "heading" && (index > 0 || isListed(lines[1])));
	const opensInCapitals = lines.slice(0, 1).some(isInCapitals);
	const heads = (line: Line, next: Line): boolean => {
		if (next.indent > line.indent + 1) return line.kind === "bare" || line.kind === "bullet";
		if (line.kind !== "bare") return false;
		if (next.kind === "rule") return line.opensParagraph && !next.opensParagraph && next.text.length > 2;
		if (isListed(next)) return line.opensParagraph || (mostlyListed && !marksHeadings);
		const standsOut = isInCapitals(line) && next.kind === "bare" && next.body !== next.body.toUpperCase();
		return standsOut && (line.opensParagraph || opensInCapitals);
	};
	return lines.map((line, index) => {
		const next = lines[index + 1];
		return next && heads(line, next) ? { ...line, kind: "heading" } : line;
	});
}

/** Sorts a pasted list's lines into its title, if it has one, and its headings and items. */
export function outlineOf(all: Line[]): { title?: string; lines: Line[] } {
	const underlined = isDoubleRule(all[1]) && !all.slice(2).some(isDoubleRule);
	const rest = underlined ? all.slice(2) : all;
	const listed = rest.filter(isListed).length;
	const mostlyListed = listed > rest.slice(1).filter(({ kind }) => kind === "bare").length;
	const lines = withHeadings(rest, mostlyListed).filter(({ body }) => body !== "");
	if (underlined) return { title: all[0]?.text, lines };

	const [first, second] = lines;
	const titled = second?.kind === "heading" && (first?.kind === "heading" || (first?.kind === "bare" && mostlyListed));
	return titled ? { title: first.body, lines: lines.slice(1) } : { lines };
}
