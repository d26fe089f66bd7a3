import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../../components/AppText";
import { useCalendar } from "../../../../../components/calendar/useCalendar";
import Icon from "../../../../../components/Icon";
import IconButton from "../../../../../components/IconButton";
import Tap from "../../../../../components/Tap";
import { shiftDay, type Day } from "../../../../../domain/calendar";
import { nearestSkyDay } from "../../../../../domain/sky";
import type { TripDates } from "../../../../../domain/trips/status";
import { useFormat } from "../../../../../i18n/locale";
import { COLUMN_WIDTH, layout, space, TOUCH_SIZE } from "../../../../../theme";

type Props = { day: Day; /** Its days are shaded in the calendar. */ trip?: TripDates; onPick(day: Day): void };

const LETTER_WIDTH = 12.3;
const CONTROLS_WIDTH = 2 * TOUCH_SIZE + 34;

export default function DayBar({ day, trip, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const openCalendar = useCalendar();
	const date = format.day(day, "long");
	const { width, fontScale } = useWindowDimensions();
	// A date that wrapped would move the arrows from under the thumb.
	const fits = date.length * LETTER_WIDTH * fontScale <= Math.min(width, COLUMN_WIDTH) - CONTROLS_WIDTH;
	const title = fits ? date : format.day(day, "medium");
	const step = (days: 1 | -1): ReactNode => {
		const target = nearestSkyDay(shiftDay(day, days));
		return (
			<IconButton
				icon={days < 0 ? "chevron-back" : "chevron-forward"}
				tone="accent"
				label={t(days < 0 ? "sky.previousDay" : "sky.nextDay")}
				disabled={target === day}
				onPress={() => onPick(target)}
			/>
		);
	};
	const pick = (): Promise<void> =>
		openCalendar({ label: t("sky.date"), value: day, range: trip && [trip.arrivalDate, trip.departureDate] }, onPick);

	return (
		<View style={styles.bar}>
			{step(-1)}
			<Tap aria-label={`${t("sky.date")}, ${title}`} onPress={pick} style={styles.date}>
				<AppText aria-live="polite" variant="subtitle" center style={layout.shrink}>
					{title.charAt(0).toUpperCase() + title.slice(1)}
				</AppText>
				<Icon name="calendar-outline" tone="accent" size={18} />
			</Tap>
			{step(1)}
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { ...layout.column, flexDirection: "row", padding: space.xs },
	date: { ...layout.row, flex: 1, justifyContent: "center" },
});
