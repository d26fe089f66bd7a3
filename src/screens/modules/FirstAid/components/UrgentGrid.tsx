import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import SectionHeading from "../../../../components/SectionHeading";
import type { Topic } from "../../../../domain/firstAid/topic";
import { COLUMN_WIDTH, layout, radius, space } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";
import { useOpenTopic } from "../useOpenTopic";
import TopicIcon from "./TopicIcon";

type Props = { topics: readonly Topic[] };

/** The life-threatening topics, packed tightly so that most are in sight at once. Large text gets fewer columns. */
export default function UrgentGrid({ topics }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const open = useOpenTopic();
	const { width, fontScale } = useWindowDimensions();
	const room = Math.min(width, COLUMN_WIDTH) / fontScale;
	const flexBasis = room < 310 ? "100%" : room < 560 ? "45%" : "30%";
	const narrow = room < 360;
	return (
		<View>
			<SectionHeading title={t("firstAid.sections.lifeThreatening")} />
			<View style={styles.grid}>
				{topics.map(({ id, title, urgentTitle = title }) => (
					<Card key={id} onPress={() => open(id)} style={[styles.tile, narrow && styles.narrow, { flexBasis }]}>
						<TopicIcon topicId={id} tone="danger" size={narrow ? 22 : 26} />
						<AppText variant="smallStrong" style={styles.label}>
							{text(urgentTitle)}
						</AppText>
					</Card>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
	tile: {
		...layout.row,
		flexGrow: 1,
		gap: 10,
		borderRadius: radius.field,
		paddingHorizontal: space.row,
		paddingVertical: 3,
	},
	narrow: { gap: 6, paddingLeft: space.sm, paddingRight: space.xs },
	label: { ...layout.fill, lineHeight: 18 },
});
