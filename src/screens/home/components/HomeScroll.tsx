import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useScrolledPast } from "../../../components/frame/useScrolledPast";
import { space, themedStyles } from "../../../theme";

type Props = { children: ReactNode };

/** The scene reaches under the status bar, so a strip of its sky stays there while the rest scrolls. */
export default function HomeScroll({ children }: Props): ReactNode {
	const styles = useStyles();
	const { top } = useSafeAreaInsets();
	const [scrolled, watch] = useScrolledPast(space.sm);
	return (
		<>
			<ScrollView bounces={false} {...watch}>
				{children}
			</ScrollView>
			{scrolled && <View style={[styles.strip, { height: top }]} />}
		</>
	);
}

const useStyles = themedStyles((palette) => ({
	strip: { position: "absolute", top: 0, left: 0, right: 0, backgroundColor: palette.scene.skyTop },
}));
