import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import type { Localized } from "../../../../domain/language";
import { layout, space, typeScale } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";

type Props = { points: readonly Localized[]; /** Marks each with a cross. */ forbidden?: boolean };

export default function PointList({ points, forbidden }: Props): ReactNode {
	const text = useGuideText();
	return (
		<View style={styles.list}>
			{points.map((point) => (
				<View key={point.en} style={styles.point}>
					<View style={styles.mark}>
						{forbidden ? <Icon name="close-circle" tone="danger" /> : <Icon name="ellipse" tone="muted" size={8} />}
					</View>
					<AppText style={layout.fill}>{text(point)}</AppText>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: space.sm },
	point: { flexDirection: "row", gap: 10 },
	mark: { justifyContent: "center", height: typeScale.body.lineHeight },
});
