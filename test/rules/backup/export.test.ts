import { strFromU8, unzipSync } from "fflate";
import { sampleEntry, sampleTrip } from "../../../dev/seeds/sample";
import { COLLECTIONS } from "../../../src/domain/records/collections";
import { changeSettings } from "../../../src/store/settings";
import { jsonIn } from "../../helpers/exportFiles";
import { act, demoPhone, emptyPhone, exportFrom, preview } from "./phones";

const buy = (phone) =>
	phone.store.dispatch(changeSettings({ premiumOwned: true, premiumCheckedAt: "2027-01-01T00:00:00.000Z" }));
const journalIn = ({ zip }) => strFromU8(unzipSync(zip)["journal.html"]);

test("a free export holds the manifest, every collection and every photo, and no journal", async () => {
	const phone = await demoPhone();
	const { zip, name, size, counts } = await exportFrom(phone);
	expect(Object.keys(unzipSync(zip)).sort()).toEqual(
		[
			"campluna.json",
			...COLLECTIONS.map((each) => `records/${each}-1.json`),
			...[...phone.photos.files.keys()].map((each) => `photos/${each}`),
		].sort(),
	);
	expect(jsonIn(zip, "campluna.json")).toMatchObject({ app: "campluna", format: 1 });
	expect({ name, size, counts }).toMatchObject({
		name: "campluna-2027-07-01.zip",
		size: zip.length,
		counts: { trips: 7, entries: 4, photos: 6 },
	});
});

test("it never carries the purchase", async () => {
	const phone = await demoPhone();
	await buy(phone);
	const { zip } = await exportFrom(phone);
	expect(jsonIn(zip, "records/settings-1.json")).toEqual([
		{ id: "settings", theme: "basecamp", updatedAt: expect.any(String) },
	]);
	expect(strFromU8(zip, true)).not.toMatch(/premium/i);
});

test("photos that are gone or empty are counted, left out of the journal, and reported again on restore", async () => {
	const phone = await demoPhone();
	await buy(phone);
	const [gone, empty] = phone.photos.files.keys();
	phone.photos.files.delete(gone);
	phone.photos.files.set(empty, new Uint8Array());
	const exported = await exportFrom(phone);
	expect(exported).toMatchObject({ missingPhotos: 2, counts: { photos: 4 } });
	expect(journalIn(exported).match(/<img/g)).toHaveLength(4);
	expect((await preview(await emptyPhone(), exported.zip)).incoming.missing).toBe(2);
});

test.each(["trips", "ingredients"])("no export is made while %s cannot be read", async (collection) => {
	const { storage } = await demoPhone();
	const get = (key) => (key === `campluna:${collection}` ? Promise.reject(new Error("I/O")) : storage.get(key));
	const phone = await emptyPhone({ ...storage, get });
	await expect(exportFrom(phone)).rejects.toMatchObject({ why: { kind: "unreadable" } });
	expect(phone.archive.files.size).toBe(0);
});

test("damage that the export itself comes upon is reported", async () => {
	const { storage } = await demoPhone();
	storage.values.set("campluna:items", storage.values.get("campluna:items").replace('"Tent"', "Tent"));
	expect(await exportFrom(await emptyPhone(storage))).toMatchObject({ hasSetAside: true, counts: { items: 39 } });
});

test.each(["records", "photos", "journal"])("Cancel during %s leaves no file", async (at) => {
	const phone = await demoPhone();
	await buy(phone);
	const onProgress = async ({ step, done }) => step === at && done > 0 && Promise.reject(new Error("Cancelled"));
	await expect(exportFrom(phone, { onProgress })).rejects.toThrow("Cancelled");
	expect(phone.archive.files.size).toBe(0);
});

test("a write that fails, whichever it is, fails the export and leaves no file", async () => {
	const phone = await demoPhone();
	const { create } = phone.archive;
	let [writes, failing] = [0, 0];
	const write = () => {
		if (++writes === failing) throw new Error("Disk full");
	};
	phone.archive.create = (name) => ({ ...create(name), write });
	await exportFrom(phone);
	for (failing = writes; failing > 0; failing--) {
		writes = 0;
		await expect(exportFrom(phone)).rejects.toThrow("Disk full");
		expect(phone.archive.files.size).toBe(0);
	}
});

describe("journal.html", () => {
	test("shows each entry, latest first, and needs only the photos beside it", async () => {
		const phone = await demoPhone();
		await buy(phone);
		const exported = await exportFrom(phone);
		const html = journalIn(exported);
		expect([...html.matchAll(/<h3>(.*?)</g)].map(([, name]) => name)).toEqual([
			"Mew Lake",
			"Bon Echo",
			"Lake of Two Rivers",
			"Lac Monroe",
		]);
		const addresses = [...html.matchAll(/(?:src|href)="([^#].*?)"/g)].map(([, address]) => address);
		expect(new Set(addresses)).toEqual(
			new Set(Object.keys(unzipSync(exported.zip)).filter((name) => name.endsWith(".jpg"))),
		);
		expect(html).not.toMatch(/<script|url\(|@import|https?:|undefined/);
	});

	test("keeps the camper's text as text, and leaves the booking confirmation out", async () => {
		const text = `<u>"&amp;'{{x}}$t(a)`;
		const trip = { name: text, campground: text, siteNumber: text, confirmation: "SECRET", startsIn: -9, nights: 2 };
		const phone = await act(await emptyPhone(), (context) =>
			sampleTrip(context, { ...trip, entry: { notes: text, wantReturn: true, photos: 1 } }),
		);
		await buy(phone);
		const html = journalIn(await exportFrom(phone));
		expect(html).not.toMatch(/<u>|SECRET/);
		expect(html.split("&lt;u&gt;&quot;&amp;amp;&#39;{{x}}$t(a)")).toHaveLength(7);
	});

	test("is in the camper's language", async () => {
		const phone = await act(await emptyPhone(), (context) =>
			sampleEntry(context, { siteName: "Río Frío", date: "2026-08-01", rating: 4 }),
		);
		await buy(phone);
		const html = journalIn(await exportFrom(phone, { tag: "fr-CA" }));
		for (const words of ['lang="fr-CA"', "Journal de camping", "août 2026", "4 étoiles", "Río Frío"])
			expect(html).toContain(words);
	});
});
