import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { aimOf } from "../../../../../domain/starMap/attitude";
import { drawFrame, type Chart } from "../../../../../domain/starMap/drawing/frame";
import type { Tag } from "../../../../../domain/starMap/drawing/labels";
import type { Box, Size } from "../../../../../domain/starMap/lens";
import type { CameraRig } from "./cameraRig";
import { useInks } from "./inks";
import { positionText } from "./objectText";
import SkyDrawing from "./SkyDrawing";
import SkyLabel from "./SkyLabel";
import SoftDisc from "./SoftDisc";
import { useCamera } from "./useCamera";

type Props = { rig: CameraRig; chart: Chart; size: Size; covered: readonly Box[] };

/** All that is redrawn on each frame. */
export default function SkyPicture({ rig, chart, size, covered }: Props): ReactNode {
	const { t } = useTranslation();
	const inks = useInks(chart.sky.light);
	const view = useCamera(rig, (camera) => camera.view);
	const frame = drawFrame(chart, view, size, covered);
	const colorOf = ({ id, style, belowHorizon }: Tag): string =>
		id === chart.chosen?.id ? inks.chosen : inks.labels[belowHorizon ? "belowHorizon" : style];

	return (
		<View
			accessible
			role="img"
			aria-label={t("starMap.sky", { aim: positionText(t, aimOf(view.attitude)) })}
			style={[styles.picture, { backgroundColor: inks.lowSky }]}
		>
			<SoftDisc fade="dome" disc={frame.dome} color={inks.zenith} />
			{frame.glows.map((glow) => (
				<SoftDisc key={glow.id} fade="glow" disc={glow} color={inks.glows[glow.tint]} opacity={glow.strength} />
			))}
			<SkyDrawing frame={frame} size={size} inks={inks} />
			{frame.labels.map((label) => (
				<SkyLabel key={label.tag.id} label={label} color={colorOf(label.tag)} textScale={chart.textScale} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({ picture: { flex: 1, overflow: "hidden", pointerEvents: "none" } });
