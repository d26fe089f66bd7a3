import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { layout, space } from "../theme";
import AppText from "./AppText";
import ProgressBar from "./ProgressBar";

/** The screen width that the count and the filter need side by side: so much, and more for each digit of the total. */
const NEEDS = { large: { base: 310, digit: 35 }, small: { base: 255, digit: 30 } };

type Props = { title: string; done: number; total: number; /** The filter's chip. */ children: ReactNode };

/** The head of a list to tick. Its layout follows the total alone: a line that wrapped on a tick would move every row. */
export default function TickProgress({ title, done, total, children }: Props): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const fits = ({ base, digit }: typeof NEEDS.large): boolean =>
		width >= (base + digit * String(total).length) * fontScale;
	const stacked = !fits(NEEDS.small);
	const variant = stacked || fits(NEEDS.large) ? "subtitle" : "strong";
	return (
		<View style={styles.header}>
			<View style={stacked ? styles.stacked : layout.spread}>
				<AppText role="heading" variant={variant} numberOfLines={1} style={layout.shrink}>
					{title}
				</AppText>
				{children}
			</View>
			<ProgressBar done={done} total={total} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.sm },
	stacked: { alignItems: "flex-start" },
});
