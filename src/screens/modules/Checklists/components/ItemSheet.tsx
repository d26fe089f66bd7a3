import { valibotResolver } from "@hookform/resolvers/valibot";
import { useMemo, useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import TextField from "../../../../components/forms/TextField";
import Sheet from "../../../../components/overlays/Sheet";
import { categoriesOf } from "../../../../domain/packing/categories";
import { deleteItem, editItem } from "../../../../domain/packing/editItems";
import { itemFormSchema } from "../../../../domain/packing/forms";
import { commit } from "../../../../store/commit";
import { useAppDispatch } from "../../../../store/hooks";
import type { SteadyItem } from "../useSteadyItems";
import CategoryChips from "./CategoryChips";
import OptionRow from "./OptionRow";
import QuantityField from "./QuantityField";

type Props = { item: SteadyItem; /** The whole list. */ items: readonly SteadyItem[]; onClose(): void };

export default function ItemSheet({ item, items, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const { control, formState, handleSubmit } = useForm({
		resolver: valibotResolver(itemFormSchema),
		defaultValues: { label: item.label, category: item.category, quantity: String(item.quantity) },
	});
	const category = useController({ control, name: "category" }).field;
	const categories = useMemo(() => categoriesOf(items), [items]);
	const [movesAll, setMovesAll] = useState(false);
	const leavesOthers =
		category.value.trim() !== item.category &&
		items.some((each) => each.category === item.category && each.id !== item.id);

	const save = handleSubmit(async (values) => {
		if (await dispatch(commit(editItem(item, values, leavesOthers && movesAll)))) onClose();
	});
	const remove = async (): Promise<void> => {
		const undoable = t("checklists.deleted", { name: item.label });
		if (await dispatch(commit(deleteItem(item), { undoable }))) onClose();
	};

	return (
		<Sheet
			title={t("checklists.item.title")}
			dirty={formState.isDirty}
			attempts={formState.submitCount}
			onSave={save}
			onClose={onClose}
		>
			<TextField control={control} name="label" label={t("checklists.item.label")} enterKeyHint="done" />
			<QuantityField control={control} />
			<TextField
				control={control}
				name="category"
				label={t("checklists.item.category")}
				placeholder={t("checklists.item.noCategory")}
				enterKeyHint="done"
			>
				<CategoryChips categories={categories} value={category.value} onChange={category.onChange} />
				{leavesOthers && (
					<OptionRow
						label={t("checklists.item.wholeCategory", { category: item.category || t("checklists.item.noCategory") })}
						checked={movesAll}
						onChange={setMovesAll}
					/>
				)}
			</TextField>
			<Button kind="danger" icon="trash-outline" label={t("checklists.item.delete")} onPress={remove} />
		</Sheet>
	);
}
