import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../../../../components/Button";
import IconButton from "../../../../../components/IconButton";
import { follow, zoom } from "../../../../../domain/starMap/camera";
import { layout, space } from "../../../../../theme";
import type { CameraRig } from "./cameraRig";
import { useFloatingStyles } from "./floating";
import HeadingBadge from "./HeadingBadge";
import RedModeButton from "./RedModeButton";
import { useCamera } from "./useCamera";

const ZOOM_STEP = 1.4;

type Props = { rig: CameraRig; canFollow: boolean };

export default function BottomBar({ rig, canFollow }: Props): ReactNode {
	const { t } = useTranslation();
	const floating = useFloatingStyles();
	const following = useCamera(rig, (camera) => camera.following);
	const zoomBy = (factor: number) => () => rig.change((camera) => zoom(camera, factor));
	return (
		<View style={styles.bar}>
			<View style={styles.side}>
				<RedModeButton />
			</View>
			{canFollow && !following ? (
				<Button
					compact
					kind="tinted"
					label={t("starMap.follow")}
					onPress={() => rig.change(follow)}
					style={[floating.pill, floating.on, styles.follow]}
				/>
			) : (
				<HeadingBadge rig={rig} />
			)}
			<View style={[floating.pill, styles.zoom]}>
				<IconButton icon="remove" size={22} label={t("starMap.zoomOut")} onPress={zoomBy(1 / ZOOM_STEP)} />
				<IconButton icon="add" size={22} label={t("starMap.zoomIn")} onPress={zoomBy(ZOOM_STEP)} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { ...layout.spread, pointerEvents: "box-none" },
	// As wide as the zoom buttons while there is room, which centres what lies between.
	side: { width: 90, minWidth: 44, flexShrink: 10_000, alignItems: "flex-start", pointerEvents: "box-none" },
	follow: { flexShrink: 1, paddingHorizontal: space.row },
	zoom: { flexDirection: "row" },
});
