import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { placeOf } from "../../domain/place";
import {
	allDay,
	dayPhase,
	daySpan,
	isFarFromZone,
	middleOf,
	nearestSkyDay,
	skyDay,
	standardOffset,
	tripSkyDay,
} from "../../domain/sky";
import { useFormat } from "../../i18n/locale";
import { clockText, litText, zoneText } from "../../i18n/skyText";
import { useSetting, useToday } from "../../store/hooks";
import { layout, space } from "../../theme";
import type { TripTabProps } from "../../types/navigation";
import AppText from "../AppText";
import Card from "../Card";
import Icon from "../Icon";
import MoonDisc from "../MoonDisc";
import { useRootNavigation } from "../useRootNavigation";

/** With Premium, the sunset and the moon at a trip's coordinates. It opens Sky Times there. */
export default function TripSkyCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const navigation = useRootNavigation();
	const owned = useSetting("premiumOwned");
	const today = useToday();
	const place = placeOf(trip);
	const day = tripSkyDay(trip, today);
	if (!owned || !place || nearestSkyDay(day) !== day) return null;

	const span = daySpan(day);
	const { sun } = skyDay(place, span.start, span.end);
	const sunset = sun.set.at(-1);
	const phase = dayPhase(span);
	return (
		<Card onPress={() => navigation.navigate("SkyTimes", { tripId: trip.id })} style={layout.stack}>
			<View style={styles.row}>
				<MoonDisc phase={phase} place={place} size={56} />
				<View style={layout.fill}>
					<AppText variant="caption" tone="muted">
						{t("screens.SkyTimes")} · {day === today ? t("common.today") : format.day(day, "medium")}
					</AppText>
					<AppText variant="strong">
						{sunset === undefined
							? t(`sky.sun.${allDay(sun) ?? "none.set"}`)
							: `${t("sky.sun.set")} ${clockText(format, sunset, span)}`}
					</AppText>
					<View style={layout.wrap}>
						<AppText variant="small">{t(`sky.moon.phases.${phase.name}`)}</AppText>
						<AppText variant="small" tone="muted">
							{litText(t, format, phase)}
						</AppText>
					</View>
				</View>
				<Icon name="chevron-forward" tone="muted" size={18} />
			</View>
			{isFarFromZone(place, standardOffset(span.start)) && (
				<AppText variant="caption" tone="highlight">
					{t("sky.farZone", { zone: zoneText(format, middleOf(span)) })}
				</AppText>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.row } });
