import { useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AddField from "../../../../components/forms/AddField";
import { addItems, sizeProblem, type ListTarget } from "../../../../domain/packing/addItems";
import { categoriesOf } from "../../../../domain/packing/categories";
import type { ItemDraft } from "../../../../domain/packing/forms";
import { missingFrom } from "../../../../domain/packing/missing";
import { readItem } from "../../../../domain/packing/readItem";
import { commit } from "../../../../store/commit";
import { useAppDispatch } from "../../../../store/hooks";
import { useSteadyItems } from "../useSteadyItems";
import CategoryChips from "./CategoryChips";

type Props = { target: ListTarget; listId?: string; onAdded(itemId: string): void };

export default function AddItemField({ target, listId, onAdded }: Props): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const field = useRef<{ focus(): void }>(null);
	const items = useSteadyItems(listId);
	const categories = useMemo(() => categoriesOf(items), [items]);
	const [chosen, setChosen] = useState("");
	const category = categories.includes(chosen) ? chosen : "";

	// A second "Towel" may be meant, so it is added, with a word and a way back.
	const store = async (draft: ItemDraft): Promise<void> => {
		const isRepeat = missingFrom(items, [draft]).length === 0;
		const undoable = isRepeat ? t("checklists.twice", { name: draft.label }) : undefined;
		const done = await dispatch(commit(addItems(target, { items: [draft] }, { again: true }), { undoable }));
		done?.put?.items?.forEach(({ id }) => onAdded(id));
	};
	const add = (text: string): string | undefined => {
		const item = sizeProblem(items.length + 1) ?? readItem(text);
		if (typeof item === "string") return item;
		void store({ ...item, category, packed: false });
	};
	const choose = (next: string): void => {
		setChosen(next);
		field.current?.focus();
	};

	return (
		<AddField
			ref={field}
			label={t("checklists.addItem")}
			placeholder={category ? t("checklists.addTo", { category }) : undefined}
			options={<CategoryChips categories={categories} value={category} onChange={choose} />}
			onAdd={add}
		/>
	);
}
