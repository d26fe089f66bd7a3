import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, space, TOUCH_SIZE } from "../../theme";
import AppText from "../AppText";

type Props = { title: string; /** The round plus, or other controls. */ children?: ReactNode };

/** The head of a main tab. */
export default function LargeHeader({ title, children }: Props): ReactNode {
	const paddingTop = useSafeAreaInsets().top + space.md;
	const narrow = useWindowDimensions().width < 350;
	return (
		<View style={[styles.header, { paddingTop }]}>
			<View style={styles.title}>
				<AppText role="heading" variant={narrow ? "title" : "hero"}>
					{title}
				</AppText>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { ...layout.column, ...layout.row, gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
	title: { ...layout.fill, justifyContent: "center", minHeight: TOUCH_SIZE, paddingLeft: space.xs },
});
