import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tap from "./Tap";

type Props = {
	label: string;
	ticked: boolean;
	onToggle(): void;
	/** Short text at the end of the row, such as a quantity. */
	note?: string;
	/** Lines under the label. */
	children?: ReactNode;
	/** An icon button, outside the part that ticks. */
	action?: ReactNode;
};

/** A row of a packing or grocery list. A tap anywhere on it ticks it. */
export default function TickRow({ label, ticked, onToggle, note, children, action }: Props): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.row}>
			<Tap role="checkbox" aria-checked={ticked} onPress={onToggle} style={[styles.tick, !action && styles.alone]}>
				<Icon name={ticked ? "checkmark-circle" : "ellipse-outline"} tone={ticked ? "accent" : "muted"} size={26} />
				<View style={layout.fill}>
					<AppText tone={ticked ? "muted" : "text"} style={ticked && styles.struck}>
						{label}
					</AppText>
					{children}
				</View>
				{note !== undefined && (
					<AppText variant="small" tone="muted">
						{note}
					</AppText>
				)}
			</Tap>
			{action}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderRadius: radius.field,
		borderWidth: 1,
	},
	tick: { ...layout.row, flex: 1, gap: space.row, minHeight: 52, paddingLeft: 14, paddingVertical: space.sm },
	alone: { paddingRight: space.md },
	struck: { textDecorationLine: "line-through" },
}));
