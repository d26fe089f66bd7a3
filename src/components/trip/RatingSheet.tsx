import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Trip } from "../../domain/records/trip";
import { layout, space } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import StarInput from "../forms/StarInput";
import TitledLayer from "../overlays/TitledLayer";

type Props = { trip: Trip; onRate(rating: number): void; onClose(): void };

export default function RatingSheet({ trip, onRate, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const [rating, setRating] = useState(trip.rating ?? 0);
	const words: Record<number, string> = t("trips.ratingWords", { returnObjects: true });
	const confirm = (): void => {
		onRate(rating);
		onClose();
	};
	return (
		<TitledLayer title={t("trips.rate")} onClose={onClose}>
			<ScrollView contentContainerStyle={layout.page}>
				<AppText variant="subtitle" center>
					{t("trips.howWas", { name: trip.name })}
				</AppText>
				<View style={styles.stars}>
					<StarInput rating={rating} size={44} onChange={setRating} />
					<AppText tone="muted">{words[rating] ?? t("trips.ratingHint")}</AppText>
				</View>
				<Button label={t("trips.saveRating")} disabled={rating === 0} onPress={confirm} />
			</ScrollView>
		</TitledLayer>
	);
}

const styles = StyleSheet.create({ stars: { alignItems: "center", gap: space.sm, paddingVertical: space.sm } });
