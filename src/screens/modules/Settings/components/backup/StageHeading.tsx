import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import type { IconName } from "../../../../../components/Icon";
import Vignette from "../../../../../components/scene/Vignette";
import { space } from "../../../../../theme";
import { useRoomForScene } from "./useRoomForScene";

export type StageHeadingProps = { icon: IconName; title: string; message: string };

export default function StageHeading({ icon, title, message }: StageHeadingProps): ReactNode {
	const roomy = useRoomForScene(560);
	// The sheet changes under a screen reader's focus.
	useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);
	return (
		<View style={styles.heading}>
			{roomy && <Vignette icon={icon} />}
			<AppText role="heading" variant="subtitle" center style={styles.text}>
				{title}
			</AppText>
			<AppText variant="small" tone="muted" center style={styles.text}>
				{message}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { alignItems: "center", gap: space.sm, paddingBottom: space.sm },
	text: { width: "100%", maxWidth: 420 },
});
