import { inTurn, openTrip, type Scene, type Step } from "./scene";

/** Sky Times, opened from Home. */
function skyTimes(name: string, query: string, ...steps: Step[]): Scene {
	return {
		name: `sky-${name}`,
		query: `premium=1&${query}`,
		reach: inTurn((app, t) => app.button(t("screens.SkyTimes")).first().click(), ...steps),
	};
}

const at =
	(time: string): Step =>
	async ({ page }) => {
		await page.clock.setSystemTime(time);
		await page.clock.fastForward(60_000);
	};
const toFoot: Step = (app, t) => app.button(t("sky.dark.openMap")).evaluate((button) => button.scrollIntoView());
const placeSheet: Step = (app, t) => app.tap(new RegExp(`^${t("sky.place.change")}`));
const skyCard = (...[app, t]: Parameters<Step>) => app.button(new RegExp(`^${t("screens.SkyTimes")} ·`));

function overview(name: string, seed: string, trip: RegExp, open = false): Scene {
	return {
		name: `sky-${name}`,
		query: `premium=1&seed=${seed}`,
		async reach(app, t) {
			await openTrip(app, t, trip);
			await skyCard(app, t).evaluate((card) => card.scrollIntoView({ block: "center" }));
			if (open) await skyCard(app, t).click();
		},
	};
}

export const skyScenes: Scene[] = [
	skyTimes("today", "seed=demo&location=45,-75"),
	skyTimes("night", "seed=demo&location=45,-75", toFoot),
	skyTimes("full-moon", "location=-41,-72", (app, t) => app.tap(new RegExp(t("sky.moon.phases.full"))), toFoot),
	skyTimes("clock-change", "location=45,-75", at("2027-11-07T19:00-05:00"), placeSheet, (app) =>
		app.role("radio").first().click(),
	),
	skyTimes("midnight-sun", "location=70.47,-68.59"),
	skyTimes("polar-night", "location=-68.13,-67.1"),
	skyTimes("far-zone", "location=-33.87,151.21"),
	skyTimes("last-known", "location=timeout", async (app, t) => {
		await app.button(new RegExp(t("sky.place.searching"))).waitFor();
		await app.page.clock.fastForward(30_000);
	}),
	skyTimes("searching", "location=none"),
	skyTimes("denied", "seed=demo&location=denied"),
	skyTimes("bad-coordinates", "location=denied", async (app, t) => {
		await app.type(t("sky.place.coordinates"), "95 -75");
		await app.tap(t("sky.place.useCoordinates"));
	}),
	skyTimes("place-sheet", "seed=demo&location=45,-75", placeSheet),
	skyTimes("place-longest", "seed=longest&location=45,-75", placeSheet),
	skyTimes("trips", "seed=year&location=45,-75", (app, t) => app.tap(t("sky.place.useTrip"))),
	overview("overview", "demo", /Canoe week/),
	overview("overview-far", "longest", /^Expédition/),
	overview("trip", "demo", /Perseids/, true),
];
