import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Badge from "../../../../components/Badge";
import FactRow from "../../../../components/FactRow";
import NumberedRow from "../../../../components/NumberedRow";
import RowsCard from "../../../../components/RowsCard";
import SectionHeading from "../../../../components/SectionHeading";
import { kindOf, type Species } from "../../../../domain/fieldGuide/species";
import { useLocale } from "../../../../i18n/locale";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space } from "../../../../theme";
import AdviceCard from "./AdviceCard";
import HazardRow from "./HazardRow";
import LookAlikeRow from "./LookAlikeRow";
import TaxonomyCard from "./TaxonomyCard";

type Props = { species: Species };

/** A long title then breaks before "(deer tick)", and not inside it. */
const withAsideUnbroken = (name: string): string => name.replace(/ (?=[^(]*\))/g, "\u00a0");

/** All that the guide says of a species. The features come first, so that they share the screen with their plate. */
export default memo(function SpeciesAccount({ species }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const { hazard, features, lookAlikes } = species;
	const otherNames = species.otherNames[useLocale().language];
	return (
		<>
			<View style={styles.inset}>
				<AppText role="heading" variant="title">
					{withAsideUnbroken(text(species.commonName))}
				</AppText>
				<View style={layout.wrap}>
					<AppText variant="italic" tone="muted">
						{species.scientificName}
					</AppText>
					<Badge label={t(`fieldGuide.kinds.${kindOf(species)}`)} />
				</View>
			</View>
			{hazard && <HazardRow hazard={hazard} />}
			<View>
				<SectionHeading title={t("fieldGuide.features")} />
				<View style={[layout.stack, styles.inset]}>
					{features.map((feature, index) => (
						<NumberedRow key={index} number={index + 1} text={text(feature.text)} />
					))}
				</View>
			</View>
			{hazard && (
				<View>
					<SectionHeading title={t("fieldGuide.whatToDo")} />
					<AdviceCard hazard={hazard} />
				</View>
			)}
			<View>
				<SectionHeading title={t("fieldGuide.about")} />
				<RowsCard>
					<FactRow icon="resize-outline" label={t("fieldGuide.size")} value={text(species.size)} />
					<FactRow icon="trail-sign-outline" label={t("fieldGuide.habitat")} value={text(species.habitat)} />
					<FactRow icon="earth-outline" label={t("fieldGuide.range")} value={text(species.range)} />
					{otherNames.length > 0 && (
						<FactRow icon="pricetag-outline" label={t("fieldGuide.otherNames")} value={otherNames.join(", ")} />
					)}
				</RowsCard>
			</View>
			{lookAlikes.length > 0 && (
				<View>
					<SectionHeading title={t("fieldGuide.lookAlikes")} />
					<RowsCard>
						{lookAlikes.map((lookAlike, index) => (
							<LookAlikeRow key={index} lookAlike={lookAlike} />
						))}
					</RowsCard>
				</View>
			)}
			<View>
				<SectionHeading title={t("fieldGuide.taxonomy")} />
				<TaxonomyCard species={species} />
			</View>
			<AppText variant="caption" tone="muted" center style={styles.caution}>
				{t("fieldGuide.caution")}
			</AppText>
		</>
	);
});

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs }, caution: { padding: space.sm } });
