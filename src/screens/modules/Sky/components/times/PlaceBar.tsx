import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Icon from "../../../../../components/Icon";
import Tap from "../../../../../components/Tap";
import type { Place } from "../../../../../domain/place";
import { useFormat } from "../../../../../i18n/locale";
import { layout, space, usePalette } from "../../../../../theme";
import type { SkyPlace } from "../../place/useSkyPlace";

const ICONS = { gps: "navigate", trip: "bonfire", manual: "location" } as const;

type Props = { skyPlace: SkyPlace; place: Place; zone: string; onPress(): void };

/** Where the times are for, how that is known, and the clock that they are on. */
export default function PlaceBar({ skyPlace: { choice, label, searching }, place, zone, onPress }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { muted } = usePalette();
	const source = choice.source === "manual" ? t("sky.place.manual") : label;
	const facts = `${format.place(place, 2)} · ${t("sky.timesIn", { zone })}`;
	const spoken = [t("sky.place.change"), source, facts, searching && t("sky.place.searching")];
	return (
		<Tap aria-label={spoken.filter(Boolean).join(", ")} onPress={onPress} style={styles.bar}>
			<View style={styles.source}>
				{searching ? (
					<ActivityIndicator aria-hidden color={muted} style={styles.spinner} />
				) : (
					<Icon name={ICONS[choice.source]} tone="accent" size={14} />
				)}
				<AppText variant="smallStrong" tone="accent" center numberOfLines={2} style={layout.shrink}>
					{source}
				</AppText>
				<Icon name="chevron-down" tone="accent" size={14} />
			</View>
			<AppText variant="caption" tone="muted" center>
				{facts}
			</AppText>
		</Tap>
	);
}

const styles = StyleSheet.create({
	bar: { alignItems: "center", marginBottom: -space.xs },
	source: { ...layout.row, gap: space.xs, maxWidth: "100%" },
	spinner: { transform: [{ scale: 0.75 }] },
});
