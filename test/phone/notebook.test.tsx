import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import PagerView from "react-native-pager-view";
import { sampleEntry } from "../../dev/seeds/sample";
import { memoryPhotos } from "../standIns/memoryPhotos";
import { memoryStorage } from "../standIns/memoryStorage";
import { openApp, pass, tap, type } from "./openApp";

const seed = (context) => sampleEntry(context, { siteName: "Mew Lake", photos: 1 });

/** Opens the camera, and launches the app anew from what was stored at that instant, with the shot waiting. */
async function killBehindCamera({ storage, photos }) {
	let left;
	photos.pick = () => {
		left = { storage: memoryStorage(storage.values), photos: memoryPhotos(photos.files) };
		return new Promise(() => {});
	};
	await tap("Add photo");
	await tap("Take a photo");
	screen.unmount();
	left.photos.interrupted.push("shot");
	await openApp(left);
	await pass(1000);
	return left;
}

async function expectOrdinaryLaunch(services) {
	screen.unmount();
	await openApp(services);
	await pass();
	expect(screen.getByText("No trips yet")).toBeOnTheScreen();
}

test("a new entry survives a kill behind the camera, with its text and the shot", async () => {
	const first = await openApp({ premium: true });
	await tap("Notebook");
	await tap("Write an entry");
	await type("Site name", "Mew Lake");
	first.photos.picks.push(["sunset"]);
	await tap("Add photo");
	await tap(/^Choose from gallery/);
	await type("Notes", "Minus 22 overnight");

	const second = await killBehindCamera(first);
	expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Minus 22 overnight");
	await tap("Save");
	await tap("Photo 1 of 2");
	fireEvent(screen.UNSAFE_getByType(PagerView), "pageSelected", { nativeEvent: { position: 1 } });
	expect(screen.getByText("2 of 2")).toBeOnTheScreen();
	await tap("Remove");
	await tap("Remove");
	expect([...second.photos.files.values()].map((bytes) => new TextDecoder().decode(bytes))).toEqual(["sunset"]);
	await pass(2000);
	await expectOrdinaryLaunch(second);
});

test("a shot taken from an entry's page reaches it after a kill", async () => {
	const first = await openApp({ premium: true, seed });
	await tap("Notebook");
	await tap(/^Mew Lake/);
	const second = await killBehindCamera(first);
	expect(screen.getByLabelText("Photo 2 of 2")).toBeOnTheScreen();
	await expectOrdinaryLaunch(second);
});

test("Save waits for the photos that are still being copied", async () => {
	const { photos } = await openApp({ premium: true, seed });
	const { keep } = photos;
	photos.keep = (...args) => new Promise((resolve) => setTimeout(() => resolve(keep(...args)), 3000));
	photos.picks.push(["one", "two"]);
	for (const name of ["Notebook", /^Mew Lake/, "Edit entry", "Add photo", /^Choose from gallery/, "Save"]) {
		await tap(name);
		await pass();
	}
	expect(screen.getByText("Copying photo 1 of 2")).toBeOnTheScreen();
	await pass(7000);
	expect(screen.queryByText("Save")).toBeNull();
	expect(screen.getByLabelText("Photo 3 of 3")).toBeOnTheScreen();
});

test("the list shows a thumbnail, or the photo itself if that will not load", async () => {
	await openApp({ premium: true, seed });
	await tap("Notebook");
	const cover = () => screen.UNSAFE_getByType(Image);
	expect(cover().props.source.uri).toContain("thumbnail");
	fireEvent(cover(), "error");
	expect(cover().props.source.uri).toContain("full");
});
