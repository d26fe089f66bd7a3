import type { Size } from "../lens";

export const LABEL_TYPE = {
	point: { fontSize: 20, letterSpacing: 0, capitals: true },
	minorPoint: { fontSize: 13, letterSpacing: 0.5, capitals: true },
	body: { fontSize: 14, letterSpacing: 0, capitals: false },
	star: { fontSize: 13, letterSpacing: 0, capitals: false },
	constellation: { fontSize: 11, letterSpacing: 1.4, capitals: true },
} as const;
export type LabelStyle = keyof typeof LABEL_TYPE;

const LINE_HEIGHT = 1.3;
const PADDING = 6;

/** A little over the letter's width in the app's typefaces, in ems. */
function widthOf(letter: string): number {
	if (" ’Iijlí".includes(letter)) return 0.32;
	if ("frt-".includes(letter)) return 0.44;
	if ("MWmwŒœ".includes(letter)) return 1;
	return letter === letter.toLowerCase() ? 0.6 : 0.74;
}

/** The room that a label needs. Asking the platform would take a frame for each new label. */
export function measureLabel(text: string, style: LabelStyle, textScale: number): Size {
	const { fontSize, letterSpacing, capitals } = LABEL_TYPE[style];
	const ems = [...(capitals ? text.toUpperCase() : text)].reduce((sum, letter) => sum + widthOf(letter), 0);
	return {
		width: Math.ceil(ems * fontSize * textScale + letterSpacing * text.length + PADDING),
		height: Math.ceil(fontSize * textScale * LINE_HEIGHT),
	};
}
