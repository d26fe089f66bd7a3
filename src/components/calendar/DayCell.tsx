import type { ReactNode } from "react";
import { View } from "react-native";
import { dayOfMonth, type Day } from "../../domain/calendar";
import { useFormat } from "../../i18n/locale";
import { layout, themedStyles } from "../../theme";
import AppText from "../AppText";
import Tap from "../Tap";

type Props = { day: Day; selected: boolean; today: boolean; range?: readonly [Day, Day]; onPick(day: Day): void };

const SIZE = 38;

export default function DayCell({ day, selected, today, range: [from, to] = ["", ""], onPick }: Props): ReactNode {
	const styles = useStyles();
	const format = useFormat();
	const shaded = day === from || (from !== "" && day > from && day <= to);
	return (
		<Tap
			aria-label={format.day(day, "full")}
			accessibilityState={{ selected }}
			onPress={() => onPick(day)}
			style={styles.cell}
		>
			{shaded && <View style={[styles.band, day === from && styles.bandStart, day >= to && styles.bandEnd]} />}
			<View style={[styles.disc, shaded && styles.shaded, today && styles.today, selected && styles.selected]}>
				<AppText
					variant={selected || today || shaded ? "smallStrong" : "small"}
					tone={selected ? "onAccent" : shaded ? "accent" : today ? "highlight" : "text"}
					maxFontSizeMultiplier={1.4}
				>
					{dayOfMonth(day)}
				</AppText>
			</View>
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	cell: { ...layout.center, ...layout.fill },
	band: { position: "absolute", left: -0.5, right: -0.5, height: SIZE, backgroundColor: palette.accentTint },
	bandStart: { left: "50%" },
	bandEnd: { right: "50%" },
	disc: { ...layout.center, width: SIZE, height: SIZE, borderRadius: SIZE / 2 },
	shaded: { backgroundColor: palette.accentTint },
	today: { borderColor: palette.highlight, borderWidth: 1.5 },
	selected: { backgroundColor: palette.accent, borderWidth: 0 },
}));
