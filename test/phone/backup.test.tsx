import { screen } from "@testing-library/react-native";
import { demo } from "../../dev/seeds/demo";
import { fixture } from "../helpers/exportFiles";
import { memoryArchive, memoryFile } from "../standIns/memoryArchive";
import { memoryPhotos } from "../standIns/memoryPhotos";
import { openApp, pass, tap } from "./openApp";

async function beginRestore(services) {
	services.archive.picks.push(memoryFile(fixture("rezipped")));
	await openApp(services);
	await tap("Settings");
	await tap(/Restore from export/);
	expect(screen.getByText("2 notebook entries")).toBeOnTheScreen();
	await tap("Restore");
}

test("a camper restores an export, then makes one", async () => {
	const archive = memoryArchive();
	await beginRestore({ archive, premium: true });
	expect(screen.getByText("Export restored")).toBeOnTheScreen();
	await tap("Done");

	await tap(/Export journal/);
	expect(screen.getByText("3 photos")).toBeOnTheScreen();
	expect(archive.shared).toEqual(["campluna-2027-06-27.zip"]);
});

test("a restore waits while the camper is asked whether to stop it", async () => {
	const photos = memoryPhotos();
	const write = (...file) => new Promise((done) => setTimeout(() => done(photos.write(...file)), 5000));
	await beginRestore({ archive: memoryArchive(), photos: { ...photos, write } });
	await tap("Close");
	await pass(60_000);
	expect(photos.files.size).toBe(1);
	await tap("Stop");
	expect(photos.files.size).toBe(0);
	await tap("Back");
	expect(screen.getByText("No trips yet")).toBeOnTheScreen();
});

test("an export that lacks photos says so before it is shared, and a share that fails is shown", async () => {
	const archive = memoryArchive();
	const share = jest.fn(() => Promise.reject(new Error("No sheet")));
	await openApp({ seed: demo(12), archive: { ...archive, create: (name) => ({ ...archive.create(name), share }) } });
	await tap("Settings");
	await tap(/Export journal/);
	expect(screen.getByText(/^6 photos could not be read/)).toBeOnTheScreen();
	expect(share).not.toHaveBeenCalled();
	await tap("Save or share");
	expect(screen.getByText("Sharing could not be opened. Try again.")).toBeOnTheScreen();
});
