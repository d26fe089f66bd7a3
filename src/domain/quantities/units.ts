import type { UnitSystem } from "../measures";
import type { Unit } from "../records/meal";

export type Amount = { quantity: number; unit: Unit };

/** Units add up when they share a base. `size` is in that base. */
type Measure = { base: Unit; size: number; system?: UnitSystem };

// The avoirdupois ounce and the US fluid ounce, both exact. Cups and spoons differ by country, so they never convert.
const OUNCE = 28.349523125;
const FLUID_OUNCE = 29.5735295625;
export const OUNCES_IN_A_POUND = 16;

export const MEASURES: Record<Unit, Measure> = {
	g: { base: "g", size: 1, system: "metric" },
	kg: { base: "g", size: 1000, system: "metric" },
	oz: { base: "g", size: OUNCE, system: "imperial" },
	lb: { base: "g", size: OUNCES_IN_A_POUND * OUNCE, system: "imperial" },
	ml: { base: "ml", size: 1, system: "metric" },
	l: { base: "ml", size: 1000, system: "metric" },
	floz: { base: "ml", size: FLUID_OUNCE, system: "imperial" },
	pcs: { base: "pcs", size: 1 },
	none: { base: "pcs", size: 1 },
	cup: { base: "cup", size: 1 },
	tbsp: { base: "tbsp", size: 1 },
	tsp: { base: "tsp", size: 1 },
};

export type Scale = { small: Unit; large?: Unit };

const SCALES: Record<UnitSystem, Partial<Record<Unit, Scale>>> = {
	metric: { g: { small: "g", large: "kg" }, ml: { small: "ml", large: "l" } },
	imperial: { g: { small: "oz", large: "lb" }, ml: { small: "floz" } },
};

/** The units in which a system measures what `unit` measures. */
export function scaleOf(unit: Unit, system: UnitSystem): Scale {
	const { base } = MEASURES[unit];
	return SCALES[system][base] ?? { small: base };
}

/** The sum in the base unit. Adding from the smallest up gives the same digits whatever the order of the amounts. */
export function sumOf(amounts: readonly Amount[]): number {
	return amounts
		.map(({ quantity, unit }) => quantity * MEASURES[unit].size)
		.sort((a, b) => a - b)
		.reduce((sum, each) => sum + each, 0);
}

const UNIT_GROUPS = {
	metric: ["g", "kg", "ml", "l"],
	imperial: ["oz", "lb", "floz"],
	spoons: ["cup", "tbsp", "tsp"],
	count: ["pcs", "none"],
} satisfies Record<string, Unit[]>;

/** Every unit on offer, with the camper's own system first and the other last. */
export function unitChoices(setting: UnitSystem): { group: keyof typeof UNIT_GROUPS; units: Unit[] }[] {
	const groups = [setting, "count", "spoons", setting === "metric" ? "imperial" : "metric"] as const;
	return groups.map((group) => ({ group, units: UNIT_GROUPS[group] }));
}
