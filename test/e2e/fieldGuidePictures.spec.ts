import { loadSpecies } from "../../src/content/fieldGuide";
import { GROUPS } from "../../src/domain/fieldGuide/species";
import type { Camper } from "../helpers/camper";
import { difference, drawingOf } from "../helpers/pictures";
import { expect, test } from "./fixtures";

const LABELS = { plate: /numbered features/, field: /for the field/ };
const WITHOUT_POINTERS = "[role=img] > svg + svg { visibility: hidden }";

async function expectDrawn(app: Camper, id: string, kind: keyof typeof LABELS) {
	const shown = () => app.role("img", LABELS[kind]).screenshot({ style: WITHOUT_POINTERS });
	await expect.poll(async () => difference(await shown(), drawingOf(id, kind)), `${id} ${kind}`).toBeLessThan(35);
}

for (const group of GROUPS) {
	test(`both pictures of each ${group} are drawn as sharp draws their sources`, async ({ app }) => {
		await app.open("premium=1");
		await app.tap("Field Guide");
		for (const { id, scientificName } of loadSpecies().filter((species) => species.group === group)) {
			await app.type("Search species", scientificName);
			await app.tap(new RegExp(scientificName));
			await expectDrawn(app, id, "plate");
			await app.role("radio", "In the field").click();
			await expectDrawn(app, id, "field");
			await app.tap("Back");
		}
	});
}

test("a species opened again from its look-alike keeps its colours", async ({ app }) => {
	await app.open("premium=1");
	await app.tap("Field Guide");
	await app.role("radio", "Mammals 12").click();
	for (const name of [/^American black bear/, /^Brown bear.*has a shoulder hump/, /^American black bear.*has no hump/])
		await app.tap(name);
	await expectDrawn(app, "ursus-americanus", "plate");
});
