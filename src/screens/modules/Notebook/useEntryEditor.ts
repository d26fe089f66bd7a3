import { useState } from "react";
import { useController } from "react-hook-form";
import { useLeaveGuard } from "../../../components/forms/useLeaveGuard";
import { useServices } from "../../../components/providers/useServices";
import { useRootNavigation } from "../../../components/useRootNavigation";
import type { Draft } from "../../../domain/notebook/draft";
import { unsavedFiles, type Picture } from "../../../domain/notebook/form";
import { roomLeft, withCover, without } from "../../../domain/notebook/photos";
import { saveEntry } from "../../../domain/notebook/save";
import type { NotebookEntry } from "../../../domain/records/notebook";
import { useAppDispatch } from "../../../store/hooks";
import { draftKeeper } from "../../../store/notebook/draft";
import { commitWithFiles, dropUnsaved } from "../../../store/notebook/files";
import type { Album } from "./useEntryAlbum";
import { useAutosave, useEntryForm, type EntryForm } from "./useEntryForm";
import { useDeleteEntry } from "./useDeleteEntry";
import { usePhotoAdder } from "./usePhotoAdder";

/** What the editor opens with. A new entry has no `entry`. */
export type EditorStart = { entry?: NotebookEntry; photos: Picture[]; draft?: Draft };

type EntryEditor = { form: EntryForm; album: Album; save(): Promise<void>; remove(): Promise<void> };

export function useEntryEditor({ entry, photos, draft }: EditorStart): EntryEditor {
	const navigation = useRootNavigation();
	const dispatch = useAppDispatch();
	const services = useServices();
	const deleteEntry = useDeleteEntry();
	const [entryId] = useState(() => draft?.entryId ?? entry?.id ?? services.newId());
	const [keeper] = useState(() => draftKeeper(services.storage, { entryId, basedOn: entry?.updatedAt }, !!draft));
	const form = useEntryForm(entry, photos, draft?.form);
	const { field } = useController({ control: form.control, name: "photos" });

	const keepDraft = (): Promise<boolean> => keeper.keep(form.getValues());
	const changePhotos = (edit: (current: Picture[]) => Picture[]): Promise<boolean> => {
		field.onChange(edit(form.getValues("photos")));
		return keepDraft();
	};
	const adder = usePhotoAdder({
		room: roomLeft(field.value),
		resumed: !!draft,
		beforePicking: keepDraft,
		adopt: (photo) => changePhotos((current) => [...current, photo]),
		isGone: keeper.isClosed,
	});
	const album: Album = {
		...adder,
		photos: field.value,
		makeCover: ({ id }) => changePhotos((current) => withCover(current, id)),
		// A saved photo keeps its file until the form is saved without it.
		remove: (photo) =>
			dropUnsaved(services, unsavedFiles({ ...form.getValues(), photos: [photo] }), () =>
				changePhotos((current) => without(current, photo.id)),
			),
	};

	const discard = (): void => {
		// The question can still be on screen when a save that waited for its photos goes through.
		if (keeper.isClosed()) return;
		keeper.close();
		void dropUnsaved(services, unsavedFiles(form.getValues()), keeper.clear);
	};
	const unsaved = form.formState.isDirty || adder.busy || !!draft;
	const leave = useLeaveGuard(unsaved, discard);
	useAutosave(form, keeper, unsaved);

	const submit = form.handleSubmit(async (values) => {
		// The draft outlives the form until the entry is in storage.
		await keepDraft();
		const committed = !keeper.isClosed() && (await dispatch(commitWithFiles(services, saveEntry(entryId, values))));
		if (!committed) return;
		keeper.close();
		void committed.saved.then((saved) => saved && keeper.clear());
		leave(() => (entry ? navigation.goBack() : navigation.replace("NotebookEntry", { entryId })));
	});

	const remove = async (): Promise<void> => {
		if (!entry || !(await deleteEntry(entry))) return;
		discard();
		// The entry's own page lies under the editor.
		leave(() => navigation.pop(2));
	};

	return { form, album, remove, save: () => adder.copied().then(() => submit()) };
}
