import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { aimOf } from "../../../../../domain/starMap/attitude";
import type { Chart } from "../../../../../domain/starMap/drawing/frame";
import { OVERSCAN, type Box, type Size } from "../../../../../domain/starMap/lens";
import { isSweeping, needsRedraw, slideBetween } from "../../../../../domain/starMap/slide";
import type { CameraRig } from "./cameraRig";
import { useInks } from "./inks";
import { positionText } from "./objectText";
import SkyPicture from "./SkyPicture";
import { useCamera } from "./useCamera";

/** A slid picture is a little soft, so one that has come to rest is drawn afresh. */
const SETTLE_MS = 200;

type Props = { rig: CameraRig; chart: Chart; size: Size; covered: readonly Box[] };

/** Moves on every frame. Most frames only slide the last picture, which costs far less than drawing another. */
export default function SkyView({ rig, chart, size, covered }: Props): ReactNode {
	const { t } = useTranslation();
	const inks = useInks(chart.sky.light);
	const view = useCamera(rig, (camera) => camera.view);
	const before = useSyncExternalStore(rig.subscribe, rig.viewBefore);
	const [{ drawn, hasty }, setPicture] = useState({ drawn: view, hasty: false });
	if (needsRedraw(drawn, before, view, size)) setPicture({ drawn: view, hasty: isSweeping(before, view, size, hasty) });
	useEffect(() => {
		const timer = setTimeout(() => setPicture({ drawn: view, hasty: false }), SETTLE_MS);
		return () => clearTimeout(timer);
	}, [view]);

	const { x, y, angle, scale } = slideBetween(drawn, view, size);
	const transform = [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(5)}rad` }, { scale }];
	const bounds = { width: size.width, height: size.height };

	// In coarse steps, so that a screen reader is not interrupted by every tremor.
	const aim = aimOf(drawn.attitude);
	const azimuth = 45 * Math.round(aim.azimuth / 45);
	const altitude = 5 * Math.round(aim.altitude / 5);
	const label = useMemo(
		() => t("starMap.sky", { aim: positionText(t, { azimuth, altitude }) }),
		[t, azimuth, altitude],
	);

	return (
		<View accessible role="img" aria-label={label} style={[styles.window, bounds, { backgroundColor: inks.lowSky }]}>
			<View style={[(drawn !== view || before !== view) && ownLayer, styles.sheet, { transform }]}>
				<SkyPicture view={drawn} hasty={hasty} chart={chart} size={size} covered={covered} inks={inks} />
			</View>
		</View>
	);
}

/** Phones keep every view as a layer and ignore this. A browser would otherwise paint the picture for each slide. */
const ownLayer: object = { willChange: "transform" };

const styles = StyleSheet.create({
	sheet: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN },
	window: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});
