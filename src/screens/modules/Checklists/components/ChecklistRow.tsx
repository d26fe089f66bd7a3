import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import { useListSummary } from "../../../../components/checklists/useListSummary";
import IconButton from "../../../../components/IconButton";
import IconTile from "../../../../components/IconTile";
import ProgressBar from "../../../../components/ProgressBar";
import Tap from "../../../../components/Tap";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { Checklist } from "../../../../domain/records/checklist";
import { useAppSelector } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import { selectTicks } from "../selectors";

type Props = { listId: string; onMenu(list: Checklist): void };

export default memo(function ChecklistRow({ listId, onMenu }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const { list, items, icon, size, dates } = useListSummary(listId);
	const packed = useAppSelector((state) => selectTicks(state, listId).ids.size);
	if (!list) return null;
	return (
		<Card style={styles.card}>
			<Tap onPress={() => navigation.navigate("ChecklistDetail", { checklistId: listId })} style={styles.opener}>
				<IconTile name={icon} tone={list.tripId ? "accent" : "highlight"} />
				<View style={styles.text}>
					<AppText variant="strong">{list.name}</AppText>
					<View style={styles.facts}>
						<AppText variant="caption" tone="muted">
							{items ? `${size} · ${t("checklists.packed", { count: packed })}` : size}
						</AppText>
						{dates !== undefined && (
							<AppText variant="caption" tone="muted">
								{dates}
							</AppText>
						)}
					</View>
					{list.tripId !== undefined && <ProgressBar done={packed} total={items?.length ?? 0} height={4} />}
				</View>
			</Tap>
			<IconButton
				icon="ellipsis-horizontal"
				tone="muted"
				size={20}
				label={t("checklists.actionsFor", { name: list.name })}
				onPress={() => onMenu(list)}
			/>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { ...layout.listRow, flexDirection: "row", padding: 0, paddingRight: space.xs },
	opener: { ...layout.row, flex: 1, gap: space.row, padding: space.row, paddingRight: space.xs },
	text: { ...layout.fill, gap: 2 },
	facts: { ...layout.wrap, justifyContent: "space-between", marginBottom: 2 },
});
