import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles } from "../theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Tap, { type TapProps } from "./Tap";

type Props = TapProps & { label: string; icon?: IconName; selected?: boolean };

/** A button, or with `selected` a checkbox. Give it the radio role where one of several is chosen. */
export default function Chip({ label, icon, selected, style, ...props }: Props): ReactNode {
	const styles = useStyles();
	const tone = selected ? "accent" : "text";
	return (
		<Tap
			role={selected === undefined ? "button" : "checkbox"}
			aria-checked={selected}
			aria-label={label}
			{...props}
			style={[styles.target, style]}
		>
			<View style={[styles.chip, selected && styles.selected]}>
				{icon && <Icon name={icon} tone={tone} size={16} />}
				<AppText variant="smallStrong" tone={tone} numberOfLines={1} style={layout.shrink}>
					{label}
				</AppText>
			</View>
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	target: { justifyContent: "center", maxWidth: "100%" },
	chip: {
		...layout.row,
		justifyContent: "center",
		gap: 6,
		backgroundColor: palette.chip,
		borderColor: palette.chip,
		borderRadius: radius.card,
		borderWidth: 1,
		paddingHorizontal: space.row,
		paddingVertical: 6,
	},
	selected: { backgroundColor: palette.accentTint, borderColor: palette.accent },
}));
