import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDialogs } from "../overlays/useDialogs";

/**
 * Asks before a form with unsaved changes is left, by any route. Returns a function for leaving without the question,
 * after a save or a delete: it runs the first navigation that it is given, and ignores later ones.
 */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => void): (navigate: () => void) => void {
	const navigation = useNavigation();
	const dialogs = useDialogs();
	const [exit, setExit] = useState<{ navigate(): void }>();

	usePreventRemove(dirty && !exit, async ({ data }) => {
		if (!(await dialogs.confirmDiscard())) return;
		onDiscard?.();
		navigation.dispatch(data.action);
	});
	useEffect(() => exit?.navigate(), [exit]);

	return (navigate) => setExit((first) => first ?? { navigate });
}
