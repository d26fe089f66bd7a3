import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import AppText from "../../../../../components/AppText";

type Props = { title: string; center?: boolean };

/** It is read aloud when it appears, since the sheet changes under a screen reader's focus. */
export default function StageTitle({ title, center }: Props): ReactNode {
	useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);
	return (
		<AppText role="heading" variant="subtitle" center={center}>
			{title}
		</AppText>
	);
}
