import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import { useScrolledPast } from "../../../../components/frame/useScrolledPast";
import { findSpecies } from "../../../../content/fieldGuide";
import { useGuideText } from "../../../../i18n/useGuideText";
import { COLUMN_WIDTH, layout, space } from "../../../../theme";
import type { ScreenProps } from "../../../../types/navigation";
import PicturesCard from "../components/PicturesCard";
import SpeciesAccount from "../components/SpeciesAccount";

export default function SpeciesDetailScreen({ route }: ScreenProps<"SpeciesDetail">): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	// Kept here, since turning the phone moves the pictures and mounts them anew.
	const [page, setPage] = useState(0);
	const { width, height } = useWindowDimensions();
	const species = findSpecies(route.params.speciesId);
	// On its side, a phone is lower than a full-width plate, so the pictures stand beside the text.
	const beside = width > height;
	// The pictures, their chips and the name are together about as tall as the column is wide.
	const [pastName, scrollWatch] = useScrolledPast(beside ? 60 : Math.min(width, COLUMN_WIDTH));
	const title = species && pastName ? text(species.commonName) : t("screens.FieldGuide");
	const pictures = species && <PicturesCard species={species} page={page} onPageChange={setPage} />;
	return (
		<Screen header={<Header title={title} />}>
			{species && (
				<View style={styles.columns}>
					{beside && (
						<View style={{ width: Math.min(width * 0.45, height * 0.92) }}>
							<ScrollPage contentContainerStyle={styles.side}>{pictures}</ScrollPage>
						</View>
					)}
					<ScrollPage tabIndex={0} {...scrollWatch} style={layout.fill} contentContainerStyle={styles.page}>
						{!beside && pictures}
						<SpeciesAccount species={species} />
					</ScrollPage>
				</View>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: { ...layout.fill, flexDirection: "row" },
	side: { paddingRight: 0, paddingBottom: 0 },
	page: { gap: space.sm },
});
