import { useEffect, useRef, useState } from "react";
import type { OnProgress, Progress } from "../../../../../domain/backup/progress";
import { Refusal, type Cause } from "../../../../../domain/backup/refusal";
import type { Exported } from "../../../../../store/backup/export";
import type { Preview, Restored } from "../../../../../store/backup/restore";

export type Task = "export" | "restore";

export type Stage =
	| { name: "working"; progress: Progress }
	| { name: "exported"; exported: Exported; shareFailed: boolean; share(): void }
	| { name: "preview"; preview: Preview; proceed(): void }
	| { name: "damage"; count: number; proceed(): void }
	| { name: "restored"; restored: Restored }
	| { name: "failed"; cause?: Cause };

/** A running task's hold on the sheet. Once the sheet is closed, `onProgress` and `ask` reject. */
type Run = {
	show(stage: Stage): void;
	onProgress: OnProgress;
	ask(stage: (proceed: () => void) => Stage): Promise<void>;
};

export type Stages = {
	current?: { task: Task; stage: Stage };
	start(task: Task, work: (run: Run) => Promise<void>): void;
	/** Closes the sheet, and cancels its task. */
	end(): void;
	/** Pauses the task until the camper has said whether to end it. */
	endIf(answer: Promise<boolean>): void;
};

/** The work shares a thread with the screen, which gets a turn this often. */
const TURN_MS = 100;

export function useStages(): Stages {
	const [current, setCurrent] = useState<Stages["current"]>();
	const latest = useRef<{ controller?: AbortController; finished?: Promise<void>; pause?: Promise<void> }>({});
	useEffect(() => () => latest.current.controller?.abort(), []);

	const start: Stages["start"] = (task, work) => {
		const earlier = latest.current;
		earlier.controller?.abort();
		const controller = new AbortController();
		const { signal } = controller;
		const show: Run["show"] = (stage) => void (signal.aborted || setCurrent({ task, stage }));
		const wait = (until: (done: () => void) => void): Promise<void> =>
			new Promise((resolve, reject) => {
				const cancel = (): void => reject(new Error("Cancelled"));
				signal.onabort = cancel;
				if (signal.aborted) cancel();
				else until(() => resolve());
			});

		let turn = { step: "", at: 0 };
		const onProgress: OnProgress = async (progress) => {
			if (!signal.aborted && progress.step === turn.step && performance.now() - turn.at < TURN_MS) return;
			await latest.current.pause;
			show({ name: "working", progress });
			await wait((done) => setTimeout(done));
			turn = { step: progress.step, at: performance.now() };
		};

		show({ name: "working", progress: { step: "records", done: 0, total: 0 } });
		// A cancelled task may still be taking its files back.
		const finished = Promise.resolve(earlier.finished)
			.then(() => work({ show, onProgress, ask: (stage) => wait((done) => show(stage(done))) }))
			.catch((error) => show({ name: "failed", cause: error instanceof Refusal ? error.why : undefined }));
		latest.current = { controller, finished };
	};

	const end = (): void => {
		latest.current.controller?.abort();
		setCurrent(undefined);
	};
	const endIf: Stages["endIf"] = (answer) => {
		latest.current.pause = answer.then((confirmed) => void (confirmed && end()));
	};
	return { current, start, end, endIf };
}
