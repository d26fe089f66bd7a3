import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import { useAppSelector } from "../../../../store/hooks";
import { selectTicks } from "../selectors";

type Props = { listId: string; hidden: ReadonlySet<string>; onHide(ids: ReadonlySet<string>): void };

/** Applies the filter afresh. It keeps its place while it has nothing to hide, so the list's length does not change. */
export default function HidePackedButton({ listId, hidden, onHide }: Props): ReactNode {
	const { t } = useTranslation();
	const { ids } = useAppSelector((state) => selectTicks(state, listId));
	return (
		<Button
			compact
			kind="plain"
			icon="eye-off-outline"
			label={t("checklists.hidePacked")}
			disabled={ids.size === hidden.size}
			onPress={() => onHide(ids)}
		/>
	);
}
