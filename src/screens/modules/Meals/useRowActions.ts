import { useMemo, useState } from "react";
import { Keyboard, type TextInput } from "react-native";
import { BLANK_ROW, isBlank, MAX_INGREDIENTS, settled, type TypedRow } from "../../../domain/meals/rows";
import type { KnownIngredient } from "../../../domain/meals/usedBefore";
import type { MealEditor } from "./useMealEditor";

export type RowField = "name" | "quantity";

export type RowActions = {
	register(index: number, field: RowField, input: TextInput | null): void;
	/** Puts the keyboard away when there is no such row. */
	focus(index: number, field?: RowField): void;
	change(index: number, patch: Partial<TypedRow>): void;
	typeName(index: number, text: string): void;
	stopSuggesting(): void;
	take(index: number, known: KnownIngredient): void;
	/** Moves what was typed to the fields where it belongs, and gives the row as it then stands. */
	settle(index: number): TypedRow;
	remove(index: number): void;
};

/** The name that is being typed. */
type Typing = { index: number; text: string };

/** What can be done to the meal sheet's rows. A blank row is kept at the end, so there is no Add button to tap. */
export function useRowActions({ form, rows }: MealEditor): { actions: RowActions; typing?: Typing } {
	const { getValues, setValue, trigger } = form;
	const { append, remove } = rows;
	const { isSubmitted } = form.formState;
	const [inputs] = useState(() => new Map<string, TextInput | null>());
	const [typing, setTyping] = useState<Typing>();

	const actions = useMemo(() => {
		const keepSpareRow = (): void => {
			const all = getValues("ingredients");
			const last = all.at(-1);
			if (!(last && isBlank(last)) && all.length < MAX_INGREDIENTS) append(BLANK_ROW, { shouldFocus: false });
		};
		const self: RowActions = {
			register: (index, field, input) => void inputs.set(`${index}.${field}`, input),
			focus(index, field = "name") {
				const input = inputs.get(`${index}.${field}`);
				if (input) input.focus();
				else Keyboard.dismiss();
			},
			change(index, patch) {
				for (const [field, value] of Object.entries(patch) as [keyof TypedRow, string][]) {
					const path = `ingredients.${index}.${field}` as const;
					if (getValues(path) !== value) setValue(path, value, { shouldDirty: true });
				}
				if (isSubmitted) void trigger(`ingredients.${index}`);
				keepSpareRow();
			},
			typeName(index, text) {
				self.change(index, { name: text });
				setTyping({ index, text });
			},
			stopSuggesting: () => setTyping(undefined),
			take(index, { name, unit }) {
				const typed = self.settle(index);
				// "2 app" is a count, whatever unit apples had last time.
				const hasAmount = typed.quantity !== "" || typed.unit !== "none";
				self.change(index, { name, literal: name, unit: hasAmount ? typed.unit : unit });
				self.stopSuggesting();
				if (typed.quantity) self.focus(index + 1);
				else self.focus(index, "quantity");
			},
			settle(index) {
				// A row that is removed while it has the focus loses it afterwards.
				const typed = getValues("ingredients")[index];
				const row = settled(typed ?? BLANK_ROW);
				if (typed) self.change(index, row);
				return row;
			},
			remove(index) {
				self.stopSuggesting();
				remove(index);
				keepSpareRow();
			},
		};
		return self;
	}, [getValues, setValue, trigger, append, remove, inputs, isSubmitted]);

	return { actions, typing };
}
