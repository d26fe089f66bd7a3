import { readFileSync } from "node:fs";
import { selectStorageSound } from "../../../src/store/storageStatus";
import { brokenRules } from "../../helpers/soundness";
import { everything, launch } from "../../helpers/store";
import { memoryStorage } from "../../standIns/memoryStorage";

// The fixture is a phone's storage as format 1 left it, killed in the middle of a completion. Never regenerate it.
const { storage, records } = JSON.parse(readFileSync("test/fixtures/format1/storage.json", "utf8"));

test("data stored in format 1 opens whole, and again after the interrupted change is finished", async () => {
	const disk = memoryStorage(Object.entries(storage));
	for (const store of [await launch(disk), await launch(disk)]) {
		const found = await everything(store);
		expect(found).toMatchObject(records);
		expect([brokenRules(found), selectStorageSound(store.getState())]).toEqual([[], true]);
	}
	expect(disk.values.has("campluna:journal")).toBe(false);
});
