import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Badge from "../../../../components/Badge";
import IconButton from "../../../../components/IconButton";
import TickRow from "../../../../components/TickRow";
import type { GroceryLine } from "../../../../domain/grocery/lines";
import { equivalentText, lineText, moreText, sourcesText } from "../../../../i18n/groceryText";
import { useLocale } from "../../../../i18n/locale";
import { layout } from "../../../../theme";
import type { GroceryActions } from "../useGroceryActions";

type Props = { line: GroceryLine; actions: GroceryActions; onShowMeals(line: GroceryLine): void };

/** Every tick makes the lines afresh, but a line follows from its uses and its state alone. */
function unchanged(a: Props, b: Props): boolean {
	const sameLine = a.line.uses === b.line.uses && a.line.state === b.line.state;
	return sameLine && a.actions === b.actions && a.onShowMeals === b.onShowMeals;
}

export default memo(function GroceryRow({ line, actions, onShowMeals }: Props): ReactNode {
	const { t } = useTranslation();
	const locale = useLocale();
	const more = moreText(t, locale, line);
	const equivalent = equivalentText(t, locale, line);
	const buttons = (
		<>
			{line.state?.manual && (
				<IconButton
					icon="trash-outline"
					tone="muted"
					size={20}
					label={t("grocery.delete", { name: line.name })}
					onPress={() => actions.deleteManual(line)}
				/>
			)}
			{line.uses.length > 0 && (
				<IconButton
					icon="information-circle-outline"
					tone="muted"
					size={22}
					label={t("grocery.details", { name: line.name })}
					onPress={() => onShowMeals(line)}
				/>
			)}
		</>
	);
	return (
		<View style={layout.listRow}>
			<TickRow
				label={lineText(t, locale, line, "\u00a0")}
				ticked={line.bought}
				onToggle={() => actions.toggle(line)}
				action={buttons}
			>
				{more !== undefined && (
					<View style={styles.more}>
						<Badge icon="add-circle" tone="highlight" label={more} />
					</View>
				)}
				<AppText variant="caption" tone="muted" numberOfLines={3}>
					{equivalent !== undefined && (
						<>
							<AppText variant="captionStrong" tone="muted">
								{equivalent}
							</AppText>
							{" · "}
						</>
					)}
					{sourcesText(t, line)}
				</AppText>
			</TickRow>
		</View>
	);
}, unchanged);

const styles = StyleSheet.create({ more: { flexDirection: "row", marginVertical: 3 } });
