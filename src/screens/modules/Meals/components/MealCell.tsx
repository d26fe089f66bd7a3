import type { ReactNode } from "react";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { hyphenate } from "../../../../domain/meals/hyphenate";
import { clamp } from "../../../../domain/numbers";
import { layout, radius, themedStyles } from "../../../../theme";
import type { GridMetrics } from "../useGridMetrics";

type Props = {
	/** Takes the title as it is shown, so that the spoken name holds the same words. */
	label(title?: string): string;
	slotName: string;
	title?: string;
	isToday: boolean;
	metrics: GridMetrics;
	onPress(): void;
};

const LETTER_WIDTH = 0.56;
const SMALLEST = 11;

/** The largest size, within what stays readable, at which the title's longest word is not broken. */
function sizeFor(title: string, width: number): { fontSize: number; lineHeight: number } {
	const longest = Math.max(...title.split(/[\s-]/).map((word) => word.length));
	const fontSize = clamp(Math.floor(width / (longest * LETTER_WIDTH)), SMALLEST, width > 100 ? 15 : 13);
	return { fontSize, lineHeight: fontSize + 3 };
}

export default function MealCell({ label, slotName, title, isToday, metrics, onPress }: Props): ReactNode {
	const styles = useStyles();
	const shown = title && hyphenate(title, metrics.textWidth / (SMALLEST * LETTER_WIDTH));
	return (
		<Tap
			aria-label={label(shown)}
			onPress={onPress}
			style={[styles.cell, metrics.cell, title ? styles.planned : styles.empty, isToday && styles.today]}
		>
			{metrics.folded && (
				<AppText variant="tiny" tone="muted" numberOfLines={1}>
					{slotName}
				</AppText>
			)}
			{title ? (
				<AppText
					variant="captionStrong"
					center
					numberOfLines={metrics.folded || metrics.textWidth > 100 ? 3 : 4}
					android_hyphenationFrequency="normal"
					style={[styles.title, sizeFor(title, metrics.textWidth)]}
				>
					{shown}
				</AppText>
			) : (
				<Icon name="add" tone="accent" size={20} />
			)}
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	cell: { ...layout.center, borderRadius: radius.field, borderWidth: 1 },
	planned: { backgroundColor: palette.card, borderColor: palette.border },
	empty: { borderColor: `${palette.muted}66`, borderStyle: "dashed" },
	today: { borderColor: palette.highlight },
	title: { alignSelf: "stretch" },
}));
