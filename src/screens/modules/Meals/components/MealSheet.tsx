import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Button from "../../../../components/Button";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import FormScroll from "../../../../components/forms/FormScroll";
import Sheet from "../../../../components/overlays/Sheet";
import PasteFoodPanel from "../../../../components/trip/PasteFoodPanel";
import { shiftDay } from "../../../../domain/calendar";
import { MAX_INGREDIENTS } from "../../../../domain/meals/rows";
import { suggestions } from "../../../../domain/meals/usedBefore";
import { readIngredient } from "../../../../domain/quantities/readIngredient";
import { useLocale } from "../../../../i18n/locale";
import { layout, themedStyles } from "../../../../theme";
import { useMealEditor, type MealSheetProps } from "../useMealEditor";
import { useRowActions } from "../useRowActions";
import { useUsedBefore } from "../useUsedBefore";
import CopyDaysField from "./CopyDaysField";
import IngredientRow from "./IngredientRow";
import SuggestionStrip from "./SuggestionStrip";
import TitleField from "./TitleField";

export default function MealSheet(props: MealSheetProps): ReactNode {
	const { trip, meals, cell, onClose } = props;
	const { t } = useTranslation();
	const { format, units } = useLocale();
	const styles = useStyles();
	const window = useWindowDimensions();
	// A sheet that grew with its rows would move the field being typed in.
	const height = Math.min(0.82 * window.height, 720);
	const editor = useMealEditor(props);
	const { actions, typing } = useRowActions(editor);
	const known = useUsedBefore(trip.id);
	const { control, formState } = editor.form;
	const { fields } = editor.rows;
	const unbrokenDate = format.day(shiftDay(trip.arrivalDate, cell.dayIndex), "medium").replaceAll(" ", "\u00a0");
	const typedName = typing && readIngredient(typing.text).name;
	const [pasted, setPasted] = useState<string>();

	// Pasting takes over the same sheet, and closing it comes back to the meal.
	if (pasted !== undefined) {
		const back = (): void => setPasted(undefined);
		const add: typeof editor.addRows = (items) => {
			editor.addRows(items);
			actions.stopSuggesting();
			back();
		};
		return (
			<Sheet title={t("meals.paste.title")} dirty={pasted.trim() !== ""} scroll={false} onClose={back}>
				<PasteFoodPanel text={pasted} room={editor.room()} onChange={setPasted} onAdd={add} />
			</Sheet>
		);
	}

	return (
		<Sheet
			title={[t(`meals.slots.${cell.slot}`), unbrokenDate].join(window.width < 360 ? "\n" : " · ")}
			dirty={formState.isDirty}
			scroll={false}
			onSave={editor.save}
			onClose={onClose}
		>
			<View style={[layout.shrink, { height }]}>
				<FormScroll attempts={formState.submitCount}>
					<TitleField
						editor={editor}
						known={known.meals}
						slot={cell.slot}
						onFocus={actions.stopSuggesting}
						onNext={() => actions.focus(fields.length - 1)}
					/>
					<Field label={t("meals.ingredients")}>
						{editor.recalled && <FieldNote icon="time-outline" tone="accent" text={t("meals.brought")} />}
						{fields.map(({ id }, index) => (
							<IngredientRow
								key={id}
								control={control}
								index={index}
								isLast={index === fields.length - 1}
								actions={actions}
							/>
						))}
						{fields.length < MAX_INGREDIENTS ? (
							<FieldNote icon="bulb-outline" text={t(`meals.ingredientHint.${units}`)} />
						) : (
							<FieldNote icon="information-circle-outline" text={t("meals.full", { limit: MAX_INGREDIENTS })} />
						)}
					</Field>
					{fields.length < MAX_INGREDIENTS && (
						<Button
							kind="tinted"
							icon="clipboard-outline"
							label={t("meals.paste.title")}
							onPress={() => setPasted("")}
						/>
					)}
					{trip.departureDate > trip.arrivalDate && (
						<CopyDaysField trip={trip} meals={meals} cell={cell} control={control} />
					)}
					{!editor.isNew && (
						<Button kind="danger" icon="trash-outline" label={t("meals.delete")} onPress={editor.remove} />
					)}
				</FormScroll>
				{!!typedName && (
					<SuggestionStrip
						offers={suggestions(known.ingredients, typedName)}
						onTake={(offer) => actions.take(typing.index, offer)}
						style={styles.aboveKeyboard}
					/>
				)}
			</View>
		</Sheet>
	);
}

const useStyles = themedStyles((palette) => ({
	aboveKeyboard: {
		backgroundColor: palette.card,
		borderTopColor: palette.border,
		borderTopWidth: 1,
		paddingVertical: 2,
	},
}));
