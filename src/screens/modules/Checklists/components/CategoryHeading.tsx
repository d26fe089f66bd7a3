import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import SectionHeading from "../../../../components/SectionHeading";
import { useAppSelector } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import { selectTicks } from "../selectors";

const CHARACTER_WIDTH = 7.5;

type Props = { listId: string; category: string; total: number };

export default memo(function CategoryHeading({ listId, category, total }: Props): ReactNode {
	const { t } = useTranslation();
	const { fontScale } = useWindowDimensions();
	const done = useAppSelector((state) => selectTicks(state, listId).perCategory.get(category) ?? 0);
	// Room for the fullest count, so that a tick cannot wrap a long name anew and move the rows below.
	const minWidth = t("checklists.tally", { done: total, total }).length * CHARACTER_WIDTH * Math.min(fontScale, 2);
	return (
		<View style={styles.heading}>
			<View style={layout.fill}>
				<SectionHeading minor title={category || t("checklists.item.noCategory")} />
			</View>
			<AppText variant="caption" tone="muted" style={[styles.tally, { minWidth }]}>
				{t("checklists.tally", { done, total })}
			</AppText>
		</View>
	);
});

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "flex-end", paddingRight: space.xs },
	tally: { marginBottom: space.sm, textAlign: "right" },
});
