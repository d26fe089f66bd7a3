import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Action } from "../../../../components/ActionRow";
import { useSourcePicker } from "../../../../components/checklists/useSourcePicker";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import PickerField from "../../../../components/forms/PickerField";
import { useGroup, useRecord } from "../../../../store/hooks";
import type { TripForm } from "../useTripEditor";

type Props = { form: TripForm; tripId: string };

export default function ChecklistField({ form: { control }, tripId }: Props): ReactNode {
	const { t } = useTranslation();
	const pickSource = useSourcePicker();
	const { field, fieldState } = useController({ control, name: "checklist" });
	const source = field.value;
	const ownId = useRecord("trips", tripId)?.checklistId;
	const listId = source && "listId" in source ? source.listId : undefined;
	const saved = { name: useRecord("checklists", listId)?.name, items: useGroup("items", listId) };
	const { name, items } = source && "items" in source ? source : saved;

	const pick = (): Promise<void> => {
		const none: Action = {
			icon: "close-circle-outline",
			label: t("checklists.field.none"),
			onPress: () => field.onChange(null),
		};
		const keep: Action = {
			icon: "checkmark-circle-outline",
			label: t("checklists.field.keep"),
			onPress: () => field.onChange({ listId: ownId }),
		};
		const actions = ownId ? [keep, none] : source ? [none] : [];
		return pickSource({ title: t("trips.checklist"), actions, except: ownId, onPick: field.onChange });
	};

	return (
		<Field>
			<PickerField
				label={t("trips.checklist")}
				icon="chevron-down"
				value={name && items ? `${name} · ${t("checklists.items", { count: items.length })}` : name}
				placeholder={t("checklists.field.none")}
				error={fieldState.error?.message}
				onPress={pick}
			/>
			{!ownId && !!source && <FieldNote icon="copy-outline" text={t("checklists.field.copies")} />}
			{!!ownId && !!source && listId !== ownId && <FieldNote icon="copy-outline" text={t("checklists.field.merges")} />}
			{!!ownId && !source && <FieldNote icon="trash-outline" tone="highlight" text={t("checklists.field.removes")} />}
		</Field>
	);
}
