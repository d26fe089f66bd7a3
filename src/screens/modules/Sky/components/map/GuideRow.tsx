import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../../components/AppText";
import Button from "../../../../../components/Button";
import type { SkyPosition } from "../../../../../domain/sky";
import { guideTo } from "../../../../../domain/starMap/guide";
import { lensOf, type Box, type Size } from "../../../../../domain/starMap/lens";
import { layout } from "../../../../../theme";
import type { CameraRig } from "./cameraRig";
import { useCamera } from "./useCamera";

type Props = { rig: CameraRig; target: SkyPosition; size: Size; covered: readonly Box[]; onCentre(): void };

/** The arrow's direction in words. It stays when the arrow goes, or the card would shrink and grow over its object. */
export default function GuideRow({ rig, target, size, covered, onCentre }: Props): ReactNode {
	const { t } = useTranslation();
	const way = useCamera(rig, ({ view }) => guideTo(lensOf(view, size), target, covered)?.way);
	return (
		<View style={styles.row}>
			<AppText aria-live="polite" variant="smallStrong" tone={way ? "accent" : "text"} style={layout.fill}>
				{t(`starMap.ways.${way ?? "found"}`)}
			</AppText>
			<Button compact kind="neutral" icon="locate" label={t("starMap.centre")} onPress={onCentre} />
		</View>
	);
}

const styles = StyleSheet.create({ row: { ...layout.spread, marginTop: 6 } });
