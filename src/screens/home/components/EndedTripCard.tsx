import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CompleteButton from "../../../components/trip/CompleteButton";
import type { Trip } from "../../../domain/records/trip";
import { useFormat } from "../../../i18n/locale";
import { layout, space } from "../../../theme";

type Props = { trip: Trip };

export default function EndedTripCard({ trip }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	return (
		<Card style={styles.card}>
			<View style={styles.text}>
				<AppText variant="strong">{t("trips.howWas", { name: trip.name })}</AppText>
				<AppText variant="caption" tone="muted">
					{t("home.endedOn", { date: format.day(trip.departureDate, "short") })}
				</AppText>
			</View>
			<View style={styles.action}>
				<CompleteButton trip={trip} quiet />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { ...layout.wrap, rowGap: space.sm },
	text: { flexBasis: 150, flexGrow: 100, flexShrink: 1 },
	action: { flexGrow: 1, flexShrink: 1 },
});
