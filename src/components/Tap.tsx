import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TOUCH_SIZE } from "../theme";

export type TapProps = Omit<PressableProps, "style" | "children"> & {
	style?: StyleProp<ViewStyle>;
	children?: ReactNode;
};

/** The base of every control: a button by default, large enough for a thumb, and dimmed while pressed. */
export default function Tap({ style, ...props }: TapProps): ReactNode {
	return (
		<Pressable
			role="button"
			{...props}
			style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
		/>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
	dimmed: { opacity: 0.55 },
});
