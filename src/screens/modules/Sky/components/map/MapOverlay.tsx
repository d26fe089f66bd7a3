import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import NoticeBar from "../../../../../components/frame/NoticeBar";
import StorageBanner from "../../../../../components/frame/StorageBanner";
import type { Box, Size } from "../../../../../domain/starMap/lens";
import { space, TOUCH_SIZE } from "../../../../../theme";

export type OverlayPart = "top" | "cards" | "bottom";

type Props = Record<OverlayPart, ReactNode> & { size: Size; onCover(part: OverlayPart, box: Box): void };

const WIDEST = 440;
/** Points left clear beside the middle of a map that lies on its side, where the arrow shows. */
const CLEARING = 48;

/** Lays the controls over the sky, and tells which parts of it they cover. */
export default function MapOverlay({ top, cards, bottom, size, onCover }: Props): ReactNode {
	const insets = useSafeAreaInsets();
	const padding = {
		paddingTop: insets.top + space.sm,
		paddingBottom: insets.bottom + space.row,
		paddingLeft: insets.left + space.row,
		paddingRight: insets.right + space.row,
	};
	const onSide = size.width > size.height;
	const maxWidth = onSide ? Math.min(WIDEST, size.width / 2 - CLEARING - padding.paddingLeft) : WIDEST;
	// With large text the card scrolls, and the middle of an upright map stays in sight.
	const maxHeight = onSide ? undefined : size.height / 2 - padding.paddingBottom - TOUCH_SIZE - space.lg;
	const measured = (part: OverlayPart) => ({
		style: [styles.part, styles[part], { maxWidth }],
		onLayout: (event: LayoutChangeEvent) => onCover(part, event.nativeEvent.layout),
	});

	return (
		<View style={[styles.overlay, padding, !onSide && styles.centred]}>
			<View {...measured("top")}>{top}</View>
			<View {...measured("cards")}>
				<ScrollView
					style={{ maxHeight }}
					bounces={false}
					showsVerticalScrollIndicator={false}
					contentContainerStyle={styles.stack}
				>
					<StorageBanner />
					{cards}
				</ScrollView>
			</View>
			<View {...measured("bottom")}>{bottom}</View>
			<View style={[styles.clear, insets]}>
				<NoticeBar />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { position: "absolute", inset: 0, gap: space.sm, pointerEvents: "box-none" },
	clear: { position: "absolute", pointerEvents: "box-none" },
	centred: { alignItems: "center" },
	part: { width: "100%", pointerEvents: "box-none" },
	top: { gap: space.sm, marginBottom: "auto" },
	cards: { flexShrink: 1 },
	bottom: { flexShrink: 0 },
	stack: { gap: space.sm },
});
