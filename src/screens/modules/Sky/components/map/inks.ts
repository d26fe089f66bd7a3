import type { Body } from "../../../../../domain/sky";
import type { Tint } from "../../../../../domain/starMap/drawing/glows";
import type { LabelStyle } from "../../../../../domain/starMap/drawing/labelType";
import type { Light } from "../../../../../domain/starMap/skyNow";
import { palettes, usePalette } from "../../../../../theme";
import { redPalette } from "../../../../../theme/redPalette";

type Part = "zenith" | "lowSky" | "star" | "line" | "hills" | "firs" | "land" | "horizon" | "moonShade" | "chosen";

/** The colours of the drawing. */
export type Inks = Record<Part, string> & {
	glows: Record<Tint, string>;
	/** Those left out are drawn like stars. */
	bodies: Partial<Record<Body, string>>;
	labels: Record<LabelStyle | "belowHorizon", string>;
};

const { accent, muted, scene } = palettes.nighthike;

const night: Inks = {
	zenith: "#070A1C",
	lowSky: "#26346B",
	star: "#F6F8FF",
	line: "#7FA2E88C",
	hills: "#141C42",
	firs: "#0B1024",
	land: "#060A14",
	horizon: "#56669E",
	moonShade: "#232A48",
	chosen: accent,
	glows: { cool: "#A9C8FF", warm: "#FFB870", haze: "#A9B4F5" },
	bodies: {
		sun: "#FFF3C9",
		moon: scene.orb,
		mercury: "#DDD2C4",
		venus: "#FFFBE8",
		mars: "#FF9468",
		jupiter: "#FBE3BC",
		saturn: "#EED596",
	},
	labels: {
		point: accent,
		minorPoint: muted,
		body: "#FBDDA8",
		star: "#E6E9F2",
		constellation: "#AFC7F8",
		belowHorizon: "#8A94B2",
	},
};

const BY_LIGHT: Record<Light, Inks> = {
	night,
	twilight: { ...night, zenith: "#0E1338", lowSky: "#4B3A6C", hills: "#231F4A" },
	day: {
		...night,
		zenith: "#0D2452",
		lowSky: "#245088",
		hills: "#15305A",
		moonShade: "#223C6A",
		labels: { ...night.labels, constellation: "#C4D8FF" },
	},
};

const red: Inks = {
	zenith: "#000000",
	lowSky: "#1E0000",
	star: "#F00000",
	line: "#FF000066",
	hills: "#100000",
	firs: "#000000",
	land: "#000000",
	horizon: "#8C0000",
	moonShade: "#240000",
	chosen: redPalette.text,
	glows: { cool: "#A00000", warm: "#800000", haze: "#900000" },
	bodies: { sun: "#C80000", moon: "#C80000" },
	labels: {
		point: redPalette.muted,
		minorPoint: redPalette.muted,
		body: redPalette.muted,
		star: redPalette.muted,
		constellation: redPalette.muted,
		belowHorizon: "#EE0000",
	},
};

export function useInks(light: Light): Inks {
	return usePalette() === redPalette ? red : BY_LIGHT[light];
}
