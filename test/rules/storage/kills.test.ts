import fc from "fast-check";
import { openDatabase, save } from "../../../src/store/storage";
import { selectStorageSound } from "../../../src/store/storageStatus";
import { brokenRules } from "../../helpers/soundness";
import { everything, launch, run } from "../../helpers/store";
import { faultyStorage } from "../../standIns/faultyStorage";
import { memoryStorage } from "../../standIns/memoryStorage";
import { randomAction } from "./randomActions";

const KILLS = Number(process.env.KILLS ?? 250);
const KILLS_PER_CAMPER = 25;

const textOf = ({ updatedAt, ...record }) => JSON.stringify(record, Object.keys(record).sort());
const recordsOf = (sets = {}) => Object.values(sets).flat();
const same = (a, b) => a.size === b.size && [...a].every(([id, text]) => b.get(id) === text);

/** The expected data, worked out with no help from the store or its pages. */
function after(state, { put, remove }) {
	const next = new Map(state);
	for (const { id } of recordsOf(remove)) next.delete(id);
	for (const record of recordsOf(put)) next.set(record.id, textOf(record));
	return next;
}

function randomFaults(roll, disk) {
	const used = [...disk.values.values()].reduce((sum, value) => sum + value.length, 0);
	return {
		writesUntilKill: roll(40),
		failsRead: roll(4) === 0 ? () => roll(8) === 0 : undefined,
		failsWrite: roll(4) === 0 ? () => ["before", "after"][roll(16)] ?? false : undefined,
		capacity: roll(6) === 0 ? used + roll(used + 1000) : undefined,
	};
}

/** Uses the app until it is killed. Gives the last state that it reported saved, and each one since. */
async function liveUntilKilled(disk, state, roll, keen, tally) {
	const storage = faultyStorage(disk, randomFaults(roll, disk));
	const store = await launch(storage);
	let states = [state];
	while (!storage.killed) {
		const change = await run(store, randomAction(roll, keen));
		tally[change ? "actions" : "refused"]++;
		if (change) states.push(after(states.at(-1), change));
		else await store.dispatch(openDatabase());
		if (!change) continue;

		let saved = await change.saved;
		if (!saved && !storage.killed) {
			tally.failedSaves++;
			expect(store.getState().storage.saveFailed).toBe(true);
			if (roll(2)) storage.faults.capacity = undefined;
			saved = await store.dispatch(save());
		}
		if (saved) states = states.slice(-1);
	}
	return states;
}

test(
	`${KILLS} kills leave the state before or after an action: no mixture, orphan or loss`,
	async () => {
		const tally = {
			kills: 0,
			actions: 0,
			refused: 0,
			failedSaves: 0,
			lastActionKept: 0,
			lastActionNotBegun: 0,
			midJournal: 0,
			paged: 0,
		};
		for (let camper = 0; tally.kills < KILLS; camper++) {
			const [rolls] = fc.sample(fc.infiniteStream(fc.nat()), {
				seed: fc.readConfigureGlobal().seed + camper,
				numRuns: 1,
				unbiased: true,
			});
			const roll = (sides) => rolls.next().value % sides;
			const disk = memoryStorage();
			let state = new Map();
			for (let life = 0; life < KILLS_PER_CAMPER; life++, tally.kills++) {
				const allowed = await liveUntilKilled(disk, state, roll, camper % 5 === 0, tally);
				// A copy is checked, so that the next life has to recover under faults of its own.
				const restarted = await launch(memoryStorage(disk.values));
				const found = await everything(restarted);
				state = after(new Map(), { put: found });
				const verdict = {
					whole: allowed.some((each) => same(each, state)),
					broken: brokenRules(found),
					sound: selectStorageSound(restarted.getState()),
				};
				expect({ camper, life, ...verdict }).toEqual({ camper, life, whole: true, broken: [], sound: true });

				tally[same(allowed.at(-1), state) ? "lastActionKept" : "lastActionNotBegun"]++;
				if (disk.values.has("campluna:journal")) tally.midJournal++;
				if (disk.values.has("campluna:items:2")) tally.paged++;
			}
		}
		if (process.env.KILLS) console.log(tally);
		expect(Object.keys(tally).filter((name) => tally[name] === 0)).toEqual([]);
	},
	KILLS * 1000,
);
