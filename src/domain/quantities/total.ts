import type { UnitSystem } from "../measures";
import { rounded } from "./quantity";
import { MEASURES, OUNCES_IN_A_POUND, scaleOf, sumOf, type Amount, type Scale } from "./units";

/** An amount as it is read out: one part, or two as in 1 lb 4 oz. */
export type Reading = Amount[];

export const SHOWN_DECIMALS = 3;

/** A figure that came through a conversion keeps only the digits that matter in a shop. */
function roughly(quantity: number, { small }: Scale): number {
	if (quantity < 1) return Math.max(Number(quantity.toPrecision(2)), 10 ** -SHOWN_DECIMALS);
	return rounded(quantity, MEASURES[small].system === "metric" && quantity >= 10 ? 0 : 1);
}

/** Manual amounts in both systems are stored as one exact sum, which has more digits than anyone types. */
function hasTail(quantity: number): boolean {
	return Math.abs(quantity - rounded(quantity, SHOWN_DECIMALS)) > 1e-6;
}

function onScale(total: number, scale: Scale, converted: boolean): Reading {
	const { small, large } = scale;
	const exact = total / MEASURES[small].size;
	// Rounding comes first, so that 15.99 oz carries into a pound.
	const quantity = converted || hasTail(exact) ? roughly(exact, scale) : rounded(exact, SHOWN_DECIMALS);
	const step = large ? MEASURES[large].size / MEASURES[small].size : Infinity;
	if (!large || quantity < step) return [{ quantity, unit: small }];
	if (large !== "lb") return [{ quantity: rounded(quantity / step, SHOWN_DECIMALS), unit: large }];
	const pounds = { quantity: Math.floor(quantity / OUNCES_IN_A_POUND), unit: large };
	const ounces = rounded(quantity % OUNCES_IN_A_POUND, SHOWN_DECIMALS);
	return ounces > 0 ? [pounds, { quantity: ounces, unit: small }] : [pounds];
}

/**
 * How amounts with one base unit read together: in the system that they were typed in, with the setting's equivalent
 * where that differs, or in the setting's if both systems were used. `total` reads a part of their sum the same way.
 */
export function readTotal(
	amounts: readonly Amount[],
	setting: UnitSystem,
	total = sumOf(amounts),
): { reading: Reading; equivalent?: Reading } {
	const unit = amounts[0]?.unit;
	if (!unit) return { reading: [] };
	const { base, size, system } = MEASURES[unit];
	const oneUnit = amounts.every((amount) => amount.unit === unit);
	if (!system) return { reading: [{ quantity: total, unit: oneUnit ? unit : base }] };

	const inSetting = onScale(total, scaleOf(unit, setting), true);
	if (amounts.some((amount) => MEASURES[amount.unit].system !== system)) return { reading: inSetting };
	const scale = scaleOf(unit, system);
	const inOwnUnit = rounded(total / size, SHOWN_DECIMALS);
	const staysLarge = oneUnit && unit === scale.large && inOwnUnit > 0;
	return {
		reading: staysLarge ? [{ quantity: inOwnUnit, unit }] : onScale(total, scale, false),
		equivalent: system === setting ? undefined : inSetting,
	};
}
