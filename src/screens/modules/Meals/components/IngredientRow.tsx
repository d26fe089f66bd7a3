import { memo, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import { useBoxStyles } from "../../../../components/forms/boxStyles";
import Field from "../../../../components/forms/Field";
import Input from "../../../../components/forms/Input";
import IconButton from "../../../../components/IconButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import Tap from "../../../../components/Tap";
import { isBlank } from "../../../../domain/meals/rows";
import { readQuantity } from "../../../../domain/quantities/quantity";
import { readIngredient } from "../../../../domain/quantities/readIngredient";
import type { Unit } from "../../../../domain/records/meal";
import { unitText } from "../../../../i18n/amountText";
import { layout, space } from "../../../../theme";
import type { MealForm } from "../useMealEditor";
import type { RowActions } from "../useRowActions";
import UnitDialog from "./UnitDialog";

type Props = { control: MealForm["control"]; index: number; isLast: boolean; actions: RowActions };

/** Below this width, counted in the text's own size, the name takes a line to itself. */
const ONE_LINE = 300;
const DIGIT_WIDTH = 10.5;
const LETTER_WIDTH = 8;
/** What the margins, the remove button and the name's padding take from a row. */
const FRAME_WIDTH = 84;

export default memo(function IngredientRow({ control, index, isLast, actions }: Props): ReactNode {
	const { t } = useTranslation();
	const box = useBoxStyles();
	const dialogs = useDialogs();
	const { width, fontScale } = useWindowDimensions();
	const name = useController({ control, name: `ingredients.${index}.name` });
	const quantity = useController({ control, name: `ingredients.${index}.quantity` });
	const unit = useController({ control, name: `ingredients.${index}.unit` }).field.value;
	const number = index + 1;
	const count = readQuantity(quantity.field.value);
	const unitName = unitText(t, unit, typeof count === "number" ? count : undefined);
	const unitShown = unit === "none" ? t("meals.unit") : unitName;
	const largeText = width / fontScale < ONE_LINE;
	const [fieldWidth, placeholderSize] = width < 360 ? ([56, "small"] as const) : ([66, "body"] as const);
	// The amount typed in a name is not counted, so that nothing moves when it goes to its own field.
	const nameWidth = readIngredient(name.field.value).name.length * LETTER_WIDTH;
	const stacked = largeText || (nameWidth + 2 * fieldWidth) * fontScale > width - FRAME_WIDTH;
	const narrow = largeText ? layout.fill : { width: fieldWidth * Math.max(fontScale, 1) };
	const digitsWidth = Math.min(quantity.field.value.length, 8) * DIGIT_WIDTH * fontScale + space.row;
	const spare = isLast && isBlank({ name: name.field.value, quantity: quantity.field.value, unit });

	const leaveName = (): void => {
		const before = quantity.field.value;
		const row = actions.settle(index);
		if (isBlank(row) || row.quantity !== before) actions.focus(index + 1);
		else actions.focus(index, "quantity");
	};

	const chooseUnit = async (): Promise<void> => {
		const current = actions.settle(index).unit;
		const chosen = await dialogs.present<Unit>((answer) => <UnitDialog unit={current} onAnswer={answer} />);
		actions.change(index, { unit: chosen });
	};

	return (
		<Field error={(name.fieldState.error ?? quantity.fieldState.error)?.message}>
			<View style={[styles.row, stacked && styles.stacked]}>
				<Input
					ref={(input) => actions.register(index, "name", input)}
					label={t("meals.ingredient", { number })}
					placeholder={t("meals.ingredientName")}
					value={name.field.value}
					invalid={name.fieldState.invalid}
					enterKeyHint="next"
					blurOnSubmit={false}
					onChangeText={(text) => actions.typeName(index, text)}
					onFocus={actions.stopSuggesting}
					onBlur={() => actions.settle(index)}
					onSubmitEditing={leaveName}
					style={stacked ? styles.wholeLine : styles.name}
				/>
				<Input
					ref={(input) => actions.register(index, "quantity", input)}
					label={t("meals.quantity", { number })}
					placeholder={t("meals.quantityShort")}
					value={quantity.field.value}
					invalid={quantity.fieldState.invalid}
					// A number pad has no slash or space for fractions, and only one of the two decimal marks.
					keyboardType="numbers-and-punctuation"
					autoCapitalize="none"
					autoCorrect={false}
					enterKeyHint="next"
					blurOnSubmit={false}
					onChangeText={(text) => actions.change(index, { quantity: text })}
					onFocus={actions.stopSuggesting}
					onBlur={() => actions.settle(index)}
					onSubmitEditing={() => actions.focus(index + 1)}
					style={[styles.quantity, narrow, { minWidth: digitsWidth }]}
				/>
				<Tap
					aria-label={t("meals.unitOf", { number, unit: unitName })}
					onPress={chooseUnit}
					style={[box.box, styles.unit, narrow]}
				>
					<AppText
						variant={unit === "none" ? placeholderSize : unitShown.length > 6 ? "captionStrong" : "smallStrong"}
						tone={unit === "none" ? "muted" : "accent"}
						center
						style={layout.fill}
					>
						{unitShown}
					</AppText>
				</Tap>
				<IconButton
					icon="remove-circle-outline"
					tone="muted"
					size={22}
					label={t("meals.remove", { number })}
					disabled={spare}
					onPress={() => actions.remove(index)}
					style={styles.remove}
				/>
			</View>
		</Field>
	);
});

const styles = StyleSheet.create({
	// The remove button's target reaches into the sheet's margin, which leaves the name more room.
	row: { flexDirection: "row", gap: space.xs, marginRight: -space.row },
	stacked: { flexWrap: "wrap", justifyContent: "flex-end", marginVertical: 6 },
	wholeLine: { width: "90%", flexGrow: 1, marginRight: space.row },
	name: { ...layout.fill, paddingRight: space.xs },
	quantity: { paddingLeft: space.sm, paddingRight: 2 },
	unit: { paddingHorizontal: 2 },
	remove: { marginLeft: -space.xs },
});
