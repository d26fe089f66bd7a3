import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, TOUCH_SIZE } from "../../theme";
import AppText from "../AppText";

type Props = { title: string; /** One icon button. */ left: ReactNode; right?: ReactNode };

/** A title between controls. It is centred on the page while there is room, and gives that up before it is cut. */
export default function TitleRow({ title, left, right }: Props): ReactNode {
	const [rightWidth, setRightWidth] = useState(TOUCH_SIZE);
	return (
		<View style={styles.row}>
			{left}
			<View style={[styles.counterweight, { width: rightWidth - TOUCH_SIZE }]} />
			<AppText
				role="heading"
				variant="strong"
				center
				numberOfLines={2}
				maxFontSizeMultiplier={1.4}
				style={styles.title}
			>
				{title}
			</AppText>
			<View
				style={styles.right}
				onLayout={({ nativeEvent }) => setRightWidth(Math.max(TOUCH_SIZE, nativeEvent.layout.width))}
			>
				{right}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: space.xs },
	counterweight: { flexShrink: 10_000 },
	title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, paddingVertical: space.sm },
	right: { flexDirection: "row", alignItems: "center", minWidth: TOUCH_SIZE },
});
