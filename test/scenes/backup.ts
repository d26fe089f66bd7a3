import type { TFunction } from "i18next";
import type { Camper } from "../helpers/camper";
import { downloadExport, fixture, pickExport, stallReads, withFlippedBit, withJson } from "../helpers/exportFiles";
import { inTurn, type Scene, type Step } from "./scene";

const inSettings = (name: string, query: string, ...steps: Step[]): Scene => ({
	name: `backup-${name}`,
	query,
	reach: inTurn((app, t) => app.tap(t("screens.Settings")), ...steps),
});

const pick =
	(edit = (zip: Uint8Array) => zip): Step =>
	(app, t) =>
		pickExport(app, t, edit(fixture("export")));
const seePreview: Step = (app, t) => app.button(t("backup.restore.proceed")).waitFor();
const proceed: Step = async (app, t) => {
	await app.tap(t("backup.restore.proceed"));
	await app
		.button(t("backup.done"))
		.or(app.button(t("backup.damage.proceed")))
		.waitFor();
};

/** Restores this phone's own export, as if another phone had since edited its trips and planned its meals afresh. */
async function pickDiverged(app: Camper, t: TFunction): Promise<void> {
	let zip = await downloadExport(app, t);
	for (const collection of ["trips", "meals"]) {
		zip = withJson(zip, `records/${collection}-1.json`, (records) => {
			const [{ id }] = records;
			records.push({ ...records[0], id: collection === "meals" ? "other" : id, updatedAt: "2028-01-01T00:00:00.000Z" });
		});
	}
	await app.tap(t("common.close"));
	await pickExport(app, t, zip);
}

export const backupScenes: Scene[] = [
	inSettings("section", "", (app, t) => app.text(t("backup.noBackup")).scrollIntoViewIfNeeded()),
	inSettings("progress", "seed=demo", async (app, t) => {
		await stallReads(app, 3);
		await app.tap(new RegExp(`^${t("backup.export.title")}`));
		await app.text(t("backup.steps.count", { done: 4, total: 6 })).waitFor();
	}),
	inSettings("exported", "seed=demo&premium=1", downloadExport),
	inSettings("preview", "", pick(), seePreview),
	inSettings("conflicts", "seed=longest", pickDiverged, seePreview),
	inSettings(
		"damaged",
		"",
		pick((zip) => withFlippedBit(zip, "photos/")),
		proceed,
	),
	inSettings("restored", "", pick(), proceed),
	inSettings(
		"refused",
		"",
		pick((zip) => zip.subarray(0, 5000)),
	),
];
