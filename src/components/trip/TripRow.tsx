import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { dayOfMonth } from "../../domain/calendar";
import type { Trip } from "../../domain/records/trip";
import { phaseOn } from "../../domain/trips/status";
import { useFormat } from "../../i18n/locale";
import { phaseText } from "../../i18n/tripText";
import { useToday } from "../../store/hooks";
import { layout, radius, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";
import Stars from "../Stars";
import { useRootNavigation } from "../useRootNavigation";
import PhaseBadge from "./PhaseBadge";

/** On a narrower screen, the name needs the row's whole width. */
const ROOMY_WIDTH = 375;

type Props = { trip: Trip };

export default memo(function TripRow({ trip }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const format = useFormat();
	const today = useToday();
	const navigation = useRootNavigation();
	const { width, fontScale } = useWindowDimensions();
	const roomy = width >= ROOMY_WIDTH * fontScale;
	const phase = phaseOn(trip, today);
	const standing = (
		<>
			{phase === "upcoming" && (
				<AppText variant="captionStrong" tone="muted">
					{phaseText(t, trip, today)}
				</AppText>
			)}
			{(phase === "atCamp" || phase === "ended") && <PhaseBadge trip={trip} />}
			{phase === "completed" && trip.rating !== undefined && <Stars rating={trip.rating} />}
		</>
	);
	return (
		<Card onPress={() => navigation.navigate("Trip", { tripId: trip.id })} style={styles.row}>
			<View aria-hidden style={styles.date}>
				<AppText variant="tiny" tone="accent" style={styles.month}>
					{format.day(trip.arrivalDate, "month")}
				</AppText>
				<AppText variant="subtitle" tone="accent">
					{dayOfMonth(trip.arrivalDate)}
				</AppText>
			</View>
			<View style={styles.text}>
				<AppText variant="strong">{trip.name}</AppText>
				<View style={styles.details}>
					<View style={layout.shrink}>
						{trip.campground !== "" && (
							<AppText variant="caption" tone="muted" numberOfLines={2}>
								{trip.campground}
							</AppText>
						)}
						<AppText variant="caption" tone="muted">
							{format.dayRange(trip.arrivalDate, trip.departureDate)}
						</AppText>
					</View>
					{!roomy && standing}
				</View>
			</View>
			{roomy && standing}
		</Card>
	);
});

const useStyles = themedStyles((palette) => ({
	row: { ...layout.row, gap: space.row, padding: space.row },
	date: {
		...layout.center,
		minWidth: 54,
		minHeight: 56,
		backgroundColor: palette.accentTint,
		borderRadius: radius.field,
		paddingHorizontal: space.xs,
		paddingTop: space.xs,
	},
	month: { textTransform: "uppercase" },
	text: { ...layout.fill, gap: 1 },
	details: { ...layout.wrap, justifyContent: "space-between", rowGap: space.xs },
}));
