import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import Chip from "../../../../components/Chip";
import ProgressBar from "../../../../components/ProgressBar";
import { useAppSelector } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import { selectTicks } from "../selectors";

/** The screen width that the count and the filter need side by side: so much, and more for each digit of the total. */
const NEEDS = { large: { base: 310, digit: 35 }, small: { base: 255, digit: 30 } };

type Props = {
	listId: string;
	total: number;
	filtering: boolean;
	/** Called with the items to hide, or with nothing to show them all. */
	onFilter(hidden: ReadonlySet<string> | undefined): void;
};

/** Its layout follows the total and never the ticks: a line that wrapped after a tick would move every row. */
export default function ProgressHeader({ listId, total, filtering, onFilter }: Props): ReactNode {
	const { t } = useTranslation();
	const { width, fontScale } = useWindowDimensions();
	const { ids } = useAppSelector((state) => selectTicks(state, listId));
	const fits = ({ base, digit }: typeof NEEDS.large): boolean =>
		width >= (base + digit * String(total).length) * fontScale;
	const stacked = !fits(NEEDS.small);
	return (
		<View style={styles.header}>
			<View style={stacked ? styles.stacked : layout.spread}>
				<AppText variant={stacked || fits(NEEDS.large) ? "subtitle" : "strong"} numberOfLines={1} style={layout.shrink}>
					{t("checklists.progress", { done: ids.size, total })}
				</AppText>
				<Chip
					label={t("checklists.stillToPack", { left: total - ids.size })}
					selected={filtering}
					onPress={() => onFilter(filtering ? undefined : ids)}
				/>
			</View>
			<ProgressBar done={ids.size} total={total} />
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.sm },
	stacked: { alignItems: "flex-start" },
});
