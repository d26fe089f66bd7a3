import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { space, themedStyles } from "../../theme";
import Icon from "../Icon";
import IconButton from "../IconButton";
import FieldError from "./FieldError";
import Input from "./Input";

type Props = {
	label: string;
	/** Adds what was typed, or returns a rule's message, in which case the text stays. */
	onAdd(text: string): string | undefined;
	placeholder?: string;
	/** Shown above the field while it holds text. */
	options?: ReactNode;
	ref?: Ref<{ focus(): void }>;
};

/** The field at the foot of a list. It keeps the focus, so items can be added one after another. */
export default function AddField({ label, onAdd, placeholder = label, options, ref }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const input = useRef<TextInput>(null);
	const [{ text, error }, setTyped] = useState<{ text: string; error?: string }>({ text: "" });
	useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

	const add = (): void => {
		if (!text.trim()) return input.current?.blur();
		const problem = onAdd(text);
		setTyped({ text: problem ? text : "", error: problem });
		input.current?.focus();
	};

	return (
		<View style={styles.bar}>
			{text !== "" && options}
			<FieldError error={error} />
			<Input
				ref={input}
				label={label}
				placeholder={placeholder}
				value={text}
				invalid={!!error}
				enterKeyHint="enter"
				blurOnSubmit={false}
				onChangeText={(next) => setTyped({ text: next })}
				onSubmitEditing={add}
				left={<Icon name="add-circle-outline" tone="accent" />}
				right={
					text.trim() !== "" && (
						<IconButton icon="arrow-up-circle" tone="accent" size={32} label={t("common.add")} onPress={add} />
					)
				}
			/>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	bar: {
		gap: 6,
		borderTopColor: palette.border,
		borderTopWidth: 1,
		paddingHorizontal: space.md,
		paddingTop: space.sm,
		paddingBottom: space.xs,
	},
}));
