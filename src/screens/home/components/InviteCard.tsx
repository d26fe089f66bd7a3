import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import { useRootNavigation } from "../../../components/useRootNavigation";
import type { Trip } from "../../../domain/records/trip";
import { totalNights } from "../../../domain/trips/status";
import { space } from "../../../theme";

type Props = { pastTrips: Trip[] };

/** Takes the trip card's place when nothing is planned. */
export default function InviteCard({ pastTrips }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const totals = {
		trips: t("trips.count", { count: pastTrips.length }),
		nights: t("trips.nights", { count: totalNights(pastTrips) }),
	};
	return (
		<Card style={styles.card}>
			<AppText variant="subtitle" center>
				{t(pastTrips.length > 0 ? "home.whereNext" : "trips.none")}
			</AppText>
			<AppText variant="small" tone="muted" center>
				{pastTrips.length > 0 ? t("home.soFar", totals) : t("trips.noneHint")}
			</AppText>
			<Button
				icon="add"
				label={t("trips.create")}
				onPress={() => navigation.navigate("TripEditor")}
				style={styles.button}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingTop: space.lg }, button: { marginTop: space.sm } });
