import { demo } from "../../../dev/seeds/demo";
import { completeTrip } from "../../../src/domain/trips/complete";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { saveTrip } from "../../../src/domain/trips/save";
import { selectAll, selectGroup, selectIsWhole } from "../../../src/store/selectors";
import { openDatabase, readGroups, save } from "../../../src/store/storage";
import { selectStorageProblem, selectStorageSound } from "../../../src/store/storageStatus";
import { everything, launch, run, tripValues } from "../../helpers/store";
import { faultyStorage } from "../../standIns/faultyStorage";
import { memoryStorage } from "../../standIns/memoryStorage";

let disk, before;
const tripNamed = (name) => before.trips.find((trip) => trip.name === name);
const problem = (store) => selectStorageProblem(store.getState());
const newTrip = saveTrip({ id: "new", values: tripValues() });

beforeEach(async () => {
	disk = memoryStorage();
	const store = await launch(disk);
	await run(store, demo(12));
	before = await everything(store);
});

test("a kill after each single write of a completion leaves it whole or not begun", async () => {
	const { id } = tripNamed("Beach weekend");
	const outcomes = [];
	for (let writes = 0, killed = true; killed; writes++) {
		const copy = memoryStorage(disk.values);
		const storage = faultyStorage(copy, { writesUntilKill: writes });
		const store = await launch(storage);
		await everything(store);
		await run(store, completeTrip(id, 4));
		killed = storage.killed;

		const restarted = await launch(copy);
		const found = await everything(restarted);
		const completed = found.trips.find((trip) => trip.id === id).status === "completed";
		expect(found).toEqual(completed ? await everything(store) : before);
		expect(problem(restarted)).toBeUndefined();
		expect([...copy.values.keys()].sort()).toEqual([...disk.values.keys()].sort());
		outcomes.push(completed);
	}
	expect(outcomes).toEqual([false, false, false, true, true, true, true, true, true]);
});

test("a committed change is read even when the disk is too full to finish it", async () => {
	await run(await launch(faultyStorage(disk, { writesUntilKill: 3 })), completeTrip(tripNamed("Beach weekend").id, 4));
	const { entries } = await everything(await launch(faultyStorage(disk, { capacity: 0 })));
	expect(entries).toContainEqual(expect.objectContaining({ siteName: "Sandbanks", rating: 4 }));
});

test("a committed change is still read after the journal fails to be read again", async () => {
	const { id, arrivalDate } = tripNamed("Canoe week");
	const shorten = saveTrip({ id, values: tripValues({ arrivalDate, departureDate: "" }) });
	await run(
		await launch(faultyStorage(disk, { failsWrite: () => disk.values.has("campluna:journal") && "before" })),
		shorten,
	);
	let reads = 0;
	const store = await launch(faultyStorage(disk, { failsRead: (key) => key === "campluna:journal" && ++reads > 1 }));
	expect((await everything(store)).meals).toHaveLength(3);
});

test("a failed write is shown, kept, and goes out with the retry", async () => {
	const storage = faultyStorage(disk, { capacity: 0 });
	const store = await launch(storage);
	await run(store, newTrip);
	await run(store, deleteTrip(tripNamed("Canoe week").id));
	expect(problem(store)).toBe("saveFailed");
	expect(await everything(await launch(memoryStorage(disk.values)))).toEqual(before);

	storage.faults = {};
	expect(await store.dispatch(save())).toBe(true);
	expect(problem(store)).toBeUndefined();
	expect(await everything(await launch(disk))).toEqual(await everything(store));
});

