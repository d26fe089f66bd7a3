import { demo } from "../../../dev/seeds/demo";
import { history } from "../../../dev/seeds/history";
import { longest } from "../../../dev/seeds/longest";
import { sweepPhotos } from "../../../src/store/notebook/sweep";
import { changeSettings } from "../../../src/store/settings";
import { fixture, jsonIn, repack, withFlippedBit, withJson } from "../../helpers/exportFiles";
import { memoryPhotos } from "../../standIns/memoryPhotos";
import { memoryStorage } from "../../standIns/memoryStorage";
import { act, contents, demoPhone, emptyPhone, exportFrom, goOn, jpeg, preview, restoreInto } from "./phones";

const FUTURE = "2099-01-01T00:00:00.000Z";
const choose = async (phone, settings) => (await phone.store.dispatch(changeSettings(settings))).saved;

test.each(Object.entries({ demo: demo(12), longest, year: history(20), nothing: () => ({}) }))(
	"export, wipe and restore gives back every record and every photo byte for byte: %s",
	async (_, seed) => {
		const old = await act(await emptyPhone(), seed);
		await choose(old, { theme: "nighthike", language: "fr", units: "imperial" });
		const wiped = await emptyPhone();
		const { remarks, saved } = await restoreInto(wiped, (await exportFrom(old)).zip);
		expect(await contents(wiped)).toStrictEqual(await contents(old));
		expect([saved, Object.values(remarks).flat()]).toEqual([true, []]);
	},
);

test("a large collection is written in parts", async () => {
	const { zip } = await exportFrom(await act(await emptyPhone(), history(20)));
	expect(jsonIn(zip, "campluna.json").parts).toMatchObject({ trips: 1, items: 3 });
});

test("restoring twice doubles nothing", async () => {
	const phone = await demoPhone();
	await restoreInto(phone, fixture("export"));
	const once = await contents(phone);
	expect(once.trips).toHaveLength(10);
	expect((await restoreInto(phone, fixture("export"))).changesAnything).toBe(false);
	expect(await contents(phone)).toStrictEqual(once);
});

test("a restore neither gives Premium nor takes it away", async () => {
	const claim = (premiumOwned) =>
		withJson(fixture("export"), "records/settings-1.json", ([settings]) =>
			Object.assign(settings, { premiumOwned, premiumCheckedAt: FUTURE, updatedAt: FUTURE, theme: "trailhead" }),
		);
	const [free, paid] = [await emptyPhone(), await emptyPhone()];
	const purchase = { premiumOwned: true, premiumCheckedAt: "2027-01-01T00:00:00.000Z" };
	await choose(paid, purchase);
	await restoreInto(free, claim(true));
	await restoreInto(paid, claim(false));
	const [freeSettings] = (await contents(free)).settings;
	expect(freeSettings).toMatchObject({ theme: "trailhead", premiumOwned: false });
	expect(freeSettings).not.toHaveProperty("premiumCheckedAt");
	expect((await contents(paid)).settings).toMatchObject([{ theme: "trailhead", ...purchase }]);
});

test("restoring the purchase first does not cost the export's settings, but a newer choice stands", async () => {
	const phone = await emptyPhone();
	await choose(phone, { premiumOwned: true });
	const zip = withJson(
		fixture("export"),
		"records/settings-1.json",
		([settings]) => (settings.updatedAt = "2020-01-01T00:00:00.000Z"),
	);
	await restoreInto(phone, zip);
	expect((await contents(phone)).settings).toMatchObject([{ units: "metric", premiumOwned: true }]);
	await choose(phone, { units: "imperial" });
	expect((await preview(phone, zip)).changesAnything).toBe(false);
});

