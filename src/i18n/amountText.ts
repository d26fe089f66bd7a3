import type { TFunction } from "i18next";
import { clamp } from "../domain/numbers";
import { asFraction } from "../domain/quantities/quantity";
import { SHOWN_DECIMALS, type Reading } from "../domain/quantities/total";
import { MEASURES } from "../domain/quantities/units";
import type { Unit } from "../domain/records/meal";
import type { Format } from "./format";

/** With no quantity, the unit's own name: "cup", but "pcs". */
export function unitText(t: TFunction, unit: Unit, quantity = unit === "pcs" ? 2 : 1): string {
	if (unit !== "pcs" && unit !== "cup" && unit !== "tbsp" && unit !== "tsp") return t(`meals.units.${unit}`);
	// Half a cup is singular in all three languages.
	return t(`meals.counted.${unit}`, { count: clamp(quantity, 1, 2) });
}

/** "1.2 kg", "1 lb 4 oz", "1½ cups" or "× 3". Thousands are not grouped, since the mark could be read as a decimal one. */
export function amountText(t: TFunction, format: Format, reading: Reading): string {
	const parts = reading.map(({ quantity, unit }) => {
		const fraction = MEASURES[unit].system ? undefined : asFraction(quantity);
		const number = fraction ?? format.number(quantity, { maximumFractionDigits: SHOWN_DECIMALS, useGrouping: false });
		return unit === "none" ? `× ${number}` : `${number} ${unitText(t, unit, quantity)}`;
	});
	return parts.join(" ");
}
