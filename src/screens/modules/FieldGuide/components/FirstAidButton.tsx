import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { Topic } from "../../../../domain/firstAid/topic";
import { useGuideText } from "../../../../i18n/useGuideText";

type Props = { topic: Topic };

export default function FirstAidButton({ topic }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const navigation = useRootNavigation();
	return (
		<Button
			compact
			kind="danger"
			icon="medkit"
			label={t("fieldGuide.firstAid", { topic: text(topic.title) })}
			onPress={() => navigation.navigate("FirstAidTopic", { topicId: topic.id })}
		/>
	);
}
