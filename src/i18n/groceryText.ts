import type { TFunction } from "i18next";
import { manualAmounts, type GroceryLine } from "../domain/grocery/lines";
import { groupBy } from "../domain/lists";
import { nameKey } from "../domain/meals/names";
import { readTotal } from "../domain/quantities/total";
import type { Amount } from "../domain/quantities/units";
import type { Trip } from "../domain/records/trip";
import { amountText } from "./amountText";
import type { Locale } from "./locale";
import { cellText } from "./mealText";

type Conventions = Pick<Locale, "format" | "units">;

const MEALS_NAMED = 4;

function totalText(t: TFunction, { format, units }: Conventions, amounts: readonly Amount[], part?: number): string {
	return amountText(t, format, readTotal(amounts, units, part).reading);
}

/** "rice 1.2 kg", or "salt (3 meals)" where there is no quantity. `space` goes between the words of the amount. */
export function lineText(
	t: TFunction,
	locale: Conventions,
	{ name, amounts, uses }: Pick<GroceryLine, "name" | "amounts" | "uses">,
	space = " ",
): string {
	if (amounts.length > 0) return `${name} ${totalText(t, locale, amounts).replaceAll(" ", space)}`;
	return uses.length > 0 ? `${name} (${t("grocery.meals", { count: uses.length }).replaceAll(" ", space)})` : name;
}

/** The total in the camper's own system, where it was typed in the other. */
export function equivalentText(t: TFunction, { format, units }: Conventions, line: GroceryLine): string | undefined {
	const { equivalent } = readTotal(line.amounts, units, line.total);
	return equivalent && t("grocery.about", { amount: amountText(t, format, equivalent) });
}

/** "700 g more", where the total grew after the tick. */
export function moreText(t: TFunction, locale: Conventions, { amounts, more }: GroceryLine): string | undefined {
	if (more === undefined) return undefined;
	return t("grocery.more", { amount: totalText(t, locale, amounts, more).replace("× ", "") });
}

/** "Oatmeal × 3, Pancakes": the meals that a line is for. */
export function sourcesText(t: TFunction, { uses, state }: GroceryLine): string {
	const titles = uses.map(({ meal }) => meal.title);
	const groups = [...groupBy(titles, nameKey).values()];
	const others = groups.slice(MEALS_NAMED).flat().length;
	const named = groups.slice(0, MEALS_NAMED).map((same) => (same.length > 1 ? `${same[0]} × ${same.length}` : same[0]));
	const meals = [named.join(", "), others > 0 && t("grocery.otherMeals", { count: others })].filter(Boolean).join(" ");
	return [meals, state?.manual && t("grocery.manual")].filter(Boolean).join(" · ");
}

type Share = { title: string; when?: string; amount: string };

/** What each meal takes of a line, and then what was added by hand. */
export function sharesOf(t: TFunction, locale: Conventions, trip: Trip, { uses, state }: GroceryLine): Share[] {
	const shares = uses.map(({ meal, amounts }) => ({
		title: meal.title,
		when: cellText(t, locale.format, trip, meal),
		amount: totalText(t, locale, amounts),
	}));
	if (!state?.manual) return shares;
	return [...shares, { title: t("grocery.manual"), amount: totalText(t, locale, manualAmounts(state)) }];
}

/** The list as plain text, with what is still to buy first. */
export function groceryListText(t: TFunction, locale: Conventions, trip: Trip, lines: readonly GroceryLine[]): string {
	const row = (line: GroceryLine): string => {
		const more = moreText(t, locale, line);
		return `- [${line.bought ? "x" : " "}] ${lineText(t, locale, line)}${more ? ` (${more})` : ""}`;
	};
	const blocks = [false, true].map((bought) => lines.filter((line) => line.bought === bought).map(row));
	return [[t("grocery.shareTitle", { name: trip.name })], ...blocks]
		.filter((block) => block.length > 0)
		.map((block) => block.join("\n"))
		.join("\n\n");
}
