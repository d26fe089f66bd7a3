import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { typeScale, usePalette, type TextVariant, type Tone } from "../theme";

type Props = TextProps & { variant?: TextVariant; tone?: Tone; center?: boolean };

export default function AppText({ variant = "body", tone = "text", center, style, ...props }: Props): ReactNode {
	const color = usePalette()[tone];
	// Titles are large already, so they grow less with the phone's text size.
	const growth = typeScale[variant].fontSize > 20 ? 1.3 : 2;
	return (
		<Text
			maxFontSizeMultiplier={growth}
			{...props}
			style={[styles[variant], { color }, center && styles.center, style]}
		/>
	);
}

const styles = StyleSheet.create({ ...typeScale, center: { textAlign: "center" } });
