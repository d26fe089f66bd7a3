import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../../../../components/AppText";
import { aimOf } from "../../../../../domain/starMap/attitude";
import { nearestPoint } from "../../../../../domain/starMap/compassPoints";
import { space } from "../../../../../theme";
import type { CameraRig } from "./cameraRig";
import { useFloatingStyles } from "./floating";

/** A figure that changed on every frame could not be read. */
const READING_MS = 250;

const headingOf = (rig: CameraRig): number => Math.round(aimOf(rig.current().view.attitude).azimuth) % 360;

type Props = { rig: CameraRig };

export default function HeadingBadge({ rig }: Props): ReactNode {
	const { t } = useTranslation();
	const floating = useFloatingStyles();
	const [heading, setHeading] = useState(() => headingOf(rig));
	useEffect(() => {
		const timer = setInterval(() => setHeading(headingOf(rig)), READING_MS);
		return () => clearInterval(timer);
	}, [rig]);
	return (
		<AppText variant="smallStrong" center maxFontSizeMultiplier={1.4} style={[floating.pill, styles.badge]}>
			{`${t(`starMap.points.${nearestPoint(heading)}`)} ${heading}°`}
		</AppText>
	);
}

const styles = StyleSheet.create({
	badge: { minWidth: 92, fontVariant: ["tabular-nums"], overflow: "hidden", padding: space.sm },
});
