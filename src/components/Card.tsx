import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, space, themedStyles } from "../theme";
import Tap from "./Tap";

type Props = ViewProps & { onPress?: () => void };

export default function Card({ style, onPress, ...props }: Props): ReactNode {
	const styles = useStyles();
	if (onPress) return <Tap {...props} onPress={onPress} style={[styles.card, style]} />;
	return <View {...props} style={[styles.card, style]} />;
}

const useStyles = themedStyles((palette) => ({
	card: {
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderRadius: radius.card,
		borderWidth: 1,
		boxShadow: "0 1px 3px rgba(0, 0, 0, 0.06)",
		padding: space.md,
	},
}));
