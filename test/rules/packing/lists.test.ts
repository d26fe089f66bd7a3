import fc from "fast-check";
import * as v from "valibot";
import { addItems } from "../../../src/domain/packing/addItems";
import { byCategory, listRows } from "../../../src/domain/packing/categories";
import { deleteItem, editItem } from "../../../src/domain/packing/editItems";
import { readList } from "../../../src/domain/packing/listText";
import {
	createTemplate,
	deleteList,
	duplicateList,
	renameList,
	saveAsTemplate,
} from "../../../src/domain/packing/manageLists";
import { resetTicks, toggleItem } from "../../../src/domain/packing/ticks";
import { checklistSchema, itemSchema } from "../../../src/domain/records/checklist";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { saveTrip } from "../../../src/domain/trips/save";
import { commit } from "../../../src/store/commit";
import { selectGroup, selectRecord } from "../../../src/store/selectors";
import { everything, launch, run, tripValues } from "../../helpers/store";
import { memoryStorage } from "../../standIns/memoryStorage";

let store;
beforeEach(async () => void (store = await launch()));

const typed = (text) => ({ items: readList(text).items });
const template = async (text, name = "Canoe") => (await run(store, createTemplate(name, typed(text)))).listId;
const trip = (id, values = {}, repeats) => run(store, saveTrip({ id, values: tripValues(values), repeats }));
const list = (id) => selectRecord(store.getState(), "checklists", id);
const listOf = (tripId) => selectRecord(store.getState(), "trips", tripId).checklistId;
const items = (listId) => selectGroup(store.getState(), "items", listId);
const item = (listId, label) => items(listId).find((each) => each.label === label);
const shown = (listId) =>
	byCategory(items(listId)).flatMap(([category, members]) =>
		members.map(
			({ label, quantity, packed }) => `${category}/${label}${quantity > 1 ? ` ${quantity}` : ""}${packed ? " ✓" : ""}`,
		),
	);
const FULL = Array.from({ length: 1000 }, (_, index) => `Item ${index}`).join("\n");

describe("templates", () => {
	test("a saved template and the trip it is loaded into start unticked, and go their own ways", async () => {
		const source = await template("[x] Tent\n[x] Paddle x2\n[ ] Map", "Scratch");
		const { listId } = await run(store, saveAsTemplate(source, "Canoe"));
		await trip("a");
		await run(store, addItems({ tripId: "a" }, { listId }));
		await run(store, toggleItem(item(listOf("a"), "Map")));
		await run(store, deleteItem(item(listOf("a"), "Tent")));
		expect(shown(listId)).toEqual(["/Tent", "/Paddle 2", "/Map"]);
		await run(store, deleteList(listId));
		expect(shown(listOf("a"))).toEqual(["/Paddle 2", "/Map ✓"]);
		expect(shown(source)).toEqual(["/Tent ✓", "/Paddle 2 ✓", "/Map"]);
	});

	test("saving under a template's name replaces its items", async () => {
		const older = await template("Raft");
		await run(store, saveAsTemplate(await template("[x] Tent", "Other"), "canoe"));
		expect(shown(older)).toEqual(["/Tent"]);
		expect((await everything(store)).checklists).toHaveLength(2);
	});

	test("a duplicate keeps its ticks and gets a free name that fits", async () => {
		const original = list(await template("[x] Tent", "W".repeat(40)));
		const second = (await run(store, duplicateList(original))).listId;
		const third = (await run(store, duplicateList(list(second)))).listId;
		expect([list(second).name, list(third).name]).toEqual([`${"W".repeat(35)}… (2)`, `${"W".repeat(35)}… (3)`]);
		expect(shown(third)).toEqual(["/Tent ✓"]);
	});
});

