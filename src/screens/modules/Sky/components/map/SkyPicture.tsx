import { memo, type ReactNode } from "react";
import { drawFrame, type Chart } from "../../../../../domain/starMap/drawing/frame";
import type { Tag } from "../../../../../domain/starMap/drawing/labels";
import type { Box, Size, View } from "../../../../../domain/starMap/lens";
import type { Inks } from "./inks";
import SkyDrawing from "./SkyDrawing";
import SkyLabel from "./SkyLabel";
import SoftDisc from "./SoftDisc";

type Props = { view: View; chart: Chart; size: Size; covered: readonly Box[]; inks: Inks };

function SkyPicture({ view, chart, size, covered, inks }: Props): ReactNode {
	const frame = drawFrame(chart, view, size, covered);
	const colorOf = ({ id, style, belowHorizon }: Tag): string =>
		id === chart.chosen?.id ? inks.chosen : inks.labels[belowHorizon ? "belowHorizon" : style];

	return (
		<>
			<SoftDisc fade="dome" disc={frame.dome} color={inks.zenith} />
			{frame.glows.map((glow) => {
				const { id, tint, strength } = glow.source;
				return <SoftDisc key={id} fade="glow" disc={glow} color={inks.glows[tint]} opacity={strength} />;
			})}
			<SkyDrawing frame={frame} size={size} inks={inks} />
			{frame.labels.map((label) => (
				<SkyLabel key={label.tag.id} label={label} color={colorOf(label.tag)} textScale={chart.textScale} />
			))}
		</>
	);
}

export default memo(SkyPicture);
