import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import TextField from "../../../../components/forms/TextField";
import Sheet from "../../../../components/overlays/Sheet";
import { listNameFormSchema } from "../../../../domain/packing/forms";

export type NameRequest = {
	title: string;
	name: string;
	/** Resolves to false to keep the sheet open. */
	onSave(name: string): Promise<boolean>;
};

type Props = NameRequest & { onClose(): void };

export default function NameSheet({ title, name, onSave, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { control, formState, handleSubmit } = useForm({
		resolver: valibotResolver(listNameFormSchema),
		defaultValues: { name },
	});
	const save = handleSubmit(async (values) => {
		if (await onSave(values.name)) onClose();
	});
	return (
		<Sheet title={title} dirty={formState.isDirty} onSave={save} onClose={onClose}>
			<TextField
				control={control}
				name="name"
				label={t("checklists.name")}
				autoFocus
				selectTextOnFocus
				enterKeyHint="done"
				onSubmitEditing={() => save()}
			/>
		</Sheet>
	);
}
