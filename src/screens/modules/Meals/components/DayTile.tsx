import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import type { Day } from "../../../../domain/calendar";
import { useFormat } from "../../../../i18n/locale";
import { COLUMN_WIDTH, radius, space, themedStyles } from "../../../../theme";
import DayLabel from "./DayLabel";

type Props = {
	day: Day;
	/** The title of the meal that it has now. */ planned?: string;
	selected: boolean;
	onPress(): void;
};

export const TILE_GAP = 6;
const NARROWEST_TILE = 62;

/** A day that a meal can be copied to. */
export default function DayTile({ day, planned, selected, onPress }: Props): ReactNode {
	const styles = useStyles();
	const date = useFormat().day(day, "medium");
	const window = useWindowDimensions();
	const room = Math.min(window.width, COLUMN_WIDTH) - 2 * (space.md + 1) + TILE_GAP;
	const columns = Math.max(2, Math.floor(room / (NARROWEST_TILE * window.fontScale + TILE_GAP)));
	return (
		<Tap
			role="checkbox"
			aria-checked={selected}
			aria-label={planned ? `${date}, ${planned}` : date}
			onPress={onPress}
			style={[styles.tile, { width: Math.floor(room / columns - TILE_GAP) }, selected && styles.selected]}
		>
			<DayLabel day={day} tone={selected ? "accent" : "text"} />
			{planned ? (
				<AppText variant="tiny" tone="muted" numberOfLines={1} style={selected && styles.replaced}>
					{planned}
				</AppText>
			) : (
				<Icon name={selected ? "checkmark-circle" : "add"} tone="accent" size={14} />
			)}
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	tile: {
		alignItems: "center",
		backgroundColor: palette.card,
		borderColor: palette.border,
		borderRadius: radius.field,
		borderWidth: 1,
		paddingHorizontal: 3,
		paddingVertical: 6,
	},
	selected: { backgroundColor: palette.accentTint, borderColor: palette.accent },
	replaced: { textDecorationLine: "line-through" },
}));
