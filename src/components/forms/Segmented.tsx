import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles } from "../../theme";
import AppText from "../AppText";
import Tap from "../Tap";

type Props<T extends string> = {
	label: string;
	options: readonly T[];
	value: T;
	labelOf(option: T): string;
	onChange(option: T): void;
};

export default function Segmented<T extends string>({ label, options, value, labelOf, onChange }: Props<T>): ReactNode {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => (
				<Tap
					key={option}
					role="radio"
					aria-checked={option === value}
					onPress={() => onChange(option)}
					style={[styles.segment, option === value && styles.selected]}
				>
					<AppText variant="smallStrong" tone={option === value ? "accent" : "muted"} center>
						{labelOf(option)}
					</AppText>
				</Tap>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderRadius: radius.card,
		borderWidth: 1,
		padding: space.xs,
	},
	segment: { ...layout.center, flexGrow: 1, borderRadius: radius.field, paddingHorizontal: space.sm },
	selected: { backgroundColor: palette.accentTint },
}));
