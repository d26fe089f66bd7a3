import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clamp } from "../../../domain/numbers";
import { SLOTS } from "../../../domain/records/meal";
import { COLUMN_WIDTH, space } from "../../../theme";

export type GridMetrics = {
	/** Large text leaves no room for four columns, so each day is two by two and its cells name their meals. */
	folded: boolean;
	margin: number;
	gap: number;
	dayWidth: number;
	cell: { width: number; height: number; paddingHorizontal: number };
	/** A cell's width as its text sees it. */
	textWidth: number;
	/** Every day is this tall, so the list can open on any day without measuring. */
	rowHeight: number;
};

const NARROWEST_CELL = 56;

export function useGridMetrics(): GridMetrics {
	const window = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const width = Math.min(window.width - left - right, COLUMN_WIDTH);
	const scale = clamp(window.fontScale, 1, 2);
	return useMemo(() => {
		const [margin, gap, paddingHorizontal] = width < 360 ? [6, space.xs, 2] : [10, 6, space.xs];
		const dayWidth = Math.round((width < 360 ? 34 : 38) * scale);
		const widthIn = (columns: number): number => Math.floor((width - 2 * margin - dayWidth) / columns - gap);
		const folded = widthIn(SLOTS.length) / scale < NARROWEST_CELL;
		const cell = { width: widthIn(folded ? 2 : SLOTS.length), height: Math.round(74 * scale), paddingHorizontal };
		const rowHeight = (cell.height + gap) * (folded ? 2 : 1) + (folded ? space.sm : 0);
		const textWidth = (cell.width - 2 * (paddingHorizontal + 1)) / scale;
		return { folded, margin, gap, dayWidth, cell, textWidth, rowHeight };
	}, [width, scale]);
}
