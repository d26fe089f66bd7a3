import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../../components/AppText";
import { dayOfMonth, type Day } from "../../../../domain/calendar";
import { useFormat } from "../../../../i18n/locale";
import type { Tone } from "../../../../theme";

type Props = { day: Day; tone: Tone };

/** A weekday over its number. */
export default function DayLabel({ day, tone }: Props): ReactNode {
	return (
		<>
			<AppText variant="tiny" tone={tone} numberOfLines={1} style={styles.weekday}>
				{useFormat().day(day, "weekday").replace(".", "")}
			</AppText>
			<AppText variant="subtitle" tone={tone}>
				{dayOfMonth(day)}
			</AppText>
		</>
	);
}

const styles = StyleSheet.create({ weekday: { textTransform: "uppercase" } });
