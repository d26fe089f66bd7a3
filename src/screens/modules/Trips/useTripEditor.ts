import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addedText } from "../../../components/checklists/addedText";
import { useLeaveGuard } from "../../../components/forms/useLeaveGuard";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useServices } from "../../../components/providers/useServices";
import { placeOf } from "../../../domain/place";
import type { Trip } from "../../../domain/records/trip";
import { deleteTrip } from "../../../domain/trips/delete";
import { tripFormSchema, type TripFormInput, type TripValues } from "../../../domain/trips/form";
import { rescheduleChange } from "../../../domain/trips/reschedule";
import { saveTrip } from "../../../domain/trips/save";
import type { Format } from "../../../i18n/format";
import { useFormat } from "../../../i18n/locale";
import { cellText } from "../../../i18n/mealText";
import { placeFieldText } from "../../../i18n/placeText";
import { commit, query } from "../../../store/commit";
import { useAppDispatch, useRecord } from "../../../store/hooks";
import { noticeShown } from "../../../store/notice";
import type { ScreenProps } from "../../../types/navigation";

export type TripForm = UseFormReturn<TripFormInput, unknown, TripValues>;

type TripEditor = {
	id: string;
	isNew: boolean;
	repeated?: Trip;
	form: TripForm;
	save(): Promise<void>;
	remove(): Promise<void>;
};

/** A repeated trip lends its place; its dates and booking belong to it alone. */
function startingValues(trip: Trip | undefined, repeated: Trip | undefined, format: Format): TripFormInput {
	const source = trip ?? repeated;
	const place = source && placeOf(source);
	return {
		name: source?.name ?? "",
		campground: source?.campground ?? "",
		siteNumber: source?.siteNumber ?? "",
		place: placeFieldText(format, place),
		notes: source?.notes ?? "",
		arrivalDate: trip?.arrivalDate ?? "",
		departureDate: trip?.departureDate ?? "",
		confirmation: trip?.confirmation ?? "",
	};
}

export function useTripEditor({ navigation, route: { params } }: ScreenProps<"TripEditor">): TripEditor {
	const { t } = useTranslation();
	const format = useFormat();
	const dialogs = useDialogs();
	const dispatch = useAppDispatch();
	const { newId } = useServices();
	const [id] = useState(() => params?.tripId ?? newId());
	const trip = useRecord("trips", params?.tripId);
	const repeated = useRecord("trips", params?.repeats);
	const listId = (trip ?? repeated ?? params)?.checklistId;
	const form: TripForm = useForm({
		resolver: valibotResolver(tripFormSchema),
		defaultValues: { ...startingValues(trip, repeated, format), checklist: listId ? { listId } : null },
	});
	const leave = useLeaveGuard(form.formState.isDirty);

	const mayDropMeals = async (before: Trip, values: TripValues): Promise<boolean> => {
		const meals = await dispatch(query((records) => rescheduleChange(records, before, values).remove?.meals ?? []));
		if (!meals?.length) return meals !== undefined;
		return dialogs.confirm({
			title: t("tripEditor.dropTitle", { count: meals.length }),
			message: t("tripEditor.dropMessage"),
			lines: meals.map((meal) => `${cellText(t, format, before, meal)} · ${meal.title}`),
			confirm: t("tripEditor.dropConfirm"),
			destructive: true,
		});
	};

	const mayDropList = (): Promise<boolean> =>
		dialogs.confirm({
			title: t("checklists.field.removeTitle"),
			message: t("checklists.field.removeMessage"),
			confirm: t("tripEditor.dropConfirm"),
			destructive: true,
		});

	const save = form.handleSubmit(async (values) => {
		if (trip && !(await mayDropMeals(trip, values))) return;
		if (trip?.checklistId && values.checklist === null && !(await mayDropList())) return;
		const saved = await dispatch(commit(saveTrip({ id, values, repeats: repeated?.id })));
		if (!saved) return;
		const { packing } = saved;
		if (packing?.refusal) return form.setError("checklist", { message: packing.refusal });
		if (packing && trip) dispatch(noticeShown({ text: addedText(t, packing) }));
		const tab = params?.checklistId ? "Packing" : undefined;
		leave(() => (trip ? navigation.goBack() : navigation.replace("Trip", { tripId: id, tab })));
	});

	const remove = async (): Promise<void> => {
		const agreed = await dialogs.confirm({
			title: t("tripEditor.deleteTitle", { name: trip?.name ?? "" }),
			message: t("tripEditor.deleteMessage"),
			confirm: t("common.delete"),
			destructive: true,
		});
		if (agreed && (await dispatch(commit(deleteTrip(id))))) leave(() => navigation.popToTop());
	};

	return { id, isNew: !params?.tripId, repeated, form, save, remove };
}
