import { history } from "../../../dev/seeds/history";
import { sampleEntry, sampleList } from "../../../dev/seeds/sample";
import { combine } from "../../../src/domain/records/change";
import { query } from "../../../src/store/commit";
import { selectAll } from "../../../src/store/selectors";
import { everything, launch, run } from "../../helpers/store";
import { faultyStorage } from "../../standIns/faultyStorage";
import { memoryStorage } from "../../standIns/memoryStorage";

const largest = (disk) => Math.max(...[...disk.values.values()].map((value) => value.length));

test("a fresh install writes nothing", async () => {
	const disk = memoryStorage();
	await launch(disk);
	expect(disk.values.size).toBe(0);
});

test("each small collection has one key, holding JSON with a format version", async () => {
	const disk = memoryStorage();
	await run(await launch(disk), history(1));
	const names = ["checklists", "entries", "index", "ingredients", "items", "meals", "trips"];
	expect([...disk.values.keys()].sort()).toEqual(names.map((name) => `campluna:${name}`));
	expect(JSON.parse(disk.values.get("campluna:trips"))).toMatchObject({ format: 1, records: [{ name: "Trip 1" }] });
});

describe("after four years of trips", () => {
	const disk = memoryStorage();
	let saved;
	beforeAll(async () => {
		const store = await launch(faultyStorage(disk));
		await run(store, history(80));
		saved = await everything(store);
	});

	test("a collection continues on numbered pages, and all of it reads back", async () => {
		expect(disk.values.has("campluna:items:9")).toBe(true);
		expect(largest(disk)).toBeLessThan(320 * 1024);
		expect(saved.items).toHaveLength(80 * 150);
		expect(await everything(await launch(disk))).toEqual(saved);
	});

	test("launch reads no items, and a tick reads and rewrites one page", async () => {
		const storage = faultyStorage(memoryStorage(disk.values));
		const store = await launch(storage);
		expect(storage.read.sort()).toEqual(["checklists", "entries", "index", "trips"].map((name) => `campluna:${name}`));

		storage.read.length = 0;
		const [list] = selectAll(store.getState(), "checklists");
		await run(store, ({ records }) => ({ put: { items: [{ ...records.of("items", list.id)[0], packed: true }] } }));
		expect(storage.read).toEqual(["campluna:items"]);
		expect(storage.written).toEqual(["campluna:items"]);
	});

	test("adding to a list that has not been read keeps its other items", async () => {
		const copy = memoryStorage(disk.values);
		const [item] = saved.items;
		await run(await launch(copy), () => ({ put: { items: [{ ...item, id: "added" }] } }));
		const items = await (await launch(copy)).dispatch(query((records) => records.of("items", item.checklistId)));
		expect(items).toHaveLength(151);
	});
});

test("one list may be larger than a page", async () => {
	const disk = memoryStorage();
	const items = Array.from({ length: 5000 }, (_, index) => ["Gear", `Item ${index}`]);
	await run(await launch(disk), (context) => sampleList(context, "Everything", items));
	expect(largest(disk)).toBeLessThan(320 * 1024);
	expect((await everything(await launch(disk))).items).toHaveLength(5000);
});

test("a page that grows through edits is cut before Android could not read it", async () => {
	const disk = memoryStorage();
	const store = await launch(faultyStorage(disk));
	await run(store, (context) =>
		combine(...Array.from({ length: 60 }, () => sampleEntry(context, { siteName: "Lake" }))),
	);
	for (const entry of selectAll(store.getState(), "entries")) {
		await run(store, () => ({ put: { entries: [{ ...entry, notes: "湖".repeat(20_000) }] } }));
	}
	const { entries } = await everything(await launch(disk));
	expect(entries.map(({ notes }) => notes.length)).toEqual(Array(60).fill(20_000));
});
