import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import Icon from "../../../../components/Icon";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { Match } from "../../../../domain/fieldGuide/searchSpecies";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space } from "../../../../theme";
import Thumbnail from "./Thumbnail";

export default memo(function SpeciesRow({ species, otherName }: Match): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const navigation = useRootNavigation();
	return (
		<Card onPress={() => navigation.navigate("SpeciesDetail", { speciesId: species.id })} style={styles.row}>
			<Thumbnail species={species} width={96} />
			<View style={layout.fill}>
				<AppText variant="strong">{text(species.commonName)}</AppText>
				<AppText variant="italic" tone="muted">
					{species.scientificName}
				</AppText>
				{otherName !== undefined && (
					<AppText variant="caption" tone="muted">
						{t("fieldGuide.alsoCalled", { name: otherName })}
					</AppText>
				)}
				{species.hazard && (
					<View style={styles.hazard}>
						<Icon name="warning" tone="danger" size={14} />
						<AppText variant="captionStrong" tone="danger" style={layout.shrink}>
							{text(species.hazard.label)}
						</AppText>
					</View>
				)}
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	row: { ...layout.row, ...layout.listRow, gap: space.row, padding: space.sm },
	hazard: { ...layout.row, gap: space.xs, marginTop: 2 },
});
