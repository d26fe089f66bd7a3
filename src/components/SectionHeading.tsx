import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout, space } from "../theme";
import AppText from "./AppText";

type Props = { title: string; note?: string; minor?: boolean };

export default function SectionHeading({ title, note, minor }: Props): ReactNode {
	return (
		<View style={styles.heading}>
			<AppText
				role="heading"
				variant={minor ? "label" : "heading"}
				tone={minor ? "muted" : "text"}
				style={layout.shrink}
			>
				{title}
			</AppText>
			{note !== undefined && (
				<AppText variant="caption" tone="muted" style={styles.note}>
					{note}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	note: { flexShrink: 0, maxWidth: "60%" },
	heading: { ...layout.spread, paddingHorizontal: space.xs, paddingTop: space.row, paddingBottom: space.sm },
});
