import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNow } from "../../../../../components/useNow";
import { loadCatalogue } from "../../../../../content/stars";
import type { Place } from "../../../../../domain/place";
import { chartOf, type Chart } from "../../../../../domain/starMap/drawing/frame";
import { objectsOf, skyAt } from "../../../../../domain/starMap/skyNow";
import { useLocale } from "../../../../../i18n/locale";

/** Any larger, and the names would hide the sky. */
const LARGEST_TEXT = 1.4;

export function useChart(place: Place, chosenId: string | undefined): Chart {
	const { t } = useTranslation();
	const { language } = useLocale();
	const now = useNow();
	const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
	const sky = useMemo(() => skyAt(loadCatalogue(language), place, now), [language, place, now]);
	return useMemo(() => {
		const chosen = objectsOf(sky).find(({ id }) => id === chosenId);
		return chartOf(sky, { chosen, pointNames: t("starMap.points", { returnObjects: true }), textScale });
	}, [sky, chosenId, t, textScale]);
}
