import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import CampScene from "../../../../components/scene/CampScene";
import Stars from "../../../../components/Stars";
import BookingPass from "../../../../components/trip/BookingPass";
import PhaseBadge from "../../../../components/trip/PhaseBadge";
import TodaysMeals from "../../../../components/trip/TodaysMeals";
import { useIsLowScreen } from "../../../../components/useIsLowScreen";
import { phaseOn } from "../../../../domain/trips/status";
import { useFormat } from "../../../../i18n/locale";
import { lengthText } from "../../../../i18n/tripText";
import { useToday } from "../../../../store/hooks";
import { layout, space, usePalette } from "../../../../theme";
import type { TripTabProps } from "../../../../types/navigation";

export default function SummaryCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const { scene } = usePalette();
	const low = useIsLowScreen();
	const phase = phaseOn(trip, useToday());
	return (
		<Card style={styles.card}>
			{!low && (
				<View style={styles.scene}>
					<CampScene scenery={scene} viewBox="270 122 660 144" />
				</View>
			)}
			<View style={styles.body}>
				<View style={layout.spread}>
					<PhaseBadge trip={trip} />
					{phase === "completed" && trip.rating !== undefined && <Stars rating={trip.rating} size={20} />}
				</View>
				<View>
					{trip.campground !== "" && <AppText variant="subtitle">{trip.campground}</AppText>}
					<AppText variant="small" tone="muted">
						{format.dayRange(trip.arrivalDate, trip.departureDate)} · {lengthText(t, trip)}
					</AppText>
				</View>
				<BookingPass trip={trip} />
				{phase === "atCamp" && <TodaysMeals trip={trip} />}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { overflow: "hidden", padding: 0 },
	scene: { height: 116 },
	body: { gap: space.row, padding: space.md },
});
