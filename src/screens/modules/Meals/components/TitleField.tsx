import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import TextField from "../../../../components/forms/TextField";
import { named, suggestions, type KnownMeal } from "../../../../domain/meals/usedBefore";
import type { Slot } from "../../../../domain/records/meal";
import { space } from "../../../../theme";
import type { MealEditor } from "../useMealEditor";
import SuggestionStrip from "./SuggestionStrip";

type Props = { editor: MealEditor; known: readonly KnownMeal[]; slot: Slot; onFocus(): void; onNext(): void };

/** The meal's title. Before anything is typed, it offers what was eaten at this time of day. */
export default function TitleField({ editor, known, slot, onFocus, onNext }: Props): ReactNode {
	const { t } = useTranslation();
	const { control } = editor.form;
	const { value, onChange } = useController({ control, name: "title" }).field;
	const [settled, setSettled] = useState(value || undefined);
	const candidates = value.trim() ? known : known.filter(({ slots }) => slots.includes(slot));

	const type = (text: string): void => {
		onChange(text);
		editor.follow(named(known, text));
	};
	const take = (meal: KnownMeal): void => {
		editor.take(meal);
		setSettled(meal.name);
	};

	return (
		<View>
			<TextField
				control={control}
				name="title"
				label={t("meals.title")}
				placeholder={t("meals.titleExample")}
				autoFocus={value === ""}
				enterKeyHint="next"
				blurOnSubmit={false}
				onChangeText={type}
				onFocus={onFocus}
				onBlur={editor.keepRows}
				onSubmitEditing={onNext}
			/>
			{value !== settled && (
				<SuggestionStrip offers={suggestions(candidates, value)} onTake={take} style={styles.edgeToEdge} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.md, marginTop: 6, marginBottom: -6 } });
