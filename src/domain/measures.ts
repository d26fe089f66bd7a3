export const UNIT_SYSTEMS = ["metric", "imperial"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const MEASURE = /\[([^[\]|]+)\|([^[\]|]+)\]/g;

/** Bundled text writes each measure both ways, as in `[5 cm|2 in]`. This keeps the reader's side. */
export function inUnits(text: string, units: UnitSystem): string {
	return text.replace(MEASURE, units === "metric" ? "$1" : "$2");
}
