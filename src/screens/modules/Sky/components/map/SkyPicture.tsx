import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { drawFrame, type Chart } from "../../../../../domain/starMap/drawing/frame";
import type { Tag } from "../../../../../domain/starMap/drawing/labels";
import { OVERSCAN, type Box, type Size, type View as SkyView } from "../../../../../domain/starMap/lens";
import type { Inks } from "./inks";
import SkyDrawing from "./SkyDrawing";
import SkyLabel from "./SkyLabel";
import SoftDisc from "./SoftDisc";

type Props = { view: SkyView; hasty: boolean; chart: Chart; size: Size; covered: readonly Box[]; inks: Inks };

function SkyPicture({ view, hasty, chart, size, covered, inks }: Props): ReactNode {
	const frame = drawFrame(chart, view, size, covered, hasty);
	const colorOf = ({ id, style, belowHorizon }: Tag): string =>
		id === chart.chosen?.id ? inks.chosen : inks.labels[belowHorizon ? "belowHorizon" : style];

	return (
		<View style={[styles.sheet, { backgroundColor: inks.lowSky }]}>
			<View style={{ width: size.width, height: size.height }}>
				<SoftDisc fade="dome" disc={frame.dome} color={inks.zenith} />
				{frame.glows.map((glow) => {
					const { id, tint, strength } = glow.source;
					return <SoftDisc key={id} fade="glow" disc={glow} color={inks.glows[tint]} opacity={strength} />;
				})}
				<SkyDrawing frame={frame} size={size} inks={inks} />
				{frame.labels.map((label) => (
					<SkyLabel key={label.tag.id} label={label} color={colorOf(label.tag)} textScale={chart.textScale} />
				))}
			</View>
		</View>
	);
}

export default memo(SkyPicture);

// Opaque and clipped, so that no time goes into blending it or into glows that reach far off the map.
const styles = StyleSheet.create({ sheet: { overflow: "hidden", padding: OVERSCAN } });
