import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Tap from "../../../components/Tap";
import BookingPass from "../../../components/trip/BookingPass";
import PhaseBadge from "../../../components/trip/PhaseBadge";
import TodaysMeals from "../../../components/trip/TodaysMeals";
import TripProgressRow from "../../../components/trip/TripProgressRow";
import { useRootNavigation } from "../../../components/useRootNavigation";
import type { Trip } from "../../../domain/records/trip";
import { phaseOn, tripNights } from "../../../domain/trips/status";
import { useFormat } from "../../../i18n/locale";
import { useToday } from "../../../store/hooks";
import { layout, space } from "../../../theme";

type Props = { trip: Trip };

/** The next trip, or one that is under way. */
export default function TripCard({ trip }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const today = useToday();
	const navigation = useRootNavigation();
	const atCamp = phaseOn(trip, today) === "atCamp";
	const nights = tripNights(trip);
	return (
		<Card style={styles.card}>
			<Tap onPress={() => navigation.navigate("Trip", { tripId: trip.id })} style={styles.summary}>
				<View style={layout.spread}>
					<AppText variant="label" tone="muted" style={layout.shrink}>
						{t(atCamp ? "home.atCamp" : "home.nextTrip")}
					</AppText>
					<PhaseBadge trip={trip} />
				</View>
				<AppText variant="subtitle">{trip.name}</AppText>
				{trip.campground !== "" && (
					<AppText variant="small" tone="muted">
						{trip.campground}
					</AppText>
				)}
				<AppText variant="small" tone="muted">
					{format.dayRange(trip.arrivalDate, trip.departureDate)}
					{nights > 0 && ` · ${t("trips.nights", { count: nights })}`}
				</AppText>
			</Tap>
			{atCamp && <BookingPass trip={trip} />}
			{atCamp && <TodaysMeals trip={trip} />}
			<TripProgressRow trip={trip} onOpen={(tab) => navigation.navigate("Trip", { tripId: trip.id, tab })} />
		</Card>
	);
}

const styles = StyleSheet.create({ card: { gap: space.row }, summary: { gap: 2 } });
