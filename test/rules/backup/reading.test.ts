import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { LIMITS } from "../../../src/domain/backup/limits";
import { readExport } from "../../../src/domain/backup/readExport";
import { Refusal } from "../../../src/domain/backup/refusal";
import { COLLECTIONS } from "../../../src/domain/records/collections";
import { fixture, jsonIn, repack, withFlippedBit, withJson } from "../../helpers/exportFiles";
import { memoryFile } from "../../standIns/memoryArchive";
import { contents, emptyPhone, exportFrom, goOn, jpeg, restoreInto } from "./phones";

const zip = fixture("export");
const TRIPS = "records/trips-1.json";

async function opened(bytes) {
	const { snapshot, hasPhoto, readPhoto } = await readExport(memoryFile(bytes), goOn);
	return {
		snapshot,
		photos: await Promise.all(snapshot.photos.map(({ localUri }) => hasPhoto(localUri) && readPhoto(localUri))),
	};
}

const renamed = (rename, files) =>
	Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));
const withTrips = (save) =>
	repack(zip, (files) => ({ ...files, [TRIPS]: Uint8Array.from(save(strFromU8(files[TRIPS]))) }));
const withFirst = (collection, fields) =>
	withJson(zip, `records/${collection}-1.json`, ([first]) => Object.assign(first, fields));

/** Makes the zip's directory give this size for the files whose names match. */
function claimingSize(bytes, pattern, size) {
	const edited = Buffer.from(bytes);
	for (const name of Object.keys(unzipSync(bytes)))
		if (pattern.test(name)) edited.writeUInt32LE(size, edited.lastIndexOf(name) - 22);
	return edited;
}

test("the committed format-1 export opens whole, and exports again as it was", async () => {
	const phone = await emptyPhone();
	const { counts } = await restoreInto(phone, zip);
	expect(counts).toEqual({
		settings: 1,
		trips: 3,
		checklists: 2,
		entries: 2,
		items: 6,
		meals: 3,
		ingredients: 6,
		grocery: 2,
		photos: 3,
	});
	const [restored, again] = [await contents(phone), (await exportFrom(phone)).zip];
	for (const collection of COLLECTIONS) {
		const file = `records/${collection}-1.json`;
		expect(new Set(restored[collection])).toEqual(
			new Set(jsonIn(zip, file).map((each) => (collection === "settings" ? { ...each, premiumOwned: false } : each))),
		);
		expect(new Set(jsonIn(again, file))).toEqual(new Set(jsonIn(zip, file)));
	}
	for (const { localUri } of restored.photos)
		expect(restored.files[localUri]).toEqual(unzipSync(zip)[`photos/${localUri}`]);
	expect(restored.entries.map(({ notes }) => notes)).toContain(
		'Étoiles filantes toute la nuit 🌠\n¡Volveremos! <3 & "quotes"',
	);
});

test.each([
	["by Info-ZIP, in a folder", fixture("rezipped")],
	["as a stream with __MACOSX, as Finder does", fixture("rezipped-streamed")],
	["as Zip64", fixture("rezipped-zip64")],
	[
		"with backslashes, as Windows PowerShell does",
		repack(zip, (files) =>
			renamed((name) => `Été 2027/copy/${name}`.replaceAll("/", "\\"), { ...files, "photos/Thumbs.db": jpeg("") }),
		),
	],
	["with an older export inside", repack(zip, (files) => ({ "old/campluna.json": strToU8("{}"), ...files }))],
	...["2027-01-06T00:00:00+05:30", "2027-01-05 19:30:00+0100", "2027-01-05T18:30:00Z"].map((time) => [
		`with a time written as ${time}`,
		withFirst("trips", { createdAt: time, updatedAt: time }),
	]),
	["with bytes after its end", Buffer.concat([zip, Buffer.alloc(500)])],
	[
		"with its JSON saved by Notepad",
		withTrips((text) => strToU8(`\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n")}`)),
	],
])("an export zipped again %s reads the same", async (_, bytes) => {
	expect(await opened(bytes)).toEqual(await opened(zip));
});

const invalid = (collection, field) => ({ kind: "invalid", file: `records/${collection}-1.json`, record: 1, field });
const manyParts = () =>
	repack(
		withJson(zip, "campluna.json", ({ parts }) => (parts.items = 11)),
		(files) =>
			void Array.from({ length: 11 }, (_, index) => (files[`records/items-${index + 1}.json`] = strToU8("[]"))),
	);
const manyFiles = (count, name) =>
	repack(zip, (files) => void Array.from({ length: count }, (_, index) => (files[name(index)] = new Uint8Array())), 0);

