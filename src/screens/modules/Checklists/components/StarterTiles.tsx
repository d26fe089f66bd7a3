import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import type { StarterList } from "../../../../components/checklists/useStarterLists";
import IconTile from "../../../../components/IconTile";
import { layout, space } from "../../../../theme";

type Props = { starters: StarterList[]; onPick(starter: StarterList): void };

export default function StarterTiles({ starters, onPick }: Props): ReactNode {
	const { t } = useTranslation();
	const minWidth = 130 * useWindowDimensions().fontScale;
	return (
		<View style={styles.tiles}>
			{starters.map((starter) => (
				<Card key={starter.name} onPress={() => onPick(starter)} style={[styles.tile, { minWidth }]}>
					<AppText variant="smallStrong">{starter.name}</AppText>
					<View style={layout.spread}>
						<IconTile name={starter.icon} size={36} />
						<AppText variant="caption" tone="muted">
							{t("checklists.items", { count: starter.items.length })}
						</AppText>
					</View>
				</Card>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	// The name is read out first and drawn last.
	tile: {
		flexBasis: "40%",
		flexGrow: 1,
		flexDirection: "column-reverse",
		justifyContent: "flex-end",
		gap: space.sm,
		padding: space.row,
	},
});
