import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../../../../components/AppText";
import { aimOf } from "../../../../../domain/starMap/attitude";
import { nearestPoint } from "../../../../../domain/starMap/compassPoints";
import { space } from "../../../../../theme";
import type { CameraRig } from "./cameraRig";
import { useFloatingStyles } from "./floating";
import { useCamera } from "./useCamera";

type Props = { rig: CameraRig };

export default function HeadingBadge({ rig }: Props): ReactNode {
	const { t } = useTranslation();
	const floating = useFloatingStyles();
	const heading = useCamera(rig, ({ view }) => Math.round(aimOf(view.attitude).azimuth) % 360);
	return (
		<AppText variant="smallStrong" center maxFontSizeMultiplier={1.4} style={[floating.pill, styles.badge]}>
			{`${t(`starMap.points.${nearestPoint(heading)}`)} ${heading}°`}
		</AppText>
	);
}

const styles = StyleSheet.create({
	badge: { minWidth: 92, fontVariant: ["tabular-nums"], overflow: "hidden", padding: space.sm },
});
