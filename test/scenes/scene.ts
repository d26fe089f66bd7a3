import type { TFunction } from "i18next";
import type { Camper } from "../helpers/camper";

/** One state of one screen, for screenshots and accessibility checks. `t` words its steps in the run's language. */
export type Scene = { name: string; query?: string; reach?(app: Camper, t: TFunction): Promise<unknown> };

/** Opens a trip of the sample data from Home, on the given tab. */
export async function openTrip(
	app: Camper,
	t: TFunction,
	name: RegExp,
	tab?: "Packing" | "Meals" | "Grocery",
): Promise<void> {
	await app.tab(t("screens.Trips"));
	await app.button(name).first().click();
	if (tab) await app.tab(t(`screens.${tab}`));
}
