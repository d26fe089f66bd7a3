import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../../components/AppText";
import MoonDisc from "../../../../../components/MoonDisc";
import Tap from "../../../../../components/Tap";
import { dayOf, type Day } from "../../../../../domain/calendar";
import type { Place } from "../../../../../domain/place";
import { comingPhases } from "../../../../../domain/sky";
import { useFormat } from "../../../../../i18n/locale";
import { space, themedStyles } from "../../../../../theme";

type Props = { place: Place; from: number; onPick(day: Day): void };

/** The next new, full and quarter moons. Each leads to its day. */
export default function ComingPhasesRow({ place, from, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const styles = useStyles();
	const phases = useMemo(() => comingPhases(from), [from]);
	return (
		<View style={styles.row}>
			{phases.map((phase) => {
				const day = dayOf(phase.exactAt);
				const name = t(`sky.moon.phases.${phase.name}`);
				const date = format.day(day, "short");
				return (
					<Tap key={phase.name} onPress={() => onPick(day)} style={styles.phase}>
						<MoonDisc phase={phase} place={place} size={32} />
						<AppText variant="captionStrong" center maxFontSizeMultiplier={1.3} style={styles.date}>
							{date}
						</AppText>
						<AppText variant="tiny" tone="muted" center maxFontSizeMultiplier={1.2}>
							{name}
						</AppText>
					</Tap>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: "row", borderTopColor: palette.border, borderTopWidth: 1 },
	phase: { flex: 1, alignItems: "center", paddingVertical: space.row },
	date: { marginTop: space.xs },
}));
