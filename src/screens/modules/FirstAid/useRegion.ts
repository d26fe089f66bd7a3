import { useState } from "react";
import { useLocale } from "../../../i18n/locale";

// Not stored: a country left over from the last holiday would give the wrong number at home.
let chosenSinceLaunch: string | undefined;

function remember(code: string): string {
	return (chosenSinceLaunch = code);
}

/** The region whose emergency number to show: the phone's, unless the camper has chosen another. */
export function useRegion(): [string | undefined, (code: string) => void] {
	const { region } = useLocale();
	const [chosen, setChosen] = useState(chosenSinceLaunch);
	return [chosen ?? region, (code) => setChosen(remember(code))];
}
