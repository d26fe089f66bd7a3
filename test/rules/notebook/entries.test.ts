import fc from "fast-check";
import { editPhotos, withCover, without } from "../../../src/domain/notebook/photos";
import { deleteEntry, saveEntry } from "../../../src/domain/notebook/save";
import { completeTrip } from "../../../src/domain/trips/complete";
import { saveTrip } from "../../../src/domain/trips/save";
import { everything, launch, run, tripValues } from "../../helpers/store";
import { notebookWith, pictures, values } from "./kit";

test.each([
	[{ siteName: "   " }, "nameRequired"],
	[{ siteName: "x".repeat(81) }, "tooLong:80"],
	[{ notes: "x".repeat(20_001) }, "tooLong:20000"],
	[{ date: "2027-02-30" }, "dateRequired"],
	[{ place: "91, 10" }, "latitudeRange"],
])("the form refuses case %#", (typed, message) => expect(() => values(typed)).toThrow(message));

test("an entry needs no trip, and reads back after a restart with every field at its limit", async () => {
	const { apply, storage } = await notebookWith();
	const typed = { siteName: "é".repeat(80), notes: "🔥".repeat(20_000), rating: 5, wantReturn: true };
	await apply(saveEntry("mew", values({ ...typed, place: "45,579 N 78,506 O" })));
	const { entries } = await everything(await launch(storage));
	expect(entries).toEqual([expect.objectContaining({ ...typed, latitude: 45.579, longitude: -78.506 })]);
});

test("editing keeps the trip link and clears what was emptied; deleting leaves the trip", async () => {
	const store = await launch(undefined, "2027-08-01");
	await run(store, saveTrip({ id: "trip", values: tripValues({ place: "45 -75" }) }));
	const [{ id }] = (await run(store, completeTrip("trip", 4))).put.entries;
	await run(store, saveEntry(id, values()));
	expect((await everything(store)).entries).toMatchObject([{ tripId: "trip", rating: undefined, latitude: undefined }]);
	await run(store, deleteEntry(id));
	expect(await everything(store)).toMatchObject({ entries: [], trips: [{ status: "completed", rating: 4 }] });
});

test("saving applies the form's order and removals, and saving twice changes nothing", async () => {
	const { apply, order, files, photos } = await notebookWith("abc");
	await photos.keep("new", "d.jpg");
	for (let saves = 0; saves < 2; saves++) {
		await apply(saveEntry("mew", values({ photos: pictures("cda"), openedWith: [..."abc"] })));
		expect([await order(), files()]).toEqual(["cda", "acd"]);
	}
});

test("a form neither drops a photo added since it opened nor brings back a removed one", async () => {
	const { apply, order } = await notebookWith("ac");
	await apply(saveEntry("mew", values({ photos: pictures("ab"), openedWith: [..."ab"] })));
	expect(await order()).toBe("ac");
});

test("a photo for an entry that is gone leaves no record and no file", async () => {
	const { apply, order, files, photos } = await notebookWith("a");
	await apply(deleteEntry("mew"));
	await photos.keep("late", "z.jpg");
	await apply(editPhotos("mew", (current) => [...current, ...pictures("z")]));
	expect([await order(), files()]).toEqual(["", ""]);
});

test("after any adding, removing and covering, there are at most ten photos and exactly their files", () =>
	fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(fc.constantFrom(..."abcdefghijklmnop"), fc.boolean())), async (steps) => {
			let expected = "abcdefghi";
			const { apply, order, files, photos } = await notebookWith(expected);
			for (const [id, cover] of steps) {
				if (expected.includes(id)) {
					await apply(editPhotos("mew", (current) => (cover ? withCover : without)(current, id)));
					expected = (cover ? id : "") + expected.replace(id, "");
				} else {
					await photos.keep("new", `${id}.jpg`);
					await apply(editPhotos("mew", (current) => [...current, ...pictures(id)]));
					expected = (expected + id).slice(0, 10);
				}
			}
			expect([await order(), files()]).toEqual([expected, [...expected].sort().join("")]);
		}),
	));
