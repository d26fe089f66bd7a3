import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import { fonts } from "../../../../theme";

type Props = { label: string; value: string; variant: "hero" | "subtitle" };

/** A value set large and plain, to be read aloud over the phone. */
export default function ReadOutRow({ label, value, variant }: Props): ReactNode {
	return (
		<View accessible>
			<AppText variant="label" tone="muted">
				{label}
			</AppText>
			<AppText selectable variant={variant} style={styles.value}>
				{value}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({ value: { fontFamily: fonts.strong } });