describe("loading into a list that has items", () => {
	test.each([
		["[x] tent", "Tent x2\nStove", [1, 1], ["/tent ✓", "/Stove"]],
		["[x] rechaud a gaz", "Cuisine:\nRéchaud à gaz", [0, 1], ["/rechaud a gaz ✓"]],
		["Shelter:\nTent", "Tent\nSHELTER:\nTarp", [1, 1], ["Shelter/Tent", "Shelter/Tarp"]],
		["Ana:\nSocks", "Ben:\nSocks", [1, 0], ["Ana/Socks", "Ben/Socks"]],
		["Ben:\nSocks", "Socks\nBen:\nSocks", [1, 1], ["/Socks", "Ben/Socks"]],
		["Towel", "Towel\nTowel", [1, 1], ["/Towel", "/Towel"]],
	])("%j and %j", async (present, loaded, [added, alreadyThere], expected) => {
		const listId = await template(present);
		const load = addItems({ listId }, { listId: await template(loaded) });
		expect(await run(store, load)).toMatchObject({ added, alreadyThere });
		expect(await run(store, load)).toMatchObject({ added: 0 });
		expect(shown(listId)).toEqual(expected);
	});

	test("adds nothing if the list would pass 1,000 items", async () => {
		const listId = await template("Tent");
		const { refusal } = await run(store, addItems({ listId }, typed(FULL)));
		expect(refusal).toBe("checklists.errors.listFull:1000");
		expect(shown(listId)).toEqual(["/Tent"]);
	});
});

describe("items", () => {
	const MIXED = "Shelter:\nTent\nKitchen:\nStove\nShelter:\nTarp";
	const edit = (listId, label, values, whole) =>
		run(store, editItem(item(listId, label), { label, quantity: 1, ...values }, whole));

	test("a tick writes that item alone, and two quick taps undo each other", async () => {
		const listId = await template(MIXED);
		const tent = item(listId, "Tent");
		const [first] = await Promise.all([run(store, toggleItem(tent)), run(store, toggleItem(tent))]);
		expect(first.put).toEqual({ items: [{ ...tent, packed: true }] });
		expect(item(listId, "Tent").packed).toBe(false);
	});

	test("a category keeps its place when its first item is deleted or moved", async () => {
		const [one, other] = [await template(MIXED), await template(MIXED)];
		await run(store, deleteItem(item(one, "Tent")));
		await edit(other, "Tent", { category: "kitchen", quantity: 2 });
		expect(shown(one)).toEqual(["Shelter/Tarp", "Kitchen/Stove"]);
		expect(shown(other)).toEqual(["Shelter/Tarp", "Kitchen/Stove", "Kitchen/Tent 2"]);
	});

	test("a whole category can be renamed where it stands, or joined to another", async () => {
		const listId = await template(MIXED);
		await edit(listId, "Tarp", { category: "SHELTER" }, true);
		expect(shown(listId)).toEqual(["SHELTER/Tent", "SHELTER/Tarp", "Kitchen/Stove"]);
		await edit(listId, "Tarp", { category: "Kitchen" }, true);
		expect(shown(listId)).toEqual(["Kitchen/Stove", "Kitchen/Tent", "Kitchen/Tarp"]);
	});

	test("a heading counts its hidden items, and goes when all of them have", async () => {
		const listId = await template(MIXED);
		const hidden = new Set([item(listId, "Tent").id, item(listId, "Stove").id]);
		expect(listRows(items(listId), hidden)).toMatchObject([
			{ category: "Shelter", total: 2 },
			{ item: { label: "Tarp" } },
		]);
	});
});

