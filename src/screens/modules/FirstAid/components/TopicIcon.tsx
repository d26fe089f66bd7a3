import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import Icon from "../../../../components/Icon";
import { usePalette, type Tone } from "../../../../theme";
import { TOPIC_ICONS } from "../drawings/topicIcons";

type Props = { topicId: string; tone: Tone; size: number };

export default function TopicIcon({ topicId, tone, size }: Props): ReactNode {
	const color = usePalette()[tone];
	const icon = TOPIC_ICONS[topicId] ?? "medkit-outline";
	if (typeof icon === "string") return <Icon name={icon} tone={tone} size={size} />;
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
			<Path d={icon.path} fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round" />
		</Svg>
	);
}
