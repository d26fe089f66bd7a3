import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import AppText from "../../../../components/AppText";
import SearchField from "../../../../components/forms/SearchField";
import { listProps } from "../../../../components/frame/listProps";
import Sheet from "../../../../components/overlays/Sheet";
import { loadRegions } from "../../../../content/firstAid/regions";
import { searchRegions } from "../../../../domain/firstAid/regions";
import { useLocale } from "../../../../i18n/locale";
import { space } from "../../../../theme";
import RegionRow from "./RegionRow";

type Props = { region?: string; onChoose(code: string): void; onClose(): void };

export default function RegionSheet({ region, onChoose, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { language } = useLocale();
	const [query, setQuery] = useState("");
	const regions = useMemo(() => searchRegions(loadRegions(), query, language), [query, language]);
	return (
		<Sheet title={t("firstAid.call.country")} scroll={false} onClose={onClose}>
			<SearchField
				label={t("firstAid.call.searchCountry")}
				value={query}
				onChangeText={setQuery}
				style={styles.search}
			/>
			<FlatList
				{...listProps}
				style={styles.list}
				data={regions}
				keyExtractor={({ code }) => code}
				renderItem={({ item }) => <RegionRow region={item} chosen={item.code === region} onChoose={onChoose} />}
				ListEmptyComponent={
					<AppText tone="muted" center style={styles.none}>
						{t("firstAid.call.noCountryMatch")}
					</AppText>
				}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	search: { marginHorizontal: space.md, marginBottom: space.xs },
	// A set height keeps the search box still while the list shortens under it.
	list: { height: 480, flexGrow: 0, flexShrink: 1 },
	none: { padding: space.lg },
});