test.each([
	["an empty file", () => new Uint8Array(), { kind: "truncated" }],
	["a photo", () => jpeg("x").subarray(0, 12), { kind: "foreign" }],
	["another app's zip", () => zipSync({ "notes.json": strToU8("{}") }), { kind: "foreign" }],
	[
		"another app's manifest",
		() => withJson(zip, "campluna.json", (manifest) => (manifest.app = "other")),
		{ kind: "foreign" },
	],
	["a newer format", () => zipSync({ "campluna.json": strToU8('{"app":"campluna","format":2}') }), { kind: "newer" }],
	[
		"two exports",
		() =>
			repack(zip, (files) => ({ ...renamed((name) => `a/${name}`, files), ...renamed((name) => `b/${name}`, files) })),
		{ kind: "several" },
	],
	["a password", () => fixture("locked"), { kind: "locked" }],
	["bzip2", () => fixture("bzip2"), { kind: "compression" }],
	["a missing collection", () => repack(zip, (files) => void delete files[TRIPS]), { kind: "missing", file: TRIPS }],
	["a flipped bit", () => withFlippedBit(zip, TRIPS), { kind: "damaged", file: TRIPS }],
	[
		"a file larger than it says",
		() =>
			claimingSize(
				withTrips(() => new Uint8Array(5e6)),
				/trips/,
				100,
			),
		{ kind: "damaged", file: TRIPS },
	],
	["broken JSON", () => withTrips((text) => strToU8(text.slice(0, -9))), { kind: "notJson", file: TRIPS }],
	["Latin-1", () => withTrips((text) => Buffer.from(text, "latin1")), { kind: "notText", file: TRIPS }],
	["a name that is too long", () => withFirst("trips", { name: "x".repeat(61) }), invalid("trips", "name")],
	[
		"a departure before the arrival",
		() => withFirst("trips", { departureDate: "2001-01-01" }),
		invalid("trips", "departureDate"),
	],
	[
		"a trip of 61 days",
		() => withFirst("trips", { arrivalDate: "2027-06-01", departureDate: "2027-07-31" }),
		invalid("trips", "departureDate"),
	],
	["a time on no day", () => withFirst("items", { updatedAt: "2027-02-31T00:00:00Z" }), invalid("items", "updatedAt")],
	["an id that means more", () => withFirst("entries", { id: "__proto__" }), invalid("entries", "id")],
	["a path for a photo's name", () => withFirst("photos", { localUri: "../../x.jpg" }), invalid("photos", "localUri")],
	["a second kind of settings", () => withFirst("settings", { id: "other" }), invalid("settings", "id")],
	["a photo past the limit", () => claimingSize(zip, /jpg$/, LIMITS.fileBytes + 1), { kind: "fileBytes" }],
	["records past the limit", () => claimingSize(manyParts(), /items/, LIMITS.fileBytes), { kind: "recordBytes" }],
	["too many photos", () => manyFiles(LIMITS.photos, (index) => `photos/${index}.jpg`), { kind: "photos" }],
	["too many files", () => manyFiles(LIMITS.files, (index) => `f${index}`), { kind: "files" }],
])("%s is refused with its cause", async (_, make, why) => {
	await expect(opened(make())).rejects.toMatchObject({ why });
});

test("a file past the size limit is refused unread", async () => {
	const read = jest.fn();
	await expect(readExport({ size: LIMITS.totalBytes + 1, read }, goOn)).rejects.toMatchObject({
		why: { kind: "totalBytes" },
	});
	expect(read).not.toHaveBeenCalled();
});

test("an export that is cut short anywhere is called incomplete", () =>
	fc.assert(
		fc.asyncProperty(fc.nat(zip.length - 1), async (length) => {
			await expect(opened(zip.subarray(0, length))).rejects.toMatchObject({ why: { kind: "truncated" } });
		}),
	));

test.each(["export", "rezipped", "rezipped-zip64"])(
	"a wrong byte anywhere in %s is harmless or noticed",
	async (name) => {
		const bytes = fixture(name);
		const sound = await opened(bytes);
		const anywhere = fc.oneof(
			fc.nat(bytes.length - 1),
			fc.integer({ min: bytes.length - 1500, max: bytes.length - 1 }),
		);
		await fc.assert(
			fc.asyncProperty(anywhere, fc.integer({ min: 1, max: 255 }), async (at, bits) => {
				const spoilt = bytes.slice();
				spoilt[at] ^= bits;
				const result = await opened(spoilt).catch((error) => expect(error).toBeInstanceOf(Refusal));
				if (!result) return;
				expect(result.snapshot).toEqual(sound.snapshot);
				expect(result.photos.every((photo, index) => !photo || Buffer.compare(photo, sound.photos[index]) === 0)).toBe(
					true,
				);
			}),
			{ numRuns: 300 },
		);
	},
);
