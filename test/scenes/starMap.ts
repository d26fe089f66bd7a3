import type { SkyPosition } from "../../src/domain/sky";
import type { Camper } from "../helpers/camper";
import { inTurn, type Scene, type Step } from "./scene";

export const AT_CAMP = "premium=1&location=45.579,-78.506";
const SUMMER_NIGHT = "2027-06-28T00:40:00-04:00";
export const WINTER_NIGHT = "2028-02-02T20:30:00-05:00";

/** Aims the browser's stand-in for the phone. The azimuth is from magnetic north. */
export async function aimPhone(app: Camper, aim: SkyPosition): Promise<void> {
	await app.page.evaluate(`phone.hold(${JSON.stringify(aim)})`);
}

type Setting = { query?: string; time?: string; aim?: SkyPosition };

function scene(name: string, { query = AT_CAMP, time = SUMMER_NIGHT, aim }: Setting, ...steps: Step[]): Scene {
	return {
		name: `star-map-${name}`,
		query,
		reach: inTurn(
			async (app, t) => {
				await app.page.clock.setSystemTime(time);
				if (aim) await aimPhone(app, aim);
				await app.tap(t("screens.StarMap"));
				await app.role("switch", t("starMap.redMode")).waitFor();
			},
			...steps,
		),
	};
}

const red: Step = (app, t) => app.role("switch", t("starMap.redMode")).click();
const places: Step = (app, t) => app.tap(t("starMap.changePlace"));
const centre: Step = (app, t) => app.tap(t("starMap.centre"));
const zoomOut: Step = (app, t) => app.tap(t("starMap.zoomOut"));
const search =
	(query: string): Step =>
	async (app, t) => {
		await app.tap(t("starMap.search.title"));
		if (query) await app.type(t("starMap.search.field"), query);
	};
const first: Step = (app, t) =>
	app
		.button(new RegExp(`°|${t("starMap.belowHorizon")}`))
		.first()
		.click();

export const starMapScenes: Scene[] = [
	scene("summer", {}),
	scene("winter", { time: WINTER_NIGHT }, search("Orion"), first),
	scene("day", { time: "2027-06-27T10:05:00-04:00", aim: { azimuth: 125, altitude: 36 } }),
	scene("dusk", { time: "2027-07-06T21:45:00-04:00", aim: { azimuth: 290, altitude: 18 } }),
	scene("overhead", { aim: { azimuth: 10, altitude: 80 } }, zoomOut, zoomOut),
	scene("underfoot", { aim: { azimuth: 90, altitude: -20 } }, zoomOut),
	scene("search", {}, search("")),
	scene("search-empty", {}, search("Krypton")),
	scene("pointing", {}, search("Polaris"), first),
	scene("found", {}, search("Vega"), first, centre),
	scene("calibrate", { query: "premium=1&location=timeout&compass=low" }, search("Saturn"), first),
	scene("no-compass", { query: `${AT_CAMP}&compass=none` }),
	scene("no-place", { query: "premium=1&location=denied&seed=demo" }),
	scene("red", {}, red, search("Antares"), first),
	scene("red-search", {}, red, search("")),
	scene("red-place", { query: `${AT_CAMP}&seed=longest` }, red, places),
];
