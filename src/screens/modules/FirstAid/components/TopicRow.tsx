import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import type { Topic } from "../../../../domain/firstAid/topic";
import { layout, space } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";
import { useOpenTopic } from "../useOpenTopic";
import TopicBadge from "./TopicBadge";

type Props = { topic: Topic };

export default memo(function TopicRow({ topic }: Props): ReactNode {
	const text = useGuideText();
	const open = useOpenTopic();
	return (
		<Card onPress={() => open(topic.id)} style={styles.row}>
			<TopicBadge topic={topic} />
			<View style={styles.words}>
				<AppText variant="strong">{text(topic.title)}</AppText>
				<AppText variant="small" tone="muted">
					{text(topic.summary)}
				</AppText>
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	row: { ...layout.row, ...layout.listRow, gap: space.row, padding: space.row },
	words: { ...layout.fill, gap: 2 },
});
