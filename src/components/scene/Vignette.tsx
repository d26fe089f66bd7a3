import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, radius, space, themedStyles, usePalette } from "../../theme";
import Icon, { type IconName } from "../Icon";
import CampScene from "./CampScene";

type Props = { icon: IconName };

/** The camp in a round window, with a badge for what belongs on the screen. */
export default function Vignette({ icon }: Props): ReactNode {
	const styles = useStyles();
	const { scene } = usePalette();
	return (
		<View style={styles.frame}>
			<View style={styles.window}>
				<CampScene scenery={scene} viewBox="592 108 176 176" />
			</View>
			<View style={styles.badge}>
				<Icon name={icon} tone="onAccent" />
			</View>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	frame: { marginBottom: space.sm },
	window: {
		width: 136,
		height: 136,
		borderRadius: radius.round,
		borderWidth: 1,
		borderColor: palette.border,
		overflow: "hidden",
	},
	badge: {
		...layout.center,
		position: "absolute",
		right: -10,
		bottom: -4,
		width: 52,
		height: 52,
		backgroundColor: palette.accent,
		borderColor: palette.page,
		borderRadius: radius.round,
		borderWidth: 4,
	},
}));
