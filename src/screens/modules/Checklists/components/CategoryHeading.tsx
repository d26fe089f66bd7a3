import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import SectionHeading from "../../../../components/SectionHeading";
import { useAppSelector } from "../../../../store/hooks";
import { selectTicks } from "../selectors";

type Props = { listId: string; category: string; total: number };

export default memo(function CategoryHeading({ listId, category, total }: Props): ReactNode {
	const { t } = useTranslation();
	const done = useAppSelector((state) => selectTicks(state, listId).perCategory.get(category) ?? 0);
	return (
		<SectionHeading
			minor
			title={category || t("checklists.item.noCategory")}
			note={t("checklists.tally", { done, total })}
		/>
	);
});
