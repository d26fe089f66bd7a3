import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { layout } from "../../../../theme";
import DeleteBackdrop from "./DeleteBackdrop";

/** How far a row must be dragged to be deleted. */
const REACH = 96;
/** A drag is a swipe once it has gone this far left, unless it first goes as far up or down. */
const SLOP = 14;
const SLIDE_MS = 140;

type Props = {
	onDelete(): Promise<unknown>;
	/** A mouse ends its drag with a click, which the row must not take for a tap. */
	children(swiping: boolean): ReactNode;
};

/**
 * Swipe left to delete. ReanimatedSwipeable mounts two gestures and six animated views for each row; this mounts one of
 * each, and draws what lies beneath only during a swipe.
 */
export default function SwipeRow({ onDelete, children }: Props): ReactNode {
	const { width } = useWindowDimensions();
	const [swiping, setSwiping] = useState(false);
	const shift = useSharedValue(0);
	const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

	const settle = async (deletes: boolean): Promise<void> => {
		await new Promise((resolve) => setTimeout(resolve, SLIDE_MS));
		if (deletes && (await onDelete())) return;
		shift.set(0);
		setSwiping(false);
	};
	const swipe = Gesture.Pan()
		.activeOffsetX(-SLOP)
		.failOffsetY([-SLOP, SLOP])
		.onStart(() => scheduleOnRN(setSwiping, true))
		.onUpdate(({ translationX }) => shift.set(Math.min(0, translationX)))
		.onEnd(({ translationX }, released) => {
			const deletes = released && translationX < -REACH;
			shift.set(withTiming(deletes ? -width : 0, { duration: SLIDE_MS }));
			scheduleOnRN(settle, deletes);
		});

	return (
		<GestureDetector gesture={swipe} touchAction="pan-y">
			<View collapsable={false} style={layout.listRow}>
				{swiping && <DeleteBackdrop />}
				<Animated.View style={shifted}>{children(swiping)}</Animated.View>
			</View>
		</GestureDetector>
	);
}
