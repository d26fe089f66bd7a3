import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../../../components/Chip";
import TickProgress from "../../../../components/TickProgress";
import { useAppSelector } from "../../../../store/hooks";
import { selectTicks } from "../selectors";

type Props = {
	listId: string;
	total: number;
	filtering: boolean;
	/** Called with the items to hide, or with nothing to show them all. */
	onFilter(hidden: ReadonlySet<string> | undefined): void;
};

export default function ProgressHeader({ listId, total, filtering, onFilter }: Props): ReactNode {
	const { t } = useTranslation();
	const { ids } = useAppSelector((state) => selectTicks(state, listId));
	return (
		<TickProgress title={t("checklists.progress", { done: ids.size, total })} done={ids.size} total={total}>
			<Chip
				label={t("checklists.stillToPack", { left: total - ids.size })}
				selected={filtering}
				onPress={() => onFilter(filtering ? undefined : ids)}
			/>
		</TickProgress>
	);
}
