import { memo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import type { ScrollWatch } from "../../../../components/frame/useScrolledPast";
import SectionHeading from "../../../../components/SectionHeading";
import { findTopics } from "../../../../content/firstAid";
import type { Topic } from "../../../../domain/firstAid/topic";
import { layout, space } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";
import CareBanner from "./CareBanner";
import CasesCard from "./CasesCard";
import PointList from "./PointList";
import ProcedureCard from "./ProcedureCard";
import SeekHelpCard from "./SeekHelpCard";
import TopicBadge from "./TopicBadge";
import TopicRow from "./TopicRow";

type Props = { topic: Topic; scrollWatch: ScrollWatch };

export default memo(function TopicPage({ topic, scrollWatch }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const animated = !useReducedMotion();
	const scroller = useRef<ScrollView>(null);
	const tops = useRef<number[]>([]);
	const { procedures } = topic;
	const jumpTo = (index: number): void =>
		scroller.current?.scrollTo({ y: (tops.current[index] ?? 0) - space.sm, animated });

	return (
		<ScrollView ref={scroller} {...scrollWatch} contentContainerStyle={layout.list}>
			<View style={styles.opening}>
				<View style={styles.title}>
					<TopicBadge topic={topic} />
					<AppText role="heading" variant="subtitle" style={layout.fill}>
						{text(topic.title)}
					</AppText>
				</View>
				<AppText variant="strong" style={styles.summary}>
					{text(topic.summary)}
				</AppText>
				<CareBanner />
			</View>

			{/* Steps with no heading come first in every case, so nothing may skip them. */}
			{procedures[0]?.heading && (
				<>
					<SectionHeading minor title={t("firstAid.whichCase")} />
					<CasesCard procedures={procedures} onChoose={jumpTo} />
				</>
			)}

			<SectionHeading title={t("firstAid.signs")} />
			<View style={styles.signs}>
				<PointList points={topic.signs} />
			</View>

			<SectionHeading title={t("firstAid.steps")} />
			{procedures.map((procedure, index) => (
				<View
					key={index}
					style={styles.procedure}
					onLayout={({ nativeEvent }) => (tops.current[index] = nativeEvent.layout.y)}
				>
					<ProcedureCard procedure={procedure} />
				</View>
			))}

			<SectionHeading title={t("firstAid.avoid")} />
			<Card style={layout.listRow}>
				<PointList forbidden points={topic.avoid} />
			</Card>

			<SeekHelpCard {...topic.seekHelp} />

			<SectionHeading title={t("firstAid.related")} />
			{findTopics(topic.related).map((related) => (
				<TopicRow key={related.id} topic={related} />
			))}
		</ScrollView>
	);
});

const styles = StyleSheet.create({
	opening: { gap: space.sm, paddingTop: space.row },
	title: { ...layout.row, gap: space.row },
	summary: { paddingHorizontal: space.xs },
	signs: { paddingHorizontal: space.xs, paddingBottom: space.xs },
	procedure: { marginBottom: space.row },
});
