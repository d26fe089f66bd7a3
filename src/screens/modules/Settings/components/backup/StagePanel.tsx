import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../../../../../theme";

type Props = { buttons: ReactNode; children: ReactNode };

/** Scrolling content above buttons that stay in sight. */
export default function StagePanel({ buttons, children }: Props): ReactNode {
	return (
		<>
			<ScrollView tabIndex={0} contentContainerStyle={styles.content}>
				{children}
			</ScrollView>
			<View style={styles.buttons}>{buttons}</View>
		</>
	);
}

const styles = StyleSheet.create({
	content: { gap: space.row, paddingHorizontal: space.md, paddingVertical: space.xs },
	buttons: { gap: space.sm, padding: space.md, paddingTop: space.row },
});
