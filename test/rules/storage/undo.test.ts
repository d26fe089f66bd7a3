import { demo } from "../../../dev/seeds/demo";
import { deleteTrip } from "../../../src/domain/trips/delete";
import { commit } from "../../../src/store/commit";
import { changeSettings } from "../../../src/store/settings";
import { everything, launch, run } from "../../helpers/store";

const withoutTimes = (data) =>
	JSON.parse(JSON.stringify(data, (key, value) => (key === "updatedAt" ? undefined : value)));

test.each(["Canoe week", "Hot tent"])("undoing the deletion of %s puts back all that it touched", async (name) => {
	const store = await launch();
	await run(store, demo(12));
	const before = await everything(store);
	await store.dispatch(commit(deleteTrip(before.trips.find((trip) => trip.name === name).id), { undoable: "Deleted" }));
	const { undo } = store.getState().notice;
	await run(store, () => undo);
	expect(withoutTimes(await everything(store))).toEqual(withoutTimes(before));
});

test("undo removes what was added, and any later change ends the offer", async () => {
	const store = await launch();
	await store.dispatch(commit(demo(12), { undoable: "Added" }));
	const { undo } = store.getState().notice;
	await store.dispatch(changeSettings({ theme: "nighthike" }));
	expect(store.getState().notice).toBeNull();
	await run(store, () => undo);
	expect(Object.values(await everything(store)).flat()).toMatchObject([{ id: "settings" }]);
});
