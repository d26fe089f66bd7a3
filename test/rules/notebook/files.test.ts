import { editPhotos } from "../../../src/domain/notebook/photos";
import { deleteEntry, saveEntry } from "../../../src/domain/notebook/save";
import { copyPhotos } from "../../../src/store/notebook/copyPhotos";
import { DRAFT_KEY, draftKeeper, recoverDraft } from "../../../src/store/notebook/draft";
import { beginFileWork } from "../../../src/store/notebook/files";
import { sweepPhotos } from "../../../src/store/notebook/sweep";
import { everything, launch, newId } from "../../helpers/store";
import { memoryPhotos } from "../../standIns/memoryPhotos";
import { memoryStorage } from "../../standIns/memoryStorage";
import { FORM, notebookWith, pictures, values } from "./kit";

const fail = () => Promise.reject(new Error("disk"));

async function relaunch(services) {
	const store = await launch(services.storage);
	const draft = await store.dispatch(recoverDraft(services));
	await store.dispatch(sweepPhotos(services));
	return { store, draft };
}

/** The entry has a and b; z was left by work that never finished. */
async function withStray() {
	const kit = await notebookWith("ab");
	const endWork = await beginFileWork(kit.services);
	await kit.photos.keep("stray", "z.jpg");
	await endWork(false);
	return kit;
}

test("files stay while their entry's deletion is not in storage", async () => {
	const { apply, files, storage, services } = await notebookWith("ab");
	const set = jest.spyOn(storage, "set").mockImplementation(fail);
	expect(await apply(deleteEntry("mew"))).toBe(false);
	set.mockRestore();
	const { store } = await relaunch(services);
	expect([(await everything(store)).photos.length, files()]).toEqual([2, "ab"]);
});

test("a kill after any single write of adding and deleting leaves records and files in step", async () => {
	const { apply, storage, photos, services } = await notebookWith("ab");
	const moments = [];
	for (const [service, method] of [
		[storage, "set"],
		[storage, "remove"],
		[photos, "keep"],
		[photos, "remove"],
	]) {
		const real = service[method];
		service[method] = async (...args) => {
			const result = await real(...args);
			moments.push({ storage: memoryStorage(storage.values), photos: memoryPhotos(photos.files), newId });
			return result;
		};
	}
	const adopt = (photo) => apply(editPhotos("mew", (current) => [...current, photo]));
	await copyPhotos(services, ["one", "two"], { room: 8, adopt, isGone: () => false }, () => {});
	await apply(deleteEntry("mew"));

	const counts = new Set();
	for (const moment of moments) {
		const records = (await everything((await relaunch(moment)).store)).photos;
		expect((await moment.photos.list()).sort()).toEqual(records.map(({ localUri }) => localUri).sort());
		counts.add(records.length);
	}
	expect(counts).toEqual(new Set([2, 3, 4, 0]));
});

describe("the sweep", () => {
	test("runs once, and an ordinary launch reads neither the folder nor the photo records", async () => {
		const { services, storage, photos, files } = await withStray();
		await relaunch(services);
		expect(files()).toBe("ab");
		const [list, get] = [jest.spyOn(photos, "list"), jest.spyOn(storage, "get")];
		await relaunch(services);
		expect(list).not.toHaveBeenCalled();
		expect(get).not.toHaveBeenCalledWith("campluna:photos");
	});

	const unreadable =
		(key) =>
		({ storage }) => {
			const { get } = storage;
			storage.get = (asked) => (asked === key ? fail() : get(asked));
		};
	test.each([
		["the photo records are damaged", ({ storage }) => storage.set("campluna:photos", "{oops")],
		["the photo records cannot be read", unreadable("campluna:photos")],
		["the entries cannot be read", unreadable("campluna:entries")],
		[
			"a draft is waiting",
			({ storage }) => draftKeeper(storage, { entryId: "new" }).keep({ ...FORM, photos: pictures("z") }),
		],
		["a draft cannot be understood", ({ storage }) => storage.set(DRAFT_KEY, "{oops")],
		["photos are being copied", ({ services }) => beginFileWork(services)],
	])("deletes nothing, at this launch or the next, when %s", async (_, arrange) => {
		const kit = await withStray();
		await arrange(kit);
		await relaunch(kit.services);
		await relaunch(kit.services);
		expect(kit.files()).toBe("abz");
	});
});

describe("a draft", () => {
	test("comes back as typed, mistakes and spaces included", async () => {
		const { services, storage } = await notebookWith();
		const form = { ...FORM, siteName: " ", place: "45 N", notes: "x ".repeat(15_000), photos: pictures("z") };
		await draftKeeper(storage, { entryId: "new" }).keep(form);
		expect((await relaunch(services)).draft).toEqual({ entryId: "new", form });
	});

	test("is dropped, with the files that only it held, once a save has overtaken it", async () => {
		const { services, storage, photos, apply, files } = await notebookWith("a");
		for (const name of ["y.jpg", "z.jpg"]) await photos.keep("new", name);
		await draftKeeper(storage, { entryId: "new" }).keep({ ...FORM, photos: pictures("yz") });
		await apply(saveEntry("new", values({ photos: pictures("y") })));
		expect((await relaunch(services)).draft).toBeUndefined();
		expect(files()).toBe("ay");
	});

	test("is not written once its form has closed", async () => {
		const storage = memoryStorage();
		const keeper = draftKeeper(storage, { entryId: "new" });
		keeper.close();
		await keeper.keep(FORM);
		expect(storage.values.size).toBe(0);
	});
});

describe("copying", () => {
	test("goes on past a bad picture, reports progress and counts what it left out", async () => {
		const { services } = await notebookWith();
		const [adopt, progress] = [jest.fn(async () => true), jest.fn()];
		const picked = ["one", "unreadable", "diskFull", "two", "three"];
		const leftOut = await copyPhotos(services, picked, { room: 4, adopt, isGone: () => false }, progress);
		expect(leftOut).toEqual({ unreadable: 1, diskFull: 1, surplus: 1 });
		expect(adopt).toHaveBeenCalledTimes(2);
		expect(progress.mock.calls.flat()).toEqual([0, 1, 2, 3].map((done) => ({ done, total: 4 })));
	});

	test("leaves no file when the form is discarded halfway through a picture", async () => {
		const { services, files } = await notebookWith();
		const adopt = jest.fn();
		let gone = false;
		await copyPhotos(services, ["one", "two"], { room: 10, adopt, isGone: () => gone }, () => (gone = true));
		expect([files(), adopt.mock.calls]).toEqual(["", []]);
	});
});
