import type { ReactElement } from "react";
import { Keyboard, Platform } from "react-native";
import type { DialogHost } from "./dialogContext";

export type Shown = { dialog: ReactElement; turn: number; onHidden?(): void };

/**
 * While a dialog is leaving, iOS drops any sheet or picker that opens, and a sheet that closes beneath it stays as an
 * invisible layer over the app. So there a dialog is hidden first, and nothing follows until iOS says that it is gone.
 */
const REPORTS_HIDING = Platform.OS === "ios";
const LONGEST_TAKEDOWN_MS = 1000;

/** Keeps one dialog on screen at a time, through `show`. */
export function createPresenter(show: (shown?: Shown) => void): DialogHost["present"] {
	let open: { dialog: ReactElement; onReplaced(): void } | undefined;
	let leaving = false;
	let turn = 0;

	const showOpen = (): void => show(open && { dialog: open.dialog, turn });

	async function takeDown(dialog: ReactElement): Promise<void> {
		open = undefined;
		leaving = true;
		await new Promise<void>((onHidden) => {
			show(REPORTS_HIDING ? { dialog, turn, onHidden } : undefined);
			if (REPORTS_HIDING) setTimeout(onHidden, LONGEST_TAKEDOWN_MS);
			else onHidden();
		});
		leaving = false;
		turn++;
		showOpen();
	}

	return (render, ifReplaced) =>
		new Promise((resolve) => {
			Keyboard.dismiss();
			const dialog = render((value) => {
				if (open?.dialog === dialog) void takeDown(dialog).then(() => resolve(value));
			});
			open?.onReplaced();
			// One of the same kind, as after a double tap, takes over the modal that is already up.
			if (open && !leaving && open.dialog.type !== dialog.type) void takeDown(open.dialog);
			open = { dialog, onReplaced: () => ifReplaced !== undefined && resolve(ifReplaced) };
			if (!leaving) showOpen();
		});
}
