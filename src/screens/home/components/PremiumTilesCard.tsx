import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line } from "react-native-svg";
import Card from "../../../components/Card";
import StarField from "../../../components/scene/StarField";
import ToolOrb from "../../../components/ToolOrb";
import { PREMIUM_TOOLS } from "../../../components/tools";
import { COLUMN_WIDTH, PaletteContext, palettes, premiumColors } from "../../../theme";
import HomeTile from "./HomeTile";
import { SHORTCUTS } from "./ShortcutsRow";

const TOOLS = PREMIUM_TOOLS.filter((tool) => !SHORTCUTS.some(({ route }) => route === tool.route));
const ORB_CENTER = 44;
const DROP = 14;

/** The Premium tools, joined as a small constellation. */
export default function PremiumTilesCard(): ReactNode {
	return (
		<PaletteContext value={palettes.nighthike}>
			<Card style={styles.card}>
				<View aria-hidden style={StyleSheet.absoluteFill}>
					<Svg width="100%" height="100%">
						<StarField width={COLUMN_WIDTH} height={84} />
						<G stroke={premiumColors.star} opacity={0.3}>
							<Line x1="16.7%" y1={ORB_CENTER + DROP} x2="50%" y2={ORB_CENTER} />
							<Line x1="83.3%" y1={ORB_CENTER + DROP} x2="50%" y2={ORB_CENTER} />
						</G>
					</Svg>
				</View>
				{TOOLS.map((tool, index) => (
					<HomeTile key={tool.route} route={tool.route} style={[styles.tile, index !== 1 && styles.dropped]}>
						<ToolOrb tool={tool} size={52} />
					</HomeTile>
				))}
			</Card>
		</PaletteContext>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", backgroundColor: premiumColors.sky, overflow: "hidden", padding: 0 },
	tile: { flexBasis: 0 },
	dropped: { marginTop: DROP },
});
