import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import NumberedRow from "../../../../components/NumberedRow";
import { findTopics } from "../../../../content/firstAid";
import type { Procedure } from "../../../../domain/firstAid/topic";
import { space } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";
import { useOpenTopic } from "../useOpenTopic";
import BandedSection from "./BandedSection";
import StepFigure from "./StepFigure";

type Props = { procedure: Procedure };

export default function ProcedureCard({ procedure: { heading, steps, figure, leadsTo } }: Props): ReactNode {
	const text = useGuideText();
	const open = useOpenTopic();
	return (
		<Card style={styles.card}>
			<BandedSection kind="case" title={heading && text(heading)}>
				{steps.map((step, index) => (
					<Fragment key={step.en}>
						<NumberedRow number={index + 1} text={text(step)} />
						{figure?.step === index + 1 && <StepFigure name={figure.name} />}
					</Fragment>
				))}
				{leadsTo && (
					<View style={styles.links}>
						{findTopics(leadsTo).map(({ id, title, urgentTitle = title }) => (
							<Button
								key={id}
								compact
								kind="danger"
								icon="arrow-forward"
								label={text(urgentTitle)}
								onPress={() => open(id)}
								style={styles.link}
							/>
						))}
					</View>
				)}
			</BandedSection>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: 0, overflow: "hidden" },
	links: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
	link: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.row },
});
