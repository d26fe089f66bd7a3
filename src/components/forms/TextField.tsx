import type { ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import Field from "./Field";
import Input, { type InputProps } from "./Input";

/** Names one text value of a react-hook-form form. */
export type FormBinding<Values extends FieldValues, Output> = {
	control: Control<Values, unknown, Output>;
	name: FieldPathByValue<Values, string>;
};

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> & InputProps;

export default function TextField<Values extends FieldValues, Output>({
	control,
	name,
	children,
	...props
}: Props<Values, Output>): ReactNode {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field label={props.label} error={fieldState.error?.message}>
			<Input value={field.value} onChangeText={field.onChange} invalid={fieldState.invalid} {...props} />
			{children}
		</Field>
	);
}
