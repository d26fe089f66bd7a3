import { asFraction, writeQuantity } from "../quantities/quantity";
import { readAmount, readIngredient, type TypedIngredient } from "../quantities/readIngredient";
import { MEASURES } from "../quantities/units";
import type { IngredientValues } from "../records/meal";
import { tidy } from "../text";
import { nameKey } from "./names";

export const MAX_INGREDIENTS = 50;

/** A row of the meal sheet. `literal` is a name to take as it stands, though it may look as if it holds an amount. */
export type TypedRow = TypedIngredient & { literal: string };

export const BLANK_ROW: TypedRow = { name: "", quantity: "", unit: "none", literal: "" };

export function isBlank({ name, quantity }: TypedIngredient): boolean {
	return !tidy(name + quantity);
}

/** Cups, spoons and counts come back in fractions, as on the grocery list. */
export function rowOf({ name, quantity, unit }: IngredientValues, decimalMark: string): TypedRow {
	const row = { name, quantity: "", unit, literal: name };
	if (quantity === undefined) return row;
	const fraction = MEASURES[unit].system ? undefined : asFraction(quantity);
	return { ...row, quantity: fraction ?? writeQuantity(quantity, decimalMark) };
}

function withUnitFromQuantity(row: TypedRow): TypedRow {
	const amount = readAmount(row.quantity);
	return amount && amount.unit !== "none" ? { ...row, ...amount } : row;
}

/** Moves an amount typed in the name, or a unit typed after the quantity, to its own field. */
export function settled(row: TypedRow): TypedRow {
	const read = row.name === row.literal ? undefined : readIngredient(row.name);
	if (!read?.quantity) return withUnitFromQuantity({ ...row, name: read?.name || row.name });
	if (read.unit !== "none") return { ...read, literal: read.name };
	// A bare number may belong to the name, as in "Heinz 57". Typing that name a second time keeps it whole.
	return row.quantity.trim() ? withUnitFromQuantity(row) : { ...read, unit: row.unit, literal: row.name };
}

export function filled(rows: readonly TypedRow[]): TypedRow[] {
	return rows.filter((row) => !isBlank(row));
}

export function sameRows(a: readonly TypedRow[], b: readonly TypedRow[]): boolean {
	const contents = (rows: readonly TypedRow[]): string => JSON.stringify(filled(rows), ["name", "quantity", "unit"]);
	return contents(a) === contents(b);
}

/** The filled rows, then those of `more` that they do not name yet, then a blank row if there is room. */
export function withMissing(rows: readonly TypedRow[], more: readonly TypedRow[] = []): TypedRow[] {
	const kept = filled(rows);
	const names = new Set(kept.map(({ name }) => nameKey(name)));
	const added = [...more.filter(({ name }) => !names.has(nameKey(name))), BLANK_ROW];
	return [...kept, ...added.slice(0, Math.max(0, MAX_INGREDIENTS - kept.length))];
}
