import type { Locator } from "@playwright/test";
import type { Camper } from "../helpers/camper";

export async function openSkyTimes(app: Camper, query: string, time?: string): Promise<void> {
	await app.open(`premium=1&${query}`, time);
	await app.button("Sky Times").first().click();
}

/** Each row of times as one line, with its parts joined by " | ". */
export async function timeRows(app: Camper): Promise<string[]> {
	const rows = await app.role("listitem").allInnerTexts();
	// Icons are letters of the private use area.
	return rows.map((row) =>
		row
			.replace(/\p{Co}/gu, "")
			.trim()
			.replace(/\n+/g, " | ")
			.replace(/\s/g, " "),
	);
}

export function placeBar(app: Camper): Locator {
	return app.button(/^Change location/);
}
