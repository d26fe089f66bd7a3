import { useMemo, useState } from "react";
import type { ScrollViewProps } from "react-native";

export type ScrollWatch = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;

/** Whether a page has scrolled beyond `offset`, and the props by which its scroll view tells. */
export function useScrolledPast(offset: number): [past: boolean, watch: ScrollWatch] {
	const [past, setPast] = useState(false);
	const watch = useMemo<ScrollWatch>(
		() => ({
			scrollEventThrottle: 100,
			onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
				// A page that another has just covered has no size, and reports an offset of 0.
				if (layoutMeasurement.height > 0) setPast(contentOffset.y > offset);
			},
		}),
		[offset],
	);
	return [past, watch];
}
