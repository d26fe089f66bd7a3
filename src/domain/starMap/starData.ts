import type { Localized } from "../language";
import type { Body } from "../sky";

/** The magnitude down to which every star is shown. A few fainter ones complete the constellations' figures. */
export const FAINTEST = 5;

/** A column for each fact, brightest star first. Whole numbers take half the room of fractions in the app's bundle. */
export type StarTable = {
	/** The star's number in the Bright Star Catalogue. */
	hr: number[];
	/** J2000, in thousandths of a degree. */
	ra: number[];
	dec: number[];
	/** In hundredths. */
	magnitude: number[];
	/** "Alp1 Cen", "61 Cyg" or "". */
	designation: string[];
	/** Each constellation's strokes, as HR numbers. */
	figures: Record<string, number[][]>;
	/** Where each constellation's name goes, in the units of `ra` and `dec`. */
	nameSpots: Record<string, [ra: number, dec: number]>;
};

export type Names = Localized & { also?: Partial<Localized> };

export type LandmarkKind = "asterism" | "cluster" | "galaxy";

export type StarData = {
	table: StarTable;
	constellations: Record<string, [latin: string, genitive: string, meaning: string, fr: string, es: string]>;
	/** By designation. A `warm` star looks orange to the eye. */
	starNames: Record<string, Names & { warm?: boolean }>;
	/** `stars` are designations, in the order in which an asterism joins them. */
	landmarks: (Names & { kind: LandmarkKind; stars: string[] })[];
	bodies: Record<Body, Names>;
};
