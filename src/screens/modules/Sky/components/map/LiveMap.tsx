import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import type { Place } from "../../../../../domain/place";
import { arrive, firstCamera, glideTo } from "../../../../../domain/starMap/camera";
import type { CompassState } from "../../../../../domain/starMap/compass";
import { drawFrame } from "../../../../../domain/starMap/drawing/frame";
import type { Box, Point, Size } from "../../../../../domain/starMap/lens";
import { pick } from "../../../../../domain/starMap/pick";
import { positionIn } from "../../../../../domain/starMap/skyNow";
import type { SkyObject } from "../../../../../domain/starMap/skyObject";
import { layout, usePalette } from "../../../../../theme";
import BottomBar from "./BottomBar";
import { createCameraRig } from "./cameraRig";
import CompassHint from "./CompassHint";
import GuideRow from "./GuideRow";
import MapOverlay, { type OverlayPart } from "./MapOverlay";
import ObjectCard from "./ObjectCard";
import SearchSheet from "./SearchSheet";
import SkyView from "./SkyView";
import TopBar from "./TopBar";
import { useAwakeWhileMoving } from "./useAwakeWhileMoving";
import { useChart } from "./useChart";
import { useCompass } from "./useCompass";
import { useSkyGestures } from "./useSkyGestures";

type Props = {
	place: Place;
	/** Where the compass is, which may be far from the place whose sky is shown. */
	phonePlace: Place;
	placeLabel: string;
	onChangePlace(): void;
};

export default function LiveMap({ place, phonePlace, placeLabel, onChangePlace }: Props): ReactNode {
	const palette = usePalette();
	const { width, height } = useWindowDimensions();
	const [size, setSize] = useState<Size>({ width, height });
	const still = useReducedMotion();
	const [rig] = useState(() => createCameraRig(firstCamera(place)));
	const [chosenId, setChosenId] = useState<string>();
	const [searching, setSearching] = useState(false);
	const [dismissed, setDismissed] = useState<CompassState>();
	const [boxes, setBoxes] = useState<Partial<Record<OverlayPart, Box>>>({});
	const covered = useMemo(() => Object.values(boxes).filter((box) => box.height > 0), [boxes]);
	const compass = useCompass(rig, phonePlace);
	const canFollow = compass === "good" || compass === "low";
	const chart = useChart(place, chosenId);
	const { sky, chosen } = chart;
	useAwakeWhileMoving(rig);

	const chooseAt = useCallback(
		(point: Point) => {
			const { view } = rig.current();
			setChosenId(pick(chart.sky, view, size, drawFrame(chart, view, size, covered).labels, point)?.id);
		},
		[rig, chart, size, covered],
	);
	const gesture = useSkyGestures(rig, size, chooseAt);

	const centre = (object: SkyObject): void => {
		rig.change((camera) => glideTo(camera, positionIn(sky, object)));
		if (still) rig.change(arrive);
	};
	const seek = (object: SkyObject): void => {
		setSearching(false);
		setChosenId(object.id);
		if (!canFollow || !rig.current().following) centre(object);
	};

	const hinting = compass !== dismissed && (compass === "low" || (compass === "none" && !chosen));
	const top = (
		<>
			<TopBar placeLabel={placeLabel} onChangePlace={onChangePlace} onSearch={() => setSearching(true)} />
			{hinting && (
				<CompassHint trouble={compass} brief={chosen !== undefined} onDismiss={() => setDismissed(compass)} />
			)}
		</>
	);
	const card = chosen && (
		<ObjectCard sky={sky} object={chosen} onClose={() => setChosenId(undefined)}>
			<GuideRow
				rig={rig}
				target={positionIn(sky, chosen)}
				size={size}
				covered={covered}
				onCentre={() => centre(chosen)}
			/>
		</ObjectCard>
	);

	return (
		<View
			// Until the sky is redrawn for a turned phone, the theme's pale page would flash beside it.
			style={[layout.fill, { backgroundColor: palette.page }]}
			onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSize(nativeEvent.layout)}
		>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={layout.fill}>
					<SkyView rig={rig} chart={chart} size={size} covered={covered} />
				</View>
			</GestureDetector>
			<MapOverlay
				// A part that only moves reports no new layout in a browser, so a new size lays all of them out afresh.
				key={`${size.width} ${size.height}`}
				size={size}
				top={top}
				cards={card}
				bottom={<BottomBar rig={rig} canFollow={canFollow} />}
				onCover={(part, box) => setBoxes((before) => ({ ...before, [part]: box }))}
			/>
			{searching && <SearchSheet sky={sky} onChoose={seek} onClose={() => setSearching(false)} />}
		</View>
	);
}
