import type { Action } from "../ActionRow";
import { useDialogs } from "../overlays/useDialogs";
import SourceSheet, { type SourceChoice } from "./SourceSheet";

/** Asks for a list to copy from, and acts on the answer once the sheet has closed. */
export function useSourcePicker(): (choice: SourceChoice) => Promise<void> {
	const { present } = useDialogs();
	return async (choice) => {
		const chosen = await present<Action["onPress"] | undefined>((answer) => (
			<SourceSheet {...choice} onAnswer={answer} />
		));
		await chosen?.();
	};
}