describe("a failed read", () => {
	const failing = (name) => faultyStorage(disk, { failsRead: (key) => key === `campluna:${name}` });

	test("is not an empty collection: it is never written over, and can be tried again", async () => {
		const storage = failing("trips");
		const store = await launch(storage);
		expect(problem(store)).toBe("unreachable");
		expect(selectIsWhole(store.getState(), "trips")).toBe(false);
		expect(selectAll(store.getState(), "entries")).toHaveLength(before.entries.length);
		expect(await run(store, newTrip)).toBeUndefined();
		expect(store.getState().notice).toBe("refused");
		expect(storage.written).toEqual([]);

		storage.faults = {};
		await store.dispatch(openDatabase());
		expect(problem(store)).toBeUndefined();
		expect(await everything(store)).toEqual(before);
	});

	test("of a trip's meals stops the delete that would orphan them", async () => {
		const store = await launch(failing("meals"));
		const { id } = tripNamed("Canoe week");
		expect(await run(store, deleteTrip(id))).toBeUndefined();
		expect(selectGroup(store.getState(), "meals", id)).toBeUndefined();
		expect(await everything(await launch(disk))).toEqual(before);
	});

	test("of the index locks everything", async () => {
		const store = await launch(failing("index"));
		expect(problem(store)).toBe("failed");
		expect(await run(store, newTrip)).toBeUndefined();
	});

	test("includes a page that has gone missing", async () => {
		disk.values.delete("campluna:trips");
		expect(problem(await launch(disk))).toBe("unreachable");
	});

	test("can be set aside, which leaves the page as it is", async () => {
		const page = disk.values.get("campluna:trips");
		const store = await launch(failing("trips"));
		await store.dispatch(openDatabase({ abandonUnreachable: true }));
		await run(store, newTrip);

		const restarted = await launch(failing("trips"));
		expect(problem(restarted)).toBeUndefined();
		expect(selectAll(restarted.getState(), "trips")).toMatchObject([{ id: "new" }]);
		expect(selectStorageSound(restarted.getState())).toBe(false);
		expect(disk.values.get("campluna:trips")).toBe(page);
	});
});

describe("damaged data", () => {
	test.each([
		["a cut-off value", (text) => text.slice(0, -40), 1],
		["an impossible date", (text) => text.replace(/"arrivalDate":"[^"]+"/, '"arrivalDate":"2027-02-30"'), 1],
		["a broken line", (text) => text.replace('"name":"Perseids"', '"name":Pers'), 1],
		["no JSON at all", () => "\u0000\u0000", 7],
		["JSON of another shape", () => "null", 7],
	])("%s is set aside, the sound records load, and the camper is told once", async (_, damage, lost) => {
		const damaged = damage(disk.values.get("campluna:trips"));
		disk.values.set("campluna:trips", damaged);
		const store = await launch(disk);
		expect(problem(store)).toBe("damaged");
		expect(selectAll(store.getState(), "trips")).toHaveLength(before.trips.length - lost);

		await run(store, newTrip);
		const restarted = await launch(disk);
		expect(disk.values.get("campluna:set-aside:1:trips")).toBe(damaged);
		expect(selectAll(restarted.getState(), "trips")).toHaveLength(before.trips.length - lost + 1);
		expect(problem(restarted)).toBeUndefined();
		expect(selectStorageSound(restarted.getState())).toBe(false);
	});

	test("a second damaged copy does not replace the first", async () => {
		for (const junk of ["first", "second"]) {
			disk.values.set("campluna:items", junk);
			await (await launch(disk)).dispatch(readGroups("items", [tripNamed("Canoe week").checklistId]));
		}
		expect([1, 2].map((copy) => disk.values.get(`campluna:set-aside:${copy}:items`))).toEqual(["first", "second"]);
	});

	test("a damaged index is rebuilt from the pages", async () => {
		disk.values.set("campluna:index", "{");
		expect(await everything(await launch(disk))).toEqual(before);
		expect(await everything(await launch(disk))).toEqual(before);
	});
});

test.each(["index", "trips"])("a newer format in the %s is left untouched", async (name) => {
	disk.values.set(`campluna:${name}`, '{"format":2,"shelves":[]}');
	const stored = new Map(disk.values);
	const store = await launch(disk);
	await run(store, newTrip);
	await store.dispatch(save());
	expect(problem(store)).toBe("newer");
	expect(disk.values).toEqual(stored);
});
