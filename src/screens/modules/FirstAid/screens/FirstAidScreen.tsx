import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import SearchField from "../../../../components/forms/SearchField";
import LargeHeader from "../../../../components/frame/LargeHeader";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import SectionHeading from "../../../../components/SectionHeading";
import { loadTopics } from "../../../../content/firstAid";
import { topicSections } from "../../../../domain/firstAid/sections";
import { useLocale } from "../../../../i18n/locale";
import { layout, space } from "../../../../theme";
import CallButton from "../components/CallButton";
import CareBanner from "../components/CareBanner";
import FirstStepsRow from "../components/FirstStepsRow";
import TopicRow from "../components/TopicRow";
import UrgentGrid from "../components/UrgentGrid";

export default function FirstAidScreen(): ReactNode {
	const { t } = useTranslation();
	const { language } = useLocale();
	const [query, setQuery] = useState("");
	const { tiles, sections } = useMemo(() => topicSections(loadTopics(), query, language), [query, language]);
	const browsing = tiles.length > 0;

	const opening = (
		<View>
			<View style={layout.stack}>
				<SearchField
					label={t("firstAid.search")}
					placeholder={t("firstAid.searchHint")}
					value={query}
					onChangeText={setQuery}
				/>
				{browsing && <FirstStepsRow />}
				<CareBanner />
			</View>
			{browsing && <UrgentGrid topics={tiles} />}
			{sections[0]?.key === "startHere" && (
				<View accessible aria-live="polite" style={styles.noMatch}>
					<AppText variant="subtitle">{t("firstAid.noMatch")}</AppText>
					<AppText variant="small" tone="muted">
						{t("firstAid.noMatchHint")}
					</AppText>
				</View>
			)}
		</View>
	);

	return (
		<Screen header={<LargeHeader title={t("screens.FirstAid")} />}>
			<SectionList
				{...listProps}
				keyboardDismissMode="on-drag"
				sections={sections}
				stickySectionHeadersEnabled={false}
				ListHeaderComponent={opening}
				renderSectionHeader={({ section: { key } }) => (
					<SectionHeading minor={!browsing} title={t(`firstAid.sections.${key}`)} />
				)}
				renderItem={({ item }) => <TopicRow topic={item} />}
				ListFooterComponent={browsing ? null : <CallButton />}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ noMatch: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.md } });
