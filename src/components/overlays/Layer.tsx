import { use, useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, radius, space, themedStyles } from "../../theme";
import { ModalShownContext } from "../forms/useAutoFocus";
import { useKeyboardIsUp } from "../frame/useKeyboardIsUp";
import { OnHiddenContext } from "./dialogContext";

type Props = {
	label: string;
	place: "center" | "bottom";
	/** Called for a tap outside and for Android's Back. */
	onClose(): void;
	/** Another layer is open over this one. */
	covered?: boolean;
	children: ReactNode;
};

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"] as const;

/** The base of sheets and dialogs: a panel over the dimmed screen, clear of the keyboard and the system bars. */
export default function Layer({ label, place, onClose, covered, children }: Props): ReactNode {
	const styles = useStyles();
	const { top, left, right, ...insets } = useSafeAreaInsets();
	const bottom = useKeyboardIsUp() ? 0 : insets.bottom;
	const onHidden = use(OnHiddenContext);
	const [shown, setShown] = useState(false);
	// KeyboardAvoidingView knows nothing of a keyboard that was up before it mounted.
	useLayoutEffect(() => void (Keyboard.isVisible() && Keyboard.dismiss()), []);
	const rise = useSharedValue<number>(space.xl);
	useEffect(() => rise.set(withTiming(0, { duration: 160 })), [rise]);
	const rising = useAnimatedStyle(() => ({ transform: [{ translateY: rise.get() }] }));
	const clear = { paddingTop: top + space.sm, paddingLeft: left, paddingRight: right };

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			aria-hidden={covered}
			supportedOrientations={[...ORIENTATIONS]}
			visible={!onHidden}
			onShow={() => setShown(true)}
			onDismiss={onHidden}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
				<View style={[styles.area, clear, place === "center" && styles.centerArea]}>
					<Animated.View
						onAccessibilityEscape={onClose}
						style={[
							styles.panel,
							styles[place],
							place === "bottom" ? { paddingBottom: bottom } : { marginBottom: bottom + space.sm },
							rising,
						]}
					>
						<ModalShownContext value={shown}>{children}</ModalShownContext>
					</Animated.View>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const useStyles = themedStyles((palette) => ({
	scrim: { flex: 1, backgroundColor: palette.scrim, overflow: "hidden" },
	area: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
	centerArea: { justifyContent: "center" },
	panel: { flexShrink: 1, borderColor: palette.border, borderWidth: 1, overflow: "hidden" },
	center: { width: "94%", maxWidth: 360, backgroundColor: palette.card, borderRadius: radius.sheet },
	bottom: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		backgroundColor: palette.page,
		borderBottomWidth: 0,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
	},
}));
