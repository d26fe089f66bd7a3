import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useFieldArray, useForm, type UseFieldArrayReturn, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mealFormSchema, type MealFormInput, type MealValues } from "../../../domain/meals/form";
import { ingredientsOf, mealAt, type Cell } from "../../../domain/meals/grid";
import { deleteMeal, saveMeal } from "../../../domain/meals/plans";
import { filled, MAX_INGREDIENTS, rowOf, sameRows, withMissing, type TypedRow } from "../../../domain/meals/rows";
import type { KnownMeal } from "../../../domain/meals/usedBefore";
import type { Plan } from "../../../domain/records/change";
import type { Ingredient, IngredientValues, Meal } from "../../../domain/records/meal";
import { useFormat } from "../../../i18n/locale";
import { commit } from "../../../store/commit";
import { useAppDispatch } from "../../../store/hooks";
import type { TripTabProps } from "../../../types/navigation";

export type MealSheetProps = TripTabProps & {
	meals: readonly Meal[];
	ingredients: readonly Ingredient[];
	cell: Cell;
	onClose(): void;
};

export type MealForm = UseFormReturn<MealFormInput, unknown, MealValues>;

export type MealEditor = {
	isNew: boolean;
	form: MealForm;
	rows: UseFieldArrayReturn<MealFormInput, "ingredients">;
	/** Whether the rows were filled in from a meal used before. */
	recalled: boolean;
	/** The typed title now names this meal, or none. The rows follow it until they are changed or kept. */
	follow(known: KnownMeal | undefined): void;
	/** Rows brought so far stay, so that "Chili" can become "Chili verde". */
	keepRows(): void;
	/** Takes a suggested meal, keeping any rows that the camper typed. */
	take(known: KnownMeal): void;
	/** How many more ingredients fit. */
	room(): number;
	addRows(items: IngredientValues[]): void;
	save(): Promise<void>;
	remove(): Promise<void>;
};

export function useMealEditor({ trip, meals, ingredients, cell, onClose }: MealSheetProps): MealEditor {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const decimalMark = useFormat().number(1.5).charAt(1);
	const rowsOf = (values: IngredientValues[] = []): TypedRow[] => values.map((each) => rowOf(each, decimalMark));
	const meal = mealAt(meals, cell);
	const [defaultValues] = useState<MealFormInput>(() => ({
		title: meal?.title ?? "",
		ingredients: withMissing(rowsOf(ingredientsOf(ingredients, meal))),
		copyTo: [],
	}));
	const form: MealForm = useForm({ resolver: valibotResolver(mealFormSchema), defaultValues });
	const rows = useFieldArray({ control: form.control, name: "ingredients" });
	const [brought, setBrought] = useState<TypedRow[]>([]);
	const [kept, setKept] = useState(false);
	const untouched = (): boolean => sameRows(form.getValues("ingredients"), brought);

	const bring = (known: KnownMeal | undefined): void => {
		const fresh = rowsOf(known?.ingredients);
		if (fresh.length + brought.length === 0) return;
		rows.replace(withMissing(untouched() ? [] : form.getValues("ingredients"), fresh));
		setBrought(fresh);
	};

	const finish = async (plan: Plan, undoable?: string): Promise<void> => {
		if (await dispatch(commit(plan, { undoable }))) onClose();
	};

	return {
		isNew: !meal,
		form,
		rows,
		recalled: brought.length > 0,
		follow: (known) => void (!kept && untouched() && bring(known)),
		keepRows: () => setKept(brought.length > 0),
		take(known) {
			form.setValue("title", known.name, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
			bring(known);
			setKept(true);
		},
		room: () => MAX_INGREDIENTS - filled(form.getValues("ingredients")).length,
		addRows: (items) => rows.replace(withMissing([...form.getValues("ingredients"), ...rowsOf(items)])),
		save: form.handleSubmit((values) => {
			const count = values.copyTo.length;
			return finish(saveMeal(trip.id, cell, values), count > 0 ? t("meals.copied", { count }) : undefined);
		}),
		remove: () => finish(deleteMeal(trip.id, cell), t("meals.deleted", { title: meal?.title ?? "" })),
	};
}
