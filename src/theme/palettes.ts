import type { ThemeName } from "../domain/records/settings";

export type Scenery = {
	skyTop: string;
	skyBottom: string;
	orb: string;
	/** Far to near. */
	ridges: readonly [string, string, string, string];
	tent: string;
	starry: boolean;
};

export type Tone = "text" | "muted" | "accent" | "onAccent" | "highlight" | "danger" | "page";

export type Palette = Record<
	Tone | "card" | "border" | "chip" | "accentTint" | "highlightTint" | "dangerTint" | "scrim",
	string
> & {
	dark: boolean;
	scene: Scenery;
};

export const palettes: Record<ThemeName, Palette> = {
	basecamp: {
		dark: false,
		page: "#F5F1E8",
		card: "#FFFFFF",
		text: "#1F2620",
		muted: "#5A6258",
		border: "#DDD6C6",
		chip: "#EAE4D6",
		accent: "#2B6140",
		onAccent: "#FFFFFF",
		accentTint: "#DFE9E1",
		highlight: "#A2450E",
		highlightTint: "#F5E7DC",
		danger: "#B3261E",
		dangerTint: "#F8E4E1",
		scrim: "#14180F80",
		scene: {
			skyTop: "#F9E3B8",
			skyBottom: "#F3BE86",
			orb: "#FFF6DE",
			ridges: ["#C9A083", "#7C8F6C", "#3F6B4C", "#1F3F2E"],
			tent: "#E2702D",
			starry: false,
		},
	},
	trailhead: {
		dark: false,
		page: "#EEF2F5",
		card: "#FFFFFF",
		text: "#17222B",
		muted: "#52606B",
		border: "#D2DAE1",
		chip: "#E0E7EC",
		accent: "#A93F08",
		onAccent: "#FFFFFF",
		accentTint: "#F5E5DC",
		highlight: "#1D5F8A",
		highlightTint: "#DEEAF2",
		danger: "#B0202E",
		dangerTint: "#F7E2E4",
		scrim: "#0C141B80",
		scene: {
			skyTop: "#C6E3F5",
			skyBottom: "#EAF4F8",
			orb: "#FFFFFF",
			ridges: ["#A3BCCE", "#6F93AC", "#41687F", "#1F3A4B"],
			tent: "#EE7430",
			starry: false,
		},
	},
	nighthike: {
		dark: true,
		page: "#0F1424",
		card: "#1A2138",
		text: "#E6E9F2",
		muted: "#9FA8C3",
		border: "#2E3857",
		chip: "#252E4B",
		accent: "#F2B65A",
		onAccent: "#1A1405",
		accentTint: "#38343A",
		highlight: "#8FC7F0",
		highlightTint: "#283853",
		danger: "#FF8A80",
		dangerTint: "#3B2C40",
		scrim: "#000000A6",
		scene: {
			skyTop: "#0B0D21",
			skyBottom: "#26305C",
			orb: "#F4EBD0",
			ridges: ["#303A68", "#232C52", "#182040", "#0A0E1C"],
			tent: "#F2B65A",
			starry: true,
		},
	},
};

/** Premium wears the night sky in every theme. */
export const premiumColors = {
	sky: palettes.nighthike.scene.skyTop,
	star: "#FFFFFF",
	lock: palettes.nighthike.accent,
	onLock: palettes.nighthike.onAccent,
	leaf: "#2F7650",
	dusk: "#4B4FA8",
	ember: "#A5542A",
	dawn: "#1D6F96",
};
