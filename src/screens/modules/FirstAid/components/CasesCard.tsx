import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import RowsCard from "../../../../components/RowsCard";
import Tap from "../../../../components/Tap";
import type { Procedure } from "../../../../domain/firstAid/topic";
import { layout, space } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";

type Props = { procedures: readonly Procedure[]; onChoose(index: number): void };

/** Names every case up front, so that nobody follows an adult's steps on a baby for want of scrolling. */
export default function CasesCard({ procedures, onChoose }: Props): ReactNode {
	const text = useGuideText();
	return (
		<RowsCard>
			{procedures.map(
				({ heading }, index) =>
					heading && (
						<Tap key={heading.en} onPress={() => onChoose(index)} style={styles.row}>
							<AppText variant="strong" tone="accent" style={layout.fill}>
								{text(heading)}
							</AppText>
							<Icon name="arrow-down" tone="accent" size={20} />
						</Tap>
					),
			)}
		</RowsCard>
	);
}

const styles = StyleSheet.create({ row: { ...layout.row, minHeight: 48, paddingVertical: space.sm } });
