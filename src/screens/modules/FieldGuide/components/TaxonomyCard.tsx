import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import RowsCard from "../../../../components/RowsCard";
import { RANKS, type Species } from "../../../../domain/fieldGuide/species";
import { layout } from "../../../../theme";

type Props = { species: Species };

export default function TaxonomyCard({ species: { taxonomy, scientificName, taxonId } }: Props): ReactNode {
	const { t } = useTranslation();
	const values = { ...taxonomy, species: scientificName, taxonId };
	return (
		<RowsCard>
			{([...RANKS, "species", "taxonId"] as const).map((rank) => (
				<View key={rank} accessible style={styles.row}>
					<AppText variant="small" tone="muted">
						{t(`fieldGuide.ranks.${rank}`)}
					</AppText>
					<AppText selectable variant={rank === "species" ? "italic" : "small"}>
						{values[rank]}
					</AppText>
				</View>
			))}
		</RowsCard>
	);
}

const styles = StyleSheet.create({ row: { ...layout.wrap, justifyContent: "space-between", paddingVertical: 10 } });
