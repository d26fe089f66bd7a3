import type { Locator } from "@playwright/test";
import type { Camper } from "../helpers/camper";
import { createTrip } from "./steps";

/** Ends on the Meals tab of a new trip, from Friday, July 9 to Sunday, July 11. */
export async function openWeekend(app: Camper, query = ""): Promise<void> {
	await app.open(query);
	await createTrip(app, "Weekend", "2027-07-09", "2027-07-11");
	await app.tab("Meals");
}

/** Types each text where the focus is, with Enter between them. */
export async function typeOn(app: Camper, ...texts: string[]): Promise<void> {
	for (const [index, text] of texts.entries()) {
		if (index > 0) await app.page.keyboard.press("Enter");
		await app.page.keyboard.insertText(text);
	}
}

/** `cell` is the start of its name, such as "Dinner, Friday". */
export function mealCell(app: Camper, cell: string): Locator {
	return app.button(new RegExp(`^${cell}`));
}

export async function planMeal(app: Camper, cell: string, title: string, ...ingredients: string[]): Promise<void> {
	await mealCell(app, cell).click();
	await app.field("Title").waitFor();
	await typeOn(app, title, ...ingredients);
	await app.tap("Save");
}

export async function addItem(app: Camper, text: string): Promise<void> {
	await app.enter("Add an item", text);
}
