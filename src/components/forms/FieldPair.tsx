import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../theme";

type Props = { /** The least that each field needs. */ widths?: [number, number]; children: [ReactNode, ReactNode] };

/** Two fields side by side, or one above the other when a narrow screen or large text leaves no room. */
export default function FieldPair({ widths = [136, 136], children }: Props): ReactNode {
	const { fontScale } = useWindowDimensions();
	return (
		<View style={styles.pair}>
			{widths.map((width, index) => (
				<View key={index} style={[styles.half, { flexBasis: width * fontScale }]}>
					{children[index]}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	pair: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.md },
	half: { flexGrow: 1, flexShrink: 1 },
});
