import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../../components/Button";
import DateField from "../../../../components/forms/DateField";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import FormScreen from "../../../../components/forms/FormScreen";
import PlaceField from "../../../../components/forms/PlaceField";
import TextField from "../../../../components/forms/TextField";
import { useEntryEditor, type EditorStart } from "../useEntryEditor";
import PhotoGrid from "./PhotoGrid";
import PhotoViewer from "./PhotoViewer";
import RatingField from "./RatingField";

export default function EditorForm(start: EditorStart): ReactNode {
	const { t } = useTranslation();
	const { form, album, save, remove } = useEntryEditor(start);
	const { control } = form;
	const [viewing, setViewing] = useState<number>();
	const [isNew] = useState(!start.entry);
	return (
		<FormScreen
			title={t(isNew ? "notebook.newTitle" : "notebook.edit")}
			attempts={form.formState.submitCount}
			onSave={save}
		>
			<TextField
				control={control}
				name="siteName"
				label={t("notebook.siteName")}
				autoCapitalize="words"
				autoFocus={isNew && !start.draft}
			/>
			<Controller
				control={control}
				name="date"
				render={({ field }) => <DateField label={t("notebook.date")} value={field.value} onChange={field.onChange} />}
			/>
			<RatingField control={control} />
			<Field label={t("notebook.photos.title")}>
				<PhotoGrid album={album} onOpen={setViewing} />
				{album.photos.length > 0 && <FieldNote icon="hand-left-outline" text={t("notebook.photos.hint")} />}
			</Field>
			<TextField
				control={control}
				name="notes"
				label={t("notebook.notes")}
				placeholder={t("notebook.notesHint")}
				multiline
			/>
			<PlaceField control={control} name="place" />
			{!isNew && <Button kind="danger" icon="trash-outline" label={t("notebook.delete")} onPress={remove} />}
			{viewing !== undefined && <PhotoViewer album={album} start={viewing} onClose={() => setViewing(undefined)} />}
		</FormScreen>
	);
}
