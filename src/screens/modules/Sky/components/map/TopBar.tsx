import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import IconButton from "../../../../../components/IconButton";
import { layout, space } from "../../../../../theme";
import { useFloatingStyles } from "./floating";

type Props = { placeLabel: string; onChangePlace(): void; onSearch(): void };

export default function TopBar({ placeLabel, onChangePlace, onSearch }: Props): ReactNode {
	const { t } = useTranslation();
	const floating = useFloatingStyles();
	const navigation = useNavigation();
	return (
		<View style={[floating.pill, styles.bar]}>
			<IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />
			<View style={layout.fill}>
				<AppText role="heading" variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
					{t("screens.StarMap")}
				</AppText>
				<AppText variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
					{placeLabel}
				</AppText>
			</View>
			<IconButton icon="location-outline" size={22} label={t("starMap.changePlace")} onPress={onChangePlace} />
			<IconButton icon="search" size={22} tone="accent" label={t("starMap.search.title")} onPress={onSearch} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", borderRadius: 28, padding: space.xs },
});
