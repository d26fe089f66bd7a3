import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { fonts, space, themedStyles, typeScale, usePalette } from "../../theme";
import { useBoxStyles } from "./boxStyles";
import { RevealFocusedContext } from "./FormScroll";
import { useAutoFocus } from "./useAutoFocus";
import { useFormMark } from "./useFormMark";

export type InputProps = Omit<TextInputProps, "style"> & {
	/** Read out by screen readers. */
	label: string;
	invalid?: boolean;
	left?: ReactNode;
	/** An icon button. */
	right?: ReactNode;
	style?: StyleProp<ViewStyle>;
	ref?: Ref<TextInput>;
};

/** A text box. It has no length limit of its own: pasted text that is too long gets an error, and is not cut. */
export default function Input({
	label,
	invalid,
	left,
	right,
	style,
	autoFocus,
	ref,
	onFocus,
	onBlur,
	...props
}: InputProps): ReactNode {
	const palette = usePalette();
	const box = useBoxStyles();
	const styles = useStyles();
	const view = useRef<View>(null);
	const input = useRef<TextInput>(null);
	useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
	const focusesAtOnce = useAutoFocus(input, autoFocus);
	const [focused, setFocused] = useState(false);
	useFormMark(view, "focused", focused);
	const reveal = use(RevealFocusedContext);
	return (
		<View ref={view} style={[box.box, focused && box.focused, invalid && box.invalid, !!right && styles.flush, style]}>
			{left}
			<TextInput
				ref={input}
				aria-label={label}
				autoFocus={focusesAtOnce}
				keyboardAppearance={palette.dark ? "dark" : "light"}
				placeholderTextColor={palette.muted}
				cursorColor={palette.accent}
				selectionColor={`${palette.accent}99`}
				selectionHandleColor={palette.accent}
				maxFontSizeMultiplier={2}
				disableFullscreenUI
				onLayout={props.multiline ? () => focused && reveal?.() : undefined}
				{...props}
				onFocus={(event) => {
					setFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				style={[styles.input, props.multiline && styles.multiline]}
			/>
			{right}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	flush: { paddingRight: 2 },
	input: {
		flex: 1,
		alignSelf: "stretch",
		minWidth: 0,
		color: palette.text,
		fontFamily: fonts.regular,
		fontSize: typeScale.body.fontSize,
		outlineStyle: "solid",
		outlineWidth: 0,
		paddingHorizontal: 0,
		paddingVertical: space.row,
	},
	multiline: { minHeight: 132, maxHeight: 260, textAlignVertical: "top" },
}));
