import fc from "fast-check";
import { groupBy } from "../../../src/domain/lists";
import { brokenRules } from "../../helpers/soundness";
import { everything } from "../../helpers/store";
import { EDITS, live, twins } from "./edits";
import { contents, exportFrom, preview, restoreInto } from "./phones";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-07-01T12:00Z") }));
afterEach(() => jest.useRealTimers());

const find = (records, id) => records.find((record) => record.id === id);
const newest = (versions) => versions.reduce((best, each) => (each.updatedAt > best.updatedAt ? each : best));
const newestVersions = (sides, collection) =>
	[
		...groupBy(
			sides.flatMap((side) => side[collection]),
			({ id }) => id,
		).values(),
	].map(newest);

function expectWholeMeals(merged, sides) {
	for (const { id, updatedAt } of merged.meals) {
		const rowsOn = ({ ingredients }) => ingredients.filter(({ mealId }) => mealId === id);
		expect(rowsOn(merged)).toEqual(rowsOn(sides.find(({ meals }) => find(meals, id)?.updatedAt === updatedAt)));
	}
}

function expectNothingSilentlyLost(merged, sides, remarks) {
	for (const collection of ["trips", "checklists", "entries", "items", "photos"]) {
		for (const { tripId, checklistId, entryId, isTemplate, sortOrder, ...written } of newestVersions(
			sides,
			collection,
		)) {
			expect(find(merged[collection], written.id)).toMatchObject(written);
		}
	}
	const named = (name, tripId) => `${name} (${find(merged.trips, tripId).name})`;
	for (const { id, updatedAt, title, tripId } of newestVersions(sides, "meals")) {
		if (find(merged.meals, id)?.updatedAt !== updatedAt) expect(remarks.leftOut).toContain(named(title, tripId));
	}
	for (const { tripId, key, manual, manualName, manualQuantity } of newestVersions(sides, "grocery")) {
		const state = merged.grocery.find((each) => each.tripId === tripId && each.key === key);
		if (manual && state.manualQuantity !== manualQuantity) expect(remarks.leftOut).toContain(named(manualName, tripId));
	}
	const [before] = sides;
	const owners = [...before.trips, ...before.checklists, ...before.entries];
	for (const collection of ["trips", "entries", "items", "meals", "grocery"]) {
		for (const { id, updatedAt, checklistId, tripId } of before[collection]) {
			const owner = find(owners, id) ?? find(owners, checklistId ?? tripId);
			if (find(merged[collection], id)?.updatedAt > updatedAt)
				expect(remarks.replaced).toContain(owner.name ?? owner.siteName);
		}
	}
}

const edit = fc.tuple(
	fc.constantFrom(...Object.keys(EDITS), "planDinner", "planDinner", "addPhotos", "completeTrip", "pack"),
	fc.nat(1),
	fc.nat(9),
);
const planOf = ([name, which, n]) => EDITS[name](which, n);

test("merging two diverged copies leaves sound data, loses nothing silently, and is complete the first time", async () => {
	const seen = new Set();
	const apart = fc.array(fc.tuple(fc.nat(1), edit), { minLength: 1, maxLength: 50, size: "max" });
	await fc.assert(
		fc.asyncProperty(fc.array(edit), apart, async (together, later) => {
			const phones = await twins(EDITS.addTrip(), ...together.map(planOf));
			for (const [side, each] of later) await live(phones[side], planOf(each));
			const [here, there] = phones;
			const sides = [await contents(here), await contents(there)];
			const { zip } = await exportFrom(there);
			const { remarks, orphans } = await restoreInto(here, zip);
			const merged = await contents(here);

			expect({ ...(await everything(here.store)), files: expect.anything() }).toEqual(merged);
			expect(brokenRules(merged)).toEqual([]);
			expect(merged.photos.filter(({ localUri }) => !merged.files[localUri])).toEqual([]);
			expectWholeMeals(merged, sides);
			expectNothingSilentlyLost(merged, sides, remarks);
			expect([orphans, (await preview(here, zip)).changesAnything]).toEqual([0, false]);
			for (const [kind, names] of Object.entries(remarks)) if (names.length > 0) seen.add(kind);
		}),
		{ numRuns: 150 },
	);
	expect([...seen].sort()).toEqual(["continued", "detached", "leftOut", "replaced", "unlinked"]);
});