describe("photo files", () => {
	test("paths in the zip decide nothing, and a file that no record names is not copied", async () => {
		const phone = await emptyPhone();
		const strays = ["../up.jpg", "/etc/root.jpg", "photos/../../out.jpg", "photos/unnamed.jpg"];
		await restoreInto(
			phone,
			repack(fixture("export"), (files) => strays.forEach((name) => (files[name] = jpeg(name)))),
		);
		const { photos, files } = await contents(phone);
		expect(Object.keys(files).sort()).toEqual(photos.map(({ localUri }) => localUri).sort());
	});

	test("a name that is taken, in any case, is not written over", async () => {
		const phone = await emptyPhone();
		const [first, second] = jsonIn(fixture("export"), "records/photos-1.json").map(({ localUri }) => localUri);
		const own = { [first]: jpeg("mine"), [second.replace("sample", "SAMPLE")]: jpeg("also mine") };
		for (const [name, bytes] of Object.entries(own)) phone.photos.files.set(name, bytes);
		await restoreInto(phone, fixture("export"));
		const { photos, files } = await contents(phone);
		expect(files).toMatchObject(own);
		expect(photos.filter(({ localUri }) => files[localUri] && ![first, second].includes(localUri))).toHaveLength(3);
		expect((await preview(phone, fixture("export"))).changesAnything).toBe(false);
	});

	test("a file that the phone has lost is put back", async () => {
		const phone = await demoPhone();
		const [{ zip }, before] = [await exportFrom(phone), await contents(phone)];
		phone.photos.files.delete(before.photos[0].localUri);
		expect(await restoreInto(phone, zip)).toMatchObject({ changesAnything: true, added: { photos: 1, trips: 0 } });
		expect(await contents(phone)).toStrictEqual(before);
	});

	test("a damaged photo is left out only if the camper agrees, and a sound copy fills the gap", async () => {
		const [phone, reference] = [await emptyPhone(), await emptyPhone()];
		const zip = withFlippedBit(fixture("export"), "photos/");
		await expect(restoreInto(phone, zip)).rejects.toThrow("A photo is damaged");
		expect(await contents(phone)).toStrictEqual(await contents(reference));

		const onDamage = jest.fn(goOn);
		await restoreInto(phone, zip, { onDamage });
		expect(onDamage.mock.calls).toEqual([[1]]);
		expect([(await contents(phone)).photos.length, phone.photos.files.size]).toEqual([2, 2]);

		for (const each of [phone, reference]) await restoreInto(each, fixture("export"));
		expect(await contents(phone)).toStrictEqual(await contents(reference));
	});
});

describe("a restore that does not finish changes nothing", () => {
	const cancelAt = (at, count) => () => ({
		onProgress: async ({ step, done }) => step === at && done === count && Promise.reject(new Error("Stopped")),
	});
	const fillDisk = ({ photos }) => {
		const [{ write }, room] = [photos, photos.files.size + 1];
		photos.write = async (name, bytes) =>
			(await write(name, bytes)) ?? (photos.files.size > room && Promise.reject(new Error("Stopped")));
	};
	test.each([
		["Cancel among the photos", cancelAt("photos", 2)],
		["Cancel at the last moment", cancelAt("saving", 1)],
		["a full disk", fillDisk],
	])("%s", async (_, arrange) => {
		const phone = await demoPhone();
		const before = await contents(phone);
		await expect(restoreInto(phone, fixture("export"), arrange(phone))).rejects.toThrow("Stopped");
		expect(await contents(phone)).toStrictEqual(before);
	});
});

test("records that cannot be stored yet are reported, and keep their photos for the retry", async () => {
	const phone = await emptyPhone({ ...memoryStorage(), set: () => Promise.reject(new Error("Disk full")) });
	expect((await restoreInto(phone, fixture("export"))).saved).toBe(false);
	expect(phone.photos.files.size).toBe(3);
});

test("a trip that was lost to damage comes back to its meals, and doubles none", async () => {
	const old = await demoPhone();
	const [{ zip }, before] = [await exportFrom(old), await contents(old)];
	old.storage.values.set("campluna:trips", old.storage.values.get("campluna:trips").replace('"Canoe week"', "?"));
	const phone = { ...(await emptyPhone(old.storage)), photos: old.photos };
	expect((await restoreInto(phone, zip)).added).toMatchObject({ trips: 1, meals: 0 });
	expect(await contents(phone)).toStrictEqual(before);
});

test("the photos of a restore are swept after a kill, and never while it runs", async () => {
	const phone = await emptyPhone();
	const sweep = async (each) => each.store.dispatch(sweepPhotos(each)).then(() => each.photos.files.size);
	let left;
	const onProgress = async ({ step }) => {
		if (step !== "saving") return;
		const killed = {
			...(await emptyPhone(memoryStorage(phone.storage.values))),
			photos: memoryPhotos(phone.photos.files),
		};
		left = { running: await sweep(phone), killed: await sweep(killed) };
	};
	await restoreInto(phone, (await exportFrom(await demoPhone())).zip, { onProgress });
	expect(left).toEqual({ running: 6, killed: 0 });
});
