import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { monthGrid, monthOf, yearOf, type Day } from "../../domain/calendar";
import { useLocale } from "../../i18n/locale";
import { useToday } from "../../store/hooks";
import { layout, space, TOUCH_SIZE } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import Layer from "../overlays/Layer";
import { useIsLowScreen } from "../useIsLowScreen";
import DayCell from "./DayCell";
import YearButton from "./YearButton";

export type CalendarOptions = {
	label: string;
	/** A day, or "" for none. */
	value: Day;
	/** Days to shade. With no value, the calendar opens on the first of them. */
	range?: readonly [from: Day, to: Day];
	/** A day whose month is shown first, in place of the value's. */
	opensOn?: Day;
	clearable?: boolean;
};

type Props = CalendarOptions & { onPick(day: Day): void; onClose(): void };

export default function CalendarDialog({ label, value, range, opensOn, clearable, onPick, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { format, weekStart } = useLocale();
	const today = useToday();
	const [month, setMonth] = useState(() => monthOf(opensOn || value || range?.[0] || today));
	const low = useIsLowScreen();
	// Empty weeks keep the arrows still from month to month, but a low screen needs their room for Cancel.
	const weeks = monthGrid(month, weekStart).filter((week) => !low || week.some(Boolean));
	const turn = (months: number) => (): void => setMonth((shown) => monthOf(shown, months));

	return (
		<Layer label={label} place="center" onClose={onClose}>
			<ScrollView contentContainerStyle={styles.body}>
				{!low && (
					<AppText variant="label" tone="muted" center>
						{label}
					</AppText>
				)}
				<View style={styles.row}>
					<IconButton icon="chevron-back" tone="accent" label={t("common.previousMonth")} onPress={turn(-1)} />
					<AppText role="heading" aria-live="polite" variant="subtitle" center style={layout.fill}>
						{format.day(month, "monthYear")}
					</AppText>
					<IconButton icon="chevron-forward" tone="accent" label={t("common.nextMonth")} onPress={turn(1)} />
				</View>
				<View aria-hidden style={[styles.row, styles.weekdays]}>
					{weeks[1]?.map((day) => (
						<AppText key={day} variant="captionStrong" tone="muted" center style={layout.fill}>
							{day && format.day(day, "weekdayLetter")}
						</AppText>
					))}
				</View>
				{weeks.map((week, row) => (
					<View key={row} style={styles.row}>
						{week.map((day, column) =>
							day ? (
								<DayCell
									key={day}
									day={day}
									selected={day === value}
									today={day === today}
									range={range}
									onPick={onPick}
								/>
							) : (
								<View key={column} style={layout.fill} />
							),
						)}
					</View>
				))}
				<View style={[styles.row, styles.footer]}>
					<YearButton back year={yearOf(month) - 1} onPress={turn(-12)} />
					<YearButton year={yearOf(month) + 1} onPress={turn(12)} />
					<View style={layout.fill} />
					{clearable && value !== "" && (
						<Button compact kind="plain" label={t("common.clear")} onPress={() => onPick("")} />
					)}
					<Button compact kind="plain" label={t("common.cancel")} onPress={onClose} />
				</View>
			</ScrollView>
		</Layer>
	);
}

const styles = StyleSheet.create({
	body: { padding: space.sm, paddingTop: space.md },
	row: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_SIZE },
	weekdays: { minHeight: space.xl },
	footer: { flexWrap: "wrap" },
});
