import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read a message as it appears. Elsewhere `aria-live` does this, but iOS ignores it. */
export function useAnnouncement(text: string | undefined): void {
	useEffect(() => {
		if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
	}, [text]);
}
