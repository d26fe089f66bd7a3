import { createI18n } from "../../src/i18n";
import type { Camper } from "../helpers/camper";
import { openTrip } from "../scenes/scene";

export const { t } = createI18n("en-US");

const inFull = new Intl.DateTimeFormat("en-US", { dateStyle: "full", timeZone: "UTC" });

/** Opens a date field's calendar, turns to the day's month and taps the day. */
export async function pickDay(app: Camper, field: string, day: string): Promise<void> {
	await app.tap(new RegExp(`^${field}`));
	const shown = new Date(`1 ${await app.role("heading", /^\w+ \d{4}$/).innerText()} UTC`);
	const wanted = new Date(day);
	const turns = (wanted.getUTCFullYear() - shown.getUTCFullYear()) * 12 + wanted.getUTCMonth() - shown.getUTCMonth();
	for (let turn = 0; turn < Math.abs(turns); turn++) await app.tap(turns > 0 ? "Next month" : "Previous month");
	await app.tap(inFull.format(wanted));
}

/** Fills in a new trip from Home, and leaves the editor open. `fields` are typed by label. */
export async function draftTrip(
	app: Camper,
	name: string,
	arrival: string,
	departure?: string,
	fields: Record<string, string> = {},
): Promise<void> {
	await app.tap("Create trip");
	for (const [label, text] of Object.entries({ "Trip name": name, ...fields })) await app.type(label, text);
	await pickDay(app, "Arrival date", arrival);
	if (departure) await pickDay(app, "Departure date", departure);
}

/** Makes a trip from Home, and ends on its Overview. */
export async function createTrip(...args: Parameters<typeof draftTrip>): Promise<void> {
	const [app] = args;
	await draftTrip(...args);
	await app.tap("Save");
	await app.role("tab", "Overview").waitFor();
}

/** Opens a trip from the Trips tab. */
export function visitTrip(app: Camper, name: RegExp, tab?: Parameters<typeof openTrip>[3]): Promise<void> {
	return openTrip(app, t, name, tab);
}

/** Completes the trip on screen with four stars. */
export async function completeTrip(app: Camper): Promise<void> {
	await app.tap("Mark completed");
	await app.role("radio", "4 stars").click();
	await app.tap("Complete trip");
}

/** The records on a collection's first stored page. */
export function stored(app: Camper, collection: string): Promise<Record<string, unknown>[]> {
	return app.page.evaluate(
		(key) => JSON.parse(localStorage.getItem(key) ?? "{}").records ?? [],
		`campluna:${collection}`,
	);
}
