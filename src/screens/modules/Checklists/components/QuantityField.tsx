import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Field from "../../../../components/forms/Field";
import Input from "../../../../components/forms/Input";
import IconButton from "../../../../components/IconButton";
import { stepQuantity, type ItemFormInput, type ItemValues } from "../../../../domain/packing/forms";
import { radius, space, themedStyles } from "../../../../theme";

type Props = { control: Control<ItemFormInput, unknown, ItemValues> };

export default function QuantityField({ control }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { field, fieldState } = useController({ control, name: "quantity" });
	const stepper = (step: 1 | -1): ReactNode => (
		<IconButton
			icon={step > 0 ? "add" : "remove"}
			tone="accent"
			label={t(step > 0 ? "checklists.item.more" : "checklists.item.fewer")}
			disabled={stepQuantity(field.value, step) === field.value}
			onPress={() => field.onChange(stepQuantity(field.value, step))}
			style={styles.stepper}
		/>
	);
	return (
		<Field label={t("checklists.item.quantity")} error={fieldState.error?.message}>
			<View style={styles.row}>
				<Input
					label={t("checklists.item.quantity")}
					inputMode="numeric"
					selectTextOnFocus
					value={field.value}
					invalid={fieldState.invalid}
					onChangeText={field.onChange}
					style={styles.input}
				/>
				{stepper(-1)}
				{stepper(1)}
			</View>
		</Field>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: "row", gap: space.sm },
	input: { flex: 1 },
	stepper: { width: 56, backgroundColor: palette.accentTint, borderRadius: radius.field },
}));
