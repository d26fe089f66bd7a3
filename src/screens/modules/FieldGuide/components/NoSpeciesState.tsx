import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import { loadTopics } from "../../../../content/firstAid";
import { topicInstead } from "../../../../domain/fieldGuide/topicInstead";
import { useLocale } from "../../../../i18n/locale";
import FirstAidButton from "./FirstAidButton";

type Props = {
	query: string;
	/** There are matches, and the chips leave them all out. */
	filteredOut: boolean;
	onClearFilter(): void;
	onClearSearch(): void;
};

export default function NoSpeciesState({ query, filteredOut, onClearFilter, onClearSearch }: Props): ReactNode {
	const { t } = useTranslation();
	const { language } = useLocale();
	if (filteredOut) {
		return (
			<EmptyState icon="filter" title={t("fieldGuide.filteredOut")}>
				<Button label={t("fieldGuide.clearFilters")} onPress={onClearFilter} />
			</EmptyState>
		);
	}
	const topic = topicInstead(loadTopics(), query, language);
	const showAll = (): void => {
		onClearFilter();
		onClearSearch();
	};
	return (
		<EmptyState icon="search" title={t("fieldGuide.noMatch")} message={t("fieldGuide.noMatchHint")}>
			{topic && <FirstAidButton topic={topic} />}
			<Button kind={topic ? "plain" : "filled"} label={t("fieldGuide.showAll")} onPress={showAll} />
		</EmptyState>
	);
}
