import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** While it is up, the keyboard covers the home bar or Android's navigation bar, which then need no room. */
export function useKeyboardIsUp(): boolean {
	const [up, setUp] = useState(false);
	useEffect(() => {
		// Only iOS sends the first of each pair.
		const events = ["keyboardWillShow", "keyboardDidShow", "keyboardWillHide", "keyboardDidHide"] as const;
		const listeners = events.map((event) => Keyboard.addListener(event, () => setUp(event.endsWith("Show"))));
		return () => listeners.forEach((listener) => listener.remove());
	}, []);
	return up;
}
