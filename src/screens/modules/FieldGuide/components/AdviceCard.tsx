import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import { findTopic } from "../../../../content/firstAid";
import type { Hazard } from "../../../../domain/fieldGuide/species";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space, themedStyles } from "../../../../theme";
import FirstAidButton from "./FirstAidButton";

type Props = { hazard: Hazard };

export default function AdviceCard({ hazard }: Props): ReactNode {
	const styles = useStyles();
	const text = useGuideText();
	const topic = findTopic(hazard.topicId);
	return (
		<Card style={styles.card}>
			{hazard.advice.map((line) => (
				<View key={line.en} style={styles.line}>
					<AppText aria-hidden tone="danger">
						•
					</AppText>
					<AppText style={layout.fill}>{text(line)}</AppText>
				</View>
			))}
			{topic && <FirstAidButton topic={topic} />}
		</Card>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { borderColor: palette.danger, gap: space.row },
	line: { flexDirection: "row", gap: space.sm },
}));
