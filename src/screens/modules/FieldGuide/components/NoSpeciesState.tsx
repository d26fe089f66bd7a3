import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import EmptyState from "../../../../components/EmptyState";
import type { Topic } from "../../../../domain/firstAid/topic";
import FirstAidButton from "./FirstAidButton";

type Props = {
	/** The first aid that the search may have been for. */
	topic?: Topic;
	/** There are matches, and the chips leave them all out. */
	filteredOut: boolean;
	onClearFilter(): void;
	onClearSearch(): void;
};

export default function NoSpeciesState({ topic, filteredOut, onClearFilter, onClearSearch }: Props): ReactNode {
	const { t } = useTranslation();
	if (filteredOut) {
		return (
			<EmptyState icon="filter" title={t("fieldGuide.filteredOut")}>
				<Button label={t("fieldGuide.clearFilters")} onPress={onClearFilter} />
			</EmptyState>
		);
	}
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
