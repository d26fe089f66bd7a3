import { valibotResolver } from "@hookform/resolvers/valibot";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { AppState } from "react-native";
import { entryFormSchema, type EntryFormInput, type EntryValues, type Picture } from "../../../domain/notebook/form";
import { placeOf } from "../../../domain/place";
import type { NotebookEntry } from "../../../domain/records/notebook";
import { useFormat } from "../../../i18n/locale";
import { placeFieldText } from "../../../i18n/placeText";
import { useToday } from "../../../store/hooks";
import type { DraftKeeper } from "../../../store/notebook/draft";

const TYPING_PAUSE_MS = 800;

export type EntryForm = UseFormReturn<EntryFormInput, unknown, EntryValues>;

/** The form, filled from the draft if there is one, or else from the entry. */
export function useEntryForm(entry: NotebookEntry | undefined, photos: Picture[], drafted?: EntryFormInput): EntryForm {
	const format = useFormat();
	const today = useToday();
	const place = entry && placeOf(entry);
	return useForm({
		resolver: valibotResolver(entryFormSchema),
		defaultValues: drafted ?? {
			siteName: entry?.siteName ?? "",
			date: entry?.date ?? today,
			place: placeFieldText(format, place),
			rating: entry?.rating ?? 0,
			notes: entry?.notes ?? "",
			wantReturn: entry?.wantReturn ?? false,
			photos,
			openedWith: photos.map(({ id }) => id),
		},
	});
}

/** While there is something to lose, stores the form at each pause in typing and whenever the app is left. */
export function useAutosave({ getValues, subscribe }: EntryForm, keeper: DraftKeeper, unsaved: boolean): void {
	useEffect(() => {
		if (!unsaved) return void keeper.clear();
		const keep = (): void => void keeper.keep(getValues());
		let timer = setTimeout(keep, TYPING_PAUSE_MS);
		const unsubscribe = subscribe({
			formState: { values: true },
			callback() {
				clearTimeout(timer);
				timer = setTimeout(keep, TYPING_PAUSE_MS);
			},
		});
		const appState = AppState.addEventListener("change", keep);
		return () => {
			clearTimeout(timer);
			unsubscribe();
			appState.remove();
		};
	}, [getValues, subscribe, keeper, unsaved]);
}
