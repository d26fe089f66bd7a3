import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import AppText from "../components/AppText";
import Icon from "../components/Icon";
import Tap from "../components/Tap";
import { layout, radius, space, themedStyles } from "../theme";

const ICONS = {
	Home: "home",
	Trips: "trail-sign",
	Checklists: "checkbox",
	FirstAid: "medkit",
	Overview: "reader",
	Packing: "checkbox",
	Meals: "restaurant",
	Grocery: "cart",
} as const;
export type TabName = keyof typeof ICONS;

export const BUBBLE_RISE = 16;
const BUBBLE_SIZE = 58;

type Props = { name: TabName; selected: boolean; onPress(): void };

export default function BubbleTab({ name, selected, onPress }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const lift = useSharedValue(selected ? -BUBBLE_RISE : 0);
	useEffect(
		() => lift.set(withSpring(selected ? -BUBBLE_RISE : 0, { duration: 350, dampingRatio: 0.6 })),
		[lift, selected],
	);
	const lifted = useAnimatedStyle(() => ({ transform: [{ translateY: lift.get() }] }));
	return (
		<Tap role="tab" aria-selected={selected} aria-label={t(`screens.${name}`)} onPress={onPress} style={styles.tab}>
			<Animated.View style={[styles.seat, selected && styles.bubble, lifted]}>
				<Icon
					name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
					tone={selected ? "onAccent" : "muted"}
					size={24}
				/>
			</Animated.View>
			<AppText variant="tiny" tone={selected ? "accent" : "muted"} center maxFontSizeMultiplier={1.2}>
				{t(`screens.${name}`)}
			</AppText>
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	tab: { flex: 1, alignItems: "center", paddingBottom: space.xs },
	seat: {
		...layout.center,
		width: BUBBLE_SIZE,
		height: BUBBLE_SIZE,
		marginTop: -5,
		marginBottom: -14,
		borderRadius: radius.round,
	},
	bubble: { backgroundColor: palette.accent, borderColor: palette.page, borderWidth: 5 },
}));
