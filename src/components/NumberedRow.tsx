import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, radius, space, usePalette } from "../theme";
import AppText from "./AppText";

type Props = { number: number; text: string };

/** A number on a disc, beside a step or a feature. A screen reader reads the two as one. */
export default function NumberedRow({ number, text }: Props): ReactNode {
	const backgroundColor = usePalette().text;
	return (
		<View accessible style={styles.row}>
			<View style={[styles.disc, { backgroundColor }]}>
				<AppText variant="smallStrong" tone="page" maxFontSizeMultiplier={1.3}>
					{number}
				</AppText>
			</View>
			<AppText style={styles.text}>{text}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-start", gap: space.row },
	disc: { ...layout.center, minWidth: 28, minHeight: 28, borderRadius: radius.round },
	text: { ...layout.fill, paddingTop: 2 },
});
