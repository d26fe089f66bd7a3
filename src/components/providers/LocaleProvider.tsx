import { useCalendars, useLocales } from "expo-localization";
import { useMemo, useSyncExternalStore, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";
import { getWeekStartByRegion } from "weekstart";
import { preferredLanguage } from "../../domain/language";
import { createI18n } from "../../i18n";
import { createFormat } from "../../i18n/format";
import { LocaleContext } from "../../i18n/locale";
import { useSetting, useToday } from "../../store/hooks";

type Props = { children: ReactNode };

/** Asked of Intl, since Hermes's Date never notices a change of zone. */
const currentZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

function onAppStateChange(listener: () => void): () => void {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription.remove();
}

export default function LocaleProvider({ children }: Props): ReactNode {
	const locales = useLocales();
	const [{ firstWeekday, uses24hourClock }] = useCalendars();
	const today = useToday();
	const zone = useSyncExternalStore(onAppStateChange, currentZone);
	const region = locales[0].regionCode || undefined;
	const language = useSetting("language") ?? preferredLanguage(locales.map((locale) => locale.languageTag));
	const units = useSetting("units") ?? (region === "US" ? "imperial" : "metric");
	const tag = region ? `${language}-${region}` : language;
	// The phone counts weekdays from 1, for Sunday.
	const weekStart = firstWeekday ? firstWeekday - 1 : getWeekStartByRegion(region ?? "");

	const i18n = useMemo(() => createI18n(tag), [tag]);
	const locale = useMemo(
		() => ({ language, region, units, weekStart, format: createFormat({ tag, today, zone, uses24hourClock }) }),
		[language, region, units, weekStart, tag, today, zone, uses24hourClock],
	);
	return (
		<I18nextProvider i18n={i18n}>
			<LocaleContext value={locale}>{children}</LocaleContext>
		</I18nextProvider>
	);
}
