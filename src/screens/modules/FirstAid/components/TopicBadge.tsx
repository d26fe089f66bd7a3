import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isUrgent, type Topic } from "../../../../domain/firstAid/topic";
import { layout, radius, usePalette } from "../../../../theme";
import TopicIcon from "./TopicIcon";

type Props = { topic: Topic };

/** A topic's icon on a tint, red where life is at risk. */
export default function TopicBadge({ topic }: Props): ReactNode {
	const tone = isUrgent(topic) ? "danger" : "accent";
	const backgroundColor = usePalette()[`${tone}Tint`];
	return (
		<View style={[styles.badge, { backgroundColor }]}>
			<TopicIcon topicId={topic.id} tone={tone} size={28} />
		</View>
	);
}

const styles = StyleSheet.create({ badge: { ...layout.center, width: 48, height: 48, borderRadius: radius.field } });
