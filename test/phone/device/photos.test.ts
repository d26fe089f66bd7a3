import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { excludeFromBackup } from "../../../modules/backup-exclusion";
import { devicePhotos } from "../../../src/device/photos";

jest.mock("../../../modules/backup-exclusion");
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));

// The files live in expo-file-system's own in-memory mock. A picture is its size and format as JSON.
let held, serial, freeSpace;

function pictureFile(contents, folder = Paths.cache) {
	const file = new File(folder, `picture-${++serial}`);
	file.write(JSON.stringify(contents));
	return file.uri;
}

function hold(shared) {
	held.add(shared);
	return Object.assign(shared, { release: () => held.delete(shared) });
}

function manipulate(uri) {
	let resized;
	const context = hold({
		resize: (size) => ((resized = size), context),
		async renderAsync() {
			const { width, height } = resized ?? JSON.parse(await new File(uri).text());
			const saveAsync = async ({ format }) => ({ width, height, uri: pictureFile({ width, height, format }) });
			return hold({ width, height, saveAsync });
		},
	});
	return context;
}

const stored = (name, copy) => JSON.parse(new File(devicePhotos.uri(name, copy)).textSync());
const chosen = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

beforeEach(() => {
	[held, serial] = [new Set(), 0];
	jest.clearAllMocks();
	for (const item of [...Paths.document.list(), ...Paths.cache.list()]) item.delete();
	freeSpace = jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1e9);
	ImageManipulator.manipulate.mockImplementation(manipulate);
	excludeFromBackup.mockImplementation((uri) => expect(new Directory(uri).exists).toBe(true));
	picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test("a picked picture becomes a JPEG and a thumbnail, outside the cache and the backup", async () => {
	const picked = pictureFile({ width: 3024, height: 4032, format: "heic" });
	expect(await devicePhotos.keep(picked, "a.jpg")).toEqual({ width: 1536, height: 2048 });
	expect(stored("a.jpg", "full")).toEqual({ width: 1536, height: 2048, format: "jpeg" });
	expect(stored("a.jpg", "thumbnail")).toEqual({ width: 480, height: 640, format: "jpeg" });
	expect(await devicePhotos.list()).toEqual(["a.jpg"]);
	expect(excludeFromBackup).toHaveBeenCalledWith(new Directory(Paths.document, "photos").uri);
	expect([Paths.cache.list(), held.size]).toEqual([[], 0]);
});

test("a small picture is not enlarged, and an original outside the cache is left alone", async () => {
	const original = pictureFile({ width: 300, height: 200 }, Paths.document);
	expect(await devicePhotos.keep(original, "a.jpg")).toEqual({ width: 300, height: 200 });
	expect(new File(original).exists).toBe(true);
});

test("an unreadable picture stores nothing", async () => {
	expect(await devicePhotos.keep(pictureFile(null), "a.jpg")).toBe("unreadable");
	expect([await devicePhotos.list(), Paths.cache.list(), held.size]).toEqual([[], [], 0]);
});

test("a disk that fills between the photo and its thumbnail stores neither, and then keeps the camera shut", async () => {
	ImageManipulator.manipulate.mockImplementationOnce(manipulate).mockImplementationOnce(() => {
		freeSpace.mockReturnValue(0);
		throw new Error("ENOSPC");
	});
	expect(await devicePhotos.keep(pictureFile({ width: 9, height: 9 }), "a.jpg")).toBe("diskFull");
	expect(await devicePhotos.list()).toEqual([]);
	expect(await devicePhotos.pick("camera", 1)).toBe("diskFull");
	expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("written bytes read back the same, get a thumbnail, and go with it", async () => {
	const bytes = new TextEncoder().encode('{"width":1600,"height":1200}');
	await devicePhotos.write("a.jpg", Uint8Array.of(255, 0, 7));
	expect([...(await devicePhotos.read("a.jpg"))]).toEqual([255, 0, 7]);
	await devicePhotos.write("a.jpg", bytes);
	expect([...(await devicePhotos.read("a.jpg"))]).toEqual([...bytes]);
	expect(stored("a.jpg", "thumbnail")).toMatchObject({ width: 640, height: 480 });
	await devicePhotos.remove(["absent.jpg", "a.jpg"]);
	expect(new File(devicePhotos.uri("a.jpg", "thumbnail")).exists).toBe(false);
	await expect(devicePhotos.read("a.jpg")).rejects.toThrow();
});

test("the gallery is told the room left and asks for no permission", async () => {
	picker.launchImageLibraryAsync.mockResolvedValue(chosen("x", "y"));
	expect(await devicePhotos.pick("gallery", 6)).toEqual(["x", "y"]);
	expect(picker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
		{ allowsMultipleSelection: true, selectionLimit: 6 },
	]);
	expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
	picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await devicePhotos.pick("gallery", 1)).toEqual([]);
});

test("the camera opens only with permission", async () => {
	picker.launchCameraAsync.mockResolvedValue(chosen("shot"));
	expect(await devicePhotos.pick("camera", 10)).toEqual(["shot"]);
	picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
	expect(await devicePhotos.pick("camera", 10)).toBe("denied");
	expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test.each([
	["ERR_USER_REJECTED_PERMISSIONS", "denied"],
	["ERR_MISSING_CAMERA_PERMISSION", "denied"],
	["ERR_FAILED_TO_READ_IMAGE", "unreadable"],
	["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "unavailable"],
	[undefined, "unavailable"],
])("the picker's error %s means %s", async (code, problem) => {
	picker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code }));
	expect(await devicePhotos.pick("camera", 1)).toBe(problem);
});

test.each([
	[null, []],
	[chosen("shot"), ["shot"]],
	[{ code: "ERR_FAILED_TO_READ_FILE", message: "" }, "unreadable"],
])("the pending result %j gives %j", async (pending, picked) => {
	picker.getPendingResultAsync.mockResolvedValue(pending);
	expect(await devicePhotos.interruptedPick()).toEqual(picked);
});