describe("a trip's list", () => {
	test("is copied in the same change as the trip, and fits a 60-character name into 40", async () => {
		const listId = await template("[x] Tent");
		const { put } = await trip("a", { name: "🏕".repeat(60), checklist: { listId } });
		expect([put.trips.length, put.checklists.length, put.items.length]).toEqual([1, 1, 1]);
		expect(v.parse(checklistSchema, list(listOf("a")))).toMatchObject({ name: `${"🏕".repeat(39)}…`, tripId: "a" });
		expect([shown(listOf("a")), shown(listId)]).toEqual([["/Tent"], ["/Tent ✓"]]);
	});

	test("follows the trip's name until it has one of its own", async () => {
		await trip("a", { checklist: typed("Tent") });
		await trip("a", { name: "Perseids" });
		expect(list(listOf("a")).name).toBe("Perseids");
		await run(store, renameList(listOf("a"), "Mine"));
		await trip("a", { name: "Leonids" });
		expect(list(listOf("a")).name).toBe("Mine");
	});

	test("comes along unticked on Go again, unless another or none is chosen", async () => {
		await trip("a", { checklist: typed("Shelter:\n[x] Peg x8") });
		await trip("b", {}, "a");
		await trip("c", { checklist: typed("Skis") }, "a");
		await trip("d", { checklist: null }, "a");
		expect(["a", "b", "c"].map(listOf).map(shown)).toEqual([["Shelter/Peg 8 ✓"], ["Shelter/Peg 8"], ["/Skis"]]);
		expect(listOf("d")).toBeUndefined();
	});

	test("is made once if the trip is saved twice", async () => {
		const checklist = { listId: await template("Tent") };
		await Promise.all([trip("a", { checklist }), trip("a", { checklist })]);
		expect((await everything(store)).items).toHaveLength(2);
	});

	test("keeps the whole trip from being saved if it would be overfilled", async () => {
		await trip("a", { checklist: typed("Tent") });
		const before = await everything(store);
		expect((await trip("a", { name: "New", checklist: typed(FULL) })).packing.refusal).toMatch(/listFull/);
		expect(await everything(store)).toEqual(before);
	});

	test("is unlinked when deleted, and Undo brings it back with its ticks", async () => {
		await trip("a", { checklist: typed("[x] Tent") });
		await store.dispatch(commit(deleteList(listOf("a")), { undoable: "Deleted" }));
		expect(listOf("a")).toBeUndefined();
		const { undo } = store.getState().notice;
		await run(store, () => undo);
		expect(shown(listOf("a"))).toEqual(["/Tent ✓"]);
	});
});

test("no sequence of actions leaves an orphan, a broken link or a record that a restart would lose", async () => {
	const GEAR = typed("Shelter:\n[x] Tent\n[ ] Tarp\nKitchen:\n[ ] Stove");
	const ACTIONS = [
		() => createTemplate("Canoe", GEAR),
		({ tripId }) => saveTrip({ id: tripId, values: tripValues(), repeats: "a" }),
		({ tripId, listId }) =>
			saveTrip({ id: tripId, values: tripValues({ name: "W".repeat(60), checklist: { listId } }) }),
		({ tripId }) => saveTrip({ id: tripId, values: tripValues({ checklist: null }) }),
		({ tripId }) => deleteTrip(tripId),
		({ tripId }) => addItems({ tripId }, GEAR, { again: true }),
		({ tripId, listId }) => addItems({ tripId }, { listId }),
		({ listId }) => addItems({ listId }, GEAR),
		({ listId }) => saveAsTemplate(listId, "Canoe"),
		({ listId }) => duplicateList({ id: listId, name: "Canoe" }),
		({ listId }) => deleteList(listId),
		({ listId }) => resetTicks(listId),
		({ ref }) => toggleItem(ref),
		({ ref }) => deleteItem(ref),
		({ ref }) => editItem(ref, { label: "Pot", category: "Kitchen", quantity: 2 }),
		({ undo }) =>
			() =>
				undo ?? {},
	];
	const steps = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.constantFrom("a", "b"), fc.nat()), {
		minLength: 10,
		maxLength: 30,
	});
	await fc.assert(
		fc.asyncProperty(steps, async (sequence) => {
			const storage = memoryStorage();
			store = await launch(storage);
			for (const [action, tripId, choice] of sequence) {
				const all = await everything(store);
				const pick = (records) => records[choice % records.length] ?? { id: "gone", checklistId: "gone" };
				const undo = store.getState().notice?.undo;
				const plan = action({ tripId, listId: pick(all.checklists).id, ref: pick(all.items), undo });
				await (
					await store.dispatch(commit(plan, { undoable: "Done" }))
				).saved;
			}
			const all = await everything(store);
			const links = (pairs) => new Set(pairs.filter((pair) => pair.every(Boolean)).map(String));
			expect(links(all.trips.map((each) => [each.id, each.checklistId]))).toEqual(
				links(all.checklists.map((each) => [each.tripId, each.id])),
			);
			expect(all.items.filter((each) => !list(each.checklistId) || !v.is(itemSchema, each))).toEqual([]);
			expect(new Set(all.items.map((each) => `${each.checklistId} ${each.sortOrder}`)).size).toBe(all.items.length);
			expect(await everything(await launch(storage))).toEqual(all);
		}),
	);
});
