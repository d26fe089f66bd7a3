import { fixture, withJson } from "../../helpers/exportFiles";
import { EDITS, live, twins } from "./edits";
import { contents, emptyPhone, exportFrom, restoreInto } from "./phones";

const { addTrip, renameTrip, completeTrip, deleteTrip, moveArrival, moveDeparture } = EDITS;
const { pack, planDinner, tickGrocery, addGrocery, writeNotes, addPhotos } = EDITS;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-07-01T12:00Z") }));
afterEach(() => jest.useRealTimers());

/** A three-day trip called "Renamed 0" goes through `shared`, then `here` on one phone, then `there` on the other. */
async function merged({ shared = [], here = [], there = [], hereAgain = [] }) {
	const [phone, other] = await twins(addTrip(), renameTrip(), ...shared);
	await live(phone, ...here);
	await live(other, ...there);
	await live(phone, ...hereAgain);
	const { remarks } = await restoreInto(phone, (await exportFrom(other)).zip);
	return { ...(await contents(phone)), remarks };
}

test("the newer record wins, on whichever side it is", async () => {
	expect(await merged({ here: [renameTrip(0, 1)], there: [renameTrip(0, 2)] })).toMatchObject({
		trips: [{ name: "Renamed 2" }],
		remarks: { replaced: ["Renamed 1"] },
	});
	expect(await merged({ there: [renameTrip(0, 2)], hereAgain: [renameTrip(0, 3)] })).toMatchObject({
		trips: [{ name: "Renamed 3" }],
		remarks: { replaced: [] },
	});
});

test("of two packing lists for a trip, the older becomes a template with its items", async () => {
	expect(await merged({ here: [pack(0, 1)], there: [pack(0, 2)] })).toMatchObject({
		checklists: [
			{ name: "List 1", isTemplate: true },
			{ name: "List 2", isTemplate: false },
		],
		items: [{ label: "Item 1" }, { label: "Item 2" }],
		remarks: { detached: ["List 1"] },
	});
});

test("of two entries for a trip, the older stays unlinked with its notes", async () => {
	const { entries, trips } = await merged({
		here: [completeTrip(), writeNotes(0, 1)],
		there: [completeTrip(), writeNotes(0, 2)],
	});
	expect(entries.map(({ notes, tripId }) => [notes, tripId])).toEqual([
		["Notes 1", undefined],
		["Notes 2", trips[0].id],
	]);
});

test("a deleted trip comes back with its list and meals, linked to its entry again", async () => {
	const { trips, ...rest } = await merged({
		shared: [pack(), planDinner(), completeTrip()],
		here: [deleteTrip(), writeNotes(0, 7)],
	});
	const tripId = trips[0].id;
	expect(rest).toMatchObject({
		checklists: [{ tripId }],
		meals: [{ tripId }],
		entries: [{ tripId, notes: "Notes 7" }],
	});
});

test("an ingredient that the newer meal no longer has does not come back", async () => {
	const one = { ingredients: [{ name: "Food 5" }] };
	const [three, fewer] = [planDinner(0, 0), planDinner(0, 5)];
	const shared = [moveDeparture(0, 4), three];
	expect(await merged({ shared, here: [fewer] })).toMatchObject(one);
	expect(await merged({ shared, there: [fewer] })).toMatchObject(one);
});

test("a meal that loses its slot or its day is named", async () => {
	expect(
		await merged({ here: [planDinner(0, 0), planDinner(0, 2)], there: [planDinner(0, 3), moveDeparture(0, 1)] }),
	).toMatchObject({
		meals: [{ title: "Dinner 3" }],
		remarks: { leftOut: ["Dinner 2 (Renamed 0)", "Dinner 0 (Renamed 0)"] },
	});
});

test("a meal keeps its date when the other side arrived a day earlier", async () => {
	expect((await merged({ here: [planDinner(0, 1)], there: [moveArrival(0, 1)] })).meals).toMatchObject([
		{ dayIndex: 2 },
	]);
	expect((await merged({ here: [moveArrival(0, 1)], there: [planDinner(0, 1)] })).meals).toMatchObject([
		{ dayIndex: 2 },
	]);
});

test("a later tick does not erase an item that was added by hand", async () => {
	const { grocery } = await merged({ here: [addGrocery(0, 4)], there: [tickGrocery(0, 4)] });
	expect(grocery).toMatchObject([{ bought: true, manual: true, manualName: "Thing 0", manualQuantity: 5 }]);
});

test("photos past the tenth go to a second entry, and the phone's keep their places", async () => {
	const { entries, photos } = await merged({
		shared: [completeTrip()],
		here: [addPhotos(0, 7)],
		there: [addPhotos(0, 6)],
	});
	const [first, second] = entries;
	expect(second).toMatchObject({ siteName: first.siteName, date: first.date });
	expect(photos.map(({ sortOrder }) => sortOrder)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 0, 1, 2]);
	expect(photos.map(({ entryId }) => entryId)).toEqual([...Array(10).fill(first.id), ...Array(3).fill(second.id)]);
});

test("an export whose trips were deleted by hand leaves no dangling link, and counts what is left out", async () => {
	const phone = await emptyPhone();
	const { orphans } = await restoreInto(
		phone,
		withJson(fixture("export"), "records/trips-1.json", (trips) => trips.splice(0)),
	);
	const { checklists, entries, ...rest } = await contents(phone);
	expect([...checklists, ...entries].map(({ tripId }) => tripId)).toEqual(Array(4).fill(undefined));
	expect({ ...rest, orphans }).toMatchObject({ meals: [], ingredients: [], grocery: [], orphans: 5 });
});
