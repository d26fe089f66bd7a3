import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import { useScrolledPast } from "../../../../components/frame/useScrolledPast";
import KeepAwake from "../../../../components/KeepAwake";
import { findTopic } from "../../../../content/firstAid";
import { isUrgent } from "../../../../domain/firstAid/topic";
import { useGuideText } from "../../../../i18n/useGuideText";
import { space, themedStyles } from "../../../../theme";
import type { ScreenProps } from "../../../../types/navigation";
import CallButton from "../components/CallButton";
import TopicPage from "../components/TopicPage";

const TITLE_END = 60;

export default function FirstAidTopicScreen({ navigation, route }: ScreenProps<"FirstAidTopic">): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const text = useGuideText();
	const [pastTitle, scrollWatch] = useScrolledPast(TITLE_END);
	const topic = findTopic(route.params.topicId);
	return (
		<Screen
			header={<Header title={topic && pastTitle ? text(topic.title) : t("screens.FirstAid")} />}
			footer={
				<View style={styles.footer}>
					<CallButton />
				</View>
			}
		>
			{topic && isUrgent(topic) && <KeepAwake />}
			{topic ? (
				<TopicPage key={topic.id} topic={topic} scrollWatch={scrollWatch} />
			) : (
				<ScrollPage>
					<EmptyState icon="medkit-outline" title={t("firstAid.missing")}>
						<Button label={t("firstAid.allTopics")} onPress={() => navigation.popTo("Main", { screen: "FirstAid" })} />
					</EmptyState>
				</ScrollPage>
			)}
		</Screen>
	);
}

const useStyles = themedStyles((palette) => ({
	footer: { borderTopColor: palette.border, borderTopWidth: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
