import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../../../components/IconButton";
import TickRow from "../../../../components/TickRow";
import { deleteItem } from "../../../../domain/packing/editItems";
import { toggleItem } from "../../../../domain/packing/ticks";
import { commit } from "../../../../store/commit";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";
import { selectTicks } from "../selectors";
import type { SteadyItem } from "../useSteadyItems";
import SwipeRow from "./SwipeRow";

type Props = { item: SteadyItem; onEdit(item: SteadyItem): void };

export default memo(function ItemRow({ item, onEdit }: Props): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const packed = useAppSelector((state) => selectTicks(state, item.checklistId).ids.has(item.id));
	const name = item.label;
	return (
		<SwipeRow onDelete={() => dispatch(commit(deleteItem(item), { undoable: t("checklists.deleted", { name }) }))}>
			{(swiping) => (
				<TickRow
					label={name}
					ticked={packed}
					note={item.quantity > 1 ? `× ${item.quantity}` : undefined}
					onToggle={() => !swiping && dispatch(commit(toggleItem(item)))}
					action={
						<IconButton
							icon="ellipsis-vertical"
							tone="muted"
							size={16}
							label={t("checklists.item.edit", { name })}
							onPress={() => !swiping && onEdit(item)}
						/>
					}
				/>
			)}
		</SwipeRow>
	);
});
