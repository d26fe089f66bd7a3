import { memo, useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Chip from "../../../../components/Chip";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import { daysOf, mealAt } from "../../../../domain/meals/grid";
import type { MealForm, MealSheetProps } from "../useMealEditor";
import DayTile, { TILE_GAP } from "./DayTile";

type Props = Pick<MealSheetProps, "trip" | "meals" | "cell"> & { control: MealForm["control"] };

const TITLES_NAMED = 4;

/** The other days that get this meal when it is saved. */
export default memo(function CopyDaysField({ trip, meals, cell, control }: Props): ReactNode {
	const { t } = useTranslation();
	const { value: chosen, onChange } = useController({ control, name: "copyTo" }).field;
	const [open, setOpen] = useState(chosen.length > 0);

	if (!open) {
		const unfold = (): void => {
			Keyboard.dismiss();
			setOpen(true);
		};
		return <Button kind="tinted" icon="copy-outline" label={t("meals.copy")} onPress={unfold} />;
	}

	const days = daysOf(trip)
		.map((day, dayIndex) => ({ day, dayIndex, meal: mealAt(meals, { dayIndex, slot: cell.slot }) }))
		.filter(({ dayIndex }) => dayIndex !== cell.dayIndex);
	const free = days.filter(({ meal }) => !meal).map(({ dayIndex }) => dayIndex);
	const replaced = days.flatMap(({ dayIndex, meal }) => (meal && chosen.includes(dayIndex) ? meal.title : []));
	const distinct = [...new Set(replaced)];
	const titles = distinct.slice(0, TITLES_NAMED).join(", ") + (distinct.length > TITLES_NAMED ? "…" : "");

	const toggling = (some: number[]): { selected: boolean; onPress(): void } => {
		const selected = some.every((day) => chosen.includes(day));
		const others = chosen.filter((day) => !some.includes(day));
		return { selected, onPress: () => onChange(selected ? others : [...others, ...some]) };
	};

	return (
		<Field label={t("meals.copy")}>
			{free.length > 1 && (
				<Chip icon="checkmark-done" label={t("meals.freeDays")} {...toggling(free)} style={styles.all} />
			)}
			<View style={styles.days}>
				{days.map(({ day, dayIndex, meal }) => (
					<DayTile key={day} day={day} planned={meal?.title} {...toggling([dayIndex])} />
				))}
			</View>
			{replaced.length > 0 && (
				<FieldNote
					icon="swap-horizontal"
					tone="highlight"
					text={t("meals.replaces", { count: replaced.length, titles })}
				/>
			)}
		</Field>
	);
});

const styles = StyleSheet.create({
	all: { alignSelf: "flex-start" },
	days: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
});
