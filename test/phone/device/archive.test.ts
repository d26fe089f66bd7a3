import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deviceArchive } from "../../../src/device/archive";
import { readExport } from "../../../src/domain/backup/readExport";
import { writeExport } from "../../../src/domain/backup/writeExport";
import { fixture } from "../../helpers/exportFiles";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const goOn = async () => {};
const folder = () => new Directory(Paths.cache, "archive");
const cached = () =>
	folder().exists
		? folder()
				.list()
				.map(({ name }) => name)
		: [];
const settle = () => new Promise((done) => setTimeout(done));

function offer(bytes) {
	const file = new File(Paths.document, "picked.zip");
	file.create({ overwrite: true });
	file.write(bytes);
	jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });
	return file;
}

afterEach(() => {
	jest.restoreAllMocks();
	if (folder().exists) folder().delete();
});

test("an export goes through real files to the share sheet, and reads back the same", async () => {
	offer(fixture("rezipped"));
	const { snapshot, readPhoto } = await readExport(await deviceArchive.pick(), goOn);
	const { localUri } = snapshot.photos[0];
	const photo = await readPhoto(localUri);

	const file = deviceArchive.create("campluna.zip");
	await writeExport({
		snapshot,
		now: "2027-06-27T14:00:00.000Z",
		readPhoto: async () => photo,
		write: file.write,
		onProgress: goOn,
	});
	file.close();
	await file.share();
	const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
	expect([uri, options]).toEqual([
		new File(folder(), "campluna.zip").uri,
		{ mimeType: "application/zip", UTI: "public.zip-archive" },
	]);

	offer(await new File(uri).bytes());
	const again = await readExport(await deviceArchive.pick(), goOn);
	expect([again.snapshot, await again.readPhoto(localUri)]).toEqual([snapshot, photo]);
});

test("only the latest export is kept, and none that is discarded", () => {
	deviceArchive.create("first.zip").close();
	const second = deviceArchive.create("second.zip");
	second.close();
	expect(cached()).toEqual(["second.zip"]);
	second.discard();
	expect(cached()).toEqual([]);
});

test("a cancelled picker gives nothing", async () => {
	jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });
	expect(await deviceArchive.pick()).toBeUndefined();
});

test("release deletes the app's copy, which on iOS is the picked file, and never Android's original", async () => {
	const offered = offer(Uint8Array.of(1, 2, 3, 4, 5));
	const picked = await deviceArchive.pick();
	expect([picked.size, cached()]).toEqual([5, []]);
	expect([...(await picked.read(3, 2)), ...(await picked.read(0, 1))]).toEqual([4, 5, 1]);
	picked.release();
	await settle();
	expect([offered.exists, cached()]).toEqual([Platform.OS === "android", []]);
});

if (Platform.OS === "android") {
	test("a copy that fills the disk is deleted", async () => {
		offer(Uint8Array.of(1, 2)).copy = async (to) => {
			to.create();
			throw new Error("No space left on device");
		};
		await expect((await deviceArchive.pick()).read(0, 1)).rejects.toThrow("No space");
		expect(cached()).toEqual([]);
	});
}
