import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import { listProps } from "../../../../components/frame/listProps";
import TitledLayer from "../../../../components/overlays/TitledLayer";
import type { GroceryLine } from "../../../../domain/grocery/lines";
import { lineText, sharesOf } from "../../../../i18n/groceryText";
import { useLocale } from "../../../../i18n/locale";
import { layout, radius } from "../../../../theme";
import type { TripTabProps } from "../../../../types/navigation";

type Props = TripTabProps & { line: GroceryLine; onClose(): void };

/** Where a line's total comes from, meal by meal. It also serves to bag the food by day. */
export default function LineMealsSheet({ trip, line, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const locale = useLocale();
	return (
		<TitledLayer title={lineText(t, locale, line)} onClose={onClose}>
			<FlatList
				{...listProps}
				tabIndex={0}
				data={sharesOf(t, locale, trip, line)}
				renderItem={({ item: { title, when, amount } }) => (
					<Card accessible style={styles.share}>
						<View style={layout.fill}>
							<AppText>{title}</AppText>
							{when !== undefined && (
								<AppText variant="caption" tone="muted">
									{when}
								</AppText>
							)}
						</View>
						<AppText variant="smallStrong" tone="accent" style={styles.amount}>
							{amount}
						</AppText>
					</Card>
				)}
			/>
		</TitledLayer>
	);
}

const styles = StyleSheet.create({
	share: { ...layout.row, ...layout.listRow, borderRadius: radius.field, paddingVertical: 10 },
	amount: { maxWidth: "45%", textAlign: "right" },
});
