import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import Icon from "../../../../components/Icon";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { Hazard } from "../../../../domain/fieldGuide/species";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space } from "../../../../theme";

type Props = { hazard: Hazard };

export default function HazardRow({ hazard: { label, topicId } }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const navigation = useRootNavigation();
	return (
		<Card onPress={() => navigation.navigate("FirstAidTopic", { topicId })} style={styles.row}>
			<Icon name="warning" tone="danger" />
			<AppText variant="smallStrong" tone="danger" style={layout.fill}>
				{t("fieldGuide.seeFirstAid", { hazard: text(label) })}
			</AppText>
			<Icon name="chevron-forward" tone="danger" size={18} />
		</Card>
	);
}

const styles = StyleSheet.create({ row: { ...layout.row, gap: space.row, paddingVertical: space.row } });
