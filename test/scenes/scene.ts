import type { TFunction } from "i18next";
import type { Camper } from "../helpers/camper";

/** `t` words the step in the run's language. */
export type Step = (app: Camper, t: TFunction) => Promise<unknown>;

/** One state of one screen, for screenshots and accessibility checks. */
export type Scene = { name: string; query?: string; reach?: Step };

export function inTurn(...steps: Step[]): Step {
	return async (app, t) => {
		for (const step of steps) await step(app, t);
	};
}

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
