import type { Unit } from "../records/meal";
import { LEADING_NUMBER, readQuantity, tidyFigures, writeQuantity } from "./quantity";
import { MEASURES } from "./units";
import { takeUnit } from "./unitWords";

/** The quantity stays text, so that a doubtful one reaches its field as it was typed and gets its error there. */
export type TypedAmount = { quantity: string; unit: Unit };
export type TypedIngredient = TypedAmount & { name: string };

/** `sure` is false for a bare number, which may be part of a name. */
type Taken = TypedAmount & { rest: string; sure: boolean };

const LONGEST_LINE = 200;
const LIST_MARKS = /^(?:[-–—](?![\d.,¼-¾⅐-⅞]) ?|[*•·◦‣⁃●○▪□☐☑✅✓✔]\ufe0f? ?|\[[ x]?\] ?|\d{1,2}[.)] )+/i;
const TIMES = /^ ?(?:[×*]|x(?=[ \d]|$)) ?/i;
const TIMES_AFTER = /^[×*x] ?(\d+)( .*|)$/i;
const ASIDE = /^\(([^)]*)\)(.*)/;
const RANGE = /\b\d+(?: [-–] | (?:to|or|à|ou|a|o) )\d/i;
const HALF = /^(?:half(?: an?)?|(?:une? )?demie?|medi[oa])[ -]/i;
const QUARTER = /^(?:a quarter|un quart|un cuarto) /i;
/** A lone "t" is a teaspoon in English, but a cup in "1 t. de farine". */
const SHORT_CUP = /^ ?t\.?(?= d(?:e |['’]))/i;
const ROUGHLY = /(^| )(?:[~≈±] ?|(?:about|approx\.?|environ|env\.?|aprox\.?) )(?=[\d¼-¾⅐-⅞])/i;
const ONE = /^(?:an?|one|un[ea]?) /i;
const AND_A_HALF = /^ ?(?:and a half|et demie?|y medi[oa])(?: |$)/i;
const OF = /^(?:(?:of|de) |d['’] ?)/i;
const SEPARATOR = /[ ,;:=(×]/;

/** Does arithmetic on typed quantities. One that cannot be read is handed on as it is. */
function computed(a: string, b: string, combine: (a: number, b: number) => number): string {
	const [first, second] = [readQuantity(a), readQuantity(b)];
	if (typeof first === "string") return a;
	return typeof second === "string" ? b : writeQuantity(combine(first, second));
}

const product = (a: string, b: string): string => computed(a, b, (first, second) => first * second);

function withHalf([quantity, rest]: [string, string]): [quantity: string, rest: string] {
	if (!AND_A_HALF.test(rest)) return [quantity, rest];
	return [computed(quantity, "½", (whole, half) => whole + half), rest.replace(AND_A_HALF, " ")];
}

/** "500 g", "half a cup" or "1 taza y media". */
function takeMeasure(text: string): Taken | undefined {
	const inDigits = text.replace(HALF, "½ ").replace(QUARTER, "¼ ").replace(ONE, "1 ");
	const number = LEADING_NUMBER.exec(inDigits)?.[0];
	// In "a 400 g tin", the article is no digit of the number.
	if (!number || (inDigits !== text && number.length > 1)) return undefined;
	const [counted, afterNumber] = withHalf([number, inDigits.slice(number.length)]);
	const fromUnit = afterNumber.replace(/^ (?:of an?|de) /i, "").replace(SHORT_CUP, "cup");
	const word = afterNumber.startsWith("-") ? undefined : takeUnit(fromUnit);
	if (!word) return undefined;
	const [quantity, rest] = withHalf([counted, word.rest]);
	const scaled = word.times === 1 ? quantity : product(quantity, String(word.times));
	return { quantity: scaled, unit: word.unit, rest, sure: true };
}

/** A measure and what may follow it: "1 lb 4 oz", "1 kg 500", "400 g x 2" or "1 cup (250 ml)". */
function takeMeasures(text: string): Taken | undefined {
	const first = takeMeasure(text);
	if (!first) return undefined;
	const [, count, afterCount = ""] = TIMES_AFTER.exec(first.rest) ?? [];
	if (count) return { ...first, quantity: product(first.quantity, count), rest: afterCount };
	const [, aside = "", afterAside = ""] = ASIDE.exec(first.rest) ?? [];
	if (takeMeasure(aside)?.rest === "") return { ...first, rest: afterAside };

	const impliedGrams = first.unit === "kg" ? first.rest.replace(/^\d{3}(?= |$)/, "$& g") : "";
	const second = takeMeasure(first.rest) ?? takeMeasure(impliedGrams);
	if (!second) return first;
	const [large, small] = [MEASURES[first.unit], MEASURES[second.unit]];
	if (large.base !== small.base || large.size <= small.size || large.system !== small.system) return first;
	const step = large.size / small.size;
	return { ...second, quantity: computed(first.quantity, second.quantity, (a, b) => a * step + b) };
}

/** "12", "x 12", "12 x" or "2 x 400 g". */
function takeCount(text: string): Taken | undefined {
	const bare = text.replace(TIMES, "");
	const quantity = LEADING_NUMBER.exec(bare)?.[0];
	// Flour comes in grades such as 00 and 000.
	if (!quantity || quantity.startsWith("00")) return undefined;
	const after = bare.slice(quantity.length);
	const rest = after.replace(TIMES, "");
	const each = takeMeasures(rest.replace(/^ ?\(?/, ""));
	if (each) return { ...each, quantity: product(quantity, each.quantity) };
	// "7up", "2% milk" and "3-bean salad" are names.
	if (rest === after && !/^(?:$|[);]|,? (?!%))/.test(after)) return undefined;
	return { quantity, unit: "none", rest, sure: bare !== text || rest !== after };
}

function takeAmount(text: string): Taken | undefined {
	return takeMeasures(text) ?? takeCount(text);
}

function wholeAmount(text: string): Taken | undefined {
	const taken = takeAmount(text);
	return taken && /^[ ).,;]*$/.test(taken.rest) ? taken : undefined;
}

/** The longest amount that ends the text. Its `rest` is the text before it. */
function takeLastAmount(text: string): Taken | undefined {
	for (let start = 1; start < text.length; start++) {
		const withinNumber = /[\d ],\d$/.test(text.slice(0, start + 1));
		const taken = SEPARATOR.test(text.charAt(start - 1)) && !withinNumber && wholeAmount(text.slice(start));
		if (taken) return { ...taken, rest: text.slice(0, start) };
	}
	return undefined;
}

/** Reads text that is only an amount, such as "500 g". */
export function readAmount(typed: string): TypedAmount | undefined {
	const taken = typed.length <= LONGEST_LINE ? wholeAmount(tidyFigures(typed)) : undefined;
	return taken && { quantity: taken.quantity, unit: taken.unit };
}

/** Splits "Rice 500 g" or "500 g de riz" into its three parts. With no single amount at an end, it is all name. */
export function readIngredient(typed: string): TypedIngredient {
	const text = tidyFigures(typed).replace(LIST_MARKS, "");
	const whole: TypedIngredient = { name: text, quantity: "", unit: "none" };
	if (text.length > LONGEST_LINE || RANGE.test(text)) return whole;
	const exact = text.replace(ROUGHLY, "$1");
	const readings = [takeAmount(exact), takeLastAmount(exact)].filter((reading) => reading !== undefined);
	const taken = readings.find(({ sure }) => sure) ?? readings[0];
	if (!taken) return whole;
	const name = taken.rest.replace(/^[ ,;:=)–—-]+|[ ,;:=(×–—-]+$/g, "");
	return { name: exact.startsWith(name) ? name : name.replace(OF, ""), quantity: taken.quantity, unit: taken.unit };
}
