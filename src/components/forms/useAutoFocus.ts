import { createContext, use, useEffect, type RefObject } from "react";
import { Platform, type TextInput } from "react-native";

/** Android gives a modal's window the focus a little after it shows, and tells no one. */
const WINDOW_FOCUS_MS = 150;

/** Whether the modal around a field has appeared. Undefined outside one. */
export const ModalShownContext = createContext<boolean | undefined>(undefined);

/**
 * Returns a text box's `autoFocus`. In an Android modal that would place the cursor but raise no keyboard, since the
 * window cannot take the focus yet, so there the box is focused once it can.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, wanted = false): boolean {
	const shown = use(ModalShownContext);
	const waits = wanted && Platform.OS === "android" && shown !== undefined;
	useEffect(() => {
		if (!waits || !shown) return;
		const timer = setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS);
		return () => clearTimeout(timer);
	}, [input, waits, shown]);
	return wanted && !waits;
}
