import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ActionRow from "../../../../components/ActionRow";
import AppText from "../../../../components/AppText";
import Field from "../../../../components/forms/Field";
import Segmented from "../../../../components/forms/Segmented";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import RowsCard from "../../../../components/RowsCard";
import { LANGUAGES, type Language } from "../../../../domain/language";
import { UNIT_SYSTEMS } from "../../../../domain/measures";
import { useLocale } from "../../../../i18n/locale";
import { useAppDispatch, useSetting } from "../../../../store/hooks";
import { changeSettings } from "../../../../store/settings";
import { space } from "../../../../theme";
import type { ScreenProps } from "../../../../types/navigation";
import BackupSection from "../components/BackupSection";
import ThemePicker from "../components/ThemePicker";

/** Each in its own words, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français", es: "Español" };

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const locale = useLocale();
	const owned = useSetting("premiumOwned");
	return (
		<Screen header={<Header title={t("screens.Settings")} />}>
			<ScrollPage contentContainerStyle={styles.page}>
				<Field label={t("settings.language")}>
					<Segmented
						label={t("settings.language")}
						options={LANGUAGES}
						value={locale.language}
						labelOf={(language) => LANGUAGE_NAMES[language]}
						onChange={(language) => dispatch(changeSettings({ language }))}
					/>
				</Field>
				<Field label={t("settings.theme")}>
					<ThemePicker />
				</Field>
				<Field label={t("settings.units")}>
					<Segmented
						label={t("settings.units")}
						options={UNIT_SYSTEMS}
						value={locale.units}
						labelOf={(units) => t(`settings.systems.${units}`)}
						onChange={(units) => dispatch(changeSettings({ units }))}
					/>
				</Field>
				<BackupSection />
				<RowsCard>
					<ActionRow
						icon="sparkles-outline"
						label={t("screens.Premium")}
						detail={t(owned ? "premium.owned" : "premium.terms")}
						onPress={() => navigation.navigate("Premium")}
					/>
				</RowsCard>
				<Field label={t("settings.about")}>
					<AppText variant="small">{t("settings.privacy")}</AppText>
					<AppText variant="caption" tone="muted">
						{t("settings.credits")}
					</AppText>
				</Field>
			</ScrollPage>
		</Screen>
	);
}

const styles = StyleSheet.create({ page: { gap: space.lg } });
