import { normalizeDigits, numericQuantity } from "numeric-quantity";
import { MAX_QUANTITY } from "../records/meal";
import { tidy } from "../text";

const MIN_QUANTITY = 0.001;
const LONGEST_NUMBER = 30;
const UNREADABLE = "meals.errors.quantityUnreadable";

const FRACTION = /(?:\d+[ -])?\d+ ?[/⁄] ?\d+|(?:\d+[ -]?)?[¼-¾⅐-⅞]/.source;
const SPACED = /[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?!\d)/.source;
/** Finds what was meant as a number at the start of a text, whether or not it can be read. */
export const LEADING_NUMBER = new RegExp(`^[-−]?(?:${FRACTION}|${SPACED}|[.,]?\\d+(?:[.,'’]\\d+)*)`);

const ONLY_FRACTION = new RegExp(`^(?:${FRACTION})$`);
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands set apart by one mark, and any decimals by another. */
const GROUPED = /^[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** Tidy text whose digits are 0 to 9, whichever keyboard typed them. */
export function tidyFigures(text: string): string {
	return normalizeDigits(tidy(text));
}

function valueOf(text: string): number {
	if (ONLY_FRACTION.test(text)) return numericQuantity(text.replace("-", " "), { round: false });
	const mark = GROUPED.exec(text)?.[1];
	const ungrouped = mark ? text.replaceAll(mark, "") : text;
	return DECIMAL.test(ungrouped) ? Number(ungrouped.replace(",", ".")) : NaN;
}

/** Reads a quantity the same way in every language. Gives the number, or a rule's message. */
export function readQuantity(typed: string): number | string {
	const signed = tidyFigures(typed);
	if (signed.length > LONGEST_NUMBER) return UNREADABLE;
	const text = signed.replace(/^[-−–] ?/, "");
	const value = valueOf(text);
	if (!Number.isFinite(value)) return UNREADABLE;
	if (value === 0 || text !== signed) return "meals.errors.quantityNotPositive";
	if (AMBIGUOUS.test(text)) return `meals.errors.quantityAmbiguous:${value}`;
	if (value < MIN_QUANTITY) return `meals.errors.quantityTooSmall:${MIN_QUANTITY}`;
	return value > MAX_QUANTITY ? `meals.errors.quantityTooLarge:${MAX_QUANTITY}` : value;
}

const KITCHEN_FRACTIONS = [..."½⅓⅔¼¾⅛⅜⅝⅞"].map((glyph) => ({ glyph, part: numericQuantity(glyph, { round: false }) }));

/** "1½", where the value is a whole number and a fraction that cooks use. */
export function asFraction(value: number): string | undefined {
	const whole = Math.floor(value);
	const found = KITCHEN_FRACTIONS.find(({ part }) => Math.abs(value - whole - part) < 1e-9);
	return found && `${whole || ""}${found.glyph}`;
}

export function rounded(value: number, decimals: number): number {
	return Number(value.toFixed(decimals));
}

/** A quantity as text that `readQuantity` reads back. */
export function writeQuantity(value: number, decimalMark = "."): string {
	const decimal = String(rounded(value, 6)).replace(".", decimalMark);
	const fraction = rounded(value, 3) === value ? undefined : asFraction(value);
	return fraction ?? (AMBIGUOUS.test(decimal) ? `${decimal}0` : decimal);
}
