import type { Palette } from "./palettes";

/** Red light spares night vision, so nothing here has any green or blue. Only nearly full red reaches 4.5:1 on black. */
export const redPalette: Palette = {
	dark: true,
	page: "#000000",
	card: "#0D0000",
	text: "#FF0000",
	muted: "#F40000",
	border: "#5C0000",
	chip: "#1C0000",
	accent: "#F60000",
	onAccent: "#000000",
	accentTint: "#240000",
	highlight: "#F60000",
	highlightTint: "#240000",
	danger: "#FF0000",
	dangerTint: "#240000",
	scrim: "#000000CC",
	scene: {
		skyTop: "#000000",
		skyBottom: "#2A0000",
		orb: "#C80000",
		ridges: ["#480000", "#340000", "#200000", "#0D0000"],
		tent: "#C80000",
		starry: false,
	},
};
