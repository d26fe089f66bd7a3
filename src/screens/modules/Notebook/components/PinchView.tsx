import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { layout } from "../../../../theme";

const MAX_ZOOM = 5;

type Props = { children: ReactNode };

/** Enlarges its content under two fingers and lets it settle back, so one finger is always free to turn the page. */
export default function PinchView({ children }: Props): ReactNode {
	const centre = useSharedValue({ x: 0, y: 0 });
	const focus = useSharedValue({ x: 0, y: 0 });
	const zoom = useSharedValue(1);
	const pinch = Gesture.Pinch()
		.onStart(({ focalX, focalY }) => focus.set({ x: focalX - centre.get().x, y: focalY - centre.get().y }))
		.onUpdate(({ scale }) => zoom.set(clamp(scale, 1, MAX_ZOOM)))
		.onFinalize(() => zoom.set(withTiming(1)));
	const zoomed = useAnimatedStyle(() => {
		const [{ x, y }, scale] = [focus.get(), zoom.get()];
		return { transform: [{ translateX: x * (1 - scale) }, { translateY: y * (1 - scale) }, { scale }] };
	});
	return (
		<GestureDetector gesture={pinch} touchAction="pan-x">
			<View
				collapsable={false}
				style={[layout.fill, { overflow: "hidden" }]}
				onLayout={({ nativeEvent: { layout: box } }) => centre.set({ x: box.width / 2, y: box.height / 2 })}
			>
				<Animated.View style={[layout.fill, zoomed]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}
